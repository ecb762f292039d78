import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import type {RowGroups} from '../domain/rowGroups';
import type {Roll, ShootDay, Take} from '../domain/rows';
import {selectDayGroups, selectTakesByDay} from './rowSelectors';

/** The loaded takes of one shoot day. */
export interface TakeDay {
  /** `undefined` until the row has synced to this device. */
  day: ShootDay | undefined;
  takes: Take[];
}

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

/** An unchanged day keeps its object, on which the work for that day is cached. */
const getTakeDay = weakMapMemoize(
  (day: ShootDay | undefined, ...takeLists: Take[][]): TakeDay => ({
    day,
    takes: takeLists.flat(),
  }),
);

/** The days that have loaded takes, newest first. */
export const selectTakeDays = createSelector(
  [selectTakesByDay, selectDayGroups],
  (takesByDay, days): TakeDay[] => {
    const mergeDays = (day: ShootDay | undefined, dayIds: string[]) =>
      getTakeDay(
        day,
        ...dayIds
          .map(id => takesByDay[id])
          .filter(takes => takes !== undefined),
      );
    const unknownDayIds = Object.keys(takesByDay).filter(
      dayId => !days.byRowId[dayId],
    );
    return [
      ...days.all.map(({row, ids}) => mergeDays(row, ids)).reverse(),
      ...unknownDayIds.map(dayId => mergeDays(undefined, [dayId])),
    ].filter(({takes}) => takes.length > 0);
  },
);

/** The sections of one day, by roll code. */
export const getDaySections = weakMapMemoize(
  ({day, takes: dayTakes}: TakeDay, rolls: RowGroups<Roll>): TakeSection[] => {
    const takesByRollId = groupBy(
      dayTakes,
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
