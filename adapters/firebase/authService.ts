import {
  onAuthStateChanged,
  signInWithCustomToken,
  signOut,
} from 'firebase/auth';
import type {Auth, User} from 'firebase/auth';
import type {AuthService, AuthUser} from '../../services/AuthService';
import {runServerRequest} from './runServerRequest';

const toAuthUser = (user: User): AuthUser => ({
  id: user.uid,
  // `verifyCode` creates every account with its address.
  email: user.email ?? '',
});

export const createAuthService = (auth: Auth): AuthService => ({
  signInWithCustomToken: customToken =>
    runServerRequest(async () => {
      const {user} = await signInWithCustomToken(auth, customToken);
      return toAuthUser(user);
    }),
  signOut: () => signOut(auth),
  subscribeToUser: listener =>
    onAuthStateChanged(auth, user => listener(user && toAuthUser(user))),
});
