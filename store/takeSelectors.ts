import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import type {Take} from '../domain/rows';
import {
  findOtherCameraTakes,
  findSetupTakes,
  getGroupIds,
} from '../domain/takeEdits';
import {findDuplicateTake} from '../domain/takeIndex';
import {compareTakes} from './projectRows';
import {
  selectCameraGroups,
  selectDayGroups,
  selectDayIdsByRoll,
  selectRollGroups,
  selectTakesByDay,
} from './rowSelectors';
import type {RootState} from './types';

/** A question mark until the camera's row has synced to this device. */
export const selectCameraLetter = (
  state: RootState,
  {projectId, cameraId}: Pick<Take, 'projectId' | 'cameraId'>,
): string => selectCameraGroups(state, projectId).byRowId[cameraId]?.key ?? '?';

export const selectDuplicateTake = (
  state: RootState,
  take: Take,
): Take | undefined =>
  findDuplicateTake(
    selectTakesByDay(state, take.projectId),
    selectCameraGroups(state, take.projectId),
    take,
  );

/*
 * The selectors below return a new array on each call: use them in a thunk or
 * an event handler, or select with `shallowEqual`.
 */

const selectSameDayTakes = (state: RootState, take: Take): Take[] => {
  const takesByDay = selectTakesByDay(state, take.projectId);
  return getGroupIds(
    selectDayGroups(state, take.projectId),
    take.dayId,
  ).flatMap(dayId => takesByDay[dayId] ?? []);
};

export const selectSetupTakes = (state: RootState, take: Take): Take[] =>
  findSetupTakes(
    take,
    selectSameDayTakes(state, take),
    selectCameraGroups(state, take.projectId),
  );

export const selectOtherCameraTakes = (state: RootState, take: Take): Take[] =>
  findOtherCameraTakes(
    take,
    selectSameDayTakes(state, take),
    selectCameraGroups(state, take.projectId),
  );

/** Complete only once every take of the project is loaded. */
export const selectRollTakes = (
  state: RootState,
  projectId: string,
  rollId: string,
): Take[] => {
  const rollIds = getGroupIds(selectRollGroups(state, projectId), rollId);
  const takesByDay = selectTakesByDay(state, projectId);
  const dayIdsByRoll = selectDayIdsByRoll(state, projectId);
  return uniq(rollIds.flatMap(id => dayIdsByRoll[id] ?? []))
    .flatMap(dayId => takesByDay[dayId] ?? [])
    .filter(take => rollIds.includes(take.rollId))
    .sort(compareTakes);
};

const RECENT_DAY_COUNT = 3;

/** The takes of the days last logged, newest first. */
export const selectRecentTakes = (
  state: RootState,
  projectId: string,
): Take[] =>
  sortBy(
    Object.values(selectTakesByDay(state, projectId)),
    takes => takes[takes.length - 1]?.createdAt ?? 0,
  )
    .slice(-RECENT_DAY_COUNT)
    .flat()
    .reverse();
