import {Account} from '../sync/Account';
import {relinquishProjects} from './relinquishProjects';
import {selectProjects} from './rowSelectors';
import {selectUser} from './session';
import {requireSession} from './sessionHolder';
import {completeSignIn, eraseUserData} from './sessionThunks';
import type {AppThunk} from './types';

export const signInWithCode =
  (email: string, code: string): AppThunk<Promise<void>> =>
  async (dispatch, getState, context) => {
    const previousUser = selectUser(getState());
    const {customToken} = await context.serverFunctions.callFunction(
      'verifyCode',
      {email, code},
    );
    await dispatch(completeSignIn(customToken));
    // An address gets a new id only after its account was deleted, which this
    // device has missed. Nobody can sign in to the previous id again.
    if (
      previousUser?.email === email &&
      previousUser.id !== selectUser(getState())?.id
    ) {
      await Account.erase(context, previousUser.id);
    }
  };

/** The device's data goes only after the server has confirmed the deletion. */
export const deleteAccount =
  (): AppThunk<Promise<void>> => async (dispatch, getState, context) => {
    const userId = requireSession(context.sessionHolder).account.getUser().id;
    const projectIds = selectProjects(getState()).map(({id}) => id);
    await dispatch(
      relinquishProjects(projectIds, () =>
        context.serverFunctions.callFunction('deleteAccount', {}),
      ),
    );
    // The call can take minutes, in which another user can sign in.
    if (selectUser(getState())?.id === userId) {
      await dispatch(eraseUserData());
    } else {
      await Account.erase(context, userId);
    }
  };
