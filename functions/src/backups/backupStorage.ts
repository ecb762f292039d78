import {randomUUID} from 'node:crypto';
import {millisecondsInHour} from 'date-fns/constants';
import {getFirestore} from 'firebase-admin/firestore';
import difference from 'lodash/difference';
import orderBy from 'lodash/orderBy';
import partition from 'lodash/partition';
import range from 'lodash/range';
import uniqBy from 'lodash/uniqBy';
import {readAccount} from '../accounts/readAccount';
import {getBackupChunks, getBackups} from '../shared/collections';
import type {BackupManifest} from '../shared/collections';
import {deleteDocumentTree} from '../shared/deleteDocumentTree';
import {backupKey} from '../shared/settings';
import {decryptSnapshot, encryptSnapshot} from './snapshotCipher';

const RETAINED_BACKUP_COUNT = 7;
/** Firestore's limit is 1 MiB for a whole document. */
const CHUNK_BYTE_COUNT = 900_000;
/** Longer than any function runs, so its writer has certainly stopped. */
const INCOMPLETE_BACKUP_RETENTION_MS = millisecondsInHour;

export interface Backup extends BackupManifest {
  id: string;
}

const getKey = (): Buffer => Buffer.from(backupKey.value(), 'base64');

const getAssociatedData = ({id, ownerId}: Backup): string => `${ownerId}/${id}`;

/** Returns the matching backups, complete or not, newest first. */
export const findBackups = async (
  filter: Pick<BackupManifest, 'ownerId'> & {projectId?: string},
): Promise<Backup[]> => {
  const ownerQuery = getBackups().where('ownerId', '==', filter.ownerId);
  const query = filter.projectId
    ? ownerQuery.where('projectId', '==', filter.projectId)
    : ownerQuery;
  const {docs} = await query.get();
  const backups = docs.map(snapshot => ({...snapshot.data(), id: snapshot.id}));
  return orderBy(backups, 'createdAt', 'desc');
};

export const deleteBackup = (backupId: string): Promise<void> =>
  deleteDocumentTree(getBackups().doc(backupId));

export const writeBackup = async (
  manifest: Omit<BackupManifest, 'isComplete'>,
  content: string,
): Promise<Backup> => {
  const backup = {...manifest, id: randomUUID(), isComplete: true};
  const bytes = await encryptSnapshot(
    content,
    getKey(),
    getAssociatedData(backup),
  );
  // An account deletion that has already begun could miss this backup.
  const writeManifest = (isComplete: boolean): Promise<void> =>
    getFirestore().runTransaction(async transaction => {
      await readAccount(transaction, manifest.ownerId);
      transaction.set(getBackups().doc(backup.id), {...manifest, isComplete});
    });

  await writeManifest(false);
  try {
    for (const offset of range(0, bytes.length, CHUNK_BYTE_COUNT)) {
      await getBackupChunks(backup.id)
        .doc(String(offset))
        .create({bytes: bytes.subarray(offset, offset + CHUNK_BYTE_COUNT)});
    }
    await writeManifest(true);
  } catch (error) {
    await deleteBackup(backup.id);
    throw error;
  }
  return backup;
};

export const readBackupContent = async (backup: Backup): Promise<string> => {
  const {docs} = await getBackupChunks(backup.id).get();
  const chunks = orderBy(docs, snapshot => Number(snapshot.id));
  const bytes = Buffer.concat(chunks.map(snapshot => snapshot.data().bytes));
  return decryptSnapshot(bytes, getKey(), getAssociatedData(backup));
};

/**
 * Keeps the latest backups with distinct content, so that retries and repeated
 * requests for an unchanged project do not push the older ones out.
 */
export const pruneBackups = async (
  ownerId: string,
  projectId: string,
): Promise<void> => {
  const [completeBackups, incompleteBackups] = partition(
    await findBackups({ownerId, projectId}),
    'isComplete',
  );
  const retainedBackups = uniqBy(completeBackups, 'contentHash').slice(
    0,
    RETAINED_BACKUP_COUNT,
  );
  const abandonedBefore = Date.now() - INCOMPLETE_BACKUP_RETENTION_MS;
  const obsoleteBackups = [
    ...difference(completeBackups, retainedBackups),
    ...incompleteBackups.filter(({createdAt}) => createdAt < abandonedBefore),
  ];
  await Promise.all(obsoleteBackups.map(({id}) => deleteBackup(id)));
};
