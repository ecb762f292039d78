import {buildCamera, buildTake, PROJECT_ID} from '../dev/testing/builders';
import {reconnectDevice} from '../dev/testing/sync/fakeTimerSteps';
import {
  connectDevice,
  createSharedServer,
  PARTICIPANT,
} from '../dev/testing/sync/syncScenario';
import {selectLiveRows} from '../store/rowSelectors';
import {selectOverallSyncStatus} from '../store/syncStatus';
import {getProjectKeys, getUserKeys} from './storageKeys';

const USER_KEYS = getUserKeys(PARTICIPANT.id);
const PROJECT_KEYS = getProjectKeys(PARTICIPANT.id, PROJECT_ID);

const getIds = rows => rows.map(({id}) => id).sort();

/** Restarts an offline device that has one synced and one pending take. */
const restartWithValue = async (key, value) => {
  const server = createSharedServer({takes: [buildTake({id: 'synced'})]});
  const device = await connectDevice(server, PARTICIPANT);
  device.setOnline(false);
  await device.writeTakes(buildTake({id: 'pending'}));
  device.kill();
  expect(device.services.storage.entries.has(key)).toBe(true);
  device.services.storage.entries.set(key, value);
  await device.restart();
  return {server, device};
};

beforeEach(() => {
  jest.useFakeTimers();
});

describe.each([
  ['a truncated catalog', USER_KEYS.catalog, '{"projectIds":["pro'],
  ['a catalog of the wrong type', USER_KEYS.catalog, 'null'],
  ['a truncated manifest', PROJECT_KEYS.manifest, '{"takeCo'],
  ['a manifest without fields', PROJECT_KEYS.manifest, '{}'],
  ['a truncated table index', PROJECT_KEYS.getTableIndexKey('cameras'), '["'],
  ['an empty day index', PROJECT_KEYS.getDayIndexKey('day-1'), ''],
  ['a truncated queue entry', PROJECT_KEYS.getQueueKey(0), '{"table'],
])('a device with %s', (_name, key, value) => {
  test('opens offline with every row', async () => {
    const {device} = await restartWithValue(key, value);

    expect(getIds(await device.readTakes())).toEqual(['pending', 'synced']);
    expect(
      selectLiveRows(device.store.getState(), PROJECT_ID, 'cameras'),
    ).toEqual([buildCamera()]);
  });

  test('stores another take beside the earlier ones', async () => {
    const {device} = await restartWithValue(key, value);

    await device.writeTakes(buildTake({id: 'next'}));
    await device.restart();

    expect(await device.readTakes()).toHaveLength(3);
  });

  test('sends its pending take', async () => {
    const {server, device} = await restartWithValue(key, value);

    await reconnectDevice(device);

    expect(getIds(server.getTakes())).toEqual(['pending', 'synced']);
    expect(selectOverallSyncStatus(device.store.getState()).phase).toBe(
      'synced',
    );
  });

  test('keeps its pending take through a purge', async () => {
    const {server, device} = await restartWithValue(key, value);
    server.setAccess(PROJECT_ID, PARTICIPANT.id, 'none');

    await reconnectDevice(device);

    expect(getIds(await device.readUnsyncedTakes())).toEqual(['pending']);
  });
});

test('a rebuilt catalog lists the unsynced takes', async () => {
  const {server, device} = await restartWithValue(USER_KEYS.catalog, '{');
  server.setAccess(PROJECT_ID, PARTICIPANT.id, 'none');
  await reconnectDevice(device);
  device.services.storage.entries.set(USER_KEYS.catalog, '{');

  await device.restart();

  expect(getIds(await device.readUnsyncedTakes())).toEqual(['pending']);
});

test('a corrupt account record loses no take after the next sign-in', async () => {
  const {device} = await restartWithValue(USER_KEYS.account, 'Y29ycnVwdA==');

  await device.signIn();

  expect(getIds(await device.readTakes())).toEqual(['pending', 'synced']);
});
