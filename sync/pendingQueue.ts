import range from 'lodash/range';
import type {RowWrite} from '../domain/rows';
import type {ProjectTransaction} from './ProjectTransaction';
import type {RowRef} from './storageKeys';
import {applyLocalWrite, getRowRef} from './storedRow';
import {parseJson} from './UserStorage';
import type {UserStorage} from './UserStorage';

/*
 * Invariant: a row with a `pending` version is either in the queue or in
 * `refusedRows`. A queue entry only names the row; the row holds the payload.
 */

export const enqueueRow = (
  transaction: ProjectTransaction,
  {table, id}: RowRef,
): void => {
  const {queueTail} = transaction.manifest;
  const key = transaction.keys.getQueueKey(queueTail);
  transaction.entries[key] = JSON.stringify({table, id});
  transaction.updateManifest({queueTail: queueTail + 1});
};

/** Reads the first `maxCount` entries, oldest first. */
export const readQueue = async (
  {storage}: UserStorage,
  {keys, manifest}: ProjectTransaction,
  maxCount: number,
): Promise<RowRef[]> => {
  const end = Math.min(manifest.queueTail, manifest.queueHead + maxCount);
  const queueKeys = range(manifest.queueHead, end).map(keys.getQueueKey);
  const values = await storage.getMany(queueKeys);
  return queueKeys.flatMap(
    key => parseJson<RowRef | null>(values[key], null) ?? [],
  );
};

/** Returns whether `ref` was refused. */
const clearRefusal = (
  transaction: ProjectTransaction,
  {table, id}: RowRef,
): boolean => {
  const {refusedRows} = transaction.manifest;
  const remainingRows = refusedRows.filter(
    ref => ref.id !== id || ref.table !== table,
  );
  transaction.updateManifest({refusedRows: remainingRows});
  return remainingRows.length < refusedRows.length;
};

/** Stamps `writes` as this user's versions and queues them. */
export const writeLocalRows = async (
  transaction: ProjectTransaction,
  writes: readonly RowWrite[],
  userId: string,
  serverNow: number,
): Promise<void> => {
  await transaction.loadRows(writes.map(getRowRef));
  for (const write of writes) {
    const ref = getRowRef(write);
    const stored = transaction.getRow(ref);
    transaction.setRow(ref, applyLocalWrite(stored, write, userId, serverNow));
    if (stored.pending === null || clearRefusal(transaction, ref)) {
      enqueueRow(transaction, ref);
    }
  }
};
