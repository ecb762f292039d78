import {PROJECT_ID} from '../dev/testing/builders';
import {SimulatedDevice} from '../dev/testing/sync/SimulatedDevice';
import {
  createSharedServer,
  PARTICIPANT,
} from '../dev/testing/sync/syncScenario';
import {selectLogState} from '../store/logStates';
import {selectProject} from '../store/rowSelectors';
// Installed apps hold this format. A change needs a migration, not a new fixture.
import fixture from './fixtures/formatVersion1.json';

const startOnFixture = async (server = createSharedServer()) => {
  const device = new SimulatedDevice(server, PARTICIPANT);
  await device.services.storage.setMany(fixture.storage);
  for (const [name, value] of Object.entries(fixture.secureStorage)) {
    await device.services.secureStorage.setItem(name, value);
  }
  await device.restart();
  return device;
};

beforeEach(() => {
  jest.useFakeTimers();
});

describe('data in format version 1', () => {
  test('opens with its project, takes and log state', async () => {
    const device = await startOnFixture();

    const state = device.store.getState();
    expect(state.session.user).toEqual(PARTICIPANT);
    expect(selectProject(state, PROJECT_ID).name).toBe('Proj');
    expect(selectLogState(state, PROJECT_ID).setupSuffix).toBe('A');
    expect(await device.readTakes()).toMatchObject([
      {id: 'synced-take', notes: 'Best for performance'},
      {id: 'pending-take', notes: 'Boom in frame'},
    ]);
  });

  test('pushes its pending changes', async () => {
    const server = createSharedServer();
    const device = await startOnFixture(server);

    await device.signIn();
    await jest.advanceTimersByTimeAsync(0);

    expect(server.getTakes()).toMatchObject([{id: 'pending-take'}]);
  });

  test('lists its unsynced takes', async () => {
    const device = await startOnFixture();

    expect(await device.readUnsyncedTakes()).toMatchObject([
      {id: 'unsynced-take'},
    ]);
  });
});
