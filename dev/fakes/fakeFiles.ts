import type {CachedFile, FileService} from '../../services/FileService';
import {createFaultInjector} from './faultInjector';
import type {FaultInjector} from './faultInjector';

export interface FakeFiles extends FileService {
  /** The contents of the cached files, by `CachedFile.path`. */
  cache: Map<string, Uint8Array>;
  savedFiles: CachedFile[];
  faults: FaultInjector<keyof FileService>;
  readCacheFile(file: CachedFile): Uint8Array;
}

export const createFakeFiles = (
  readFont: FileService['readFont'],
): FakeFiles => {
  const files: FakeFiles = {
    cache: new Map(),
    savedFiles: [],
    faults: createFaultInjector(),
    async writeCacheFile(name, mimeType, bytes) {
      await files.faults.applyFaults('writeCacheFile');
      if (!/^[A-Za-z0-9._-]+$/.test(name)) {
        throw new Error(
          `name "${name}" has a character outside [A-Za-z0-9._-]`,
        );
      }
      const path = `/cache/${name}`;
      files.cache.set(path, bytes);
      return {name, path, mimeType};
    },
    async clearCache() {
      await files.faults.applyFaults('clearCache');
      files.cache.clear();
    },
    async readFont(fileName) {
      await files.faults.applyFaults('readFont');
      return readFont(fileName);
    },
    async saveToDevice(cachedFiles) {
      await files.faults.applyFaults('saveToDevice');
      files.savedFiles.push(...cachedFiles);
      return cachedFiles.length;
    },
    readCacheFile({path}) {
      const bytes = files.cache.get(path);
      if (!bytes) {
        throw new Error(`No cached file at path ${path}`);
      }
      return bytes;
    },
  };
  return files;
};
