import type {TableRow} from '../domain/rows';
import {getQueueLength} from './manifest';
import {
  dequeueRows,
  enqueueRow,
  readQueue,
  removeQueueKeys,
  setRowRefused,
} from './pendingQueue';
import {
  applyAcknowledgement,
  applyPulledRow,
  getRowRef,
  restampIfAhead,
} from './storedRow';
import type {SyncContext} from './SyncContext';

const MAX_BATCH_SIZE = 100;

export interface PushBatch {
  projectId: string;
  rows: TableRow[];
  /** The number of queue entries that `rows` cover. */
  entryCount: number;
}

export type PushOutcome =
  | {type: 'written' | 'refused'; sent: TableRow}
  /** Another device of this user has written a newer version. */
  | {type: 'superseded'; sent: TableRow; serverRow: TableRow};

/**
 * Reads the head of the queue. A project that the server lacks goes alone and
 * first, since the rules check every other row against the stored project.
 */
export const readBatch = (
  {rowStore, clock}: SyncContext,
  projectId: string,
): Promise<PushBatch> =>
  rowStore.transact(projectId, async transaction => {
    const {manifest} = transaction;
    const entryCount = manifest.isOnServer
      ? Math.min(getQueueLength(manifest), MAX_BATCH_SIZE)
      : 0;
    const refs = manifest.isOnServer
      ? await readQueue(rowStore.userStorage, transaction, entryCount)
      : [{table: 'projects' as const, id: projectId}];
    await transaction.loadRows(refs);
    const rows = refs.flatMap(ref => {
      const stored = restampIfAhead(transaction.getRow(ref), clock.getNow());
      transaction.setRow(ref, stored);
      return stored.pending ?? [];
    });
    return {projectId, rows, entryCount};
  });

/** Dequeues the batch. A row that changed since it was sent is queued again. */
export const settleBatch = async (
  {rowStore}: SyncContext,
  {projectId, entryCount}: PushBatch,
  outcomes: readonly PushOutcome[],
): Promise<void> => {
  const {queueHead} = rowStore.getManifest(projectId);
  await rowStore.transact(projectId, async transaction => {
    await transaction.loadRows(outcomes.map(({sent}) => getRowRef(sent)));
    dequeueRows(transaction, entryCount);
    for (const outcome of outcomes) {
      const ref = getRowRef(outcome.sent);
      let stored = transaction.getRow(ref);
      if (outcome.type === 'superseded') {
        stored = applyPulledRow(stored, outcome.serverRow);
      }
      if (outcome.type !== 'refused') {
        stored = applyAcknowledgement(stored, outcome.sent);
      }
      transaction.setRow(ref, stored);

      const isUnchanged =
        stored.pending?.row.updatedAt === outcome.sent.row.updatedAt;
      setRowRefused(transaction, ref, isUnchanged);
      if (stored.pending && !isUnchanged) {
        enqueueRow(transaction, ref);
      }
    }
    const {manifest} = transaction;
    if (getQueueLength(manifest) === 0 && !manifest.isDownloading) {
      transaction.updateManifest({lastSyncedAt: Date.now()});
    }
  });
  await removeQueueKeys(rowStore, projectId, queueHead);
};
