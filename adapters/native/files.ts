import {
  errorCodes,
  isErrorWithCode,
  saveDocuments,
} from '@react-native-documents/picker';
import type {SaveDocumentsOptions} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import type {CachedFile, FileService} from '../../services/FileService';
import {readBytes, removeIfPresent, writeBytes} from './fileSystem';
import {toFileUri} from './toFileUri';
import {waitForSheetDismissal} from '../../helpers/sheetDismissal';

const getCacheDirectory = (): string => `${BlobUtil.fs.dirs.CacheDir}/reports`;

/** Resolves to the count of saved files: 0 when the user cancels. */
const openSaveDialog = async (
  options: SaveDocumentsOptions,
): Promise<number> => {
  try {
    const documents = await saveDocuments(options);
    const failedDocument = documents.find(document => document.error);
    if (failedDocument) {
      throw new Error(`saveDocuments failed: ${failedDocument.error}`);
    }
    return documents.length;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return 0;
    }
    throw error;
  }
};

/** Android saves one file a dialog; cancelling one skips the remaining files. */
const saveSequentially = async (
  files: readonly CachedFile[],
): Promise<number> => {
  for (const [index, file] of files.entries()) {
    const savedCount = await openSaveDialog({
      sourceUris: [toFileUri(file)],
      fileName: file.name,
      mimeType: file.mimeType,
    });
    if (savedCount === 0) {
      return index;
    }
  }
  return files.length;
};

export const files: FileService = {
  async writeCacheFile(name, mimeType, bytes) {
    const path = `${getCacheDirectory()}/${name}`;
    await writeBytes(path, bytes);
    return {name, path, mimeType};
  },
  clearCache: () => removeIfPresent(getCacheDirectory()),
  readFont: fileName =>
    readBytes(
      Platform.OS === 'ios'
        ? `${BlobUtil.fs.dirs.MainBundleDir}/fonts/${fileName}`
        : BlobUtil.fs.asset(`fonts/${fileName}`),
    ),
  async saveToDevice(cachedFiles) {
    await waitForSheetDismissal();
    return Platform.OS === 'ios'
      ? openSaveDialog({sourceUris: cachedFiles.map(toFileUri), copy: true})
      : saveSequentially(cachedFiles);
  },
};
