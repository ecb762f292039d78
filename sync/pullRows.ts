import {CHILD_TABLES} from '../domain/rows';
import type {ChildTableName, TableName} from '../domain/rows';
import {parseRow} from '../domain/rowSchemas';
import type {RemoteDocument, RowPage} from '../services/RemoteStore';
import {fetchCurrentTakes} from './fetchCurrentTakes';
import {copyLogoToMediaStore} from './logos';
import {mergeServerRows} from './mergeRows';
import type {SyncContext} from './SyncContext';

/** `syncedAt` is stamped before the commit, so rows can appear behind a cursor. */
const CURSOR_OVERLAP_MS = 5 * 60_000;

const SMALL_TABLES = CHILD_TABLES.filter(table => table !== 'takes');

/** Validates and stores documents. An invalid one is reported and skipped. */
export const mergeDocuments = async (
  {rowStore, mediaStore}: SyncContext,
  projectId: string,
  table: TableName,
  documents: readonly RemoteDocument[],
): Promise<void> => {
  const {userStorage} = rowStore;
  const {crashReporter} = userStorage;
  const rows = documents.flatMap(document => {
    const tableRow = parseRow(table, document);
    return tableRow?.row.projectId === projectId ? [tableRow] : [];
  });
  const invalidCount = documents.length - rows.length;
  if (invalidCount > 0) {
    crashReporter.reportError(
      new Error(`Skipped ${invalidCount} invalid ${table} of ${projectId}`),
    );
  }
  await mergeServerRows(rowStore, projectId, rows);
  for (const {row} of table === 'logoFiles' ? rows : []) {
    await copyLogoToMediaStore(
      userStorage,
      mediaStore,
      projectId,
      row.id,
    ).catch(error => crashReporter.reportError(error));
  }
};

const pullTable = async (
  context: SyncContext,
  projectId: string,
  table: ChildTableName,
  serverTime: number,
): Promise<void> => {
  const {rowStore, remoteStore, emitEvent} = context;
  const cursor = rowStore.getManifest(projectId).cursors[table] ?? 0;
  const minSyncedAt = Math.max(cursor - CURSOR_OVERLAP_MS, 0);
  const query = {projectId, table, minSyncedAt};
  let page = await remoteStore.fetchRows(query);
  const totalCount =
    table === 'takes' && page.next ? await remoteStore.countRows(query) : 0;
  let pulledCount = 0;

  const reportProgress = () => {
    if (pulledCount < totalCount) {
      const progress = {pulledCount, totalCount};
      emitEvent({type: 'downloadProgressed', projectId, progress});
    }
  };
  const storePage = async ({documents, next}: RowPage) => {
    await mergeDocuments(context, projectId, table, documents);
    // The last cursor is the start of the pull, not the last row's time, so a
    // burst of rows leaves the overlap window after 5 minutes.
    const nextCursor = Math.min(next?.minSyncedAt ?? serverTime, serverTime);
    await rowStore.transact(projectId, transaction =>
      transaction.updateManifest({
        cursors: {...transaction.manifest.cursors, [table]: nextCursor},
      }),
    );
    pulledCount += documents.length;
    reportProgress();
  };

  reportProgress();
  while (page.next) {
    [page] = await Promise.all([page.next.fetchPage(), storePage(page)]);
  }
  await storePage(page);
};

/**
 * Pulls every table, takes last. A first pull starts with the takes of the
 * current rolls, so Log never counts clips on a roll whose takes are missing.
 */
export const pullProjectRows = async (
  context: SyncContext,
  projectId: string,
  serverTime: number,
): Promise<void> => {
  const {rowStore, remoteStore} = context;
  if (rowStore.getManifest(projectId).isDownloading) {
    const documents = await fetchCurrentTakes(remoteStore, projectId);
    await mergeDocuments(context, projectId, 'takes', documents);
  }
  const pulls = SMALL_TABLES.map(table =>
    pullTable(context, projectId, table, serverTime),
  );
  // No table may still be writing its cursor when a failed pull is retried.
  await Promise.allSettled(pulls);
  await Promise.all(pulls);
  await pullTable(context, projectId, 'takes', serverTime);
  await rowStore.transact(projectId, transaction =>
    transaction.updateManifest({
      isDownloading: false,
      lastSyncedAt: Date.now(),
    }),
  );
};
