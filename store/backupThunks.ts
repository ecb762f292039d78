import type {BackupSummary} from '../domain/serverApi';
import {pullProject, syncNow} from './syncThunks';
import type {AppThunk} from './types';

/** Syncs first, because a backup holds what the server has. */
export const backUpProject =
  (projectId: string): AppThunk<Promise<BackupSummary>> =>
  async (dispatch, _, {serverFunctions}) => {
    await dispatch(syncNow());
    return serverFunctions.callFunction('backupProject', {projectId});
  };

/** Repeating the call with the same `newProjectId` restores only once. */
export const restoreBackup =
  (backupId: string, newProjectId: string): AppThunk<Promise<void>> =>
  async (dispatch, _, {serverFunctions}) => {
    await serverFunctions.callFunction('restoreBackup', {
      backupId,
      newProjectId,
    });
    await dispatch(pullProject(newProjectId));
  };
