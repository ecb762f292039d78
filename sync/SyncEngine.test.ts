import {buildProject, buildTake, PROJECT_ID} from '../dev/testing/builders';
import {
  connectDevice,
  createSharedServer,
  getSyncStatus,
} from '../dev/testing/sync/syncScenario';
import {ServerError} from '../domain/serverApi';
import {commitChanges} from '../store/rowThunks';
import {openProject} from '../store/sessionThunks';
import {syncNow} from '../store/syncThunks';

const createScenario = async () => {
  const server = createSharedServer();
  return {server, device: await connectDevice(server)};
};

beforeEach(() => {
  jest.useFakeTimers();
});

test('pushes while the network state says disconnected', async () => {
  const {server, device} = await createScenario();
  device.services.connectivity.setConnected(false);

  await device.writeTakes(buildTake());
  await jest.advanceTimersByTimeAsync(0);

  expect(server.getTakes()).toHaveLength(1);
});

test('reports offline on a connected network with no route', async () => {
  const {device} = await createScenario();
  device.link.setReachable(false);

  await device.writeTakes(buildTake());
  await jest.advanceTimersByTimeAsync(0);

  expect(getSyncStatus(device)).toMatchObject({
    phase: 'offline',
    pendingCount: 1,
  });
});

test('retries with a backoff that doubles up to 30 s', async () => {
  const {device} = await createScenario();
  const startTime = Date.now();
  const attemptSeconds = [];
  device.link.setReachable(false);
  device.link.getLatencyMs = () => {
    attemptSeconds.push((Date.now() - startTime) / 1000);
    return 0;
  };

  await device.writeTakes(buildTake());
  await jest.advanceTimersByTimeAsync(100_000);

  expect(attemptSeconds).toEqual([0, 1, 3, 7, 15, 31, 61, 91]);
});

test('ends the backoff and reconnects its listeners when the network returns', async () => {
  const {server, device} = await createScenario();
  device.setOnline(false);
  await device.writeTakes(buildTake());
  await jest.advanceTimersByTimeAsync(40_000);

  device.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(server.getTakes()).toHaveLength(1);
  expect(device.link.reconnectCount).toBe(1);
});

test('sends nothing without a Firebase user, and resumes after a sign-in', async () => {
  const {server, device} = await createScenario();
  device.services.auth.setUser(null);
  await device.writeTakes(buildTake());
  await jest.advanceTimersByTimeAsync(60_000);
  expect(server.getTakes()).toHaveLength(0);

  await device.signIn();
  await jest.advanceTimersByTimeAsync(0);

  expect(server.getTakes()).toHaveLength(1);
});

test('reports a storage failure as failed, not as offline', async () => {
  const {device} = await createScenario();
  device.services.storage.faults.failCalls('setMany');

  expect(await device.store.dispatch(syncNow())).toBe(false);

  expect(getSyncStatus(device).phase).toBe('failed');
});

test('sends a saved take while storage is full', async () => {
  const {server, device} = await createScenario();
  device.setOnline(false);
  await device.writeTakes(buildTake());
  device.services.storage.faults.failCalls('setMany');

  device.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(server.getTakes()).toHaveLength(1);
});

test('pushes a project while the push of another keeps failing', async () => {
  const {server, device} = await createScenario();
  const {remoteStore} = device.services;
  const {writeRows} = remoteStore;
  remoteStore.writeRows = rows =>
    rows[0].row.projectId === PROJECT_ID
      ? Promise.reject(new ServerError('timeout', 'Too slow'))
      : writeRows(rows);
  await device.writeTakes(buildTake());
  const row = buildProject({id: 'project-2'});

  await device.store.dispatch(
    commitChanges(row.id, () => ({rows: [{table: 'projects', row}]})),
  );
  await jest.advanceTimersByTimeAsync(1000);

  expect(server.findProject(row.id)).toBeDefined();
});

test('reports offline within 5 minutes when an idle device loses its route', async () => {
  const {device} = await createScenario();
  device.link.setReachable(false);

  await jest.advanceTimersByTimeAsync(300_000);

  expect(getSyncStatus(device).phase).toBe('offline');
});

test('makes no requests while it is idle with no open project', async () => {
  const {device} = await createScenario();
  await device.store.dispatch(openProject(null));
  await jest.advanceTimersByTimeAsync(0);
  const {requestCount} = device.link;

  await jest.advanceTimersByTimeAsync(600_000);

  expect(device.link.requestCount).toBe(requestCount);
});
