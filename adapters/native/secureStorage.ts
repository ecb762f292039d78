import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {KeyValueStorage} from '../../services/KeyValueStorage';
import type {SecureStorage} from '../../services/SecureStorage';

const INSTALL_MARKER_KEY = 'installMarker';
const SERVICE_PREFIX = 'app.rollsheet.';
const ACCOUNT_NAME = 'rollsheet';

/**
 * iOS keeps keychain items after the app is removed. The marker is in the rows'
 * database, so the row key is only ever reset when the rows are gone too.
 */
const resetItemsOfEarlierInstall = async (
  storage: KeyValueStorage,
): Promise<void> => {
  const values = await storage.getMany([INSTALL_MARKER_KEY]);
  if (values[INSTALL_MARKER_KEY] !== null) {
    return;
  }
  for (const service of await getAllGenericPasswordServices()) {
    if (service.startsWith(SERVICE_PREFIX)) {
      await resetGenericPassword({service});
    }
  }
  await storage.setMany({[INSTALL_MARKER_KEY]: 'true'});
};

export const createSecureStorage = (
  storage: KeyValueStorage,
): SecureStorage => {
  let installCheck: Promise<void> | null = null;

  /** Waits for the install check; a failed check is repeated by the next call. */
  const getService = async (name: string): Promise<string> => {
    installCheck ??= resetItemsOfEarlierInstall(storage).catch(error => {
      installCheck = null;
      throw error;
    });
    await installCheck;
    return SERVICE_PREFIX + name;
  };

  return {
    async getItem(name) {
      const item = await getGenericPassword({service: await getService(name)});
      return item ? item.password : null;
    },
    async setItem(name, value) {
      const result = await setGenericPassword(ACCOUNT_NAME, value, {
        service: await getService(name),
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!result) {
        throw new Error(`setGenericPassword did not store item "${name}"`);
      }
    },
    async removeItem(name) {
      await resetGenericPassword({service: await getService(name)});
    },
  };
};
