export interface CachedFile {
  name: string;
  path: string;
  mimeType: string;
}

export interface FileService {
  /** `name` holds only `[A-Za-z0-9._-]`. Replaces a file of the same name. */
  writeCacheFile(
    name: string,
    mimeType: string,
    bytes: Uint8Array,
  ): Promise<CachedFile>;
  /** Removes every file written by `writeCacheFile`. */
  clearCache(): Promise<void>;
  /** Reads `assets/fonts/<fileName>` from the app package. */
  readFont(fileName: string): Promise<Uint8Array>;
  /** Opens the system's save dialog; resolves to the count of saved files. */
  saveToDevice(files: readonly CachedFile[]): Promise<number>;
}
