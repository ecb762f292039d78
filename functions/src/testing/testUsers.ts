import {randomUUID} from 'node:crypto';
import {deleteApp, getApps} from 'firebase/app';
import {inMemoryPersistence} from 'firebase/auth';
import {createFirebaseServices} from '../../../adapters/firebase/createFirebaseServices';
import type {FirebaseServices} from '../../../adapters/firebase/createFirebaseServices';
import {getEmulatorOptions} from '../../../dev/backendAddress';
import {getTestBackend} from '../../../dev/testing/testBackend';
import type {AuthUser} from '../../../services/AuthService';
import type {ServerFunctions} from '../../../services/ServerFunctions';

/** The app's own adapters, connected to the emulators. */
export type TestClient = FirebaseServices & ServerFunctions;
export type TestUser = TestClient & AuthUser;

export const createAddress = (): string => `${randomUUID()}@example.com`;

export const createTestClient = (): TestClient => {
  const services = createFirebaseServices({
    ...getEmulatorOptions(getTestBackend().ports),
    persistence: inMemoryPersistence,
    appName: randomUUID(),
  });
  return {...services, ...services.serverFunctions};
};

export const closeTestClients = async (): Promise<void> => {
  await Promise.all(getApps().map(deleteApp));
};

export const createTestUser = async (
  email: string = createAddress(),
): Promise<TestUser> => {
  const client = createTestClient();
  const {customToken} = await getTestBackend().devApi.createLogin({email});
  return {...client, ...(await client.auth.signInWithCustomToken(customToken))};
};

export const setSubscriptionStatus = async (
  user: AuthUser,
  status: 'active' | 'expired',
): Promise<void> => {
  await getTestBackend().devApi.setBillingStatus({userId: user.id, status});
};

export const createSubscriber = async (): Promise<TestUser> => {
  const user = await createTestUser();
  await setSubscriptionStatus(user, 'active');
  return user;
};
