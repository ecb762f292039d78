import type {LogState} from '../domain/logState';
import {OWNER_ONLY_TABLES} from '../domain/rows';
import type {RowWrite} from '../domain/rows';
import {createYielder} from '../helpers/yieldToEventLoop';
import {copyLogoToMediaStore} from '../sync/logos';
import {writeLocalRows} from '../sync/pendingQueue';
import {readDayTakes} from '../sync/readRows';
import {logStateChanged, selectLogState} from './logStates';
import {isDayLoaded} from './projectRows';
import {dayLoaded} from './rows';
import {
  selectProject,
  selectProjectRole,
  selectProjectRows,
  selectUnloadedDayIds,
} from './rowSelectors';
import {requireSession} from './sessionHolder';
import type {AppThunk, RootState} from './types';

export interface Changes {
  rows?: RowWrite[];
  logState?: LogState;
}

export class WriteForbiddenError extends Error {
  override readonly name = 'WriteForbiddenError';
}

const assertCanWrite = (
  state: RootState,
  projectId: string,
  writes: readonly RowWrite[],
): void => {
  const isNewProject =
    !(projectId in state.rows) && writes[0]?.table === 'projects';
  const role = isNewProject ? 'owner' : selectProjectRole(state, projectId);
  for (const {table, row} of writes) {
    if (row.projectId !== projectId) {
      throw new Error(`${table}/${row.id} is not in project ${projectId}`);
    }
    if (
      role === 'reader' ||
      (role === 'writer' && OWNER_ONLY_TABLES.includes(table))
    ) {
      throw new WriteForbiddenError(
        `Role ${role} cannot write ${table} in project ${projectId}`,
      );
    }
  }
};

/**
 * Stores rows, their pending changes and `logState` in one transaction, and
 * changes the state only after storage confirms. `buildChanges` sees every
 * earlier commit. The first row of a new project is its project row.
 */
export const commitChanges =
  (
    projectId: string,
    buildChanges: (state: RootState) => Changes,
  ): AppThunk<Promise<void>> =>
  async (_dispatch, getState, {sessionHolder}) => {
    const {clock, rowStore} = requireSession(sessionHolder);
    await rowStore.transact(projectId, async transaction => {
      const {rows = [], logState = null} = buildChanges(getState());
      assertCanWrite(getState(), projectId, rows);
      transaction.logState = logState;
      if (rows.length > 0) {
        const {userId} = rowStore.userStorage;
        await writeLocalRows(transaction, rows, userId, clock.getNow());
      }
    });
  };

/** Changes the state before storing it, so a draft survives a storage failure. */
export const updateLogState =
  (
    projectId: string,
    update: (logState: LogState, state: RootState) => LogState,
  ): AppThunk<Promise<void>> =>
  dispatch =>
    dispatch(
      commitChanges(projectId, state => {
        if (!selectProject(state, projectId)) {
          return {};
        }
        const logState = update(selectLogState(state, projectId), state);
        dispatch(logStateChanged({projectId, logState}));
        return {logState};
      }),
    );

const loadDayTakes =
  (projectId: string, dayId: string): AppThunk<Promise<void>> =>
  async (dispatch, getState, {sessionHolder}) => {
    const session = sessionHolder.current;
    if (
      !session ||
      isDayLoaded(selectProjectRows(getState(), projectId), dayId)
    ) {
      return;
    }
    const loadKey = `${projectId}/${dayId}`;
    const load =
      session.dayLoads.get(loadKey) ??
      readDayTakes(
        session.rowStore,
        projectId,
        dayId,
        (takes, unreadableRows) => {
          if (sessionHolder.current === session) {
            dispatch(dayLoaded({projectId, dayId, takes, unreadableRows}));
            if (unreadableRows.length > 0) {
              session.engine.pullTablesAgain(projectId, ['takes']);
            }
          }
        },
      ).finally(() => session.dayLoads.delete(loadKey));
    session.dayLoads.set(loadKey, load);
    await load;
  };

/** Resolves when the takes of `dayIds` (default: all days) are in the state. */
export const loadProjectTakes =
  (projectId: string, dayIds?: readonly string[]): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const yieldIfDue = createYielder();
    // Newest days first: they are the ones that screens show first.
    const loadOrder =
      dayIds ?? selectUnloadedDayIds(getState(), projectId).reverse();
    for (const dayId of loadOrder) {
      await dispatch(loadDayTakes(projectId, dayId));
      await yieldIfDue();
    }
  };

/** The JPEG of `logoKey`, from `MediaStore` or else from its `logoFiles` row. */
export const readLogo =
  (projectId: string, logoKey: string): AppThunk<Promise<Uint8Array | null>> =>
  async (_dispatch, _getState, {sessionHolder, mediaStore}) => {
    const {userStorage} = requireSession(sessionHolder).rowStore;
    return (
      (await mediaStore.get(logoKey)) ??
      copyLogoToMediaStore(userStorage, mediaStore, projectId, logoKey)
    );
  };
