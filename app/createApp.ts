import {AppState} from 'react-native';
import type {Services} from '../services/Services';
import {receiveInviteLink, restorePendingInvite} from '../store/inviteThunks';
import {restoreSession} from '../store/sessionThunks';
import {createStore} from '../store/store';
import {syncNow} from '../store/syncThunks';
import type {AppStore, RootState} from '../store/types';
import {selectSessionStatus, selectUser} from '../store/session';
import {refreshSubscription} from '../store/subscriptionThunks';

export interface App {
  store: AppStore;
  services: Services;
  /** Restores the session from the device; never waits for the network. */
  start: () => Promise<void>;
  /** Takes a cold or warm link; one that is not an invite is ignored. */
  handleLink: (url: string) => void;
}

export type RootName = 'signIn' | 'tabs';

/** The root layout to show; `null` keeps the launch screen. */
export const selectRootName = (state: RootState): RootName | null => {
  const status = selectSessionStatus(state);
  if (status === 'starting') {
    return null;
  }
  return status === 'signedIn' ? 'tabs' : 'signIn';
};

/** Keeps the last known subscription status recent, for use offline. */
const refreshSubscriptionOnSignIn = (store: AppStore): void => {
  let previousUserId: string | undefined;
  store.subscribe(() => {
    const userId = selectUser(store.getState())?.id;
    if (userId !== previousUserId) {
      previousUserId = userId;
      store.dispatch(refreshSubscription());
    }
  });
};

/** Everything that runs once a process, whichever navigator shows the screens. */
export const createApp = (services: Services): App => {
  const store = createStore(services);
  const reportError = (error: unknown): void =>
    services.crashReporter.reportError(error);

  const start = async (): Promise<void> => {
    refreshSubscriptionOnSignIn(store);
    AppState.addEventListener('change', appState => {
      if (appState === 'active' && selectUser(store.getState())) {
        store.dispatch(syncNow());
        store.dispatch(refreshSubscription());
      }
    });
    // Report files are plain text, so none outlives the run that made it.
    services.files.clearCache().catch(reportError);
    store.dispatch(restorePendingInvite()).catch(reportError);
    await store.dispatch(restoreSession());
  };

  return {
    store,
    services,
    start,
    handleLink: url => store.dispatch(receiveInviteLink(url)),
  };
};
