import {buildProject, buildTake, PROJECT_ID} from '../dev/testing/builders';
import {SimulatedServer} from '../dev/testing/sync/SimulatedServer';
import {
  connectDevice,
  createSharedServer,
  PARTICIPANT,
} from '../dev/testing/sync/syncScenario';
import {RequestDeniedError} from '../services/RemoteStore';
import {selectProjects} from '../store/rowSelectors';
import {syncNow} from '../store/syncThunks';

const getProjectCount = device =>
  selectProjects(device.store.getState()).length;
const getNotices = device =>
  device.services.notices.shownNotices.map(({message}) => message);

const removeParticipant = server =>
  server.setAccess(PROJECT_ID, PARTICIPANT.id, 'none');

const deleteProject = device =>
  device.writeRows([{table: 'projects', row: buildProject({deletedAt: 1})}]);

beforeEach(() => {
  jest.useFakeTimers();
});

describe('a removed participant', () => {
  test('loses the project, its keys and its logo, with a notice', async () => {
    const server = createSharedServer({
      takes: [buildTake()],
      logoFiles: [{...buildProject(), id: 'logo', jpegBase64: 'AQID'}],
    });
    const device = await connectDevice(server, PARTICIPANT);

    removeParticipant(server);
    await jest.advanceTimersByTimeAsync(1000);

    expect(device.store.getState().session.openProjectId).toBeNull();
    expect(device.getProjectKeys()).toEqual([]);
    expect(device.services.mediaStore.entries.size).toBe(0);
    expect(getNotices(device)).toEqual([
      'This project is no longer shared with you: Proj.',
    ]);
  });

  test('gets no notice after leaving on purpose', async () => {
    const server = createSharedServer();
    const device = await connectDevice(server, PARTICIPANT);
    device.store.dispatch((_dispatch, _getState, {sessionHolder}) =>
      sessionHolder.current.expectedRemovalIds.add(PROJECT_ID),
    );

    removeParticipant(server);
    await device.store.dispatch(syncNow());

    expect(getProjectCount(device)).toBe(0);
    expect(getNotices(device)).toEqual([]);
  });

  test('keeps only the takes that had not synced', async () => {
    const server = createSharedServer({takes: [buildTake()]});
    const device = await connectDevice(server, PARTICIPANT);
    device.setOnline(false);
    await device.writeTakes(buildTake({id: 'unsynced'}));
    removeParticipant(server);

    device.setOnline(true);
    await jest.advanceTimersByTimeAsync(0);
    await device.restart();

    expect(getProjectCount(device)).toBe(0);
    expect(await device.readUnsyncedTakes()).toMatchObject([{id: 'unsynced'}]);
  });

  test('finishes an interrupted purge offline, at the next start', async () => {
    const server = createSharedServer({takes: [buildTake()]});
    const device = await connectDevice(server, PARTICIPANT);
    device.services.storage.faults.failCalls('removeMany');
    removeParticipant(server);
    await device.store.dispatch(syncNow());
    expect(device.getProjectKeys()).not.toEqual([]);

    device.services.storage.faults.clear();
    device.setOnline(false);
    await device.restart();
    await jest.advanceTimersByTimeAsync(0);

    expect(device.getProjectKeys()).toEqual([]);
  });

  test('gets every take again when invited back', async () => {
    const server = createSharedServer({takes: [buildTake()]});
    const device = await connectDevice(server, PARTICIPANT);
    removeParticipant(server);
    await jest.advanceTimersByTimeAsync(600_000);

    server.setAccess(PROJECT_ID, PARTICIPANT.id, 'read');
    await device.store.dispatch(syncNow());

    expect(await device.readTakes()).toHaveLength(1);
  });
});

describe('a deleted project', () => {
  test("is purged from every device, with a notice on the participant's only", async () => {
    const server = createSharedServer();
    const devices = [
      await connectDevice(server),
      await connectDevice(server),
      await connectDevice(server, PARTICIPANT),
    ];

    await deleteProject(devices[0]);
    await jest.advanceTimersByTimeAsync(1000);

    expect(devices.flatMap(device => device.getProjectKeys())).toEqual([]);
    expect(devices.map(getNotices)).toEqual([
      [],
      [],
      ['This project is no longer shared with you: Proj.'],
    ]);
  });

  test("sends the owner's pending takes first", async () => {
    const server = createSharedServer();
    const device = await connectDevice(server);
    device.setOnline(false);
    await device.writeTakes(buildTake());
    await deleteProject(device);

    device.setOnline(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(server.getTakes()).toHaveLength(1);
    expect(device.getProjectKeys()).toEqual([]);
  });

  test("keeps the takes of the owner's other, offline device as unsynced", async () => {
    const server = createSharedServer();
    const phone = await connectDevice(server);
    const tablet = await connectDevice(server);
    tablet.setOnline(false);
    await tablet.writeTakes(buildTake({id: 'unsynced'}));
    await deleteProject(phone);
    await jest.advanceTimersByTimeAsync(0);

    tablet.setOnline(true);
    await jest.advanceTimersByTimeAsync(5000);

    expect(tablet.getProjectKeys()).toEqual([]);
    expect(await tablet.readUnsyncedTakes()).toMatchObject([{id: 'unsynced'}]);
  });
});

describe('nothing is purged', () => {
  test('on an offline start', async () => {
    const device = await connectDevice(createSharedServer(), PARTICIPANT);
    device.setOnline(false);

    await device.restart();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(getProjectCount(device)).toBe(1);
  });

  test('on a denial that the server does not confirm', async () => {
    const server = createSharedServer();
    const device = await connectDevice(server, PARTICIPANT);
    jest.spyOn(server, 'listProjects').mockImplementation(() => {
      throw new RequestDeniedError('Signed out');
    });

    await device.writeTakes(buildTake());
    await device.store.dispatch(syncNow());
    await jest.advanceTimersByTimeAsync(60_000);

    expect(await device.readTakes()).toHaveLength(1);
  });

  test('when Firebase Auth has another user', async () => {
    const server = createSharedServer();
    const device = await connectDevice(server, PARTICIPANT);
    device.services.auth.setUser({id: 'user-3', email: 'other@example.com'});
    removeParticipant(server);

    await device.store.dispatch(syncNow());

    expect(getProjectCount(device)).toBe(1);
  });

  test('when the project has not been pushed yet', async () => {
    const device = await connectDevice(new SimulatedServer());
    jest
      .spyOn(device.services.remoteStore, 'writeRows')
      .mockReturnValue(new Promise(() => {}));
    await device.writeRows([{table: 'projects', row: buildProject()}]);

    device.store.dispatch(syncNow());
    await jest.advanceTimersByTimeAsync(60_000);

    expect(getProjectCount(device)).toBe(1);
  });
});
