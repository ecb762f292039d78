import type {CrashReporter} from '../services/CrashReporter';
import type {KeyValueStorage} from '../services/KeyValueStorage';
import type {Cipher} from './cipher';

/** What every reader and writer of one user's data needs. */
export interface UserStorage {
  userId: string;
  storage: KeyValueStorage;
  cipher: Cipher;
  crashReporter: CrashReporter;
}

type StoredText = string | null | undefined;

export const readText = async (
  storage: KeyValueStorage,
  key: string,
): Promise<string | null> => (await storage.getMany([key]))[key] ?? null;

/** Parses an unencrypted value that this module's callers wrote as JSON. */
export const parseJson = <Value>(text: StoredText, fallback: Value): Value =>
  text ? JSON.parse(text) : fallback;

/** Returns `null` for a missing value, and for a corrupt one after reporting it. */
export const decryptOrSkip = <Value>(
  {cipher, crashReporter}: UserStorage,
  ciphertext: StoredText,
): Value | null => {
  if (!ciphertext) {
    return null;
  }
  try {
    return cipher.decrypt<Value>(ciphertext);
  } catch (error) {
    crashReporter.reportError(error);
    return null;
  }
};

export const removeKeysByPrefix = async (
  storage: KeyValueStorage,
  prefix: string,
): Promise<void> => {
  const keys = await storage.getAllKeys();
  await storage.removeMany(keys.filter(key => key.startsWith(prefix)));
};
