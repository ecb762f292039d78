import {
  buildDay,
  buildLogState,
  buildProject,
  buildProjectRows,
  buildRoll,
  buildTake,
  CAMERA_ID,
  PROJECT_ID,
} from '../dev/testing/builders';
import {createLogStore} from '../dev/testing/createLogStore';
import {
  buildTwoCameraLogState,
  buildTwoCameraRows,
  CAMERA_B_ID,
} from '../dev/testing/logBuilders';
import {INITIAL_LOG_STATE} from '../domain/logState';
import {
  reloadCamera,
  saveRollingCameras,
  setUpProject,
  switchDay,
  switchRoll,
  undoReload,
} from './logPositionThunks';
import {logTakes} from './logThunks';
import {selectLiveRows} from './rowSelectors';

const DAY_TWO = {date: '2026-01-15', dayNumber: 2, unitName: 'Main'};

describe('setUpProject', () => {
  const createEmptyStore = () =>
    createLogStore({
      rows: {projects: [buildProject()]},
      logState: INITIAL_LOG_STATE,
    });

  test('creates camera A, roll A001 and Day 1', async () => {
    const {dispatch, getPosition} = await createEmptyStore();

    await dispatch(setUpProject(PROJECT_ID));

    expect(getPosition()).toMatchObject({
      camera: {letter: 'A'},
      roll: {code: 'A001'},
      day: {dayNumber: 1},
    });
  });

  test('creates nothing more on a second tap', async () => {
    const {dispatch, store} = await createEmptyStore();

    await Promise.all([
      dispatch(setUpProject(PROJECT_ID)),
      dispatch(setUpProject(PROJECT_ID)),
    ]);

    expect(
      selectLiveRows(store.getState(), PROJECT_ID, 'cameras'),
    ).toHaveLength(1);
  });

  test('replaces the only roll after it was deleted', async () => {
    const rolls = [buildRoll({code: 'A050', deletedAt: 1})];
    const {dispatch, getPosition} = await createLogStore({
      rows: buildProjectRows({rolls}),
    });

    await dispatch(setUpProject(PROJECT_ID));

    expect(getPosition().roll?.code).toBe('A001');
  });
});

describe('reloadCamera', () => {
  test('starts the new roll at clip 1 and keeps the take number', async () => {
    const {dispatch, getPosition} = await createLogStore({
      rows: buildProjectRows({takes: [buildTake()]}),
    });

    await dispatch(reloadCamera(PROJECT_ID, CAMERA_ID, 'A002'));

    expect(getPosition()).toMatchObject({
      roll: {code: 'A002'},
      clipNumber: 1,
      takeNumber: 2,
    });
  });

  test('closes one roll on a double tap', async () => {
    const {dispatch, store} = await createLogStore();
    const reloadToNextRoll = () =>
      dispatch(reloadCamera(PROJECT_ID, CAMERA_ID, 'A002'));

    await Promise.all([reloadToNextRoll(), reloadToNextRoll()]);

    expect(selectLiveRows(store.getState(), PROJECT_ID, 'rolls')).toMatchObject(
      [
        {code: 'A001', status: 'closed'},
        {code: 'A002', status: 'open'},
      ],
    );
  });
});

describe('undoReload', () => {
  const reloadToNextRoll = async (rolls = [buildRoll()]) => {
    const log = await createLogStore({
      rows: buildProjectRows({rolls, takes: [buildTake()]}),
    });
    const started = await log.dispatch(
      reloadCamera(PROJECT_ID, CAMERA_ID, 'A002'),
    );
    return {
      ...log,
      undo: () => log.dispatch(undoReload(PROJECT_ID, started)),
      getRolls: () => selectLiveRows(log.store.getState(), PROJECT_ID, 'rolls'),
    };
  };

  test('continues the clips of the reopened roll', async () => {
    const {undo, getPosition} = await reloadToNextRoll();

    await undo();

    expect(getPosition()).toMatchObject({
      roll: {code: 'A001', status: 'open'},
      clipNumber: 2,
    });
  });

  test('deletes the roll that the reload created', async () => {
    const {undo, getRolls} = await reloadToNextRoll();

    await undo();

    expect(getRolls()).toMatchObject([{code: 'A001'}]);
  });

  test('keeps a roll that was prepared earlier', async () => {
    const {undo, getRolls} = await reloadToNextRoll([
      buildRoll(),
      buildRoll({id: 'roll-2', code: 'A002'}),
    ]);

    await undo();

    expect(getRolls()).toHaveLength(2);
  });

  test('does nothing after a take on the new roll', async () => {
    const {undo, dispatch, getPosition} = await reloadToNextRoll();
    await dispatch(logTakes(PROJECT_ID));

    await undo();

    expect(getPosition().roll?.code).toBe('A002');
  });
});

test('switchRoll continues the clips of the other roll', async () => {
  const {dispatch, getPosition} = await createLogStore({
    rows: buildProjectRows({
      rolls: [buildRoll(), buildRoll({id: 'roll-2', code: 'A002'})],
      takes: [buildTake({rollId: 'roll-2', clipNumber: 9})],
    }),
  });

  await dispatch(switchRoll(PROJECT_ID, CAMERA_ID, 'roll-2'));

  expect(getPosition().clipNumber).toBe(10);
});

describe('switchDay', () => {
  test('restarts the take number and continues the roll', async () => {
    const {dispatch, getPosition} = await createLogStore({
      rows: buildProjectRows({takes: [buildTake()]}),
    });

    await dispatch(switchDay(PROJECT_ID, DAY_TWO));

    expect(getPosition()).toMatchObject({
      day: DAY_TWO,
      takeNumber: 1,
      clipNumber: 2,
    });
  });

  test('lets a reader browse an existing day', async () => {
    const {dispatch, getPosition} = await createLogStore({
      rows: buildProjectRows({
        projects: [buildProject({ownerId: 'user-2', memberIds: ['user-1']})],
        days: [buildDay(), buildDay({id: 'day-2', ...DAY_TWO})],
      }),
    });

    await dispatch(switchDay(PROJECT_ID, DAY_TWO));

    expect(getPosition().day?.id).toBe('day-2');
  });

  test('continues the UK slates of another unit', async () => {
    const unitDay = buildDay({id: 'unit-day', unitName: '2nd'});
    const {dispatch, getPosition} = await createLogStore({
      rows: buildProjectRows({
        projects: [buildProject({slatingStyle: 'UK'})],
        days: [buildDay(), unitDay],
        takes: [buildTake({dayId: unitDay.id, slateNumber: 2004})],
      }),
      logState: buildLogState({nextUkSlate: 312}),
    });

    await dispatch(switchDay(PROJECT_ID, unitDay));

    expect(getPosition().slateLabel).toBe('2005');
  });
});

test('saveRollingCameras shows the camera that is left rolling', async () => {
  const {dispatch, getPosition} = await createLogStore({
    rows: buildTwoCameraRows(),
    logState: buildTwoCameraLogState(),
  });

  await dispatch(saveRollingCameras(PROJECT_ID, [CAMERA_B_ID]));

  expect(getPosition().camera?.letter).toBe('B');
});
