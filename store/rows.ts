import {createAction} from '@reduxjs/toolkit';
import type {UnknownAction} from '@reduxjs/toolkit';
import pick from 'lodash/pick';
import type {Take} from '../domain/rows';
import type {Catalog, Manifest} from '../sync/manifest';
import type {ReadResult} from '../sync/readRows';
import type {ProjectCommit} from '../sync/RowStore';
import type {RowRef} from '../sync/storageKeys';
import {
  addStoredRows,
  applyRowChanges,
  compareTakes,
  indexRollDays,
  EMPTY_PROJECT_ROWS,
} from './projectRows';
import type {ProjectRows} from './projectRows';
import {signedOut} from './session';

/** By project id. */
export type RowsState = Record<string, ProjectRows>;

/** `isContinuation` adds to the project's rows instead of replacing them. */
export const projectLoaded = createAction<
  ReadResult & {projectId: string; manifest: Manifest; isContinuation: boolean}
>('rows/projectLoaded');

export const dayLoaded = createAction<{
  projectId: string;
  dayId: string;
  takes: Take[];
  unreadableRows: RowRef[];
}>('rows/dayLoaded');

/** A local write or pulled rows, confirmed by storage. */
export const projectCommitted = createAction<ProjectCommit>(
  'rows/projectCommitted',
);

export const catalogChanged = createAction<Catalog>('rows/catalogChanged');

/** A plain reducer: Immer would traverse and freeze every loaded take. */
export const rowsReducer = (
  state: RowsState = {},
  action: UnknownAction,
): RowsState => {
  if (projectCommitted.match(action)) {
    const {projectId, changes, manifest} = action.payload;
    const projectRows = state[projectId] ?? EMPTY_PROJECT_ROWS;
    return {
      ...state,
      [projectId]: applyRowChanges(projectRows, changes, manifest),
    };
  }
  if (projectLoaded.match(action)) {
    const {projectId, manifest, isContinuation} = action.payload;
    const previousRows = isContinuation ? state[projectId] : undefined;
    return {
      ...state,
      [projectId]: addStoredRows(
        previousRows ?? EMPTY_PROJECT_ROWS,
        action.payload,
        manifest,
      ),
    };
  }
  if (dayLoaded.match(action)) {
    const {projectId, dayId, takes, unreadableRows} = action.payload;
    const projectRows = state[projectId];
    if (!projectRows) {
      return state;
    }
    const sortedTakes = [...takes].sort(compareTakes);
    return {
      ...state,
      [projectId]: {
        ...projectRows,
        takesByDay: {...projectRows.takesByDay, [dayId]: sortedTakes},
        dayIdsByRoll: indexRollDays(projectRows.dayIdsByRoll, takes),
        unreadableRows: [...projectRows.unreadableRows, ...unreadableRows],
      },
    };
  }
  if (catalogChanged.match(action)) {
    return pick(state, action.payload.projectIds);
  }
  return signedOut.match(action) ? {} : state;
};
