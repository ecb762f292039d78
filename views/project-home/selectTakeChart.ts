import {createSelector} from '@reduxjs/toolkit';
import {isSameUnit} from '../../domain/days';
import type {ShootDay} from '../../domain/rows';
import {selectLogSnapshot} from '../../store/logSelectors';
import {sumTakeCounts} from '../../store/projectTakeCounts';
import {selectTakeCountsByDay} from '../../store/rowSelectors';

export const BAR_COUNT = 12;

export interface TakeChart {
  /** The current day and the days of its unit before it, oldest first. */
  takeCounts: number[];
  currentDay: ShootDay;
  isToday: boolean;
  circledCount: number;
}

/** `null` until the charted days have a take. Reads the current day's takes only. */
export const selectTakeChart = createSelector(
  [selectLogSnapshot, selectTakeCountsByDay],
  (snapshot, countsByDay): TakeChart | null => {
    const day = snapshot?.position.day;
    if (!snapshot || !day) {
      return null;
    }
    const {days, today} = snapshot.context;
    const takeCounts = days.live
      .slice(0, days.live.indexOf(day) + 1)
      .filter(({row}) => isSameUnit(row.unitName, day.row.unitName))
      .slice(-BAR_COUNT)
      .map(({ids}) => sumTakeCounts(countsByDay, ids));
    if (takeCounts.every(count => count === 0)) {
      return null;
    }
    return {
      takeCounts,
      currentDay: day.row,
      isToday: day.row.date === today,
      circledCount: snapshot.position.dayTakes.filter(take => take.circled)
        .length,
    };
  },
);
