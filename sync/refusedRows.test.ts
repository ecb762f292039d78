import {buildProject, buildTake} from '../dev/testing/builders';
import {SimulatedServer} from '../dev/testing/sync/SimulatedServer';
import {
  connectDevice,
  createSharedServer,
} from '../dev/testing/sync/syncScenario';
import {selectOverallSyncStatus} from '../store/syncStatus';

const INVALID_TAKE = buildTake({id: 'take-1', notes: 'x'.repeat(1001)});

const getPhase = device =>
  selectOverallSyncStatus(device.store.getState()).phase;

const writeAndPush = async (device, rows) => {
  await device.writeRows(rows);
  await jest.advanceTimersByTimeAsync(0);
};

const deleteRefusedTake = async server => {
  const device = await connectDevice(server);
  await writeAndPush(device, [{table: 'takes', row: INVALID_TAKE}]);
  expect(getPhase(device)).toBe('refused');
  await writeAndPush(device, [
    {table: 'takes', row: {...INVALID_TAKE, deletedAt: 1}},
  ]);
  return device;
};

beforeEach(() => {
  jest.useFakeTimers();
});

test('a refused row is sent again after 5 minutes', async () => {
  const server = createSharedServer();
  const device = await connectDevice(server);
  const canWrite = jest.spyOn(server, 'canWrite').mockReturnValue(false);
  await writeAndPush(device, [{table: 'takes', row: buildTake()}]);
  canWrite.mockRestore();

  await jest.advanceTimersByTimeAsync(300_000);

  expect(server.getTakes()).toHaveLength(1);
});

describe('deleting a refused row', () => {
  test('clears a row that the server never had', async () => {
    const device = await deleteRefusedTake(createSharedServer());

    expect(getPhase(device)).toBe('synced');
  });

  test("deletes the server's earlier version", async () => {
    const takes = [{...INVALID_TAKE, notes: 'valid'}];
    const server = createSharedServer({takes});

    const device = await deleteRefusedTake(server);

    expect(server.getTakes()).toMatchObject([{notes: 'valid', deletedAt: 1}]);
    expect(getPhase(device)).toBe('synced');
  });

  test('can be undone', async () => {
    const device = await deleteRefusedTake(createSharedServer());

    await writeAndPush(device, [{table: 'takes', row: INVALID_TAKE}]);

    expect(await device.readTakes()).toMatchObject([{id: 'take-1'}]);
  });

  test('purges a project that the server never had', async () => {
    const server = new SimulatedServer();
    jest.spyOn(server, 'canWrite').mockReturnValue(false);
    const device = await connectDevice(server);
    await writeAndPush(device, [
      {table: 'projects', row: buildProject()},
      {table: 'takes', row: buildTake()},
    ]);

    await writeAndPush(device, [
      {table: 'projects', row: buildProject({deletedAt: 1})},
    ]);

    expect(device.getProjectKeys()).toEqual([]);
    expect(getPhase(device)).toBe('synced');
  });
});
