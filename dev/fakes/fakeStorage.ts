import type {KeyValueStorage} from '../../services/KeyValueStorage';
import type {MediaStore} from '../../services/MediaStore';
import type {SecureStorage} from '../../services/SecureStorage';
import {createFaultInjector} from './faultInjector';
import type {FaultInjector} from './faultInjector';

interface InMemoryState<Service, Value> {
  entries: Map<string, Value>;
  faults: FaultInjector<keyof Service & string>;
}

export type FakeStorage = KeyValueStorage &
  InMemoryState<KeyValueStorage, string>;

export const createFakeStorage = (): FakeStorage => {
  const entries = new Map<string, string>();
  const faults = createFaultInjector<keyof KeyValueStorage>();
  return {
    entries,
    faults,
    async getMany(keys) {
      await faults.applyFaults('getMany');
      return Object.fromEntries(
        keys.map(key => [key, entries.get(key) ?? null]),
      );
    },
    async setMany(newEntries) {
      await faults.applyFaults('setMany');
      for (const [key, value] of Object.entries(newEntries)) {
        entries.set(key, value);
      }
    },
    async removeMany(keys) {
      await faults.applyFaults('removeMany');
      keys.forEach(key => entries.delete(key));
    },
    async getAllKeys() {
      await faults.applyFaults('getAllKeys');
      return [...entries.keys()];
    },
  };
};

export type FakeSecureStorage = SecureStorage &
  InMemoryState<SecureStorage, string>;

export const createFakeSecureStorage = (): FakeSecureStorage => {
  const entries = new Map<string, string>();
  const faults = createFaultInjector<keyof SecureStorage>();
  return {
    entries,
    faults,
    async getItem(name) {
      await faults.applyFaults('getItem');
      return entries.get(name) ?? null;
    },
    async setItem(name, value) {
      await faults.applyFaults('setItem');
      entries.set(name, value);
    },
    async removeItem(name) {
      await faults.applyFaults('removeItem');
      entries.delete(name);
    },
  };
};

export type FakeMediaStore = MediaStore & InMemoryState<MediaStore, Uint8Array>;

export const createFakeMediaStore = (): FakeMediaStore => {
  const entries = new Map<string, Uint8Array>();
  const faults = createFaultInjector<keyof MediaStore>();
  return {
    entries,
    faults,
    async put(key, bytes) {
      await faults.applyFaults('put');
      entries.set(key, bytes);
    },
    async get(key) {
      await faults.applyFaults('get');
      return entries.get(key) ?? null;
    },
    async remove(key) {
      await faults.applyFaults('remove');
      entries.delete(key);
    },
  };
};
