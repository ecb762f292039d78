import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import countBy from 'lodash/countBy';
import mergeWith from 'lodash/mergeWith';
import sumBy from 'lodash/sumBy';
import type {Take} from '../domain/rows';
import {selectTakeCountsByDay, selectTakesByDay} from './rowSelectors';
import {loadProjectTakes} from './rowThunks';
import type {AppThunk, RootState} from './types';

/** Live take counts by the id of the row that the takes refer to. */
export type TakeCounts = Record<string, number>;

type TakeCountsSelector = (state: RootState, projectId: string) => TakeCounts;

/** Memoised per day, so logging a take recounts only its own day. */
const createTakeCountsSelector = (
  field: 'cameraId' | 'rollId',
): TakeCountsSelector => {
  const countDayTakes = weakMapMemoize((takes: Take[]) =>
    countBy(takes, field),
  );
  return createSelector([selectTakesByDay], takesByDay =>
    Object.values(takesByDay).reduce<TakeCounts>(
      (totals, takes) =>
        mergeWith(
          totals,
          countDayTakes(takes),
          (total: number | undefined, count: number) => (total ?? 0) + count,
        ),
      {},
    ),
  );
};

const TAKE_COUNTS_SELECTORS = {
  cameras: createTakeCountsSelector('cameraId'),
  rolls: createTakeCountsSelector('rollId'),
  days: selectTakeCountsByDay,
};

export type TakeParentTable = keyof typeof TAKE_COUNTS_SELECTORS;

/** Counts of cameras and rolls cover the loaded days only. */
export const selectTakeCounts = (
  state: RootState,
  projectId: string,
  table: TakeParentTable,
): TakeCounts => TAKE_COUNTS_SELECTORS[table](state, projectId);

export const sumTakeCounts = (
  counts: TakeCounts,
  rowIds: readonly string[],
): number => sumBy(rowIds, id => counts[id] ?? 0);

/** The number of takes that refer to `rowIds`, once all of them are known. */
export const countGroupTakes =
  (
    projectId: string,
    table: TakeParentTable,
    rowIds: readonly string[],
  ): AppThunk<Promise<number>> =>
  async (dispatch, getState) => {
    await dispatch(loadProjectTakes(projectId));
    return sumTakeCounts(
      selectTakeCounts(getState(), projectId, table),
      rowIds,
    );
  };
