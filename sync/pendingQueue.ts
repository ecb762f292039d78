import range from 'lodash/range';
import uniqBy from 'lodash/uniqBy';
import type {RowWrite} from '../domain/rows';
import type {ProjectTransaction} from './ProjectTransaction';
import type {RowStore} from './RowStore';
import {scanRows} from './scanRows';
import type {ScannedRow} from './scanRows';
import {getProjectKeys, isRowRef, isSameRow} from './storageKeys';
import type {RowRef} from './storageKeys';
import {applyLocalWrite, getRowRef} from './storedRow';
import {parseOrSkip} from './UserStorage';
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

/** Reads the rows of the first `maxCount` entries; `null` if one is corrupt. */
export const readQueue = async (
  userStorage: UserStorage,
  {keys, manifest}: ProjectTransaction,
  maxCount: number,
): Promise<RowRef[] | null> => {
  const end = Math.min(manifest.queueTail, manifest.queueHead + maxCount);
  const queueKeys = range(manifest.queueHead, end).map(keys.getQueueKey);
  const values = await userStorage.storage.getMany(queueKeys);
  const refs = queueKeys.map(key =>
    parseOrSkip(userStorage, values[key], isRowRef),
  );
  return refs.every(ref => ref !== null) ? uniqBy(refs, keys.getRowKey) : null;
};

/** Replaces the queue and `refusedRows` with the pending ones among `rows`. */
export const rebuildQueue = (
  transaction: ProjectTransaction,
  rows: readonly ScannedRow[],
): RowRef[] => {
  const refs = rows.filter(({stored}) => stored.pending).map(({ref}) => ref);
  const {queueHead} = transaction.manifest;
  transaction.updateManifest({queueTail: queueHead, refusedRows: []});
  refs.forEach(ref => enqueueRow(transaction, ref));
  return refs;
};

export const readOrRebuildQueue = async (
  userStorage: UserStorage,
  transaction: ProjectTransaction,
  maxCount: number,
): Promise<RowRef[]> => {
  const refs = await readQueue(userStorage, transaction, maxCount);
  if (refs) {
    return refs;
  }
  const rows = await scanRows(userStorage, transaction.projectId);
  return rebuildQueue(transaction, rows).slice(0, maxCount);
};

/** Every queued or refused row. */
export const readPendingRefs = async (
  userStorage: UserStorage,
  transaction: ProjectTransaction,
): Promise<RowRef[]> => {
  const refs = await readOrRebuildQueue(userStorage, transaction, Infinity);
  return uniqBy(
    [...transaction.manifest.refusedRows, ...refs],
    transaction.keys.getRowKey,
  );
};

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
