import {fromBase64, toBase64} from '@exodus/bytes/base64.js';
import {utf8fromString, utf8toString} from '@exodus/bytes/utf8.js';
import {xchacha20poly1305} from '@noble/ciphers/chacha.js';
import {managedNonce, randomBytes} from '@noble/ciphers/utils.js';

const KEY_BYTE_COUNT = 32;

/** Converts between JSON values and base64 of nonce, ciphertext and tag. */
export interface Cipher {
  encrypt(value: unknown): string;
  /**
   * Throws unless `ciphertext` came from `encrypt` under the same key, so the
   * result has the type that was written and needs no validation.
   */
  decrypt<Value>(ciphertext: string): Value;
}

export const generateDataKey = (): string =>
  toBase64(randomBytes(KEY_BYTE_COUNT));

export const createCipher = (dataKey: string): Cipher => {
  const aead = managedNonce(xchacha20poly1305)(fromBase64(dataKey));
  return {
    encrypt: value =>
      toBase64(aead.encrypt(utf8fromString(JSON.stringify(value)))),
    decrypt: ciphertext =>
      JSON.parse(utf8toString(aead.decrypt(fromBase64(ciphertext)))),
  };
};
