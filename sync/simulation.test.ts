import {millisecondsInHour} from 'date-fns/constants';
import groupBy from 'lodash/groupBy';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import {createRandom} from '../dev/sample/random';
import {buildTake, PROJECT_ID} from '../dev/testing/builders';
import {
  connectDevice,
  createSharedServer,
  PARTICIPANT,
} from '../dev/testing/sync/syncScenario';
import {isLiveRow} from '../domain/rows';
import {
  selectAllTakes,
  selectCanWrite,
  selectProject,
  selectTakeCountsByDay,
} from '../store/rowSelectors';
import {WriteForbiddenError} from '../store/rowThunks';
import {openProject} from '../store/sessionThunks';
import {selectOverallSyncStatus} from '../store/syncStatus';
import {syncNow} from '../store/syncThunks';

const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 200);
const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 1);
const STEP_COUNT = 50;
const PULL_INTERVAL_MS = 300_000;
const STORAGE_FULL_ERROR = new Error('The disk is full');
const DAY_IDS = ['day-1', 'day-2'];

/** Runs random steps on the owner's two devices and a participant's one. */
const runSimulation = async seed => {
  const random = createRandom(seed);
  const server = createSharedServer();
  const devices = [
    await connectDevice(server),
    await connectDevice(server),
    await connectDevice(server, PARTICIPANT),
  ];
  for (const device of devices) {
    device.link.getLatencyMs = () => random.pickItem([0, 0, 20, 400]);
    device.link.getCommitLatencyMs = () =>
      random.getBoolean(0.05) ? 25_000 : device.link.getLatencyMs();
    device.getStorageLatencyMs = () => random.pickItem([0, 0, 0, 0, 5]);
  }
  /** Every attempted write; each has unique notes. */
  const writes = [];
  const errors = [];

  const recordUnexpectedError = error => {
    if (
      !(error instanceof WriteForbiddenError) &&
      error !== STORAGE_FULL_ERROR
    ) {
      errors.push(error);
    }
  };
  const writeTake = (device, take) => {
    const baseWrite = writes.find(other => other.take.notes === take.notes);
    const write = {
      device,
      take: {...take, notes: `write ${writes.length}`},
      // The earlier versions that this one was made from.
      ancestors: baseWrite ? [baseWrite, ...baseWrite.ancestors] : [],
      // A write stays `unconfirmed` when its device is killed.
      status: 'unconfirmed',
    };
    writes.push(write);
    device.writeTakes(write.take).then(
      () => Object.assign(write, {status: 'confirmed'}),
      error => {
        write.status = 'rejected';
        recordUnexpectedError(error);
      },
    );
  };
  const logTake = device =>
    writeTake(
      device,
      buildTake({id: `take-${writes.length}`, dayId: random.pickItem(DAY_IDS)}),
    );
  const editTake = patch => device => {
    const takes = selectAllTakes(device.store.getState(), PROJECT_ID);
    if (takes.length > 0) {
      writeTake(device, {...random.pickItem(takes), ...patch});
    }
  };
  const actions = [
    ...range(5).map(() => logTake),
    ...range(3).map(() => editTake({})),
    ...DAY_IDS.map(dayId => editTake({dayId})),
    editTake({deletedAt: 1}),
    device => device.setOnline(false),
    device => device.setOnline(true),
    device => device.setOnline(true),
    device => device.link.setReachable(random.getBoolean(0.5)),
    device => Object.assign(device.link, {isNextAcknowledgementLost: true}),
    device => device.killAfterWrites(random.getInteger(1, 12)),
    ({services}) =>
      services.storage.faults.failNextCall(
        random.pickItem(['setMany', 'removeMany']),
        STORAGE_FULL_ERROR,
      ),
    device =>
      device
        .setClockError(
          random.pickItem([-millisecondsInHour, millisecondsInHour]),
        )
        .catch(recordUnexpectedError),
    device => device.store.dispatch(syncNow()),
    () =>
      server.setAccess(
        PROJECT_ID,
        PARTICIPANT.id,
        random.pickItem(['write', 'write', 'read', 'none']),
      ),
  ];

  for (let step = 0; step < STEP_COUNT; step++) {
    const device = random.pickItem(devices);
    const state = device.store.getState();
    if (!device.isAlive()) {
      device.restart();
    } else if (state.session.status === 'signedIn') {
      if (selectProject(state, PROJECT_ID) && !state.session.openProjectId) {
        device.store.dispatch(openProject(PROJECT_ID));
      }
      const action = random.pickItem(actions);
      if (action !== logTake || selectCanWrite(state, PROJECT_ID)) {
        action(device);
      }
    }
    await jest.advanceTimersByTimeAsync(
      random.pickItem([0, 1, 10, 300, 3000, 20_000]),
    );
  }

  // Ends the faults. No device is restarted unless it was killed.
  for (const device of devices) {
    device.killAfterWrites(Infinity);
    device.link.getLatencyMs = () => 0;
    device.link.getCommitLatencyMs = () => 0;
    device.link.isNextAcknowledgementLost = false;
    device.services.storage.faults.clear();
    device.getStorageLatencyMs = () => 0;
    device.setOnline(true);
    if (!device.isAlive()) {
      device.restart();
    }
  }
  // An open project must converge with no action by the user.
  await jest.advanceTimersByTimeAsync(PULL_INTERVAL_MS + 60_000);
  for (const {store} of devices) {
    if (store.getState().session.openProjectId === null) {
      await store.dispatch(syncNow());
    }
  }
  return {server, devices, writes, errors};
};

const getWinningTakes = server =>
  Object.values(groupBy(server.getTakes(), 'id'))
    .map(versions => sortBy(versions, 'updatedAt', 'ownerId').at(-1))
    .filter(isLiveRow);

const expectConvergence = async (server, device) => {
  const hasAccess = server.listProjects(device.user.id).length > 0;
  const expectedTakes = hasAccess ? getWinningTakes(server) : [];
  const takes = await device.readTakes();
  const state = device.store.getState();
  const countsByDay = selectTakeCountsByDay(state, PROJECT_ID);

  expect(sortBy(takes, 'id')).toEqual(sortBy(expectedTakes, 'id'));
  expect(DAY_IDS.map(id => countsByDay[id] ?? 0)).toEqual(
    DAY_IDS.map(id => expectedTakes.filter(take => take.dayId === id).length),
  );
  expect(selectOverallSyncStatus(state).phase).toBe('synced');
  expect(device.getProjectKeys().length > 0).toBe(hasAccess);
};

/**
 * A confirmed write must be on the server or in the unsynced takes, unless its
 * user wrote that take again: later on that device, or concurrently or later
 * on their other device. A participant's deletion may be discarded.
 */
const findLostWrites = async ({server, devices, writes}) => {
  const keptTakes = [...server.getTakes()];
  for (const device of devices) {
    keptTakes.push(...(await device.readUnsyncedTakes()));
  }
  const isSettled = ({device, take, status}) =>
    keptTakes.some(({notes}) => notes === take.notes) ||
    (device.user === PARTICIPANT && !isLiveRow(take) && status !== 'rejected');
  const isReplaced = (write, index) =>
    writes.some(
      (other, otherIndex) =>
        other.take.id === write.take.id &&
        other.device.user.id === write.device.user.id &&
        (otherIndex > index || other.device !== write.device) &&
        !write.ancestors.includes(other) &&
        isSettled(other),
    );
  return writes
    .filter(
      (write, index) =>
        write.status === 'confirmed' &&
        !isSettled(write) &&
        !isReplaced(write, index),
    )
    .map(({take}) => take);
};

beforeEach(() => {
  jest.useFakeTimers({now: Date.UTC(2026, 0, 15)});
});

test.each(range(FIRST_SEED, FIRST_SEED + SEED_COUNT))(
  'three devices converge and lose no saved take, seed %i',
  async seed => {
    const result = await runSimulation(seed);

    expect(result.errors).toEqual([]);
    expect(await findLostWrites(result)).toEqual([]);
    for (const device of result.devices) {
      await expectConvergence(result.server, device);
    }
    // What was in memory must also be what is in storage.
    for (const device of result.devices) {
      device.setOnline(false);
      const takes = await device.readTakes();
      await device.restart();
      expect(await device.readTakes()).toEqual(takes);
    }
  },
);
