import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import type {RowGroups} from '../domain/rowGroups';
import type {Roll, ShootDay, Take} from '../domain/rows';
import {
  selectDayGroups,
  selectRollGroups,
  selectTakesByDay,
} from './rowSelectors';

/** The clips of one roll on one day, in clip order. */
export interface TakeSection {
  key: string;
  /** `undefined` until the row has synced to this device. */
  day: ShootDay | undefined;
  roll: Roll | undefined;
  takes: Take[];
}

const getRollPositions = weakMapMemoize(
  (rolls: RowGroups<Roll>) =>
    new Map(rolls.all.map(({row}, index) => [row, index])),
);

/** An unchanged day keeps its arrays, so a new take regroups one day only. */
const getDaySections = weakMapMemoize(
  (
    rolls: RowGroups<Roll>,
    day: ShootDay | undefined,
    ...takeLists: Take[][]
  ): TakeSection[] => {
    const takesByRollId = groupBy(
      takeLists.flat(),
      ({rollId}) => rolls.byRowId[rollId]?.row.id ?? rollId,
    );
    const sections = Object.entries(takesByRollId).map(([rollId, takes]) => ({
      key: `${takes[0]?.dayId}/${rollId}`,
      day,
      roll: rolls.byRowId[rollId]?.row,
      takes: sortBy(takes, 'clipNumber'),
    }));
    return sortBy(
      sections,
      ({roll}) => roll && getRollPositions(rolls).get(roll),
    );
  },
);

/** Every loaded take of a project: newest day first, then by roll code. */
export const selectTakeSections = createSelector(
  [selectTakesByDay, selectDayGroups, selectRollGroups],
  (takesByDay, days, rolls): TakeSection[] => {
    const getSections = (day: ShootDay | undefined, dayIds: string[]) =>
      getDaySections(
        rolls,
        day,
        ...dayIds
          .map(id => takesByDay[id])
          .filter(takes => takes !== undefined),
      );
    const unknownDayIds = Object.keys(takesByDay).filter(
      dayId => !days.byRowId[dayId],
    );
    return [
      ...[...days.all].reverse().flatMap(({row, ids}) => getSections(row, ids)),
      ...unknownDayIds.flatMap(dayId => getSections(undefined, [dayId])),
    ];
  },
);
