import {fromBase64, toBase64} from '@exodus/bytes/base64.js';
import BlobUtil from 'react-native-blob-util';

export const readBytes = async (path: string): Promise<Uint8Array> =>
  fromBase64(await BlobUtil.fs.readFile(path, 'base64'));

/** Creates missing parent directories and replaces an existing file. */
export const writeBytes = (path: string, bytes: Uint8Array): Promise<void> =>
  BlobUtil.fs.writeFile(path, toBase64(bytes), 'base64');

/** Removes a file or a directory tree. Android rejects a missing `path`. */
export const removeIfPresent = async (path: string): Promise<void> => {
  if (await BlobUtil.fs.exists(path)) {
    await BlobUtil.fs.unlink(path);
  }
};
