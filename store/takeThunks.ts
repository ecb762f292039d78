import pick from 'lodash/pick';
import {v4 as createUuid} from 'uuid';
import {RANGES} from '../domain/limits';
import type {RowWrite, Take} from '../domain/rows';
import {
  createMissedClipRow,
  findDisplacedTakes,
  getMissedClipNumber,
} from '../domain/takeEdits';
import type {MissedClip, TakeEdit, TakePatch} from '../domain/takeEdits';
import {getChangedSettings} from '../domain/takeFields';
import {selectRollGroups, selectTake} from './rowSelectors';
import {commitChanges, loadProjectTakes} from './rowThunks';
import {selectUser} from './session';
import {selectRollTakes, selectSetupTakes} from './takeSelectors';
import type {AppThunk, RootState} from './types';

/** Resolves to the edits that undo it, for `editTakes`. */
type UndoableThunk = AppThunk<Promise<TakeEdit[]>>;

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
    getEdits: (state: RootState) => TakeEdit[],
  ): UndoableThunk =>
  async dispatch => {
    const undoEdits: TakeEdit[] = [];
    await dispatch(
      commitChanges(projectId, state => {
        const rows = getEdits(state).flatMap(({takeId, patch}): RowWrite[] => {
          const take = selectTake(state, projectId, takeId);
          if (!take) {
            return [];
          }
          undoEdits.push({takeId, patch: pick(take, Object.keys(patch))});
          return [{table: 'takes', row: {...take, ...patch}}];
        });
        return {rows};
      }),
    );
    return undoEdits;
  };

export const editTakes = (
  projectId: string,
  edits: TakeEdit[],
): UndoableThunk => commitEdits(projectId, () => edits);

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

/** With `isAppliedToSetup`, changed camera settings go to the whole setup. */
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
    const setupTakes = isAppliedToSetup ? selectSetupTakes(state, take) : [];
    const setupPatch = getChangedSettings({...take, ...patch}, take);
    return [
      {takeId, patch},
      ...setupTakes.map(({id}) => ({takeId: id, patch: setupPatch})),
    ];
  });

/** Inserts a clip beside `neighborId` and renumbers the roll in one commit. */
export const insertMissedClip =
  (
    projectId: string,
    neighborId: string,
    missedClip: MissedClip,
  ): AppThunk<Promise<{takeId: string; undoEdits: TakeEdit[]}>> =>
  async dispatch => {
    // A roll can span days, so every day has to be in the state.
    await dispatch(loadProjectTakes(projectId));
    const takeId = createUuid();
    const undoEdits: TakeEdit[] = [{takeId, patch: {deletedAt: Date.now()}}];
    await dispatch(
      commitChanges(projectId, state => {
        const neighbor = requireTake(state, projectId, neighborId);
        assertRollIsOpen(state, projectId, neighbor.rollId);
        const rollTakes = selectRollTakes(state, projectId, neighbor.rollId);
        const clipNumber = getMissedClipNumber(
          neighbor,
          missedClip.position,
          rollTakes,
        );
        const authorId = selectUser(state)?.id ?? neighbor.authorId;
        const rows = [
          createMissedClipRow(neighbor, missedClip, {
            id: takeId,
            authorId,
            clipNumber,
          }),
        ];
        for (const take of findDisplacedTakes(rollTakes, clipNumber)) {
          rows.push({...take, clipNumber: take.clipNumber + 1});
          undoEdits.push({takeId: take.id, patch: pick(take, 'clipNumber')});
        }
        if (rows.some(row => row.clipNumber > RANGES.clipNumber.max)) {
          throw new RangeError(`clipNumber exceeds ${RANGES.clipNumber.max}`);
        }
        return {rows: rows.map(row => ({table: 'takes', row}))};
      }),
    );
    return {takeId, undoEdits};
  };
