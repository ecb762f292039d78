import {useEffect, useReducer} from 'react';
import {useAppSelector} from '../../store/hooks';
import {
  selectDownloadProgress,
  selectOverallSyncStatus,
  selectProjectSyncStatus,
} from '../../store/syncStatus';
import {describeSyncStatus} from './describeSyncStatus';
import type {SyncDescription} from './describeSyncStatus';

/** How often "Synced 5 min ago" is recomputed. */
const REFRESH_INTERVAL_MS = 30_000;

/** Describes one project, or all of them when `projectId` is omitted. */
export const useSyncDescription = (projectId?: string): SyncDescription => {
  const status = useAppSelector(state =>
    projectId
      ? selectProjectSyncStatus(state, projectId)
      : selectOverallSyncStatus(state),
  );
  const download = useAppSelector(state =>
    projectId ? selectDownloadProgress(state, projectId) : undefined,
  );
  const [, refresh] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(refresh, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return describeSyncStatus(status, download, Date.now());
};
