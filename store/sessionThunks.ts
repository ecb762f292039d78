import {Account} from '../sync/Account';
import {signedOut, startFailed} from './session';
import {requireSession} from './sessionHolder';
import {showProject, startSession} from './sessionStart';
import type {AppThunk} from './types';

/** The choice is remembered. Resolves when the current day's takes are loaded. */
export const openProject =
  (projectId: string | null): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {sessionHolder, crashReporter}) => {
    const {account} = requireSession(sessionHolder);
    await Promise.all([
      dispatch(showProject(projectId)),
      account
        .updateRecord({openProjectId: projectId})
        .catch(error => crashReporter.reportError(error)),
    ]);
  };

/** Stops sync and closes the row store; the cached session stays on the device. */
export const closeSession =
  (): AppThunk<Promise<void>> =>
  async (_dispatch, _getState, {sessionHolder}) => {
    const session = sessionHolder.current;
    sessionHolder.current = null;
    session?.engine.stop();
    await session?.rowStore.close();
  };

/** Starts from the cached session. Dispatch it again to retry after `failed`. */
export const restoreSession =
  (): AppThunk<Promise<void>> => (dispatch, _getState, context) =>
    context.sessionHolder.runSerially(async () => {
      try {
        await dispatch(closeSession());
        const account = await Account.restore(context);
        if (account) {
          await dispatch(startSession(account));
        } else {
          dispatch(signedOut());
        }
      } catch (error) {
        context.crashReporter.reportError(error);
        dispatch(startFailed());
      }
    });

const endSession =
  (): AppThunk<Promise<void>> => async (dispatch, _getState, context) => {
    await Account.signOut(context);
    await dispatch(closeSession());
    dispatch(signedOut());
    await context.files
      .clearCache()
      .catch(error => context.crashReporter.reportError(error));
  };

/** Also serves "sign in again", which leaves the user's open session as it is. */
export const completeSignIn =
  (customToken: string): AppThunk<Promise<void>> =>
  (dispatch, getState, context) =>
    context.sessionHolder.runSerially(async () => {
      const user = await context.auth.signInWithCustomToken(customToken);
      const currentUser = getState().session.user;
      if (currentUser?.id === user.id) {
        return;
      }
      if (currentUser) {
        await dispatch(endSession());
      }
      await dispatch(closeSession());
      await dispatch(startSession(await Account.signIn(context, user)));
    });

/** Keeps the user's data and pending changes for their next sign-in. */
export const signOut =
  (): AppThunk<Promise<void>> =>
  (dispatch, _getState, {sessionHolder, auth}) =>
    sessionHolder.runSerially(async () => {
      await dispatch(endSession());
      await auth.signOut();
    });

/** Signs out and removes the user's data, logos and key from the device. */
export const eraseUserData =
  (): AppThunk<Promise<void>> => (dispatch, _getState, context) =>
    context.sessionHolder.runSerially(async () => {
      const {account} = requireSession(context.sessionHolder);
      await dispatch(endSession());
      await Account.erase(context, account.getUser().id);
      await context.auth.signOut();
    });
