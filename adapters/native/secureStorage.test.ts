import * as Keychain from 'react-native-keychain';
import {createFakeServices} from '../../dev/fakes/createFakeServices';
import {createSecureStorage} from './secureStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockOnDevice'},
  STORAGE_TYPE: {AES_GCM_NO_AUTH: 'aesGcmNoAuth'},
  getAllGenericPasswordServices: jest.fn(),
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const setUp = (initialItems = {}) => {
  const items = new Map(Object.entries(initialItems));
  jest.resetAllMocks();
  Keychain.getAllGenericPasswordServices.mockImplementation(async () => [
    ...items.keys(),
  ]);
  Keychain.getGenericPassword.mockImplementation(
    async ({service}) => items.has(service) && {password: items.get(service)},
  );
  Keychain.resetGenericPassword.mockImplementation(async ({service}) =>
    items.delete(service),
  );
  Keychain.setGenericPassword.mockImplementation(
    async (_account, password, {service}) => items.set(service, password),
  );
  const {storage} = createFakeServices();
  return {items, storage, secureStorage: createSecureStorage(storage)};
};

it('stores an item under its own service, on this device only', async () => {
  await setUp().secureStorage.setItem('rowKey', 'secret');

  expect(Keychain.setGenericPassword).toHaveBeenCalledWith(
    'rollsheet',
    'secret',
    {
      service: 'app.rollsheet.rowKey',
      accessible: 'afterFirstUnlockOnDevice',
      storage: 'aesGcmNoAuth',
    },
  );
});

it('rejects when the keychain reports that nothing was stored', async () => {
  const {secureStorage} = setUp();
  Keychain.setGenericPassword.mockResolvedValue(false);

  await expect(secureStorage.setItem('rowKey', 'secret')).rejects.toThrow(
    'did not store item "rowKey"',
  );
});

it('keeps an item across a restart', async () => {
  const {storage, secureStorage} = setUp();
  await secureStorage.setItem('rowKey', 'secret');

  expect(await createSecureStorage(storage).getItem('rowKey')).toBe('secret');
});

it('resolves to null for a removed item', async () => {
  const {secureStorage} = setUp();
  await secureStorage.setItem('rowKey', 'secret');

  await secureStorage.removeItem('rowKey');

  expect(await secureStorage.getItem('rowKey')).toBeNull();
});

it('rejects a locked read instead of reporting a missing item', async () => {
  const {secureStorage} = setUp();
  Keychain.getGenericPassword.mockRejectedValue(new Error('locked'));

  await expect(secureStorage.getItem('rowKey')).rejects.toThrow('locked');
});

describe('after a reinstall', () => {
  const EARLIER_ITEMS = {'app.rollsheet.session': 'earlier', other: 'value'};

  it('resets its own items before the first read', async () => {
    const {items, secureStorage} = setUp(EARLIER_ITEMS);

    expect(await secureStorage.getItem('session')).toBeNull();
    expect([...items.keys()]).toEqual(['other']);
  });

  it('keeps an item that is written during the reset', async () => {
    const {secureStorage} = setUp(EARLIER_ITEMS);

    await Promise.all([
      secureStorage.getItem('rowKey'),
      secureStorage.setItem('session', 'current'),
    ]);

    expect(await secureStorage.getItem('session')).toBe('current');
  });

  it('repeats a failed reset on the next call', async () => {
    const {secureStorage} = setUp(EARLIER_ITEMS);
    Keychain.resetGenericPassword.mockRejectedValueOnce(new Error('locked'));
    await expect(secureStorage.getItem('session')).rejects.toThrow('locked');

    expect(await secureStorage.getItem('session')).toBeNull();
  });
});

it('resets nothing when the install marker cannot be read', async () => {
  const {items, storage, secureStorage} = setUp({'app.rollsheet.rowKey': 'k'});
  storage.faults.failNextCall('getMany');

  await expect(secureStorage.getItem('rowKey')).rejects.toThrow();

  expect(items.get('app.rollsheet.rowKey')).toBe('k');
});
