import {v4 as createId} from 'uuid';
import {findUnloggedCameras} from '../domain/logOffers';
import {getCameraState} from '../domain/logPosition';
import type {CameraLogState} from '../domain/logState';
import {patchCameraState} from '../domain/logTransitions';
import {
  buildNextTakes,
  findTakeBlocker,
  getNextTakeCameras,
} from '../domain/nextTake';
import type {TakeBlocker} from '../domain/nextTake';
import type {Take, TakeSettings, UnstampedRow} from '../domain/rows';
import {commitLogChanges, undoLogStep} from './logCommit';
import type {UndoableStep} from './logCommit';
import {selectCameraGroups, selectTake} from './rowSelectors';
import {updateLogState} from './rowThunks';
import {selectUser} from './session';
import type {AppThunk} from './types';

export interface LoggedTakes extends UndoableStep {
  takes: UnstampedRow<Take>[];
}

/** `unlogged`: the cameras whose draft has a note or circle. */
export type LogScope = 'rolling' | 'unlogged';

export type LogTakesResult = LoggedTakes | TakeBlocker;

/** Next Take: logs one take for each camera of `scope`, in one transaction. */
export const logTakes =
  (
    projectId: string,
    scope: LogScope = 'rolling',
  ): AppThunk<Promise<LogTakesResult>> =>
  async dispatch => {
    let result: LogTakesResult = {reason: 'noCamera'};
    await dispatch(
      commitLogChanges(projectId, (pinned, {context, position}, state) => {
        const cameras =
          scope === 'rolling'
            ? getNextTakeCameras(position)
            : findUnloggedCameras(context, position);
        const blocker = findTakeBlocker(position, cameras);
        if (blocker) {
          result = blocker;
          return null;
        }
        const authorId = selectUser(state)?.id;
        if (authorId === undefined) {
          throw new Error('logTakes requires a signed-in user.');
        }
        const {takes, logState} = buildNextTakes(pinned, position, cameras, {
          authorId,
          createId,
          now: Date.now(),
        });
        result = {
          takes,
          camerasBefore: pinned.cameras,
          camerasAfter: logState.cameras,
        };
        return {rows: takes.map(row => ({table: 'takes', row})), logState};
      }),
    );
    return result;
  };

/** Deletes the takes and restores the drafts. */
export const undoLoggedTakes = (
  projectId: string,
  logged: LoggedTakes,
): AppThunk<Promise<void>> =>
  undoLogStep(projectId, logged, state =>
    logged.takes.map(take => ({
      table: 'takes',
      row: {
        ...(selectTake(state, projectId, take.id) ?? take),
        deletedAt: Date.now(),
      },
    })),
  );

const updateCameraStates = (
  projectId: string,
  cameraIds: readonly string[],
  getPatch: (state: CameraLogState) => Partial<CameraLogState>,
): AppThunk<Promise<void>> =>
  updateLogState(projectId, (logState, state) =>
    cameraIds
      .flatMap(id => selectCameraGroups(state, projectId).byRowId[id] ?? [])
      .reduce(
        (updated, camera) =>
          patchCameraState(
            updated,
            camera,
            getPatch(getCameraState(updated, camera)),
          ),
        logState,
      ),
  );

export const setNextTakeNumber = (
  projectId: string,
  cameraIds: readonly string[],
  takeNumberOverride: number,
): AppThunk<Promise<void>> =>
  updateCameraStates(projectId, cameraIds, () => ({takeNumberOverride}));

export const updateDrafts = (
  projectId: string,
  cameraIds: readonly string[],
  patch: Partial<TakeSettings>,
): AppThunk<Promise<void>> =>
  updateCameraStates(projectId, cameraIds, ({draft}) => ({
    draft: {...draft, ...patch},
  }));
