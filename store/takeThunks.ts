import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import {v4 as createUuid} from 'uuid';
import {RANGES} from '../domain/limits';
import {getCameraState} from '../domain/logPosition';
import type {LogState} from '../domain/logState';
import {patchCameraState} from '../domain/logTransitions';
import type {RowWrite, Take, TakeSettings, UnstampedRow} from '../domain/rows';
import {getSlateKey} from '../domain/slate';
import {
  createMissedClipRow,
  findDisplacedTakes,
  getMissedClipNumber,
} from '../domain/takeEdits';
import type {MissedClip, TakeEdit, TakePatch} from '../domain/takeEdits';
import {getChangedSettings} from '../domain/takeFields';
import {selectLogSnapshot} from './logSelectors';
import {selectRollGroups, selectTake} from './rowSelectors';
import {commitChanges, loadProjectTakes} from './rowThunks';
import {selectUser} from './session';
import {selectRollTakes, selectSetupTakes} from './takeSelectors';
import type {AppThunk, RootState} from './types';

/** Resolves to the edits that undo it, for `editTakes`. */
type UndoableThunk = AppThunk<Promise<TakeEdit[]>>;

interface TakeChanges {
  edits: TakeEdit[];
  newTake?: UnstampedRow<Take>;
  logState?: LogState;
}

const requireTake = (
  state: RootState,
  projectId: string,
  takeId: string,
): Take => {
  const take = selectTake(state, projectId, takeId);
  if (!take) {
    throw new Error(`Take ${takeId} is not in project ${projectId}`);
  }
  return take;
};

const assertRollIsOpen = (
  state: RootState,
  projectId: string,
  rollId: string,
): void => {
  const roll = selectRollGroups(state, projectId).byRowId[rollId]?.row;
  if (roll?.status !== 'open') {
    throw new Error(`Roll ${rollId} is not open and cannot receive a take`);
  }
};

/**
 * Patches the rows as they are at commit time, so their other fields stay
 * current. A take that was deleted in the meantime stays deleted.
 */
const commitEdits =
  (
    projectId: string,
    buildEdits: (state: RootState) => TakeChanges,
  ): UndoableThunk =>
  async dispatch => {
    const undoEdits: TakeEdit[] = [];
    await dispatch(
      commitChanges(projectId, state => {
        const {edits, newTake, logState} = buildEdits(state);
        const rows = edits.flatMap(({takeId, patch}): RowWrite[] => {
          const take = selectTake(state, projectId, takeId);
          if (!take) {
            return [];
          }
          undoEdits.push({takeId, patch: pick(take, Object.keys(patch))});
          return [{table: 'takes', row: {...take, ...patch}}];
        });
        if (newTake) {
          rows.push({table: 'takes', row: newTake});
        }
        return {rows, logState};
      }),
    );
    return undoEdits;
  };

export const editTakes = (
  projectId: string,
  edits: TakeEdit[],
): UndoableThunk => commitEdits(projectId, () => ({edits}));

export const setTakesCircled = (
  projectId: string,
  takeIds: string[],
  circled: boolean,
): UndoableThunk =>
  editTakes(
    projectId,
    takeIds.map(takeId => ({takeId, patch: {circled}})),
  );

/** Resolves to the row as it was, for `restoreTake`. */
export const deleteTake =
  (projectId: string, takeId: string): AppThunk<Promise<Take>> =>
  async (dispatch, getState) => {
    let take = requireTake(getState(), projectId, takeId);
    await dispatch(
      commitChanges(projectId, state => {
        take = requireTake(state, projectId, takeId);
        return {
          rows: [{table: 'takes', row: {...take, deletedAt: Date.now()}}],
        };
      }),
    );
    return take;
  };

export const restoreTake = (take: Take): AppThunk<Promise<void>> =>
  commitChanges(take.projectId, () => ({rows: [{table: 'takes', row: take}]}));

/** If Log is still on the setup of `take`, its next take gets `patch` too. */
const correctDraft = (
  state: RootState,
  take: Take,
  patch: Partial<TakeSettings>,
): LogState | undefined => {
  const snapshot = selectLogSnapshot(state, take.projectId);
  const camera = snapshot?.context.cameras.byRowId[take.cameraId];
  if (!snapshot || !camera) {
    return undefined;
  }
  const {context, position} = snapshot;
  const {draft} = getCameraState(context.logState, camera);
  const keys = Object.keys(patch);
  return position.day?.ids.includes(take.dayId) &&
    getSlateKey(position.slate) === getSlateKey(take) &&
    isEqual(pick(draft, keys), pick(take, keys))
    ? patchCameraState(context.logState, camera, {draft: {...draft, ...patch}})
    : undefined;
};

/**
 * With `isAppliedToSetup`, or on the only take of a setup, changed camera
 * settings go to the whole setup.
 */
export const editTake = (
  projectId: string,
  takeId: string,
  patch: TakePatch,
  {isAppliedToSetup = false} = {},
): UndoableThunk =>
  commitEdits(projectId, state => {
    const take = requireTake(state, projectId, takeId);
    if (patch.rollId !== undefined) {
      assertRollIsOpen(state, projectId, patch.rollId);
    }
    const setupPatch = getChangedSettings({...take, ...patch}, take);
    const setupTakes = selectSetupTakes(state, take);
    const isWholeSetup =
      isAppliedToSetup || (setupTakes.length === 0 && take.takeNumber !== null);
    if (!isWholeSetup || isEmpty(setupPatch)) {
      return {edits: [{takeId, patch}]};
    }
    const setupEdits = setupTakes.map(({id}) => ({
      takeId: id,
      patch: setupPatch,
    }));
    return {
      edits: [{takeId, patch}, ...setupEdits],
      logState: correctDraft(state, take, setupPatch),
    };
  });

/** Reverts an `editTake` that was applied to the setup, in Log's draft too. */
export const undoSetupEdit = (
  projectId: string,
  takeId: string,
  edits: TakeEdit[],
): UndoableThunk =>
  commitEdits(projectId, state => {
    const take = selectTake(state, projectId, takeId);
    const patch = edits.find(edit => edit.takeId === takeId)?.patch;
    return {
      edits,
      logState:
        take &&
        correctDraft(
          state,
          take,
          getChangedSettings({...take, ...patch}, take),
        ),
    };
  });

export interface ClipInsertion {
  clipNumber: number;
  renumberedCount: number;
  undoEdits: TakeEdit[];
}

/** Inserts a clip beside `neighborId` and renumbers the roll in one commit. */
export const insertMissedClip =
  (
    projectId: string,
    neighborId: string,
    missedClip: MissedClip,
  ): AppThunk<Promise<ClipInsertion>> =>
  async dispatch => {
    // A roll can span days, so every day has to be in the state.
    await dispatch(loadProjectTakes(projectId));
    const id = createUuid();
    let clipNumber = 0;
    const renumberingUndoEdits = await dispatch(
      commitEdits(projectId, state => {
        const neighbor = requireTake(state, projectId, neighborId);
        assertRollIsOpen(state, projectId, neighbor.rollId);
        const rollTakes = selectRollTakes(state, projectId, neighbor.rollId);
        clipNumber = getMissedClipNumber(
          neighbor,
          missedClip.position,
          rollTakes,
        );
        const authorId = selectUser(state)?.id ?? neighbor.authorId;
        const displacedTakes = findDisplacedTakes(rollTakes, clipNumber);
        if (clipNumber + displacedTakes.length > RANGES.clipNumber.max) {
          throw new RangeError(`clipNumber exceeds ${RANGES.clipNumber.max}`);
        }
        return {
          newTake: createMissedClipRow(neighbor, missedClip, {
            id,
            authorId,
            clipNumber,
          }),
          edits: displacedTakes.map(take => ({
            takeId: take.id,
            patch: {clipNumber: take.clipNumber + 1},
          })),
        };
      }),
    );
    return {
      clipNumber,
      renumberedCount: renumberingUndoEdits.length,
      undoEdits: [
        {takeId: id, patch: {deletedAt: Date.now()}},
        ...renumberingUndoEdits,
      ],
    };
  };
