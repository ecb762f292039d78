import without from 'lodash/without';
import {isLiveRow} from '../domain/rows';
import type {Project} from '../domain/rows';
import {removeKeysAndLogos} from './logos';
import type {Catalog} from './manifest';
import {dequeueRows, readPendingRefs, removeQueueKeys} from './pendingQueue';
import {readProject} from './readRows';
import type {RowStore} from './RowStore';
import {getProjectKeys} from './storageKeys';
import type {DataRemoval, SyncContext} from './SyncContext';
import {keepUnsyncedTakes} from './unsyncedTakes';
import type {KeptTakes} from './unsyncedTakes';

const addRecordIds = (catalog: Catalog, {recordIds}: KeptTakes): Catalog => ({
  ...catalog,
  unsyncedRecordIds: [...catalog.unsyncedRecordIds, ...recordIds],
});

/** True when `serverProject` is a tombstone that no pending version replaces. */
export const isDeletedOnServer = async (
  {userStorage}: RowStore,
  serverProject: Project,
): Promise<boolean> =>
  !isLiveRow(serverProject) &&
  (await readProject(userStorage, serverProject.id))?.updatedAt ===
    serverProject.updatedAt;

/** Drops every pending change of a project, so the server's rows show again. */
export const discardPendingChanges = async (
  {rowStore, emitEvent}: SyncContext,
  projectId: string,
): Promise<void> => {
  const {userStorage} = rowStore;
  const {queueHead} = rowStore.getManifest(projectId);
  const {removal} = await rowStore.transact(
    projectId,
    async transaction => {
      const refs = await readPendingRefs(userStorage, transaction);
      const keptTakes = await keepUnsyncedTakes(
        userStorage,
        transaction,
        refs,
        'readOnly',
      );
      for (const ref of refs) {
        transaction.setRow(ref, {...transaction.getRow(ref), pending: null});
      }
      dequeueRows(transaction, Infinity);
      transaction.updateManifest({refusedRows: []});
      return keptTakes;
    },
    addRecordIds,
  );
  emitEvent({type: 'dataRemoved', removal});
  await removeQueueKeys(rowStore, projectId, queueHead);
};

/** Removes the keys and logos of every project that has a purge marker. */
export const finishPurges = async ({
  rowStore,
  mediaStore,
}: SyncContext): Promise<void> => {
  const {userStorage} = rowStore;
  for (const projectId of rowStore.getCatalog().purgedProjectIds) {
    await removeKeysAndLogos(
      {...userStorage, mediaStore},
      getProjectKeys(userStorage.userId, projectId).prefix,
    );
    await rowStore.updateCatalog(catalog => ({
      ...catalog,
      purgedProjectIds: without(catalog.purgedProjectIds, projectId),
    }));
  }
};

/**
 * One write keeps the unsynced takes, unlists the project and sets its purge
 * marker, so an interrupted purge resumes at the next start.
 */
export const purgeProject = async (
  context: SyncContext,
  projectId: string,
  reason: DataRemoval['reason'],
): Promise<void> => {
  const {rowStore, emitEvent} = context;
  const {userStorage} = rowStore;
  const {removal} = await rowStore.transact(
    projectId,
    async transaction =>
      keepUnsyncedTakes(
        userStorage,
        transaction,
        await readPendingRefs(userStorage, transaction),
        reason,
      ),
    (catalog, keptTakes) => ({
      ...addRecordIds(catalog, keptTakes),
      projectIds: without(catalog.projectIds, projectId),
      purgedProjectIds: [...catalog.purgedProjectIds, projectId],
    }),
  );
  emitEvent({type: 'dataRemoved', removal});
  await finishPurges(context);
};
