import {fromBase64, toBase64} from '@exodus/bytes/base64.js';
import {concatBytes} from '@noble/ciphers/utils.js';
import BlobUtil from 'react-native-blob-util';
import {createYielder} from '../../helpers/yieldToEventLoop';

/** Files cross to native code as base64, converted in chunks to keep the JS thread free. */
const CHUNK_CHARACTER_COUNT = 256 * 1024;
export const CHUNK_BYTE_COUNT = (CHUNK_CHARACTER_COUNT / 4) * 3;

export const readBytes = async (path: string): Promise<Uint8Array> => {
  const base64: string = await BlobUtil.fs.readFile(path, 'base64');
  const yieldIfDue = createYielder();
  const chunks: Uint8Array[] = [];
  for (let start = 0; start < base64.length; start += CHUNK_CHARACTER_COUNT) {
    chunks.push(fromBase64(base64.slice(start, start + CHUNK_CHARACTER_COUNT)));
    await yieldIfDue();
  }
  return concatBytes(...chunks);
};

/** Creates missing parent directories and replaces an existing file. */
export const writeBytes = async (
  path: string,
  bytes: Uint8Array,
): Promise<void> => {
  const encodeChunk = (start: number): string =>
    toBase64(bytes.subarray(start, start + CHUNK_BYTE_COUNT));
  await BlobUtil.fs.writeFile(path, encodeChunk(0), 'base64');
  for (
    let start = CHUNK_BYTE_COUNT;
    start < bytes.length;
    start += CHUNK_BYTE_COUNT
  ) {
    await BlobUtil.fs.appendFile(path, encodeChunk(start), 'base64');
  }
};

/** Removes a file or a directory tree. Android rejects a missing `path`. */
export const removeIfPresent = async (path: string): Promise<void> => {
  if (await BlobUtil.fs.exists(path)) {
    await BlobUtil.fs.unlink(path);
  }
};
