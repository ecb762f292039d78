import times from 'lodash/times';
import {
  buildDay,
  buildLogState,
  buildProject,
  buildProjectRows,
  buildRoll,
  buildTake,
  buildTakeSettings,
  CAMERA_ID,
  PROJECT_ID,
} from '../dev/testing/builders';
import {createLogStore, restartLogStore} from '../dev/testing/createLogStore';
import {
  buildSceneLogState,
  buildTwoCameraLogState,
  buildTwoCameraRows,
  CAMERA_B_ID,
  ROLL_B_ID,
} from '../dev/testing/logBuilders';
import {seedServerRows} from '../dev/testing/seedServerRows';
import {INITIAL_LOG_STATE} from '../domain/logState';
import {
  logTakes,
  setNextTakeNumber,
  undoLoggedTakes,
  updateDrafts,
} from './logThunks';
import {selectTakeLoadProgress} from './rowSelectors';
import {WriteForbiddenError} from './rowThunks';

const createTwoCameraStore = (logState = buildTwoCameraLogState()) =>
  createLogStore({rows: buildTwoCameraRows(), logState});

describe('logTakes', () => {
  test('gives rapid taps consecutive numbers', async () => {
    const {dispatch, getTakes} = await createLogStore();

    await Promise.all(times(4, () => dispatch(logTakes(PROJECT_ID))));

    expect(getTakes().map(take => [take.takeNumber, take.clipNumber])).toEqual([
      [1, 1],
      [2, 2],
      [3, 3],
      [4, 4],
    ]);
  });

  test('keeps settings, MOS and VFX, and clears the rest of the draft', async () => {
    const settings = {iso: 800, focusM: 2};
    const {dispatch, getDraft} = await createLogStore({
      logState: buildSceneLogState({
        ...settings,
        circled: true,
        notes: 'Flare',
        flags: ['pickup', 'mos', 'vfx'],
      }),
    });

    await dispatch(logTakes(PROJECT_ID));

    expect(getDraft()).toEqual(
      buildTakeSettings({...settings, flags: ['mos', 'vfx']}),
    );
  });

  test('logs each rolling camera with its own roll and settings', async () => {
    const {dispatch, getTakes} = await createTwoCameraStore(
      buildTwoCameraLogState({iso: 800}, {iso: 1600}),
    );

    await dispatch(logTakes(PROJECT_ID));

    expect(
      getTakes()
        .map(take => `${take.rollId} ${take.iso}`)
        .sort(),
    ).toEqual(['roll-1 800', 'roll-b 1600']);
  });

  test('stores several cameras in one transaction', async () => {
    const {dispatch, services} = await createTwoCameraStore();
    const setMany = jest.spyOn(services.storage, 'setMany');

    await dispatch(logTakes(PROJECT_ID));

    const takeCounts = setMany.mock.calls.map(
      ([entries]) =>
        Object.keys(entries).filter(key => key.includes('/rows/takes/')).length,
    );
    expect(takeCounts.filter(count => count > 0)).toEqual([2]);
  });

  test('logs a false clip on the flagged camera only, with no take number', async () => {
    const {dispatch, getTakes} = await createTwoCameraStore(
      buildTwoCameraLogState({}, {flags: ['falseClip']}),
    );

    await dispatch(logTakes(PROJECT_ID));

    expect(getTakes()).toMatchObject([
      {cameraId: CAMERA_B_ID, takeNumber: null, clipNumber: 1},
    ]);
  });

  test('logs no camera while one of them has a closed roll', async () => {
    const closedRoll = buildRoll({
      id: ROLL_B_ID,
      cameraId: CAMERA_B_ID,
      code: 'B001',
      status: 'closed',
    });
    const {dispatch, getTakes} = await createLogStore({
      rows: buildTwoCameraRows({rolls: [buildRoll(), closedRoll]}),
      logState: buildTwoCameraLogState(),
    });

    expect(await dispatch(logTakes(PROJECT_ID))).toEqual({
      reason: 'noOpenRoll',
      cameraId: CAMERA_B_ID,
    });
    expect(getTakes()).toEqual([]);
  });

  test('counts on from the take that a late camera joined on', async () => {
    const {dispatch, getPosition} = await createLogStore();

    await dispatch(setNextTakeNumber(PROJECT_ID, [CAMERA_ID], 4));
    await dispatch(logTakes(PROJECT_ID));

    expect(getPosition().takeNumber).toBe(5);
  });

  test('keeps the draft and the numbers when storage fails', async () => {
    const log = await createLogStore({
      logState: buildSceneLogState({notes: 'Flare'}),
    });
    log.services.storage.faults.failNextCall('setMany');

    await expect(log.dispatch(logTakes(PROJECT_ID))).rejects.toThrow();

    expect([log.getDraft()?.notes, log.getPosition().takeNumber]).toEqual([
      'Flare',
      1,
    ]);
  });

  test('refuses a reader', async () => {
    const projects = [buildProject({ownerId: 'user-2', memberIds: ['user-1']})];
    const {dispatch} = await createLogStore({
      rows: buildProjectRows({projects}),
    });

    await expect(dispatch(logTakes(PROJECT_ID))).rejects.toThrow(
      WriteForbiddenError,
    );
  });

  test('keeps this device’s slate, day and roll when another device moves on', async () => {
    const {dispatch, getPosition} = await createLogStore({
      rows: buildProjectRows({projects: [buildProject({slatingStyle: 'UK'})]}),
      logState: INITIAL_LOG_STATE,
    });
    await dispatch(logTakes(PROJECT_ID));
    const position = getPosition();

    await dispatch(
      seedServerRows(PROJECT_ID, [
        {
          table: 'days',
          row: buildDay({id: 'day-2', dayNumber: 2, date: '2026-01-15'}),
        },
        {
          table: 'rolls',
          row: buildRoll({id: 'roll-2', code: 'A002', createdAt: Date.now()}),
        },
        {
          table: 'takes',
          row: buildTake({dayId: 'day-2', rollId: 'roll-2', slateNumber: 9}),
        },
      ]),
    );

    expect(getPosition()).toEqual(position);
  });
});

describe('undoLoggedTakes', () => {
  test('deletes the take of every camera', async () => {
    const {dispatch, getTakes} = await createTwoCameraStore();

    await dispatch(
      undoLoggedTakes(PROJECT_ID, await dispatch(logTakes(PROJECT_ID))),
    );

    expect(getTakes()).toEqual([]);
  });

  test('restores the draft and a corrected number', async () => {
    const {dispatch, getDraft, getPosition} = await createLogStore({
      logState: buildSceneLogState({circled: true, notes: 'Flare'}),
    });
    await dispatch(setNextTakeNumber(PROJECT_ID, [CAMERA_ID], 4));

    await dispatch(
      undoLoggedTakes(PROJECT_ID, await dispatch(logTakes(PROJECT_ID))),
    );

    expect(getDraft()).toMatchObject({circled: true, notes: 'Flare'});
    expect(getPosition()).toMatchObject({takeNumber: 4, clipNumber: 1});
  });

  test('does nothing once another take has followed', async () => {
    const {dispatch, getTakes} = await createLogStore();
    const first = await dispatch(logTakes(PROJECT_ID));
    await dispatch(logTakes(PROJECT_ID));

    await dispatch(undoLoggedTakes(PROJECT_ID, first));

    expect(getTakes()).toHaveLength(2);
  });
});

describe('after a restart', () => {
  const rows = buildProjectRows({
    days: [
      buildDay({id: 'old', dayNumber: 0}),
      buildDay({id: 'yesterday'}),
      buildDay({dayNumber: 2}),
    ],
    takes: [
      buildTake({dayId: 'old', rollId: 'old-roll'}),
      buildTake({dayId: 'yesterday', clipNumber: 41}),
    ],
  });

  // Timers are paused, so the background load of the other days never starts.
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('the draft is intact', async () => {
    const log = await createLogStore();
    await log.dispatch(updateDrafts(PROJECT_ID, [CAMERA_ID], {notes: 'Flare'}));

    expect((await restartLogStore(log)).getDraft()?.notes).toBe('Flare');
  });

  test('a roll that spans days continues without loading the whole project', async () => {
    const log = await createLogStore({rows});
    await log.dispatch(
      undoLoggedTakes(PROJECT_ID, await log.dispatch(logTakes(PROJECT_ID))),
    );
    const {dispatch, store, getTakes} = await restartLogStore(log);

    await dispatch(logTakes(PROJECT_ID));

    expect(getTakes().at(-1)?.clipNumber).toBe(42);
    expect(
      selectTakeLoadProgress(store.getState(), PROJECT_ID).isComplete,
    ).toBe(false);
  });

  test('the first take on a roll from another device loads its clips first', async () => {
    const log = await createLogStore({
      rows,
      logState: buildLogState({scene: '24', cameras: {}}),
    });
    const {dispatch, getTakes} = await restartLogStore(log);

    await dispatch(logTakes(PROJECT_ID));

    expect(getTakes().at(-1)?.clipNumber).toBe(42);
  });
});
