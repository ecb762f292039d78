import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import times from 'lodash/times';
import {createStorage} from './storage';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(),
}));

const setUp = () => {
  const database = {
    getMany: jest.fn().mockResolvedValue({}),
    setMany: jest.fn().mockResolvedValue(undefined),
    removeMany: jest.fn().mockResolvedValue(undefined),
    getAllKeys: jest.fn().mockResolvedValue(['a']),
  };
  createAsyncStorage.mockReturnValue(database);
  return {database, storage: createStorage()};
};

const KEYS = times(1001, index => `key${index}`);
const getKeyCounts = method => method.mock.calls.map(([keys]) => keys.length);

it('opens a named database, not the legacy store', () => {
  setUp();

  expect(createAsyncStorage).toHaveBeenCalledWith('rollsheet');
});

it('maps a missing key to null', async () => {
  const {database, storage} = setUp();
  database.getMany.mockResolvedValue({a: '1'});

  expect(await storage.getMany(['a', 'b'])).toEqual({a: '1', b: null});
});

it.each(['getMany', 'removeMany'])(
  'passes at most 500 keys to one %s call',
  async method => {
    const {database, storage} = setUp();

    await storage[method](KEYS);

    expect(getKeyCounts(database[method])).toEqual([500, 500, 1]);
  },
);

it('writes any number of entries in one transaction', async () => {
  const {database, storage} = setUp();
  const entries = Object.fromEntries(KEYS.map(key => [key, 'value']));

  await storage.setMany(entries);

  expect(database.setMany.mock.calls).toEqual([[entries]]);
});

it('rejects when the write fails', async () => {
  const {database, storage} = setUp();
  database.setMany.mockRejectedValue(new Error('database or disk is full'));

  await expect(storage.setMany({a: '1'})).rejects.toThrow('disk is full');
});

it('lists the keys', async () => {
  expect(await setUp().storage.getAllKeys()).toEqual(['a']);
});
