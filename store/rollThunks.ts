import {createRollRow} from '../domain/rolls';
import type {RollFields} from '../domain/rolls';
import type {RollStatus} from '../domain/rows';
import {editGroup, patchGroup} from './rowGroupThunks';
import {selectRollGroups} from './rowSelectors';
import {commitChanges} from './rowThunks';
import type {AppThunk} from './types';

/** Edits the roll `rollId`, or adds it if the project has no such row. */
export const saveRoll = (
  projectId: string,
  rollId: string,
  fields: RollFields,
): AppThunk<Promise<void>> =>
  commitChanges(projectId, state => {
    const roll = selectRollGroups(state, projectId).byRowId[rollId];
    if (roll) {
      return {rows: editGroup('rolls', roll, fields)};
    }
    const row = createRollRow(rollId, projectId, fields, Date.now());
    return {rows: [{table: 'rolls', row}]};
  });

export const setRollStatus = (
  projectId: string,
  rollId: string,
  status: RollStatus,
): AppThunk<Promise<void>> =>
  commitChanges(projectId, state => {
    const roll = selectRollGroups(state, projectId).byRowId[rollId];
    return {rows: roll ? patchGroup('rolls', roll, {status}) : []};
  });
