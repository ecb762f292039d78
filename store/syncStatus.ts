import {createSelector} from '@reduxjs/toolkit';
import max from 'lodash/max';
import sumBy from 'lodash/sumBy';
import {shallowEqual} from 'react-redux';
import {getQueueLength} from '../sync/manifest';
import type {Manifest} from '../sync/manifest';
import type {RowRef} from '../sync/storageKeys';
import type {Connection, DownloadProgress} from '../sync/SyncContext';
import {selectProjectRows} from './rowSelectors';
import type {RootState} from './types';

export type SyncPhase =
  | 'signedOut'
  | 'refused'
  | 'offline'
  | 'failed'
  | 'downloading'
  | 'pending'
  | 'connecting'
  | 'synced';

export interface SyncStatus {
  phase: SyncPhase;
  /** Rows that have not reached the server, `refusedCount` included. */
  pendingCount: number;
  refusedCount: number;
  lastSyncedAt: number | null;
}

const countPendingRows = (manifest: Manifest): number =>
  // A refused new project is also still queued.
  getQueueLength(manifest) +
  (manifest.isOnServer ? manifest.refusedRows.length : 0);

const getSyncStatus = (
  connection: Connection,
  manifests: readonly Manifest[],
): SyncStatus => {
  const pendingCount = sumBy(manifests, countPendingRows);
  const refusedCount = sumBy(manifests, ({refusedRows}) => refusedRows.length);
  const lastSyncedAt = max(manifests.map(item => item.lastSyncedAt)) ?? null;
  const phasesByPriority: [SyncPhase, boolean][] = [
    ['signedOut', connection === 'signedOut'],
    ['refused', refusedCount > 0],
    ['offline', connection === 'offline'],
    ['failed', connection === 'failed'],
    ['downloading', manifests.some(({isDownloading}) => isDownloading)],
    ['pending', pendingCount > 0],
    ['connecting', connection === 'connecting'],
  ];
  const phase = phasesByPriority.find(([, isActive]) => isActive)?.[0];
  return {phase: phase ?? 'synced', pendingCount, refusedCount, lastSyncedAt};
};

const selectConnection = (state: RootState): Connection =>
  state.sync.connection;

export const selectProjectSyncStatus = createSelector(
  [
    selectConnection,
    (state: RootState, projectId: string) =>
      selectProjectRows(state, projectId).manifest,
  ],
  (connection, manifest) => getSyncStatus(connection, [manifest]),
  {memoizeOptions: {resultEqualityCheck: shallowEqual}},
);

export const selectOverallSyncStatus = createSelector(
  [selectConnection, (state: RootState) => state.rows],
  (connection, rows) =>
    getSyncStatus(
      connection,
      Object.values(rows).map(({manifest}) => manifest),
    ),
  {memoizeOptions: {resultEqualityCheck: shallowEqual}},
);

export const selectPendingChangeCount = (state: RootState): number =>
  selectOverallSyncStatus(state).pendingCount;

/** The device's network state; a connected network can still lack a route. */
export const selectIsOnline = (state: RootState): boolean =>
  state.sync.isNetworkConnected;

/** True until a project's first pull ends: some of its rows are still missing. */
export const selectIsDownloading = (
  state: RootState,
  projectId: string,
): boolean => selectProjectRows(state, projectId).manifest.isDownloading;

export const selectDownloadProgress = (
  state: RootState,
  projectId: string,
): DownloadProgress | undefined => state.sync.downloads[projectId];

export const selectRefusedRefs = (
  state: RootState,
  projectId: string,
): RowRef[] => selectProjectRows(state, projectId).manifest.refusedRows;

/** Oldest first. */
export const selectUnsyncedRecordIds = (state: RootState): string[] =>
  state.sync.unsyncedRecordIds;
