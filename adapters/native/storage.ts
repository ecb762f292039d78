import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import chunk from 'lodash/chunk';
import type {KeyValueStorage} from '../../services/KeyValueStorage';

const DATABASE_NAME = 'rollsheet';
/** Reads and removals bind one SQL variable a key; Android allows 999. */
const MAX_KEYS_PER_CALL = 500;

export const createStorage = (): KeyValueStorage => {
  const database = createAsyncStorage(DATABASE_NAME);
  return {
    async getMany(keys) {
      const values: Record<string, string | null> = {};
      for (const keyChunk of chunk(keys, MAX_KEYS_PER_CALL)) {
        const storedValues = await database.getMany(keyChunk);
        for (const key of keyChunk) {
          values[key] = storedValues[key] ?? null;
        }
      }
      return values;
    },
    setMany: entries => database.setMany(entries),
    async removeMany(keys) {
      for (const keyChunk of chunk(keys, MAX_KEYS_PER_CALL)) {
        await database.removeMany(keyChunk);
      }
    },
    getAllKeys: () => database.getAllKeys(),
  };
};
