import {createFakeServices} from '../dev/fakes/createFakeServices';
import {createFakeCustomToken} from '../dev/fakes/fakeServer';
import {
  buildLogState,
  buildProject,
  buildProjectRows,
  buildTake,
  PROJECT_ID,
  TEST_USER,
} from '../dev/testing/builders';
import {createTestStore} from '../dev/testing/createTestStore';
import {selectLogState} from './logStates';
import {selectAllTakes, selectProjects} from './rowSelectors';
import {commitChanges, readLogo} from './rowThunks';
import {
  closeSession,
  completeSignIn,
  eraseUserData,
  restoreSession,
  signOut,
} from './sessionThunks';
import {selectOverallSyncStatus, selectPendingChangeCount} from './syncStatus';

const OTHER_USER = {id: 'user-2', email: 'other@example.com'};

const signIn = user => completeSignIn(createFakeCustomToken(user));

/** A device on which one take is waiting to sync. */
const createDevice = async (rows = buildProjectRows()) => {
  const device = await createTestStore({
    rows,
    logState: buildLogState({scene: '24'}),
  });
  const row = buildTake({notes: 'Boom in frame'});
  await device.store.dispatch(
    commitChanges(PROJECT_ID, () => ({rows: [{table: 'takes', row}]})),
  );
  return device;
};

/** Keeps the storage and the keychain; Firebase Auth has no user. */
const restartDevice = async ({store, services: {storage, secureStorage}}) => {
  await store.dispatch(closeSession());
  return createTestStore({
    services: createFakeServices({storage, secureStorage}),
    user: null,
  });
};

const logoFile = {...buildProject(), id: 'logo', jpegBase64: 'AQID'};

describe('restoreSession', () => {
  test('starts signed out on a new device', async () => {
    const {store} = await createTestStore({user: null});

    expect(store.getState().session.status).toBe('signedOut');
  });

  test('restores the user, open project, takes and log state', async () => {
    const device = await createDevice();

    const state = (await restartDevice(device)).store.getState();

    expect(state.session).toEqual({
      status: 'signedIn',
      user: TEST_USER,
      openProjectId: PROJECT_ID,
    });
    expect(selectAllTakes(state, PROJECT_ID)).toHaveLength(1);
    expect(selectLogState(state, PROJECT_ID).scene).toBe('24');
  });

  test('restores the projects that are not open', async () => {
    const projects = [buildProject(), buildProject({id: 'project-2'})];
    const device = await createDevice(buildProjectRows({projects}));

    const {store} = await restartDevice(device);

    expect(selectProjects(store.getState())).toEqual(projects);
  });

  test('asks to sign in again without a Firebase user, and deletes nothing', async () => {
    const device = await createDevice();

    const {store} = await restartDevice(device);

    expect(selectOverallSyncStatus(store.getState())).toMatchObject({
      phase: 'signedOut',
      pendingCount: 1,
    });
  });

  test('reads no queue entry and no logo, and lists no keys', async () => {
    const device = await createDevice(
      buildProjectRows({logoFiles: [logoFile]}),
    );
    await device.store.dispatch(closeSession());
    const getMany = jest.spyOn(device.services.storage, 'getMany');
    const getAllKeys = jest.spyOn(device.services.storage, 'getAllKeys');

    await restartDevice(device);

    expect(getMany.mock.calls.join()).not.toMatch(/queue|logoFiles/);
    expect(getAllKeys).not.toHaveBeenCalled();
  });

  test('fails on a locked keychain, and keeps the key for a retry', async () => {
    const device = await createDevice();
    device.services.secureStorage.faults.failNextCall('getItem');

    const {store} = await restartDevice(device);
    expect(store.getState().session.status).toBe('failed');

    await store.dispatch(restoreSession());
    expect(selectAllTakes(store.getState(), PROJECT_ID)).toHaveLength(1);
  });
});

describe('completeSignIn', () => {
  test('creates no new key after a rejected keychain read', async () => {
    const {store, services} = await createDevice();
    await store.dispatch(signOut());
    const keychainItems = [...services.secureStorage.entries];
    services.secureStorage.faults.failNextCall('getItem', new Error('locked'));

    await expect(store.dispatch(signIn(TEST_USER))).rejects.toThrow('locked');

    expect([...services.secureStorage.entries]).toEqual(keychainItems);
  });

  test('starts empty on storage that was restored without its key', async () => {
    const device = await createDevice();
    device.services.secureStorage.entries.clear();
    const {store} = await restartDevice(device);

    await store.dispatch(signIn(TEST_USER));

    expect(store.getState().rows).toEqual({});
  });

  test('shows a second account nothing of the first', async () => {
    const {store} = await createDevice();

    await store.dispatch(signIn(OTHER_USER));

    expect(store.getState().session.user).toEqual(OTHER_USER);
    expect(JSON.stringify(store.getState())).not.toContain(PROJECT_ID);
  });
});

test('stores no text of a row or of the account in the clear', async () => {
  const {services} = await createDevice();

  expect([...services.storage.entries].join()).not.toMatch(
    /Boom in frame|owner@example\.com|"scene"/,
  );
});

describe('signOut', () => {
  test('keeps pending changes for the next sign-in', async () => {
    const {store} = await createDevice();

    await store.dispatch(signOut());
    await store.dispatch(signIn(TEST_USER));

    expect(selectPendingChangeCount(store.getState())).toBe(1);
  });

  test('lasts across a restart', async () => {
    const device = await createDevice();

    await device.store.dispatch(signOut());

    const {session} = (await restartDevice(device)).store.getState();
    expect(session.status).toBe('signedOut');
  });

  test('clears the report cache', async () => {
    const {store, services} = await createDevice();
    const clearCache = jest.spyOn(services.files, 'clearCache');

    await store.dispatch(signOut());

    expect(clearCache).toHaveBeenCalledTimes(1);
  });
});

describe('eraseUserData', () => {
  test('removes the rows, logos and key of the account', async () => {
    const {store, services} = await createDevice(
      buildProjectRows({logoFiles: [logoFile]}),
    );
    await store.dispatch(readLogo(PROJECT_ID, 'logo'));

    await store.dispatch(eraseUserData());

    expect([...services.storage.entries].join()).not.toContain(TEST_USER.id);
    expect(services.secureStorage.entries.size).toBe(0);
    expect(services.mediaStore.entries.size).toBe(0);
  });

  test('leaves the data of another account', async () => {
    const {store} = await createDevice();
    await store.dispatch(signIn(OTHER_USER));

    await store.dispatch(eraseUserData());
    await store.dispatch(signIn(TEST_USER));

    expect(selectAllTakes(store.getState(), PROJECT_ID)).toHaveLength(1);
  });
});
