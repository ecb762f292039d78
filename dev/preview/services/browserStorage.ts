import * as idb from 'idb-keyval';
import type {KeyValueStorage} from '../../../services/KeyValueStorage';
import type {SecureStorage} from '../../../services/SecureStorage';
import {createFaultInjector} from '../../fakes/faultInjector';
import type {FakeSecureStorage, FakeStorage} from '../../fakes/fakeStorage';

export const createBrowserStorage = (): Omit<FakeStorage, 'entries'> => {
  const database = idb.createStore('storage', 'entries');
  const faults = createFaultInjector<keyof KeyValueStorage>();
  return {
    faults,
    async getMany(keys) {
      await faults.applyFaults('getMany');
      const values = await idb.getMany<string>([...keys], database);
      return Object.fromEntries(
        keys.map((key, index) => [key, values[index] ?? null]),
      );
    },
    async setMany(entries) {
      await faults.applyFaults('setMany');
      await idb.setMany(Object.entries(entries), database);
    },
    async removeMany(keys) {
      await faults.applyFaults('removeMany');
      await idb.delMany([...keys], database);
    },
    async getAllKeys() {
      await faults.applyFaults('getAllKeys');
      return idb.keys<string>(database);
    },
  };
};

export const createBrowserSecureStorage = (): Omit<
  FakeSecureStorage,
  'entries'
> => {
  const database = idb.createStore('keychain', 'items');
  const faults = createFaultInjector<keyof SecureStorage>();
  return {
    faults,
    async getItem(name) {
      await faults.applyFaults('getItem');
      return (await idb.get<string>(name, database)) ?? null;
    },
    async setItem(name, value) {
      await faults.applyFaults('setItem');
      await idb.set(name, value, database);
    },
    async removeItem(name) {
      await faults.applyFaults('removeItem');
      await idb.del(name, database);
    },
  };
};
