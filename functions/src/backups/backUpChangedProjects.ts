import {millisecondsInDay, millisecondsInMinute} from 'date-fns/constants';
import {getFirestore, Timestamp} from 'firebase-admin/firestore';
import type {Query, QueryDocumentSnapshot} from 'firebase-admin/firestore';
import {CHILD_TABLES} from '../../../domain/rows';
import {
  getBackupQueue,
  getJobCursors,
  getProjects,
} from '../shared/collections';
import {processDocuments} from '../shared/processDocuments';
import {findBackups} from './backupStorage';
import {createBackup} from './createBackup';

/** `syncedAt` is stamped before its write commits, by less than this. */
const COMMIT_DELAY_MS = 5 * millisecondsInMinute;
const SCAN_PAGE_SIZE = 5000;

/** Yields the path and `syncedAt` of each document synced in the interval. */
async function* scanSyncedDocuments(
  collection: Query,
  from: number,
  until: number,
): AsyncGenerator<QueryDocumentSnapshot> {
  let query = collection
    .where('syncedAt', '>', Timestamp.fromMillis(from))
    .where('syncedAt', '<=', Timestamp.fromMillis(until))
    .orderBy('syncedAt')
    .select('syncedAt')
    .limit(SCAN_PAGE_SIZE);
  for (;;) {
    const {docs} = await query.get();
    yield* docs;
    if (docs.length < SCAN_PAGE_SIZE) {
      return;
    }
    query = query.startAfter(docs.at(-1));
  }
}

/** Reads only the rows written since the last run: idle projects cost nothing. */
const enqueueChangedProjects = async (now: number): Promise<void> => {
  const cursor = getJobCursors().doc('backups');
  const from = (await cursor.get()).data()?.scannedUntil ?? 0;
  const until = now - COMMIT_DELAY_MS;
  const collections = [
    getProjects(),
    ...CHILD_TABLES.map(table => getFirestore().collectionGroup(table)),
  ];

  const changeTimes = new Map<string, number>();
  for (const collection of collections) {
    for await (const document of scanSyncedDocuments(collection, from, until)) {
      const projectId = (document.ref.parent.parent ?? document.ref).id;
      const syncedAt: Timestamp = document.get('syncedAt');
      changeTimes.set(
        projectId,
        Math.max(changeTimes.get(projectId) ?? 0, syncedAt.toMillis()),
      );
    }
  }

  const batch = getFirestore().batch();
  changeTimes.forEach((changedAt, projectId) =>
    batch.set(getBackupQueue().doc(projectId), {changedAt}),
  );
  await batch.set(cursor, {scannedUntil: until}).commit();
};

const processQueueEntry = async (
  entry: QueryDocumentSnapshot<{changedAt: number}>,
  now: number,
): Promise<void> => {
  const projectId = entry.id;
  const ownerId = (await getProjects().doc(projectId).get()).data()?.ownerId;
  if (ownerId !== undefined) {
    const backups = await findBackups({ownerId, projectId});
    const backedUpAt =
      backups.find(backup => backup.isComplete)?.createdAt ?? 0;
    if (backedUpAt < entry.data().changedAt + COMMIT_DELAY_MS) {
      if (now - backedUpAt < millisecondsInDay) {
        return;
      }
      await createBackup(ownerId, projectId);
    }
  }
  await entry.ref.delete();
};

/**
 * Backs up each changed project whose latest backup is a day old. A project
 * stays queued until it is backed up, so the next run retries a failure.
 */
export const backUpChangedProjects = async (now: number): Promise<void> => {
  await enqueueChangedProjects(now);
  await processDocuments(getBackupQueue().orderBy('changedAt'), entry =>
    processQueueEntry(entry, now),
  );
};
