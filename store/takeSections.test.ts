import {
  buildDay,
  buildProjectRows,
  buildRoll,
  buildTake,
  PROJECT_ID,
} from '../dev/testing/builders';
import {createTestStore} from '../dev/testing/createTestStore';
import type {RowSet} from '../dev/testing/rowSet';
import {selectRollGroups} from './rowSelectors';
import {getDaySections, selectTakeDays} from './takeSections';

const listSectionTakeIds = async (rows: RowSet) => {
  const {store} = await createTestStore({rows: buildProjectRows(rows)});
  const state = store.getState();
  const rolls = selectRollGroups(state, PROJECT_ID);
  return selectTakeDays(state, PROJECT_ID)
    .flatMap(takeDay => getDaySections(takeDay, rolls))
    .map(({takes}) => takes.map(({id}) => id));
};

test('orders by newest day, then roll code, then clip', async () => {
  const takeIds = await listSectionTakeIds({
    days: [buildDay(), buildDay({id: 'day-2', dayNumber: 2})],
    rolls: [buildRoll(), buildRoll({id: 'roll-2', code: 'A002'})],
    takes: [
      buildTake({id: 'd', rollId: 'roll-2'}),
      buildTake({id: 'c', clipNumber: 2}),
      buildTake({id: 'b', clipNumber: 1}),
      buildTake({id: 'a', dayId: 'day-2'}),
    ],
  });
  expect(takeIds).toEqual([['a'], ['b', 'c'], ['d']]);
});

test('merges a day that two devices added', async () => {
  const takeIds = await listSectionTakeIds({
    days: [buildDay(), buildDay({id: 'twin'})],
    takes: [
      buildTake({id: 'a'}),
      buildTake({id: 'b', dayId: 'twin', clipNumber: 2}),
    ],
  });
  expect(takeIds).toEqual([['a', 'b']]);
});

test('keeps a take whose day and roll have not synced', async () => {
  const takes = [buildTake({id: 'a', dayId: 'unknown', rollId: 'unknown'})];
  expect(await listSectionTakeIds({takes})).toEqual([['a']]);
});
