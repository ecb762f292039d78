import {completeSignIn, eraseUserData} from './sessionThunks';
import type {AppThunk} from './types';

export const signInWithCode =
  (email: string, code: string): AppThunk<Promise<void>> =>
  async (dispatch, _, {serverFunctions}) => {
    const {customToken} = await serverFunctions.callFunction('verifyCode', {
      email,
      code,
    });
    await dispatch(completeSignIn(customToken));
  };

/** The device's data goes only after the server has confirmed the deletion. */
export const deleteAccount =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _, {serverFunctions}) => {
    await serverFunctions.callFunction('deleteAccount', {});
    await dispatch(eraseUserData());
  };
