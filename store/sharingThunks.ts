import type {Permission} from '../domain/roles';
import {pullProject, syncNow} from './syncThunks';
import type {AppThunk} from './types';

/** Syncs first: the server invites only to a project that it already has. */
export const sendInvite =
  (
    projectId: string,
    email: string,
    permission: Permission,
  ): AppThunk<Promise<void>> =>
  async (dispatch, _, {serverFunctions}) => {
    await dispatch(syncNow());
    await serverFunctions.callFunction('createInvite', {
      projectId,
      email,
      permission,
    });
  };

/** Syncs first to hand over pending takes, and pulls to purge the project. */
export const leaveProject =
  (projectId: string): AppThunk<Promise<void>> =>
  async (dispatch, _, {serverFunctions}) => {
    await dispatch(syncNow());
    await serverFunctions.callFunction('leaveProject', {projectId});
    await dispatch(pullProject(projectId));
  };
