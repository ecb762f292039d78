import {ServerError} from '../domain/serverApi';
import {intl} from '../i18n/intl';
import type {DataRemoval, SyncEvent} from '../sync/SyncContext';
import {requireSession} from './sessionHolder';
import {connectionChanged, downloadProgressed, networkChanged} from './sync';
import {syncMessages} from './syncMessages';
import type {AppThunk} from './types';

/** Never rejects; resolves to whether everything was pushed and pulled. */
export const syncNow =
  (): AppThunk<Promise<boolean>> =>
  async (_dispatch, _getState, {sessionHolder}) =>
    (await sessionHolder.current?.engine.syncAll()) ?? false;

/** Resolves when the project is downloaded, or purged if it is not the user's. */
export const pullProject =
  (projectId: string): AppThunk<Promise<void>> =>
  async (_dispatch, _getState, {sessionHolder}) => {
    if (!(await requireSession(sessionHolder).engine.pullProject(projectId))) {
      throw new ServerError('unreachable', `Could not pull ${projectId}`);
    }
  };

const showRemovalNotice =
  ({reason, projectId, projectName, keptTakeCount}: DataRemoval): AppThunk =>
  (_dispatch, _getState, {notices, navigation, sessionHolder}) => {
    const isExpected =
      reason === 'projectDeleted' ||
      (reason === 'accessLost' &&
        requireSession(sessionHolder).expectedRemovalIds.delete(projectId));
    if (isExpected && keptTakeCount === 0) {
      return;
    }
    const action = {
      label: intl.formatMessage(syncMessages.viewTakes),
      onPress: () => navigation.showModal('UnsyncedTakes', {}),
    };
    notices.showNotice({
      tone: 'error',
      message: intl.formatMessage(syncMessages[reason], {
        projectName,
        keptTakeCount,
      }),
      action: keptTakeCount > 0 ? action : undefined,
    });
  };

export const handleSyncEvent =
  (event: SyncEvent): AppThunk =>
  dispatch => {
    switch (event.type) {
      case 'connectionChanged':
        dispatch(connectionChanged(event.connection));
        break;
      case 'networkChanged':
        dispatch(networkChanged(event.isConnected));
        break;
      case 'downloadProgressed':
        dispatch(downloadProgressed(event));
        break;
      case 'dataRemoved':
        dispatch(showRemovalNotice(event.removal));
        break;
    }
  };
