import partition from 'lodash/partition';
import type {LogState} from '../domain/logState';
import {parseLogState} from '../domain/logStateSchema';
import {listProjectRefs, readLogState, readRows} from '../sync/readRows';
import type {RowRef} from '../sync/storageKeys';
import {logStateChanged} from './logStates';
import {projectLoaded} from './rows';
import {requireSession} from './sessionHolder';
import type {AppThunk} from './types';

const loadLogState =
  (projectId: string): AppThunk<Promise<LogState>> =>
  async (dispatch, _getState, {sessionHolder}) => {
    const {userStorage} = requireSession(sessionHolder).rowStore;
    const logState = parseLogState(await readLogState(userStorage, projectId));
    dispatch(logStateChanged({projectId, logState}));
    return logState;
  };

const loadRows =
  (
    projectId: string,
    refs: readonly RowRef[],
    {isContinuation = false} = {},
  ): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {sessionHolder}) => {
    const {rowStore, engine} = requireSession(sessionHolder);
    const result = await readRows(rowStore.userStorage, projectId, refs);
    const manifest = rowStore.getManifest(projectId);
    dispatch(projectLoaded({...result, projectId, manifest, isContinuation}));
    if (result.unreadableRows.length > 0) {
      engine.pullTablesAgain(
        projectId,
        result.unreadableRows.map(({table}) => table),
      );
    }
  };

/** Loads everything of a project but its takes and logo. */
export const loadProject =
  (projectId: string): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {sessionHolder}) => {
    const {userStorage} = requireSession(sessionHolder).rowStore;
    await dispatch(loadLogState(projectId));
    await dispatch(
      loadRows(projectId, await listProjectRefs(userStorage, projectId)),
    );
  };

/**
 * `loadProject` without the rolls that no camera is on, of which a series has
 * hundreds. The returned function loads them inside a transaction, so that no
 * later commit is built on an incomplete table.
 */
export const loadProjectForLogging =
  (projectId: string): AppThunk<Promise<() => Promise<void>>> =>
  async (dispatch, _getState, {sessionHolder}) => {
    const {rowStore} = requireSession(sessionHolder);
    const {cameras} = await dispatch(loadLogState(projectId));
    const currentRollIds = Object.values(cameras).flatMap(
      ({currentRollId}) => currentRollId ?? [],
    );
    // A device with no roll of its own finds the current one among all rolls.
    const [otherRollRefs, refs] = partition(
      await listProjectRefs(rowStore.userStorage, projectId),
      ({table, id}) =>
        table === 'rolls' &&
        currentRollIds.length > 0 &&
        !currentRollIds.includes(id),
    );
    await dispatch(loadRows(projectId, refs));
    return () =>
      rowStore.transact(projectId, () =>
        dispatch(loadRows(projectId, otherRollRefs, {isContinuation: true})),
      );
  };
