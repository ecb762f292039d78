import {
  buildDay,
  buildProjectRows,
  buildTake,
  DAY_ID,
  PROJECT_ID,
} from '../dev/testing/builders';
import {createTestStore} from '../dev/testing/createTestStore';
import {saveDay} from './dayThunks';
import {countGroupTakes} from './projectTakeCounts';
import {deleteGroup} from './rowGroupThunks';
import {selectAllTakes, selectDayGroups} from './rowSelectors';

const DAY_2 = {date: '2026-01-15', dayNumber: 2, unitName: 'Main'};

/** Two devices have each added Day 1 and logged a take on it. */
const setUpDuplicateDays = async () => {
  const takes = [buildTake(), buildTake({dayId: 'day-duplicate'})];
  const {store} = await createTestStore({
    rows: buildProjectRows({
      days: [
        buildDay(),
        buildDay({id: 'day-duplicate'}),
        buildDay({id: 'day-deleted', deletedAt: 1}),
      ],
      takes,
    }),
  });
  const getDays = () => selectDayGroups(store.getState(), PROJECT_ID);
  const deleteDay = () =>
    store.dispatch(deleteGroup('days', getDays().live[0]));
  return {store, takes, getDays, deleteDay};
};

describe('editing a row group', () => {
  it('moves every row to the new key', async () => {
    const {store, getDays} = await setUpDuplicateDays();

    await store.dispatch(saveDay(PROJECT_ID, DAY_ID, DAY_2));

    expect(getDays().all.map(({key}) => key)).toEqual(['2/main']);
  });

  it('restores a group that was deleted during the edit', async () => {
    const {store, getDays, deleteDay} = await setUpDuplicateDays();
    await deleteDay();

    await store.dispatch(saveDay(PROJECT_ID, DAY_ID, DAY_2));

    expect(getDays().live.map(({row}) => row.dayNumber)).toEqual([2]);
  });
});

describe('deleteGroup', () => {
  it('deletes every row of the group', async () => {
    const {getDays, deleteDay} = await setUpDuplicateDays();

    await deleteDay();

    expect(getDays().live).toEqual([]);
  });

  it('leaves the takes unchanged', async () => {
    const {store, takes, deleteDay} = await setUpDuplicateDays();

    await deleteDay();

    expect(selectAllTakes(store.getState(), PROJECT_ID)).toEqual(takes);
  });

  it('restores only the rows that it deleted on undo', async () => {
    const {getDays, deleteDay} = await setUpDuplicateDays();
    const undo = await deleteDay();

    await undo();

    expect(getDays().live[0].rows).toMatchObject([
      {id: 'day-1', deletedAt: null},
      {id: 'day-deleted', deletedAt: 1},
      {id: 'day-duplicate', deletedAt: null},
    ]);
  });
});

describe('countGroupTakes', () => {
  it('adds up the takes of every row', async () => {
    const {store, getDays} = await setUpDuplicateDays();

    const count = await store.dispatch(
      countGroupTakes(PROJECT_ID, 'days', getDays().live[0].ids),
    );

    expect(count).toBe(2);
  });
});
