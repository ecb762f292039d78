import type {Permission} from '../domain/roles';
import {ServerError} from '../domain/serverApi';
import {relinquishProjects} from './relinquishProjects';
import {selectProjectSyncStatus} from './syncStatus';
import {pullProject, syncNow} from './syncThunks';
import type {AppThunk, RootState} from './types';

/** Refused changes do not count, since no retry of the network would send them. */
const hasQueuedChanges = (state: RootState, projectId: string): boolean => {
  const {pendingCount, refusedCount} = selectProjectSyncStatus(
    state,
    projectId,
  );
  return pendingCount > refusedCount;
};

/** Rejects unless the server has the project's queued changes. */
const pushQueuedChanges =
  (projectId: string): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    if (hasQueuedChanges(getState(), projectId)) {
      await dispatch(syncNow());
    }
    if (hasQueuedChanges(getState(), projectId)) {
      const {phase} = selectProjectSyncStatus(getState(), projectId);
      throw new ServerError(
        phase === 'signedOut' ? 'unauthenticated' : 'unreachable',
        `Project ${projectId} has queued changes in the sync phase "${phase}"`,
      );
    }
  };

/** Pushes first: the server invites only to a project that it already has. */
export const sendInvite =
  (
    projectId: string,
    email: string,
    permission: Permission,
  ): AppThunk<Promise<void>> =>
  async (dispatch, _, {serverFunctions}) => {
    await dispatch(pushQueuedChanges(projectId));
    await serverFunctions.callFunction('createInvite', {
      projectId,
      email,
      permission,
    });
  };

/** Pushes first, while the user may still write, and pulls to purge the project. */
export const leaveProject =
  (projectId: string): AppThunk<Promise<void>> =>
  async (dispatch, _, {serverFunctions}) => {
    await dispatch(pushQueuedChanges(projectId));
    await dispatch(
      relinquishProjects([projectId], () =>
        serverFunctions.callFunction('leaveProject', {projectId}),
      ),
    );
    await dispatch(pullProject(projectId));
  };
