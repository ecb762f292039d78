import type {CachedFile} from '../../../services/FileService';
import {createFakeFiles} from '../../fakes/fakeFiles';
import type {FakeFiles} from '../../fakes/fakeFiles';

const fetchFont = async (fileName: string): Promise<Uint8Array> => {
  const response = await fetch(`/${fileName}`);
  if (!response.ok) {
    throw new Error(`Font ${fileName} returned status ${response.status}`);
  }
  return new Uint8Array(await response.arrayBuffer());
};

export const downloadFile = (files: FakeFiles, file: CachedFile): void => {
  const link = document.createElement('a');
  link.download = file.name;
  link.href = URL.createObjectURL(
    new Blob([files.readCacheFile(file).slice()], {type: file.mimeType}),
  );
  link.click();
  URL.revokeObjectURL(link.href);
};

/** An in-memory cache whose save is a browser download. */
export const createBrowserFiles = (): FakeFiles => {
  const files = createFakeFiles(fetchFont);
  const recordSave = files.saveToDevice;
  files.saveToDevice = async cachedFiles => {
    const savedCount = await recordSave(cachedFiles);
    cachedFiles.forEach(file => downloadFile(files, file));
    return savedCount;
  };
  return files;
};
