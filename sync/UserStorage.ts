import attempt from 'lodash/attempt';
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

export const isStringList = (value: unknown): value is string[] =>
  Array.isArray(value) && value.every(item => typeof item === 'string');

/** Parses unencrypted JSON. Reports a corrupt value and returns `null` for it. */
export const parseOrSkip = <Value>(
  {crashReporter}: UserStorage,
  text: StoredText,
  isValid: (value: unknown) => value is Value,
): Value | null => {
  // `attempt` returns the syntax error, which no guard accepts.
  const value: unknown = attempt(JSON.parse, text ?? '');
  if (isValid(value)) {
    return value;
  }
  crashReporter.reportError(
    new Error(`A stored value failed the check ${isValid.name}`),
  );
  return null;
};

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

/** What follows `prefix` in each of `keys` that starts with it. */
export const listKeySuffixes = (
  keys: readonly string[],
  prefix: string,
): string[] =>
  keys
    .filter(key => key.startsWith(prefix))
    .map(key => key.slice(prefix.length));
