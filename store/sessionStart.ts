import type {Account} from '../sync/Account';
import {RowStore} from '../sync/RowStore';
import {ServerClock} from '../sync/ServerClock';
import {SyncEngine} from '../sync/SyncEngine';
import {selectLogState} from './logStates';
import {loadProject, loadProjectForLogging} from './projectLoading';
import {catalogChanged, projectCommitted} from './rows';
import {selectDayGroups, selectProject} from './rowSelectors';
import {loadProjectTakes} from './rowThunks';
import {projectOpened, selectOpenProjectId, signedIn} from './session';
import type {ActiveSession} from './sessionHolder';
import {handleSyncEvent} from './syncThunks';
import type {AppThunk} from './types';

const setOpenProject =
  (projectId: string | null): AppThunk =>
  (dispatch, getState, {sessionHolder}) => {
    if (projectId !== selectOpenProjectId(getState())) {
      dispatch(projectOpened(projectId));
      sessionHolder.current?.engine.setOpenProject(projectId);
    }
  };

const loadCurrentDay =
  (projectId: string): AppThunk<Promise<void>> =>
  (dispatch, getState) => {
    const {currentDayId, lastClipDayIds} = selectLogState(
      getState(),
      projectId,
    );
    const {byRowId, live} = selectDayGroups(getState(), projectId);
    const day = byRowId[currentDayId ?? ''] ?? live[live.length - 1];
    return dispatch(
      loadProjectTakes(projectId, [...(day?.ids ?? []), ...lastClipDayIds]),
    );
  };

/** Resolves when the current day's takes are loaded; the other days follow. */
export const showProject =
  (projectId: string | null): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {crashReporter}) => {
    dispatch(setOpenProject(projectId));
    if (projectId !== null) {
      await dispatch(loadCurrentDay(projectId));
      // A timer lets the screen render before the other days are decrypted.
      setTimeout(() => {
        dispatch(loadProjectTakes(projectId)).catch(error =>
          crashReporter.reportError(error),
        );
      }, 0);
    }
  };

const createSession =
  (account: Account): AppThunk<Promise<ActiveSession>> =>
  async (dispatch, getState, context) => {
    const rowStore = await RowStore.open(account.userStorage);
    const clock = new ServerClock(account, context.serverFunctions);
    const engine: SyncEngine = new SyncEngine({
      rowStore,
      clock,
      remoteStore: context.remoteStore,
      mediaStore: context.mediaStore,
      emitEvent: event => {
        if (context.sessionHolder.current?.engine === engine) {
          dispatch(handleSyncEvent(event));
        }
      },
    });
    rowStore.subscribe(event => {
      dispatch(
        event.type === 'committed'
          ? projectCommitted(event.commit)
          : catalogChanged(event.catalog),
      );
      const projectId = selectOpenProjectId(getState());
      if (projectId !== null && !selectProject(getState(), projectId)) {
        dispatch(setOpenProject(null));
      }
    });
    return {
      account,
      rowStore,
      clock,
      engine,
      dayLoads: new Map(),
      expectedRemovalIds: new Set(),
    };
  };

/**
 * The app shows once the last open project can be logged in, so start-up time
 * does not grow with the number of projects. Sync starts after all are loaded.
 */
export const startSession =
  (account: Account): AppThunk<Promise<void>> =>
  async (dispatch, getState, context) => {
    const session = await dispatch(createSession(account));
    context.sessionHolder.current = session;
    const catalog = session.rowStore.getCatalog();
    dispatch(projectOpened(null));
    dispatch(catalogChanged(catalog));

    const {openProjectId} = account.getRecord();
    const firstId =
      catalog.projectIds.find(id => id === openProjectId) ??
      catalog.projectIds[0];
    const loadOtherRolls =
      firstId === undefined
        ? null
        : await dispatch(loadProjectForLogging(firstId));
    if (openProjectId !== null && selectProject(getState(), openProjectId)) {
      await dispatch(showProject(openProjectId));
    }
    // Queued before any screen exists, so that it precedes every commit.
    const otherRollsLoad = loadOtherRolls?.();
    dispatch(signedIn(account.getUser()));
    await otherRollsLoad;

    for (const projectId of catalog.projectIds.filter(id => id !== firstId)) {
      await dispatch(loadProject(projectId));
    }
    session.engine.start(context);
  };
