import type {BackupSummary} from '../domain/serverApi';
import {selectUser} from './session';
import {pullProject, syncNow} from './syncThunks';
import type {AppThunk} from './types';

/** Syncs first, because a backup holds what the server has. */
export const backUpProject =
  (projectId: string): AppThunk<Promise<BackupSummary>> =>
  async (dispatch, _, {serverFunctions}) => {
    await dispatch(syncNow());
    return serverFunctions.callFunction('backupProject', {projectId});
  };

/**
 * Resolves to `newProjectId` when it is downloaded, or to `null` if the user has
 * signed out meanwhile. A repeat with the same `newProjectId` restores only once.
 */
export const restoreBackup =
  (backupId: string, newProjectId: string): AppThunk<Promise<string | null>> =>
  async (dispatch, getState, {serverFunctions}) => {
    const userId = selectUser(getState())?.id;
    await serverFunctions.callFunction('restoreBackup', {
      backupId,
      newProjectId,
    });
    if (selectUser(getState())?.id !== userId) {
      return null;
    }
    await dispatch(pullProject(newProjectId));
    return newProjectId;
  };
