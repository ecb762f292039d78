import {FieldValue, getFirestore} from 'firebase-admin/firestore';
import type {Transaction} from 'firebase-admin/firestore';
import chunk from 'lodash/chunk';
import {ServerError} from '../../../domain/serverApi';
import {readAccount} from '../accounts/readAccount';
import {getProjects, getRowVersions} from '../shared/collections';
import {copySnapshot} from './copySnapshot';
import type {RestoreTarget} from './copySnapshot';
import type {ProjectSnapshot} from './projectSnapshot';

/** 500 takes of the greatest size stay below the 10 MiB limit of a request. */
const BATCH_ROW_COUNT = 500;

/** Claims `projectId` with a hidden document, unless an earlier call did. */
const reserveProject = ({projectId, userId}: RestoreTarget): Promise<void> =>
  getFirestore().runTransaction(async transaction => {
    await readAccount(transaction, userId);
    const reference = getProjects().doc(projectId);
    const project = (await transaction.get(reference)).data();
    if (project && (project.ownerId ?? project.hiddenOwnerId) !== userId) {
      throw new ServerError(
        'invalidRequest',
        `newProjectId ${projectId} belongs to another user`,
      );
    }
    if (project?.ownerId === undefined) {
      transaction.set(reference, {hiddenOwnerId: userId, hiddenAt: Date.now()});
    }
  });

/**
 * Writes only while the project is hidden, so that a repeated call cannot
 * overwrite edits made after the first one finished.
 */
const writeWhileHidden = (
  {projectId, userId}: RestoreTarget,
  writeDocuments: (transaction: Transaction) => void,
): Promise<void> =>
  getFirestore().runTransaction(async transaction => {
    await readAccount(transaction, userId);
    const snapshot = await transaction.get(getProjects().doc(projectId));
    if (snapshot.data()?.hiddenOwnerId === userId) {
      writeDocuments(transaction);
    }
  });

/** The project document comes last, so devices never pull a partial project. */
export const restoreProject = async (
  snapshot: ProjectSnapshot,
  target: RestoreTarget,
): Promise<void> => {
  const {project, tables} = copySnapshot(snapshot, target);
  const syncedAt = FieldValue.serverTimestamp();
  await reserveProject(target);
  for (const {table, rows} of tables) {
    const collection = getRowVersions(target.projectId, table);
    for (const batch of chunk(rows, BATCH_ROW_COUNT)) {
      await writeWhileHidden(target, transaction =>
        batch.forEach(row =>
          transaction.set(collection.doc(`${row.id}_${row.ownerId}`), {
            ...row,
            syncedAt,
          }),
        ),
      );
    }
  }
  await writeWhileHidden(target, transaction =>
    transaction.set(getProjects().doc(target.projectId), {
      ...project,
      syncedAt,
    }),
  );
};
