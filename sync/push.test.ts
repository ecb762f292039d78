import times from 'lodash/times';
import {
  buildCamera,
  buildProject,
  buildRoll,
  buildTake,
  PROJECT_ID,
} from '../dev/testing/builders';
import {advanceTime, reconnectDevice} from '../dev/testing/sync/fakeTimerSteps';
import {SimulatedServer} from '../dev/testing/sync/SimulatedServer';
import {
  connectDevice,
  createSharedServer,
  getSyncStatus,
  PARTICIPANT,
} from '../dev/testing/sync/syncScenario';
import {ServerError} from '../domain/serverApi';
import {syncNow} from '../store/syncThunks';

const INVALID_NOTES = 'x'.repeat(1001);

const getServerNotes = server => server.getTakes().map(({notes}) => notes);

beforeEach(() => {
  jest.useFakeTimers();
});

describe('the queue', () => {
  test('is sent in order, in requests that grow to 100 rows', async () => {
    const server = createSharedServer();
    const device = await connectDevice(server);
    const takes = times(230, () => buildTake());

    await device.writeTakes(...takes);
    await advanceTime();

    expect(server.batches.map(batch => batch.length)).toEqual([
      20, 100, 100, 10,
    ]);
    expect(server.batches.flat().map(({row}) => row.id)).toEqual(
      takes.map(({id}) => id),
    );
  });

  test('makes progress on a link that is too slow for a full request', async () => {
    const server = createSharedServer();
    const device = await connectDevice(server);
    const {remoteStore} = device.services;
    const {writeRows} = remoteStore;
    remoteStore.writeRows = rows =>
      rows.length > 20
        ? Promise.reject(new ServerError('timeout', 'Too slow'))
        : writeRows(rows);

    await device.writeTakes(...times(70, () => buildTake()));
    await advanceTime(60_000);

    expect(server.getTakes()).toHaveLength(70);
  });

  test('sends no take before the roll that precedes it', async () => {
    const server = createSharedServer();
    const device = await connectDevice(server);
    const {remoteStore} = device.services;
    const {writeRows} = remoteStore;
    remoteStore.writeRows = rows =>
      rows[0].table === 'rolls' ? new Promise(() => {}) : writeRows(rows);
    const buildTakeRows = count =>
      times(count, () => ({table: 'takes', row: buildTake()}));

    await device.writeRows([
      ...buildTakeRows(120),
      {table: 'rolls', row: buildRoll({id: 'roll-2'})},
      ...buildTakeRows(200),
    ]);
    await advanceTime();

    expect(server.getTakes()).toHaveLength(120);
  });

  test('sends a new project before its rows', async () => {
    const server = new SimulatedServer();
    const device = await connectDevice(server);

    await device.writeRows([
      {table: 'projects', row: buildProject()},
      {table: 'cameras', row: buildCamera()},
    ]);
    await advanceTime();

    expect(server.batches.map(batch => batch.map(({table}) => table))).toEqual([
      ['projects'],
      ['cameras'],
    ]);
  });

  test('keeps a row that was edited while it was being sent', async () => {
    const server = createSharedServer();
    const device = await connectDevice(server);
    device.link.getLatencyMs = () => 100;
    const take = buildTake({notes: 'first'});

    await device.writeTakes(take);
    await advanceTime(50);
    await device.writeTakes({...take, notes: 'second'});
    await advanceTime(1000);

    expect(getServerNotes(server)).toEqual(['second']);
  });

  test('sends a row again after a lost acknowledgement', async () => {
    const server = createSharedServer();
    const device = await connectDevice(server);
    device.link.isNextAcknowledgementLost = true;

    await device.writeTakes(buildTake());
    await advanceTime(1000);

    expect(server.batches).toHaveLength(2);
    expect(getSyncStatus(device)).toMatchObject({
      phase: 'synced',
      pendingCount: 0,
    });
  });

  test('leaves no keys behind', async () => {
    const device = await connectDevice(createSharedServer());

    await device.writeTakes(buildTake(), buildTake());
    await advanceTime();

    expect(device.getProjectKeys().join()).not.toContain('/queue/');
  });
});

describe('a denied batch', () => {
  test('keeps the invalid change and sends the others', async () => {
    const server = createSharedServer();
    const device = await connectDevice(server);

    await device.writeTakes(
      buildTake({notes: INVALID_NOTES}),
      buildTake({notes: 'valid'}),
    );
    await advanceTime();

    expect(getServerNotes(server)).toEqual(['valid']);
    expect(await device.readTakes()).toHaveLength(2);
    expect(getSyncStatus(device)).toMatchObject({
      phase: 'refused',
      refusedCount: 1,
    });
  });

  test('sends a refused change once it is corrected', async () => {
    const server = createSharedServer();
    const device = await connectDevice(server);
    const take = buildTake({notes: INVALID_NOTES});
    await device.writeTakes(take);
    await advanceTime();

    await device.writeTakes({...take, notes: 'corrected'});
    await advanceTime();

    expect(getServerNotes(server)).toEqual(['corrected']);
    expect(getSyncStatus(device).phase).toBe('synced');
  });

  test('holds the rows of a refused new project until it is accepted', async () => {
    const server = new SimulatedServer();
    const device = await connectDevice(server);
    const canWrite = jest.spyOn(server, 'canWrite').mockReturnValue(false);
    await device.writeRows([
      {table: 'projects', row: buildProject()},
      {table: 'takes', row: buildTake({notes: 'held'})},
    ]);
    await advanceTime();
    expect(getSyncStatus(device)).toMatchObject({
      refusedCount: 1,
      pendingCount: 2,
    });

    canWrite.mockRestore();
    await device.store.dispatch(syncNow());

    expect(getServerNotes(server)).toEqual(['held']);
    expect(getSyncStatus(device).phase).toBe('synced');
  });

  test('adopts the newer version from another device of the user', async () => {
    const take = buildTake();
    const server = createSharedServer({takes: [take]});
    const [phone, tablet] = [
      await connectDevice(server),
      await connectDevice(server),
    ];
    phone.setOnline(false);
    await phone.writeTakes({...take, notes: 'older'});
    await advanceTime(5000);
    await tablet.writeTakes({...take, notes: 'newer'});
    await advanceTime();

    await reconnectDevice(phone);

    expect(await phone.readTakes()).toMatchObject([{notes: 'newer'}]);
    expect(getSyncStatus(phone).phase).toBe('synced');
  });

  describe('of a participant who became a reader', () => {
    const createReader = async () => {
      const take = buildTake({notes: 'original'});
      const server = createSharedServer({takes: [take]});
      const device = await connectDevice(server, PARTICIPANT);
      device.setOnline(false);
      await device.writeTakes(
        {...take, notes: 'edited'},
        buildTake({notes: 'new'}),
      );
      server.setAccess(PROJECT_ID, PARTICIPANT.id, 'read');
      await reconnectDevice(device);
      return device;
    };

    test("is discarded, and the server's rows show again", async () => {
      const device = await createReader();

      expect(await device.readTakes()).toMatchObject([{notes: 'original'}]);
      expect(getSyncStatus(device).pendingCount).toBe(0);
    });

    test('is kept as unsynced takes', async () => {
      const device = await createReader();

      expect(await device.readUnsyncedTakes()).toMatchObject([
        {notes: 'edited'},
        {notes: 'new'},
      ]);
    });

    test('gives one notice', async () => {
      const {services} = await createReader();

      expect(services.notices.shownNotices).toMatchObject([
        {
          message:
            'You can now only read Proj, so your latest changes were discarded. Your 2 unsynced takes are kept in Settings.',
        },
      ]);
    });
  });
});
