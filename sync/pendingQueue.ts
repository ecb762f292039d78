import range from 'lodash/range';
import uniqBy from 'lodash/uniqBy';
import type {RowWrite} from '../domain/rows';
import type {ProjectTransaction} from './ProjectTransaction';
import type {RowStore} from './RowStore';
import {getProjectKeys, isSameRow} from './storageKeys';
import type {RowRef} from './storageKeys';
import {applyLocalWrite, getRowRef} from './storedRow';
import {parseJson} from './UserStorage';
import type {UserStorage} from './UserStorage';

/*
 * Invariant: a row with a `pending` version is in the queue or in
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

export const dequeueRows = (
  transaction: ProjectTransaction,
  maxCount: number,
): void => {
  const {queueHead, queueTail} = transaction.manifest;
  transaction.updateManifest({
    queueHead: Math.min(queueHead + maxCount, queueTail),
  });
};

/** Frees the entries dequeued since `previousHead`; no write both sets and removes. */
export const removeQueueKeys = (
  rowStore: RowStore,
  projectId: string,
  previousHead: number,
): Promise<void> => {
  const {storage, userId} = rowStore.userStorage;
  const {queueHead} = rowStore.getManifest(projectId);
  const {getQueueKey} = getProjectKeys(userId, projectId);
  return storage.removeMany(range(previousHead, queueHead, 1).map(getQueueKey));
};

/** Reads the rows of the first `maxCount` entries, oldest first. */
export const readQueue = async (
  {storage}: UserStorage,
  {keys, manifest}: ProjectTransaction,
  maxCount: number,
): Promise<RowRef[]> => {
  const end = Math.min(manifest.queueTail, manifest.queueHead + maxCount);
  const queueKeys = range(manifest.queueHead, end).map(keys.getQueueKey);
  const values = await storage.getMany(queueKeys);
  const refs = queueKeys.flatMap(
    key => parseJson<RowRef | null>(values[key], null) ?? [],
  );
  return uniqBy(refs, keys.getRowKey);
};

/** Every queued or refused row. */
export const readPendingRefs = async (
  userStorage: UserStorage,
  transaction: ProjectTransaction,
): Promise<RowRef[]> => [
  ...transaction.manifest.refusedRows,
  ...(await readQueue(userStorage, transaction, Infinity)),
];

export const setRowRefused = (
  transaction: ProjectTransaction,
  ref: RowRef,
  isRefused: boolean,
): void => {
  const otherRows = transaction.manifest.refusedRows.filter(
    other => !isSameRow(other, ref),
  );
  transaction.updateManifest({
    refusedRows: isRefused ? [...otherRows, ref] : otherRows,
  });
};

export const requeueRefusedRows = (transaction: ProjectTransaction): void => {
  const {refusedRows, isOnServer} = transaction.manifest;
  // A project that the server lacks is retried on every push and stays queued.
  if (isOnServer && refusedRows.length > 0) {
    refusedRows.forEach(ref => enqueueRow(transaction, ref));
    transaction.updateManifest({refusedRows: []});
  }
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
    const isRefused = transaction.manifest.refusedRows.some(other =>
      isSameRow(other, ref),
    );
    if (isRefused) {
      setRowRefused(transaction, ref, false);
    }
    if (isRefused || stored.pending === null) {
      enqueueRow(transaction, ref);
    }
  }
};
