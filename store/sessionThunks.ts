import {parseLogState} from '../domain/logStateSchema';
import {Account} from '../sync/Account';
import {removeProjectLogos} from '../sync/logos';
import {readLogState, readProjectRows} from '../sync/readRows';
import {RowStore} from '../sync/RowStore';
import {ServerClock} from '../sync/ServerClock';
import {SyncEngine} from '../sync/SyncEngine';
import {logStateChanged, selectLogState} from './logStates';
import {catalogChanged, projectCommitted, projectLoaded} from './rows';
import {selectDayGroups, selectProject} from './rowSelectors';
import {loadProjectTakes} from './rowThunks';
import {
  projectOpened,
  selectOpenProjectId,
  signedIn,
  signedOut,
  startFailed,
} from './session';
import {requireSession} from './sessionHolder';
import {handleSyncEvent} from './syncThunks';
import type {AppThunk} from './types';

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

const setOpenProject =
  (projectId: string | null): AppThunk =>
  (dispatch, getState, {sessionHolder}) => {
    if (projectId !== selectOpenProjectId(getState())) {
      dispatch(projectOpened(projectId));
      sessionHolder.current?.engine.setOpenProject(projectId);
    }
  };

const showProject =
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

/** Resolves when the current day's takes are loaded; the other days follow. */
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

const closeMissingProject = (): AppThunk => (dispatch, getState) => {
  const projectId = selectOpenProjectId(getState());
  if (projectId !== null && !selectProject(getState(), projectId)) {
    dispatch(setOpenProject(null));
  }
};

const startSession =
  (account: Account): AppThunk<Promise<void>> =>
  async (dispatch, getState, context) => {
    const {userStorage} = account;
    const rowStore = await RowStore.open(userStorage);
    const clock = new ServerClock(account, context.serverFunctions);
    const engine = new SyncEngine({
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
    dispatch(projectOpened(null));
    dispatch(catalogChanged(rowStore.getCatalog()));
    for (const projectId of rowStore.getCatalog().projectIds) {
      const manifest = rowStore.getManifest(projectId);
      const readResult = await readProjectRows(userStorage, projectId);
      dispatch(projectLoaded({projectId, manifest, ...readResult}));
      const unreadableTables = readResult.unreadableRows.map(ref => ref.table);
      if (unreadableTables.length > 0) {
        engine.pullTablesAgain(projectId, unreadableTables);
      }
      const logState = parseLogState(
        await readLogState(userStorage, projectId),
      );
      dispatch(logStateChanged({projectId, logState}));
    }
    rowStore.subscribe(event => {
      dispatch(
        event.type === 'committed'
          ? projectCommitted(event.commit)
          : catalogChanged(event.catalog),
      );
      dispatch(closeMissingProject());
    });
    context.sessionHolder.current = {
      account,
      rowStore,
      clock,
      engine,
      dayLoads: new Map(),
    };

    const {openProjectId} = account.getRecord();
    if (openProjectId !== null && selectProject(getState(), openProjectId)) {
      await dispatch(showProject(openProjectId));
    }
    dispatch(signedIn(account.getUser()));
    engine.start(context);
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
      const {rowStore} = requireSession(context.sessionHolder);
      const {userStorage} = rowStore;
      await dispatch(endSession());
      const {projectIds, purgedProjectIds} = rowStore.getCatalog();
      for (const projectId of [...projectIds, ...purgedProjectIds]) {
        await removeProjectLogos(
          userStorage,
          context.mediaStore,
          projectId,
        ).catch(error => context.crashReporter.reportError(error));
      }
      await Account.erase(context, userStorage.userId);
      await context.auth.signOut();
    });
