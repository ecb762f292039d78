import type {App} from '../../app/createApp';
import type {LogState} from '../../domain/logState';
import type {AuthUser} from '../../services/AuthService';
import type {RouteName, RouteParams} from '../../services/RouteParams';
import {commitChanges} from '../../store/rowThunks';
import {selectUser} from '../../store/session';
import {completeSignIn, openProject} from '../../store/sessionThunks';
import {refreshSubscription} from '../../store/subscriptionThunks';
import {selectPendingChangeCount} from '../../store/syncStatus';
import {pullProject} from '../../store/syncThunks';
import {listRows} from '../testing/rowSet';
import type {RowSet} from '../testing/rowSet';
import {getVisibleEntry} from './navigator/navigationState';
import type {PreviewServices} from './services/createPreviewServices';
import {installTextScale} from './textScale';

export interface SeededProject {
  projectId: string;
  rows: RowSet;
  logState?: LogState;
}

/** How the side panel and the end-to-end tests drive the app's page. */
export interface PreviewControls extends Pick<App, 'store' | 'handleLink'> {
  services: PreviewServices;
  getUser(): AuthUser | null;
  signIn(customToken: string): Promise<void>;
  refreshSubscription(): Promise<unknown>;
  /** Writes the rows as the user's own pending changes and opens the project. */
  addProject(project: SeededProject): Promise<void>;
  getPendingChangeCount(): number;
  /** Accepts an invite, downloads its project and opens it, with no screen. */
  joinProject(token: string): Promise<void>;
  pushScreen<Route extends RouteName>(
    route: Route,
    params: RouteParams[Route],
  ): Promise<void>;
  setTextScale(scale: number): void;
}

declare global {
  interface Window {
    /** Assigned when the app has started. */
    previewControls: PreviewControls;
  }
}

export const createPreviewControls = (
  {store, handleLink}: App,
  services: PreviewServices,
): PreviewControls => ({
  store,
  handleLink,
  services,
  getUser: () => selectUser(store.getState()),
  signIn: customToken => store.dispatch(completeSignIn(customToken)),
  refreshSubscription: () => store.dispatch(refreshSubscription()),
  async addProject({projectId, rows, logState}) {
    await store.dispatch(
      commitChanges(projectId, () => ({rows: listRows(rows), logState})),
    );
    await store.dispatch(openProject(projectId));
  },
  getPendingChangeCount: () => selectPendingChangeCount(store.getState()),
  async joinProject(token) {
    const {projectId} = await services.serverFunctions.callFunction(
      'acceptInvite',
      {token},
    );
    await store.dispatch(pullProject(projectId));
    await store.dispatch(openProject(projectId));
  },
  async pushScreen(route, params) {
    const {navigation} = services;
    const entry = getVisibleEntry(navigation.state.getValue());
    if (!entry) {
      throw new Error(`No screen is visible to push ${route} onto`);
    }
    await navigation.push(entry.screenId, route, params);
  },
  setTextScale: installTextScale(),
});
