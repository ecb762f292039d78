import {millisecondsInMinute} from 'date-fns/constants';
import times from 'lodash/times';
import {
  buildCamera,
  buildDay,
  buildLogState,
  buildProject,
  buildTake,
  PROJECT_ID,
  TEST_USER,
} from '../dev/testing/builders';
import {SimulatedDevice} from '../dev/testing/sync/SimulatedDevice';
import {
  connectDevice,
  createSharedServer,
  PARTICIPANT,
} from '../dev/testing/sync/syncScenario';
import {selectCurrentPosition} from '../store/logSelectors';
import {selectLogState} from '../store/logStates';
import {
  selectLiveRows,
  selectProject,
  selectUnreadableRowCount,
} from '../store/rowSelectors';
import {updateLogState} from '../store/rowThunks';
import {openProject} from '../store/sessionThunks';
import {selectDownloadProgress, selectIsDownloading} from '../store/syncStatus';
import {syncNow} from '../store/syncThunks';

const putTake = (server, take, syncedAt?) =>
  server.putRows([{table: 'takes', row: take}], syncedAt);

const corruptRow = ({services}, rowPath) =>
  services.storage.entries.set(
    `v1/users/user-1/projects/project-1/rows/${rowPath}`,
    'Y29ycnVwdA==',
  );

beforeEach(() => {
  jest.useFakeTimers();
});

describe('the first pull', () => {
  test('reports its progress page by page', async () => {
    const server = createSharedServer({takes: times(12, () => buildTake())});
    const device = new SimulatedDevice(server, TEST_USER);
    const steps = new Set();
    device.store.subscribe(() =>
      steps.add(selectDownloadProgress(device.store.getState(), PROJECT_ID)),
    );

    await device.signIn();
    await jest.advanceTimersByTimeAsync(0);

    expect([...steps]).toEqual([
      undefined,
      {pulledCount: 0, totalCount: 12},
      {pulledCount: 5, totalCount: 12},
      {pulledCount: 10, totalCount: 12},
    ]);
    expect(await device.readTakes()).toHaveLength(12);
  });

  test('never proposes a clip number that the roll already has', async () => {
    const server = createSharedServer();
    times(12, index =>
      putTake(server, buildTake({clipNumber: index + 1}), index),
    );
    const device = new SimulatedDevice(server, TEST_USER);
    const clipNumbers = new Set();
    device.store.subscribe(() =>
      clipNumbers.add(
        selectCurrentPosition(device.store.getState(), PROJECT_ID).clipNumber,
      ),
    );

    await device.signIn();
    await jest.advanceTimersByTimeAsync(0);

    expect([...clipNumbers]).toEqual([null, 13]);
  });

  test('resumes from its cursor after a kill', async () => {
    const server = createSharedServer();
    times(12, index =>
      putTake(server, buildTake(), index * 10 * millisecondsInMinute),
    );
    const device = new SimulatedDevice(server, TEST_USER);
    const {store} = device;
    store.subscribe(() => {
      const progress = selectDownloadProgress(store.getState(), PROJECT_ID);
      if (progress?.pulledCount === 10 && store === device.store) {
        device.kill();
      }
    });
    await device.signIn();
    await jest.advanceTimersByTimeAsync(0);

    await device.restart();
    expect(selectIsDownloading(device.store.getState(), PROJECT_ID)).toBe(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(device.link.rowQueries.at(-1).minSyncedAt).toBe(
      85 * millisecondsInMinute,
    );
    expect(await device.readTakes()).toHaveLength(12);
  });
});

describe('a later pull', () => {
  test('finds a row that was committed behind the cursor', async () => {
    const server = createSharedServer();
    const device = await connectDevice(server);

    putTake(server, buildTake(), Date.now() - 4 * millisecondsInMinute);
    await device.store.dispatch(syncNow());

    expect(await device.readTakes()).toHaveLength(1);
  });

  test('brings a row that the listeners missed to an idle device', async () => {
    const server = createSharedServer();
    const device = await connectDevice(server);

    putTake(server, buildTake(), Date.now() - millisecondsInMinute);
    await jest.advanceTimersByTimeAsync(5 * millisecondsInMinute);

    expect(await device.readTakes()).toHaveLength(1);
  });

  test('leaves out rows that are more than 5 minutes behind the last pull', async () => {
    const server = createSharedServer({takes: [buildTake()]});
    const device = await connectDevice(server);
    await jest.advanceTimersByTimeAsync(6 * millisecondsInMinute);
    await device.store.dispatch(syncNow());

    await device.store.dispatch(syncNow());

    expect(device.link.rowQueries.at(-1)).toEqual({
      projectId: PROJECT_ID,
      table: 'takes',
      minSyncedAt: Date.now() - 5 * millisecondsInMinute,
    });
  });
});

describe('listeners', () => {
  test("bring another device's take without moving the log state", async () => {
    const server = createSharedServer();
    const owner = await connectDevice(server);
    const participant = await connectDevice(server, PARTICIPANT);
    const logState = buildLogState({scene: '24'});
    await owner.store.dispatch(updateLogState(PROJECT_ID, () => logState));

    await participant.writeTakes(buildTake({scene: '90'}));
    await jest.advanceTimersByTimeAsync(0);

    expect(await owner.readTakes()).toMatchObject([{scene: '90'}]);
    expect(selectLogState(owner.store.getState(), PROJECT_ID)).toBe(logState);
  });

  test('end when the project is closed, which then pulls on request', async () => {
    const server = createSharedServer();
    const device = await connectDevice(server);
    await device.store.dispatch(openProject(null));
    putTake(server, buildTake());

    await device.store.dispatch(syncNow());

    expect(device.link.getListenerCount()).toBe(0);
    expect(await device.readTakes()).toHaveLength(1);
  });
});

test.each([
  ['a number as notes', {notes: 7}],
  ['no flags', {flags: undefined}],
  ['an object property as its day', {dayId: 'constructor'}],
])('a pulled take with %s is skipped and reported', async (_name, fields) => {
  const takes = [buildTake(fields), buildTake({id: 'valid'})];

  const device = await connectDevice(createSharedServer({takes}));

  expect(await device.readTakes()).toMatchObject([{id: 'valid'}]);
  expect(device.services.crashReporter.errors).toContainEqual(
    new Error('Skipped 1 invalid takes of project-1'),
  );
});

test('a pulled day that is not on the calendar is skipped', async () => {
  const days = [buildDay({date: '2026-02-31'})];

  const {store} = await connectDevice(createSharedServer({days}));

  expect(selectLiveRows(store.getState(), PROJECT_ID, 'days')).toEqual([]);
});

describe('an unreadable row', () => {
  const createAgedDevice = async () => {
    const takes = [buildTake({id: 'corrupt'}), buildTake({id: 'intact'})];
    const device = await connectDevice(createSharedServer({takes}));
    await jest.advanceTimersByTimeAsync(10 * millisecondsInMinute);
    await device.store.dispatch(syncNow());
    return device;
  };

  test('is skipped and counted while offline', async () => {
    const device = await createAgedDevice();
    corruptRow(device, 'takes/corrupt');
    device.setOnline(false);

    await device.restart();

    expect(await device.readTakes()).toMatchObject([{id: 'intact'}]);
    expect(selectUnreadableRowCount(device.store.getState(), PROJECT_ID)).toBe(
      1,
    );
  });

  test('is pulled again', async () => {
    const device = await createAgedDevice();
    corruptRow(device, 'takes/corrupt');
    corruptRow(device, 'cameras/camera-1');
    corruptRow(device, 'projects/project-1');

    await device.restart();
    await jest.advanceTimersByTimeAsync(0);
    await device.store.dispatch(openProject(PROJECT_ID));
    await jest.advanceTimersByTimeAsync(0);

    const state = device.store.getState();
    expect(selectProject(state, PROJECT_ID).name).toBe('Proj');
    expect(selectLiveRows(state, PROJECT_ID, 'cameras')).toEqual([
      buildCamera(),
    ]);
    expect(await device.readTakes()).toHaveLength(2);
    expect(selectUnreadableRowCount(state, PROJECT_ID)).toBe(0);
  });
});

describe('a pulled logo', () => {
  const logo = {...buildProject(), id: 'logo', jpegBase64: 'AQID'};

  test('goes into the media store', async () => {
    const {services} = await connectDevice(
      createSharedServer({logoFiles: [logo]}),
    );

    expect([...(await services.mediaStore.get('logo'))]).toEqual([1, 2, 3]);
  });

  test('leaves the media store with its tombstone', async () => {
    const server = createSharedServer({logoFiles: [logo]});
    const {services} = await connectDevice(server);

    const row = {...logo, jpegBase64: '', deletedAt: 1, updatedAt: Date.now()};
    server.putRows([{table: 'logoFiles', row}]);
    await jest.advanceTimersByTimeAsync(0);

    expect(await services.mediaStore.get('logo')).toBeNull();
  });
});
