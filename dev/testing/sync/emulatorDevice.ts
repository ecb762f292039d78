import {randomUUID} from 'node:crypto';
import {inMemoryPersistence} from 'firebase/auth';
import {createFirebaseServices} from '../../../adapters/firebase/createFirebaseServices';
import type {Services} from '../../../services/Services';
import {completeSignIn} from '../../../store/sessionThunks';
import {createStore} from '../../../store/store';
import type {AppStore, RootState} from '../../../store/types';
import {getEmulatorOptions} from '../../backendAddress';
import type {BackendPorts} from '../../backendAddress';
import {createFakeServices} from '../../fakes/createFakeServices';
import type {FakeServices} from '../../fakes/createFakeServices';
import {getTestBackend} from '../testBackend';

export interface EmulatorDevice {
  userId: string;
  /** The name of the device's Firebase app. */
  appName: string;
  services: Services & Pick<FakeServices, 'storage'>;
  store: AppStore;
}

export const waitForState = (
  store: AppStore,
  isExpected: (state: RootState) => boolean,
): Promise<void> =>
  new Promise(resolve => {
    const checkState = () => {
      if (isExpected(store.getState())) {
        unsubscribe();
        resolve();
      }
    };
    const unsubscribe = store.subscribe(checkState);
    checkState();
  });

/** The real store, sync engine and Firebase adapters, signed in and synced. */
export const startEmulatorDevice = async (
  email: string,
  ports: BackendPorts = getTestBackend().ports,
): Promise<EmulatorDevice> => {
  const appName = randomUUID();
  const services = {
    ...createFakeServices(),
    ...createFirebaseServices({
      ...getEmulatorOptions(ports),
      persistence: inMemoryPersistence,
      appName,
    }),
  };
  const store = createStore(services);
  const login = await getTestBackend().devApi.createLogin({email});
  await store.dispatch(completeSignIn(login.customToken));
  await waitForState(store, ({sync}) => sync.connection === 'online');
  return {userId: login.id, appName, services, store};
};
