import {createSelector, lruMemoize, weakMapMemoize} from '@reduxjs/toolkit';
import keyBy from 'lodash/keyBy';
import sum from 'lodash/sum';
import {shallowEqual} from 'react-redux';
import {getProjectRole} from '../domain/roles';
import type {ProjectRole} from '../domain/roles';
import {groupCameras, groupDays, groupRolls} from '../domain/rowGroups';
import type {RowGroups} from '../domain/rowGroups';
import {isLiveRow} from '../domain/rows';
import type {
  BaseRow,
  Camera,
  Project,
  ProjectTables,
  Roll,
  RowByTable,
  RowsById,
  ShootDay,
  Take,
} from '../domain/rows';
import {compareTakes, EMPTY_PROJECT_ROWS, isDayLoaded} from './projectRows';
import type {ProjectRows} from './projectRows';
import type {RowsState} from './rows';
import type {RootState} from './types';

export interface TakeLoadProgress {
  loadedCount: number;
  totalCount: number;
  isComplete: boolean;
}

export const selectProjectRows = (
  state: RootState,
  projectId: string,
): ProjectRows => state.rows[projectId] ?? EMPTY_PROJECT_ROWS;

const getLiveProjects = lruMemoize(
  (rows: RowsState) =>
    Object.values(rows).flatMap(({project}) =>
      project && isLiveRow(project) ? [project] : [],
    ),
  {resultEqualityCheck: shallowEqual},
);

/** Live projects, in no defined order. */
export const selectProjects = (state: RootState): Project[] =>
  getLiveProjects(state.rows);

/** `undefined` once the project is deleted or purged. */
export const selectProject = (
  state: RootState,
  projectId: string,
): Project | undefined => {
  const {project} = selectProjectRows(state, projectId);
  return project && isLiveRow(project) ? project : undefined;
};

export const selectProjectTables = (
  state: RootState,
  projectId: string,
): ProjectTables => selectProjectRows(state, projectId).tables;

/** Includes tombstones. */
export const selectRowsById = <Table extends keyof ProjectTables>(
  state: RootState,
  projectId: string,
  table: Table,
): ProjectTables[Table] => selectProjectTables(state, projectId)[table];

const getLiveRows = weakMapMemoize(
  <Row extends BaseRow>(rowsById: RowsById<Row>): Row[] =>
    Object.values(rowsById).filter(isLiveRow),
);

export const selectLiveRows = <Table extends keyof ProjectTables>(
  state: RootState,
  projectId: string,
  table: Table,
): RowByTable[Table][] =>
  getLiveRows<RowByTable[Table]>(selectRowsById(state, projectId, table));

const getCameraGroups = weakMapMemoize(groupCameras);
const getRollGroups = weakMapMemoize(groupRolls);
const getDayGroups = weakMapMemoize(groupDays);

export const selectCameraGroups = (
  state: RootState,
  projectId: string,
): RowGroups<Camera> =>
  getCameraGroups(selectRowsById(state, projectId, 'cameras'));

export const selectRollGroups = (
  state: RootState,
  projectId: string,
): RowGroups<Roll> => getRollGroups(selectRowsById(state, projectId, 'rolls'));

export const selectDayGroups = (
  state: RootState,
  projectId: string,
): RowGroups<ShootDay> =>
  getDayGroups(selectRowsById(state, projectId, 'days'));

/** Live takes of the loaded days, oldest first. An unchanged day keeps its array. */
export const selectTakesByDay = (
  state: RootState,
  projectId: string,
): Record<string, Take[]> => selectProjectRows(state, projectId).takesByDay;

/** Narrows a search for a roll's takes; a listed day may have none, or be unloaded. */
export const selectDayIdsByRoll = (
  state: RootState,
  projectId: string,
): Record<string, string[]> => selectProjectRows(state, projectId).dayIdsByRoll;

const mergeDayTakes = weakMapMemoize((takesByDay: Record<string, Take[]>) =>
  Object.values(takesByDay).flat().sort(compareTakes),
);

/** Live takes of the loaded days, oldest first. Recomputed after every take. */
export const selectAllTakes = (state: RootState, projectId: string): Take[] =>
  mergeDayTakes(selectTakesByDay(state, projectId));

const indexTakesById = weakMapMemoize((takes: Take[]) => keyBy(takes, 'id'));

/** `undefined` for a deleted take and for one whose day is not loaded. */
export const selectTake = (
  state: RootState,
  projectId: string,
  takeId: string,
): Take | undefined => {
  for (const takes of Object.values(selectTakesByDay(state, projectId))) {
    const take = indexTakesById(takes)[takeId];
    if (take) {
      return take;
    }
  }
  return undefined;
};

/** Live counts, known for every day whether or not it is loaded. */
export const selectTakeCountsByDay = (
  state: RootState,
  projectId: string,
): Record<string, number> =>
  selectProjectRows(state, projectId).manifest.takeCountsByDay;

export const selectUnloadedDayIds = (
  state: RootState,
  projectId: string,
): string[] => {
  const projectRows = selectProjectRows(state, projectId);
  return Object.keys(projectRows.manifest.takeCountsByDay).filter(
    dayId => !isDayLoaded(projectRows, dayId),
  );
};

export const selectTakeLoadProgress = createSelector(
  [selectTakeCountsByDay, selectTakesByDay],
  (countsByDay, takesByDay): TakeLoadProgress => {
    const totalCount = sum(Object.values(countsByDay));
    const loadedCount = sum(
      Object.keys(takesByDay).map(dayId => countsByDay[dayId] ?? 0),
    );
    return {loadedCount, totalCount, isComplete: loadedCount === totalCount};
  },
);

export const selectUnreadableRowCount = (
  state: RootState,
  projectId: string,
): number => selectProjectRows(state, projectId).unreadableRows.length;

export const selectLogoRevision = (
  state: RootState,
  projectId: string,
): number => selectProjectRows(state, projectId).logoRevision;

/** `reader` for a project that is deleted or purged. */
export const selectProjectRole = (
  state: RootState,
  projectId: string,
): ProjectRole => {
  const project = selectProject(state, projectId);
  const {user} = state.session;
  return project && user ? getProjectRole(project, user.id) : 'reader';
};

export const selectCanWrite = (state: RootState, projectId: string): boolean =>
  selectProjectRole(state, projectId) !== 'reader';
