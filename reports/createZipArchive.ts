import {mergeUint8Arrays} from '@cantoo/pdf-lib';
import {Zip, ZipDeflate} from 'fflate';

/** An archive is built in memory, and copied again when it is written. */
const MAX_ARCHIVE_BYTE_COUNT = 60_000_000;
/** About 15 ms of deflate without a JIT. */
const BYTES_PER_CHUNK = 32 * 1024;

export class ArchiveSizeError extends Error {
  constructor(maxByteCount: number) {
    super(`The archive exceeds maxByteCount ${maxByteCount}`);
  }
}

export interface ZipArchive {
  /** `bytes` is not empty. Rejects with an `ArchiveSizeError` past the limit. */
  addFile: (name: string, bytes: Uint8Array) => Promise<void>;
  finish: () => Uint8Array;
}

/** `checkpoint` is awaited at short intervals, and rejects to cancel. */
export const createZipArchive = (
  checkpoint: () => Promise<void>,
  maxByteCount = MAX_ARCHIVE_BYTE_COUNT,
): ZipArchive => {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  // `ZipDeflate` is synchronous, so an error reaches the caller of `push`.
  const zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    chunks.push(chunk);
    byteCount += chunk.length;
  });

  return {
    async addFile(name, bytes) {
      const entry = new ZipDeflate(name, {level: 1});
      zip.add(entry);
      for (let start = 0; start < bytes.length; start += BYTES_PER_CHUNK) {
        const end = start + BYTES_PER_CHUNK;
        entry.push(bytes.subarray(start, end), end >= bytes.length);
        await checkpoint();
      }
      if (byteCount > maxByteCount) {
        throw new ArchiveSizeError(maxByteCount);
      }
    },
    finish() {
      zip.end();
      return mergeUint8Arrays(chunks);
    },
  };
};
