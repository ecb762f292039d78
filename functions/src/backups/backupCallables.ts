import {getFirestore} from 'firebase-admin/firestore';
import pick from 'lodash/pick';
import {object} from 'yup';
import {ServerError} from '../../../domain/serverApi';
import type {BackupSummary} from '../../../domain/serverApi';
import {getBackups, getProjects} from '../shared/collections';
import {defineCallable, LONG_CALL_OPTIONS} from '../shared/defineCallable';
import {consumeRateLimit} from '../shared/rateLimits';
import {readOwnedProject} from '../shared/readProject';
import {
  emptyRequestSchema,
  idSchema,
  projectRequestSchema,
} from '../shared/requestSchemas';
import {backupKey} from '../shared/settings';
import {findBackups, readBackupContent} from './backupStorage';
import type {Backup} from './backupStorage';
import {createBackup} from './createBackup';
import type {ProjectSnapshot} from './projectSnapshot';
import {restoreProject} from './restoreProject';

const toSummary = (
  backup: Backup,
  isProjectDeleted: boolean,
): BackupSummary => ({
  ...pick(backup, 'id', 'projectId', 'projectName', 'takeCount', 'createdAt'),
  isProjectDeleted,
});

const findLiveProjectIds = async (ownerId: string): Promise<Set<string>> => {
  const {docs} = await getProjects()
    .where('ownerId', '==', ownerId)
    .where('deletedAt', '==', null)
    .select()
    .get();
  return new Set(docs.map(({id}) => id));
};

export const backupProject = defineCallable<'backupProject'>(
  {...LONG_CALL_OPTIONS, secrets: [backupKey]},
  projectRequestSchema,
  async (userId, {projectId}) => {
    const {isDeleted} = await getFirestore().runTransaction(
      async transaction => {
        const project = await readOwnedProject(transaction, projectId, userId);
        await consumeRateLimit(transaction, 'backups', userId, Date.now());
        return project;
      },
    );
    return toSummary(await createBackup(userId, projectId), isDeleted);
  },
);

export const listBackups = defineCallable<'listBackups'>(
  {},
  emptyRequestSchema,
  async userId => {
    const [backups, liveProjectIds] = await Promise.all([
      findBackups({ownerId: userId}),
      findLiveProjectIds(userId),
    ]);
    return {
      backups: backups
        .filter(({isComplete}) => isComplete)
        .map(backup =>
          toSummary(backup, !liveProjectIds.has(backup.projectId)),
        ),
    };
  },
);

export const restoreBackup = defineCallable<'restoreBackup'>(
  {...LONG_CALL_OPTIONS, secrets: [backupKey]},
  object({backupId: idSchema, newProjectId: idSchema}),
  async (userId, {backupId, newProjectId}) => {
    const manifest = (await getBackups().doc(backupId).get()).data();
    if (manifest?.ownerId !== userId || !manifest.isComplete) {
      throw new ServerError(
        'backupNotFound',
        `User ${userId} has no backup ${backupId}`,
      );
    }
    await getFirestore().runTransaction(transaction =>
      consumeRateLimit(transaction, 'backups', userId, Date.now()),
    );
    // The authentication tag proves that `createBackup` wrote this JSON.
    const snapshot: ProjectSnapshot = JSON.parse(
      await readBackupContent({...manifest, id: backupId}),
    );
    const liveProjectIds = await findLiveProjectIds(userId);
    await restoreProject(snapshot, {
      projectId: newProjectId,
      userId,
      hasLiveOriginal: liveProjectIds.has(manifest.projectId),
    });
    return {projectId: newProjectId};
  },
);
