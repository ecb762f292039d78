import {getActiveCameras} from '../domain/logPosition';
import type {LogState} from '../domain/logState';
import {findLastClipDayIds, pinPosition} from '../domain/logTransitions';
import type {RowWrite} from '../domain/rows';
import {selectLogSnapshot, selectMissingLogDayIds} from './logSelectors';
import type {LogSnapshot} from './logSelectors';
import {selectUnloadedDayIds} from './rowSelectors';
import {commitChanges, loadProjectTakes} from './rowThunks';
import type {AppThunk, RootState} from './types';

export interface LogChanges {
  rows?: RowWrite[];
  logState: LogState;
}

/** The states of the cameras on both sides of a step that offers Undo. */
export interface UndoableStep {
  camerasBefore: LogState['cameras'];
  /** The step can be undone while `LogState.cameras` is this object. */
  camerasAfter: LogState['cameras'];
}

export const requireLogSnapshot = (
  state: RootState,
  projectId: string,
): LogSnapshot => {
  const snapshot = selectLogSnapshot(state, projectId);
  if (!snapshot) {
    throw new Error(`Project ${projectId} does not exist.`);
  }
  return snapshot;
};

/** Empty except on this device's first use of a roll or of a unit's UK slates. */
const findDayIdsToLoad = (state: RootState, projectId: string): string[] => {
  const {context, position} = requireLogSnapshot(state, projectId);
  const isFirstUse =
    (position.slate.slateNumber !== null &&
      context.logState.nextUkSlate === null) ||
    getActiveCameras(position).some(
      camera => camera.roll && camera.state.currentRollId === null,
    );
  return isFirstUse
    ? selectUnloadedDayIds(state, projectId)
    : selectMissingLogDayIds(state, projectId);
};

/**
 * Stores a step of the logging position and its rows in one transaction.
 * `buildChanges` sees every earlier step, and returns `null` to store nothing.
 */
export const commitLogChanges =
  (
    projectId: string,
    buildChanges: (
      logState: LogState,
      snapshot: LogSnapshot,
      state: RootState,
    ) => LogChanges | null,
  ): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const dayIds = findDayIdsToLoad(getState(), projectId);
    // Without a load, the step enters the commit queue in the order of the taps.
    if (dayIds.length > 0) {
      await dispatch(loadProjectTakes(projectId, dayIds));
    }
    await dispatch(
      commitChanges(projectId, state => {
        const snapshot = requireLogSnapshot(state, projectId);
        const {context, position} = snapshot;
        const pinned = pinPosition(context.logState, position);
        const changes = buildChanges(pinned, snapshot, state);
        if (!changes) {
          return {};
        }
        const lastClipDayIds = findLastClipDayIds(context, changes.logState);
        return {...changes, logState: {...changes.logState, lastClipDayIds}};
      }),
    );
  };

/** Restores the cameras and writes `buildRows`, unless another step has followed. */
export const undoLogStep = (
  projectId: string,
  {camerasBefore, camerasAfter}: UndoableStep,
  buildRows: (state: RootState) => RowWrite[],
): AppThunk<Promise<void>> =>
  commitLogChanges(projectId, (logState, {context}, state) =>
    context.logState.cameras === camerasAfter
      ? {
          rows: buildRows(state),
          logState: {...logState, cameras: camerasBefore},
        }
      : null,
  );
