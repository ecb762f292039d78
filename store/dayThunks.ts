import {createDayRow} from '../domain/days';
import type {DayFields} from '../domain/days';
import {editGroup} from './rowGroupThunks';
import {selectDayGroups} from './rowSelectors';
import {commitChanges} from './rowThunks';
import type {AppThunk} from './types';

/** Edits the day `dayId`, or adds it if the project has no such row. */
export const saveDay = (
  projectId: string,
  dayId: string,
  fields: DayFields,
): AppThunk<Promise<void>> =>
  commitChanges(projectId, state => {
    const day = selectDayGroups(state, projectId).byRowId[dayId];
    if (day) {
      return {rows: editGroup('days', day, fields)};
    }
    const row = createDayRow(dayId, projectId, fields);
    return {rows: [{table: 'days', row}]};
  });
