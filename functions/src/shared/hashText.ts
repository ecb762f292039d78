import {createHash} from 'node:crypto';

/** The SHA-256 of `text` in hex, which is also a valid document id. */
export const hashText = (text: string): string =>
  createHash('sha256').update(text).digest('hex');
