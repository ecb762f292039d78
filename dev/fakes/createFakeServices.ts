import {readFile} from 'node:fs/promises';
import path from 'node:path';
import type {Services} from '../../services/Services';
import {createFakeBilling} from './fakeBilling';
import type {FakeBilling} from './fakeBilling';
import {createFakeDevice} from './fakeDevice';
import type {FakeDevice} from './fakeDevice';
import {createFakeFiles} from './fakeFiles';
import type {FakeFiles} from './fakeFiles';
import {createFakeNavigation} from './fakeNavigation';
import type {FakeNavigation} from './fakeNavigation';
import {createFakeRemoteStore} from './fakeRemoteStore';
import type {FakeRemoteStore} from './fakeRemoteStore';
import {createFakeAuth, createFakeServerFunctions} from './fakeServer';
import type {FakeAuth, FakeServerFunctions} from './fakeServer';
import {createFakeShare} from './fakeShare';
import type {FakeShare} from './fakeShare';
import {
  createFakeMediaStore,
  createFakeSecureStorage,
  createFakeStorage,
} from './fakeStorage';
import type {
  FakeMediaStore,
  FakeSecureStorage,
  FakeStorage,
} from './fakeStorage';

export interface FakeServices
  extends Omit<Services, keyof FakeDevice>, FakeDevice {
  navigation: FakeNavigation;
  storage: FakeStorage;
  secureStorage: FakeSecureStorage;
  files: FakeFiles;
  share: FakeShare;
  auth: FakeAuth;
  remoteStore: FakeRemoteStore;
  serverFunctions: FakeServerFunctions;
  billing: FakeBilling;
  mediaStore: FakeMediaStore;
}

const readBundledFont = async (fileName: string): Promise<Uint8Array> =>
  new Uint8Array(
    await readFile(path.join(__dirname, '../../assets/fonts', fileName)),
  );

/** In-memory services for Node. Reusing `storage` and `secureStorage` simulates a restart. */
export const createFakeServices = (
  overrides: Partial<FakeServices> = {},
): FakeServices => ({
  ...createFakeDevice(),
  navigation: createFakeNavigation(),
  storage: createFakeStorage(),
  secureStorage: createFakeSecureStorage(),
  files: createFakeFiles(readBundledFont),
  share: createFakeShare(),
  auth: createFakeAuth(),
  remoteStore: createFakeRemoteStore(),
  serverFunctions: createFakeServerFunctions(),
  billing: createFakeBilling(),
  mediaStore: createFakeMediaStore(),
  ...overrides,
});
