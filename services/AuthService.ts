import type {Unsubscribe} from './Unsubscribe';

export interface AuthUser {
  id: string;
  email: string;
}

export interface AuthService {
  /** Rejects with a `ServerError`, after at most 15 s. */
  signInWithCustomToken(customToken: string): Promise<AuthUser>;
  signOut(): Promise<void>;
  /** First called when the SDK has restored its user, which can take 60 s. */
  subscribeToUser(listener: (user: AuthUser | null) => void): Unsubscribe;
}
