import chunk from 'lodash/chunk';
import isEqual from 'lodash/isEqual';
import type {TableRow} from '../domain/rows';
import {getQueueLength} from './manifest';
import {
  dequeueRows,
  enqueueRow,
  readOrRebuildQueue,
  readQueue,
  removeQueueKeys,
  setRowRefused,
} from './pendingQueue';
import type {ProjectTransaction} from './ProjectTransaction';
import {ROWS_PER_TRANSACTION} from './RowStore';
import type {RowRef} from './storageKeys';
import {
  applyAcknowledgement,
  applyPulledRow,
  applyRefusal,
  getRowRef,
  restampIfAhead,
} from './storedRow';
import type {SyncContext} from './SyncContext';

export interface PushBatch {
  projectId: string;
  rows: TableRow[];
  /** The number of queue entries that `rows` cover, and the rows that they name. */
  entryCount: number;
  queuedRefs: RowRef[];
}

export interface PushOutcome {
  /** `superseded`: another device of this user has written a newer version. */
  type: 'written' | 'superseded' | 'refused';
  sent: TableRow;
  /** This user's version on the server, read after a denial. */
  serverRow?: TableRow | null;
}

/**
 * Reads the head of the queue. A project that the server lacks goes alone and
 * first, since the rules check every other row against the stored project.
 */
export const readBatch = async (
  {rowStore, clock}: SyncContext,
  projectId: string,
  maxCount: number,
): Promise<PushBatch> => {
  const manifest = rowStore.getManifest(projectId);
  const {isOnServer} = manifest;
  const entryCount = isOnServer
    ? Math.min(getQueueLength(manifest), maxCount)
    : 0;
  const queuedRefs = await rowStore.transact(projectId, transaction =>
    readOrRebuildQueue(rowStore.userStorage, transaction, entryCount),
  );
  const allRefs: RowRef[] = isOnServer
    ? queuedRefs
    : [{table: 'projects', id: projectId}];

  const rows: TableRow[] = [];
  for (const refs of chunk(allRefs, ROWS_PER_TRANSACTION)) {
    await rowStore.transact(projectId, async transaction => {
      await transaction.loadRows(refs);
      for (const ref of refs) {
        const stored = restampIfAhead(transaction.getRow(ref), clock.getNow());
        transaction.setRow(ref, stored);
        if (stored.pending) {
          rows.push(stored.pending);
        }
      }
    });
  }
  return {projectId, rows, entryCount, queuedRefs};
};

/** A row that changed since it was sent is queued again. */
const applyOutcome = (
  transaction: ProjectTransaction,
  outcome: PushOutcome,
): void => {
  const ref = getRowRef(outcome.sent);
  let stored = transaction.getRow(ref);
  if (outcome.serverRow) {
    stored = applyPulledRow(stored, outcome.serverRow);
  }
  stored =
    outcome.type === 'refused'
      ? applyRefusal(stored, outcome.sent)
      : applyAcknowledgement(stored, outcome.sent);
  transaction.setRow(ref, stored);

  const isUnchanged = isEqual(stored.pending, outcome.sent);
  setRowRefused(transaction, ref, isUnchanged);
  if (stored.pending && !isUnchanged) {
    enqueueRow(transaction, ref);
  }
};

/** Stores the outcomes, then dequeues the batch. */
export const settleBatch = async (
  {rowStore}: SyncContext,
  {projectId, entryCount, queuedRefs}: PushBatch,
  allOutcomes: readonly PushOutcome[],
): Promise<void> => {
  const {queueHead} = rowStore.getManifest(projectId);
  for (const outcomes of chunk(allOutcomes, ROWS_PER_TRANSACTION)) {
    await rowStore.transact(projectId, async transaction => {
      await transaction.loadRows(outcomes.map(({sent}) => getRowRef(sent)));
      outcomes.forEach(outcome => applyOutcome(transaction, outcome));
    });
  }
  await rowStore.transact(projectId, async transaction => {
    const headRefs = await readQueue(
      rowStore.userStorage,
      transaction,
      entryCount,
    );
    // They differ if the project was purged and shared again during the request.
    if (isEqual(headRefs, queuedRefs)) {
      dequeueRows(transaction, entryCount);
    }
    const {manifest} = transaction;
    if (getQueueLength(manifest) === 0 && !manifest.isDownloading) {
      transaction.updateManifest({lastSyncedAt: Date.now()});
    }
  });
  await removeQueueKeys(rowStore, projectId, queueHead);
};
