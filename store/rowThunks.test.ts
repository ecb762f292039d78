import {
  buildDay,
  buildLogState,
  buildProject,
  buildProjectRows,
  buildRecipient,
  buildTake,
  DAY_ID,
  PROJECT_ID,
  TEST_USER,
} from '../dev/testing/builders';
import {createTestStore} from '../dev/testing/createTestStore';
import {selectLogState} from './logStates';
import {
  selectAllTakes,
  selectTake,
  selectTakeCountsByDay,
  selectTakeLoadProgress,
  selectTakesByDay,
} from './rowSelectors';
import {
  commitChanges,
  loadProjectTakes,
  updateLogState,
  WriteForbiddenError,
} from './rowThunks';
import {selectPendingChangeCount} from './syncStatus';

const commitTake = (row, logState?) =>
  commitChanges(PROJECT_ID, () => ({rows: [{table: 'takes', row}], logState}));

const getTakeIds = store =>
  selectAllTakes(store.getState(), PROJECT_ID).map(({id}) => id);

const restartStore = services => createTestStore({services, user: null});

const buildTwoDayRows = () =>
  buildProjectRows({
    days: [buildDay(), buildDay({id: 'day-2', dayNumber: 2})],
    takes: [
      buildTake({id: 'first-day'}),
      buildTake({id: 'second-day', dayId: 'day-2'}),
    ],
  });

beforeEach(() => {
  jest.useFakeTimers();
});

describe('commitChanges', () => {
  test('changes the state only after storage confirms', async () => {
    const {store, services} = await createTestStore({rows: buildProjectRows()});
    const resume = services.storage.faults.suspendCalls('setMany');

    const commit = store.dispatch(commitTake(buildTake({id: 'take'})));
    await jest.advanceTimersByTimeAsync(0);
    expect(getTakeIds(store)).toEqual([]);

    resume();
    await commit;
    expect(getTakeIds(store)).toEqual(['take']);
  });

  test('leaves no trace of a write that storage rejected', async () => {
    const {store, services} = await createTestStore({rows: buildProjectRows()});
    await jest.advanceTimersByTimeAsync(0);
    services.storage.faults.failNextCall('setMany', new Error('disk full'));

    await expect(store.dispatch(commitTake(buildTake()))).rejects.toThrow(
      'disk full',
    );
    await store.dispatch(commitTake(buildTake({id: 'next'})));

    expect(getTakeIds(store)).toEqual(['next']);
    expect(selectPendingChangeCount(store.getState())).toBe(1);
  });

  test('writes a take, its pending change and the log state at once', async () => {
    const {store, services} = await createTestStore({rows: buildProjectRows()});
    await jest.advanceTimersByTimeAsync(0);
    const setMany = jest.spyOn(services.storage, 'setMany');

    await store.dispatch(commitTake(buildTake({id: 'take'}), buildLogState()));

    const prefix = 'v1/users/user-1/projects/project-1/';
    expect(Object.keys(setMany.mock.calls[0][0]).sort()).toEqual([
      `${prefix}index/takes/day-1`,
      `${prefix}logState`,
      `${prefix}manifest`,
      `${prefix}queue/0`,
      `${prefix}rows/takes/take`,
    ]);
  });

  test('does not write an unchanged log state again', async () => {
    const {store, services} = await createTestStore({rows: buildProjectRows()});
    await store.dispatch(commitTake(buildTake(), buildLogState()));
    const setMany = jest.spyOn(services.storage, 'setMany');

    await store.dispatch(commitTake(buildTake(), buildLogState()));

    expect(Object.keys(setMany.mock.calls[0][0]).join()).not.toContain(
      'logState',
    );
  });

  test('writes a log state again that storage had rejected', async () => {
    const {store, services} = await createTestStore({rows: buildProjectRows()});
    await jest.advanceTimersByTimeAsync(0);
    const logState = buildLogState({scene: '99'});
    services.storage.faults.failNextCall('setMany', new Error('disk full'));
    await expect(
      store.dispatch(updateLogState(PROJECT_ID, () => logState)),
    ).rejects.toThrow('disk full');

    await store.dispatch(commitTake(buildTake(), logState));

    const restarted = await restartStore(services);
    expect(selectLogState(restarted.store.getState(), PROJECT_ID).scene).toBe(
      '99',
    );
  });

  test('builds each change from the result of the previous one', async () => {
    const {store} = await createTestStore({rows: buildProjectRows()});
    const commitNextTake = () =>
      store.dispatch(
        commitChanges(PROJECT_ID, state => {
          const takeNumber = selectAllTakes(state, PROJECT_ID).length + 1;
          return {rows: [{table: 'takes', row: buildTake({takeNumber})}]};
        }),
      );

    await Promise.all([commitNextTake(), commitNextTake(), commitNextTake()]);

    const takes = selectAllTakes(store.getState(), PROJECT_ID);
    expect(takes.map(take => take.takeNumber)).toEqual([1, 2, 3]);
  });

  test('counts a row that is edited twice as one pending change', async () => {
    const {store} = await createTestStore({rows: buildProjectRows()});
    const take = buildTake();

    await store.dispatch(commitTake(take));
    await store.dispatch(commitTake({...take, circled: true}));

    expect(selectPendingChangeCount(store.getState())).toBe(1);
  });

  test('stamps an edit after the version that it replaces', async () => {
    const updatedAt = Date.now() + 120_000;
    const take = buildTake({ownerId: 'user-2', updatedAt});
    const {store} = await createTestStore({
      rows: buildProjectRows({takes: [take]}),
    });

    await store.dispatch(commitTake({...take, circled: true}));

    expect(selectTake(store.getState(), PROJECT_ID, take.id)).toMatchObject({
      ownerId: TEST_USER.id,
      updatedAt: updatedAt + 1,
    });
  });

  test('keeps the unknown fields of a pulled row', async () => {
    const take = buildTake();
    const {store} = await createTestStore({
      rows: buildProjectRows({takes: [{...take, timecode: '01:00:00:00'}]}),
    });

    await store.dispatch(commitTake({...take, circled: true}));

    expect(selectTake(store.getState(), PROJECT_ID, take.id)).toMatchObject({
      circled: true,
      timecode: '01:00:00:00',
    });
  });

  test('moves a take between the counts of two days', async () => {
    const rows = buildTwoDayRows();
    const {store} = await createTestStore({rows});

    await store.dispatch(commitTake({...rows.takes[0], dayId: 'day-2'}));

    expect(selectTakeCountsByDay(store.getState(), PROJECT_ID)).toEqual({
      'day-1': 0,
      'day-2': 2,
    });
  });

  test('keeps the array of a day that did not change', async () => {
    const {store} = await createTestStore({rows: buildTwoDayRows()});
    const takes = selectTakesByDay(store.getState(), PROJECT_ID)['day-2'];

    await store.dispatch(commitTake(buildTake()));

    expect(selectTakesByDay(store.getState(), PROJECT_ID)['day-2']).toBe(takes);
  });

  test.each([
    ['a take from a reader', [], {table: 'takes', row: buildTake()}],
    [
      'a recipient from a writer',
      [TEST_USER.id],
      {table: 'recipients', row: buildRecipient()},
    ],
  ])('rejects %s', async (_name, writerIds, write) => {
    const projects = [buildProject({ownerId: 'user-2', writerIds})];
    const {store} = await createTestStore({rows: buildProjectRows({projects})});

    await expect(
      store.dispatch(commitChanges(PROJECT_ID, () => ({rows: [write]}))),
    ).rejects.toThrow(WriteForbiddenError);
  });
});

describe('updateLogState', () => {
  test('keeps the draft in the state when storage fails', async () => {
    const {store, services} = await createTestStore({rows: buildProjectRows()});
    services.storage.faults.failCalls('setMany', new Error('disk full'));

    await expect(
      store.dispatch(
        updateLogState(PROJECT_ID, logState => ({...logState, scene: '24'})),
      ),
    ).rejects.toThrow('disk full');

    expect(selectLogState(store.getState(), PROJECT_ID).scene).toBe('24');
  });
});

describe('loadProjectTakes', () => {
  const restartOnFirstDay = async (rows = buildTwoDayRows()) => {
    const {services} = await createTestStore({rows, logState: buildLogState()});
    return restartStore(services);
  };

  test('starts with the current day and loads the others afterwards', async () => {
    const {store} = await restartOnFirstDay();
    expect(selectTakeLoadProgress(store.getState(), PROJECT_ID)).toEqual({
      loadedCount: 1,
      totalCount: 2,
      isComplete: false,
    });

    await jest.advanceTimersByTimeAsync(0);

    expect(getTakeIds(store)).toEqual(['first-day', 'second-day']);
  });

  test('shows a take that was committed to a day before it loaded', async () => {
    const {store} = await restartOnFirstDay();

    await store.dispatch(commitTake(buildTake({id: 'new', dayId: 'day-2'})));
    await store.dispatch(loadProjectTakes(PROJECT_ID));

    expect(getTakeIds(store)).toEqual(['first-day', 'second-day', 'new']);
  });

  test('does not restore a take that moved while its day was loading', async () => {
    const rows = buildTwoDayRows();
    const {store, services} = await restartOnFirstDay(rows);
    const {getMany} = services.storage;
    jest
      .spyOn(services.storage, 'getMany')
      .mockImplementationOnce(getMany)
      .mockImplementationOnce(async keys => {
        const staleValues = await getMany(keys);
        await store.dispatch(commitTake({...rows.takes[1], dayId: DAY_ID}));
        return staleValues;
      });

    await store.dispatch(loadProjectTakes(PROJECT_ID, ['day-2']));

    expect(selectTakesByDay(store.getState(), PROJECT_ID)['day-2']).toEqual([]);
  });
});
