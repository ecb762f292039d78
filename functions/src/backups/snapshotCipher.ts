import {createCipheriv, createDecipheriv, randomBytes} from 'node:crypto';
import {promisify} from 'node:util';
import {gunzip, gzip} from 'node:zlib';

const ALGORITHM = 'aes-256-gcm';
const NONCE_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;

/**
 * Compresses and encrypts `plaintext` to nonce, tag and ciphertext. The tag
 * also covers `associatedData`, which binds the bytes to one backup and owner.
 */
export const encryptSnapshot = async (
  plaintext: string,
  key: Buffer,
  associatedData: string,
): Promise<Buffer> => {
  const nonce = randomBytes(NONCE_BYTE_COUNT);
  const cipher = createCipheriv(ALGORITHM, key, nonce);
  cipher.setAAD(Buffer.from(associatedData));
  const compressed = await promisify(gzip)(plaintext);
  const ciphertext = Buffer.concat([cipher.update(compressed), cipher.final()]);
  return Buffer.concat([nonce, cipher.getAuthTag(), ciphertext]);
};

/** Rejects when the bytes, `key` or `associatedData` differ from encryption. */
export const decryptSnapshot = async (
  bytes: Buffer,
  key: Buffer,
  associatedData: string,
): Promise<string> => {
  const headerByteCount = NONCE_BYTE_COUNT + TAG_BYTE_COUNT;
  const decipher = createDecipheriv(
    ALGORITHM,
    key,
    bytes.subarray(0, NONCE_BYTE_COUNT),
    {authTagLength: TAG_BYTE_COUNT},
  );
  decipher.setAAD(Buffer.from(associatedData));
  decipher.setAuthTag(bytes.subarray(NONCE_BYTE_COUNT, headerByteCount));
  const compressed = Buffer.concat([
    decipher.update(bytes.subarray(headerByteCount)),
    decipher.final(),
  ]);
  return (await promisify(gunzip)(compressed)).toString();
};
