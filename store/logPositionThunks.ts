import {v4 as createId} from 'uuid';
import {createDayRow} from '../domain/days';
import type {DayFields} from '../domain/days';
import {getCameraPosition} from '../domain/logPosition';
import {buildReload} from '../domain/reload';
import {buildSetupRows} from '../domain/logSetup';
import {setDay, setRoll, setRollingCameras} from '../domain/logTransitions';
import {getDayKey, getRollKey} from '../domain/rowGroups';
import type {Roll, UnstampedRow} from '../domain/rows';
import {commitLogChanges, requireLogSnapshot, undoLogStep} from './logCommit';
import type {UndoableStep} from './logCommit';
import {
  selectDayGroups,
  selectRollGroups,
  selectRowsById,
} from './rowSelectors';
import {loadProjectTakes, updateLogState} from './rowThunks';
import type {AppThunk} from './types';

export interface StartedRoll extends UndoableStep {
  code: string;
  /** The rolls that the reload closed or created, as it stored them. */
  rolls: UnstampedRow<Roll>[];
}

/** Creates whichever of camera A, its first roll and Day 1 the project lacks. */
export const setUpProject = (projectId: string): AppThunk<Promise<void>> =>
  commitLogChanges(projectId, (pinned, {context, position}) => {
    const rows = buildSetupRows(context, Date.now(), createId);
    let logState = pinned;
    for (const {table, row} of rows) {
      const camera = table === 'rolls' && context.cameras.byRowId[row.cameraId];
      if (camera) {
        logState = setRoll(logState, camera, row.id);
      } else if (table === 'days') {
        logState = setDay(logState, position, row);
      }
    }
    return {rows, logState};
  });

export const switchCamera = (
  projectId: string,
  currentCameraId: string,
): AppThunk<Promise<void>> =>
  updateLogState(projectId, logState => ({...logState, currentCameraId}));

export const saveRollingCameras = (
  projectId: string,
  cameraIds: string[],
): AppThunk<Promise<void>> =>
  updateLogState(projectId, (logState, state) =>
    setRollingCameras(
      logState,
      requireLogSnapshot(state, projectId).position,
      cameraIds,
    ),
  );

/** Moves to the day with the unit and number of `fields`, creating it if needed. */
export const switchDay =
  (projectId: string, fields: DayFields): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const findDay = () =>
      selectDayGroups(getState(), projectId).live.find(
        ({key}) => key === getDayKey(fields),
      );
    await dispatch(loadProjectTakes(projectId, findDay()?.ids ?? []));
    await dispatch(
      commitLogChanges(projectId, (logState, {position}) => {
        const existingDay = findDay()?.row;
        const row = existingDay ?? createDayRow(createId(), projectId, fields);
        return {
          rows: existingDay ? [] : [{table: 'days', row}],
          logState: setDay(logState, position, row),
        };
      }),
    );
  };

/** An existing roll can have clips on any day, so every day loads first. */
export const switchRoll =
  (
    projectId: string,
    cameraId: string,
    rollId: string,
  ): AppThunk<Promise<void>> =>
  async dispatch => {
    await dispatch(loadProjectTakes(projectId));
    await dispatch(
      commitLogChanges(projectId, (logState, {context}) => {
        const camera = context.cameras.byRowId[cameraId];
        return camera ? {logState: setRoll(logState, camera, rollId)} : null;
      }),
    );
  };

/**
 * Closes the current roll of the camera and starts roll `code`, in one
 * transaction. Resolves to `null` if the project has no such camera.
 */
export const reloadCamera =
  (
    projectId: string,
    cameraId: string,
    code: string,
  ): AppThunk<Promise<StartedRoll | null>> =>
  async (dispatch, getState) => {
    const rolls = selectRollGroups(getState(), projectId);
    if (rolls.all.some(({key}) => key === getRollKey({code}))) {
      await dispatch(loadProjectTakes(projectId));
    }
    let started: StartedRoll | null = null;
    await dispatch(
      commitLogChanges(projectId, (pinned, {context, position}, state) => {
        const camera = context.cameras.byRowId[cameraId];
        if (!camera) {
          return null;
        }
        const {rollId, rows} = buildReload(
          context.rolls,
          getCameraPosition(context, position, camera),
          {id: createId(), code, createdAt: Date.now()},
          selectRowsById(state, projectId, 'crew'),
        );
        const logState = setRoll(pinned, camera, rollId);
        started = {
          code,
          rolls: rows,
          camerasBefore: pinned.cameras,
          camerasAfter: logState.cameras,
        };
        return {rows: rows.map(row => ({table: 'rolls', row})), logState};
      }),
    );
    return started;
  };

/** Reopens the roll that the reload closed and deletes the one that it created. */
export const undoReload = (
  projectId: string,
  started: StartedRoll,
): AppThunk<Promise<void>> =>
  undoLogStep(projectId, started, state =>
    started.rolls.map(roll => {
      const row = selectRowsById(state, projectId, 'rolls')[roll.id] ?? roll;
      return {
        table: 'rolls',
        row:
          roll.status === 'closed'
            ? {...row, status: 'open'}
            : {...row, deletedAt: Date.now()},
      };
    }),
  );
