import {parseInviteToken} from '../domain/inviteLink';
import {
  inviteScreenToggled,
  pendingTokenChanged,
  selectPendingInviteToken,
} from './invite';
import {selectUser} from './session';
import {pullProject} from './syncThunks';
import type {AppThunk} from './types';

const TOKEN_ITEM_NAME = 'pendingInviteToken';

/** Also stores the token: the app can be killed while the user fetches a code. */
const setPendingToken =
  (token: string | null): AppThunk<void> =>
  (dispatch, _, {secureStorage, crashReporter}) => {
    dispatch(pendingTokenChanged(token));
    const write =
      token === null
        ? secureStorage.removeItem(TOKEN_ITEM_NAME)
        : secureStorage.setItem(TOKEN_ITEM_NAME, token);
    write.catch((error: unknown) => crashReporter.reportError(error));
  };

export const receiveInviteLink =
  (linkText: string): AppThunk<void> =>
  dispatch => {
    const token = parseInviteToken(linkText);
    if (token !== null) {
      dispatch(setPendingToken(token));
    }
  };

export const dismissInvite = (): AppThunk<void> => setPendingToken(null);

/** Closing the screen dismisses the invite, unless a sign-out closed it. */
export const closeInviteScreen = (): AppThunk<void> => (dispatch, getState) => {
  if (selectUser(getState()) !== null) {
    dispatch(dismissInvite());
  }
  dispatch(inviteScreenToggled(false));
};

export const restorePendingInvite =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, {secureStorage}) => {
    const token = await secureStorage.getItem(TOKEN_ITEM_NAME);
    // A link that launched the app is newer than the stored token.
    if (token !== null && selectPendingInviteToken(getState()) === null) {
      dispatch(pendingTokenChanged(token));
    }
  };

/** Joins the invite's project, calls `onJoined`, downloads it and resolves to its id. */
export const acceptInvite =
  (
    token: string,
    onJoined: (projectId: string) => void,
  ): AppThunk<Promise<string>> =>
  async (dispatch, _, {serverFunctions}) => {
    const {projectId} = await serverFunctions.callFunction('acceptInvite', {
      token,
    });
    onJoined(projectId);
    await dispatch(pullProject(projectId));
    return projectId;
  };
