import {
  buildCamera,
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
import {createTestStore} from '../dev/testing/createTestStore';
import type {RowSet} from '../dev/testing/rowSet';
import {INITIAL_CAMERA_LOG_STATE} from '../domain/logState';
import type {LogState} from '../domain/logState';
import {selectLogState} from './logStates';
import {selectAllTakes, selectTake} from './rowSelectors';
import {WriteForbiddenError} from './rowThunks';
import {
  deleteTake,
  editTake,
  editTakes,
  insertMissedClip,
  restoreTake,
  setTakesCircled,
  undoSetupEdit,
} from './takeThunks';

const createTakeStore = async (rows: RowSet, logState?: LogState) => {
  const {store, services} = await createTestStore({
    rows: buildProjectRows(rows),
    logState,
  });
  return {
    services,
    dispatch: store.dispatch,
    getTake: (id: string) => selectTake(store.getState(), PROJECT_ID, id),
    getTakes: () => selectAllTakes(store.getState(), PROJECT_ID),
    getDraft: () =>
      selectLogState(store.getState(), PROJECT_ID).cameras[CAMERA_ID]?.draft,
  };
};

describe('editTake', () => {
  test('keeps a concurrent change to another field', async () => {
    const {dispatch, getTake} = await createTakeStore({
      takes: [buildTake({id: 'a'})],
    });
    await Promise.all([
      dispatch(setTakesCircled(PROJECT_ID, ['a'], true)),
      dispatch(editTake(PROJECT_ID, 'a', {notes: 'Soft'})),
    ]);
    expect(getTake('a')).toMatchObject({circled: true, notes: 'Soft'});
  });

  test('edits a take on a closed roll', async () => {
    const {dispatch, getTake} = await createTakeStore({
      rolls: [buildRoll({status: 'closed'})],
      takes: [buildTake({id: 'a'})],
    });
    await dispatch(editTake(PROJECT_ID, 'a', {circled: true}));
    expect(getTake('a')?.circled).toBe(true);
  });

  test('refuses a move to a closed roll', async () => {
    const {dispatch} = await createTakeStore({
      rolls: [buildRoll(), buildRoll({id: 'r2', code: 'A2', status: 'closed'})],
      takes: [buildTake({id: 'a'})],
    });
    await expect(
      dispatch(editTake(PROJECT_ID, 'a', {rollId: 'r2'})),
    ).rejects.toThrow('Roll r2 is not open');
  });

  test('refuses a reader', async () => {
    const {dispatch} = await createTakeStore({
      projects: [buildProject({ownerId: 'user-2'})],
      takes: [buildTake({id: 'a'})],
    });
    await expect(
      dispatch(editTake(PROJECT_ID, 'a', {notes: 'Soft'})),
    ).rejects.toThrow(WriteForbiddenError);
  });
});

describe('editTake applied to the setup', () => {
  const rows = {
    cameras: [buildCamera(), buildCamera({id: 'camera-b', letter: 'B'})],
    days: [buildDay(), buildDay({id: 'day-2', dayNumber: 2})],
    takes: [
      buildTake({id: 'edited', iso: 800, stop: 'T2'}),
      buildTake({id: 'sameSetup', takeNumber: 2, iso: 800, stop: 'T4'}),
      buildTake({id: 'falseClip', takeNumber: null, flags: ['falseClip']}),
      buildTake({id: 'otherSetup', setupSuffix: 'A'}),
      buildTake({id: 'otherCamera', cameraId: 'camera-b'}),
      buildTake({id: 'otherDay', dayId: 'day-2'}),
    ],
  };
  const applyIso = editTake(
    PROJECT_ID,
    'edited',
    {iso: 1600, notes: 'Soft'},
    {isAppliedToSetup: true},
  );
  const buildDraftState = (setupSuffix: string | null, iso: number) =>
    buildLogState({
      scene: '24',
      setupSuffix,
      cameras: {
        [CAMERA_ID]: {
          ...INITIAL_CAMERA_LOG_STATE,
          draft: buildTakeSettings({iso}),
        },
      },
    });

  test('reaches only takes of that slate, camera and day', async () => {
    const {dispatch, getTakes} = await createTakeStore(rows);
    await dispatch(applyIso);
    const changedTakes = getTakes().filter(({iso}) => iso === 1600);
    expect(changedTakes.map(({id}) => id)).toEqual(['edited', 'sameSetup']);
  });

  test('copies neither the note nor an unchanged setting', async () => {
    const {dispatch, getTake} = await createTakeStore(rows);
    await dispatch(applyIso);
    expect(getTake('sameSetup')).toMatchObject({notes: '', stop: 'T4'});
  });

  test('is undone by the edits that it returns', async () => {
    const {dispatch, getTake} = await createTakeStore(rows);
    await dispatch(
      undoSetupEdit(PROJECT_ID, 'edited', await dispatch(applyIso)),
    );
    expect([getTake('edited')?.iso, getTake('sameSetup')?.iso]).toEqual([
      800, 800,
    ]);
  });

  test.each([
    ['corrects the draft of the same setup', null, 800, 1600],
    ['leaves the draft of a later setup', 'A', 800, 800],
    ['leaves a draft that the user has changed', null, 400, 400],
  ])('%s', async (_, setupSuffix, draftIso, expectedIso) => {
    const logState = buildDraftState(setupSuffix, draftIso);
    const {dispatch, getDraft} = await createTakeStore(rows, logState);
    await dispatch(applyIso);
    expect(getDraft()?.iso).toBe(expectedIso);
  });

  test('is undone in the draft too', async () => {
    const {dispatch, getDraft} = await createTakeStore(
      rows,
      buildDraftState(null, 800),
    );
    await dispatch(
      undoSetupEdit(PROJECT_ID, 'edited', await dispatch(applyIso)),
    );
    expect(getDraft()?.iso).toBe(800);
  });

  test('is implied on the only take of a setup', async () => {
    const {dispatch, getDraft} = await createTakeStore(
      {takes: [buildTake({id: 'only', iso: 800})]},
      buildDraftState(null, 800),
    );
    await dispatch(editTake(PROJECT_ID, 'only', {iso: 1600}));
    expect(getDraft()?.iso).toBe(1600);
  });
});

describe('deleteTake', () => {
  const rows = {takes: [buildTake({id: 'a', notes: 'Soft'})]};

  test('removes the take', async () => {
    const {dispatch, getTakes} = await createTakeStore(rows);
    await dispatch(deleteTake(PROJECT_ID, 'a'));
    expect(getTakes()).toEqual([]);
  });

  test('is undone by restoreTake', async () => {
    const {dispatch, getTake} = await createTakeStore(rows);
    await dispatch(restoreTake(await dispatch(deleteTake(PROJECT_ID, 'a'))));
    expect(getTake('a')).toMatchObject({notes: 'Soft', deletedAt: null});
  });

  test('is not undone by a later circle', async () => {
    const {dispatch, getTakes} = await createTakeStore(rows);
    await dispatch(deleteTake(PROJECT_ID, 'a'));
    await dispatch(setTakesCircled(PROJECT_ID, ['a'], true));
    expect(getTakes()).toEqual([]);
  });
});

describe('insertMissedClip', () => {
  const rows = {
    days: [buildDay(), buildDay({id: 'day-2', dayNumber: 2})],
    rolls: [buildRoll(), buildRoll({id: 'roll-2', code: 'A002'})],
    takes: [
      buildTake({id: 'a', clipNumber: 1, createdAt: 1000}),
      buildTake({id: 'b', clipNumber: 2, createdAt: 2000}),
      buildTake({id: 'c', clipNumber: 3, createdAt: 3000, dayId: 'day-2'}),
      buildTake({id: 'd', clipNumber: 2, createdAt: 4000, rollId: 'roll-2'}),
    ],
  };
  const insertAfterFirst = insertMissedClip(PROJECT_ID, 'a', {
    position: 'after',
    takeNumber: null,
  });
  const getClipNumbers = (takes: {clipNumber: number}[]) =>
    takes.map(({clipNumber}) => clipNumber);

  test('renumbers the rest of that roll, across days', async () => {
    const {dispatch, getTakes} = await createTakeStore(rows);
    await dispatch(insertAfterFirst);
    expect(getClipNumbers(getTakes())).toEqual([1, 2, 3, 4, 2]);
  });

  test('is undone by the edits that it returns', async () => {
    const {dispatch, getTakes} = await createTakeStore(rows);
    const {undoEdits} = await dispatch(insertAfterFirst);
    await dispatch(editTakes(PROJECT_ID, undoEdits));
    expect(getClipNumbers(getTakes())).toEqual([1, 2, 3, 2]);
  });

  test('changes nothing when storage fails', async () => {
    const {dispatch, getTakes, services} = await createTakeStore(rows);
    services.storage.faults.failNextCall('setMany');
    await expect(dispatch(insertAfterFirst)).rejects.toThrow();
    expect(getClipNumbers(getTakes())).toEqual([1, 2, 3, 2]);
  });

  test('refuses a closed roll', async () => {
    const {dispatch} = await createTakeStore({
      ...rows,
      rolls: [buildRoll({status: 'closed'})],
    });
    await expect(dispatch(insertAfterFirst)).rejects.toThrow('is not open');
  });
});
