import groupBy from 'lodash/groupBy';
import {FLUSH} from 'redux-persist';
import type {LogState} from '../../domain/logState';
import type {AuthUser} from '../../services/AuthService';
import {loadProjectTakes, updateLogState} from '../../store/rowThunks';
import {
  closeSession,
  completeSignIn,
  openProject,
  restoreSession,
} from '../../store/sessionThunks';
import {createStore} from '../../store/store';
import type {AppStore} from '../../store/types';
import {createFakeServices} from '../fakes/createFakeServices';
import type {FakeServices} from '../fakes/createFakeServices';
import {createFakeCustomToken} from '../fakes/fakeServer';
import {TEST_USER} from './builders';
import {listRows} from './rowSet';
import type {RowSet} from './rowSet';
import {seedServerRows} from './seedServerRows';
import {addTestCleanup} from './testCleanups';

export interface TestStoreOptions {
  /** Stored as if pulled, so a project with another `ownerId` sets the role. */
  rows?: RowSet;
  /** Defaults to the first project of `rows`. */
  openProjectId?: string | null;
  /** The log state of the open project. */
  logState?: LogState;
  /** `null` leaves the session as the storage of `services` has it. */
  user?: AuthUser | null;
  services?: FakeServices;
}

export interface TestStore {
  store: AppStore;
  services: FakeServices;
}

/** Runs redux-persist's timer-driven write now, before a storage fault or a restart. */
export const flushPersistedState = (store: AppStore): Promise<unknown> =>
  new Promise(resolve => store.dispatch({type: FLUSH, result: resolve}));

/** The real store and row store on fakes, with the open project fully loaded. */
export const createTestStore = async ({
  rows = {},
  openProjectId = rows.projects?.[0]?.id ?? null,
  logState,
  user = TEST_USER,
  services = createFakeServices(),
}: TestStoreOptions = {}): Promise<TestStore> => {
  const store = createStore(services);
  addTestCleanup(() => {
    // redux-persist can still write after the test, and logs a failed write.
    services.storage.faults.clear();
    return store.dispatch(closeSession());
  });
  await store.dispatch(restoreSession());
  if (user) {
    await store.dispatch(completeSignIn(createFakeCustomToken(user)));
  }
  const rowsByProject = groupBy(listRows(rows), ({row}) => row.projectId);
  for (const [projectId, projectRows] of Object.entries(rowsByProject)) {
    await store.dispatch(seedServerRows(projectId, projectRows));
  }
  if (openProjectId !== null) {
    if (logState) {
      await store.dispatch(updateLogState(openProjectId, () => logState));
    }
    await store.dispatch(openProject(openProjectId));
    await store.dispatch(loadProjectTakes(openProjectId));
  }
  await flushPersistedState(store);
  return {store, services};
};
