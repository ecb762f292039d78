import {isLiveRow} from '../domain/rows';
import type {TableRow} from '../domain/rows';
import {parseRow} from '../domain/rowSchemas';
import {getQueueLength} from './manifest';
import {isDeletedOnServer, purgeProject} from './purge';
import {readProject} from './readRows';
import {applyPulledRow, getRowRef, getVisibleRow} from './storedRow';
import type {SyncContext} from './SyncContext';

/** Returns whether the project is live after the merge. */
const mergeProjectRow = (
  {rowStore}: SyncContext,
  project: TableRow<'projects'>,
): Promise<boolean> =>
  rowStore.transact(project.row.id, async transaction => {
    if (!rowStore.hasProject(project.row.id)) {
      transaction.updateManifest({isDownloading: true});
    }
    const ref = getRowRef(project);
    await transaction.loadRows([ref]);
    const stored = applyPulledRow(transaction.getRow(ref), project);
    transaction.setRow(ref, stored);
    return isLiveRow((getVisibleRow(stored) ?? project).row);
  });

/**
 * Stores the server's list of the user's projects, and purges those that it
 * confirms as deleted or no longer theirs. Returns the ids of the live ones.
 */
export const pullProjectList = async (
  context: SyncContext,
): Promise<string[]> => {
  const {rowStore, remoteStore} = context;
  const {userId, crashReporter} = rowStore.userStorage;
  // Read before the request: a project pushed meanwhile can be missing from it.
  const syncedIds = rowStore
    .getCatalog()
    .projectIds.filter(id => rowStore.getManifest(id).isOnServer);
  const documents = await remoteStore.fetchProjects(userId);

  for (const projectId of syncedIds) {
    if (!documents.some(({id}) => id === projectId)) {
      const project = await readProject(rowStore.userStorage, projectId);
      await purgeProject(
        context,
        projectId,
        project?.ownerId === userId ? 'projectDeleted' : 'accessLost',
      );
    }
  }

  const liveIds: string[] = [];
  for (const document of documents) {
    const project = parseRow('projects', document);
    if (!project) {
      crashReporter.reportError(new Error('Skipped an invalid project'));
      continue;
    }
    const {id, ownerId} = project.row;
    if (!isLiveRow(project.row) && !rowStore.hasProject(id)) {
      continue;
    }
    if (await mergeProjectRow(context, project)) {
      liveIds.push(id);
    } else if (ownerId !== userId) {
      await purgeProject(context, id, 'accessLost');
    } else if (
      getQueueLength(rowStore.getManifest(id)) === 0 ||
      (await isDeletedOnServer(rowStore, project.row))
    ) {
      await purgeProject(context, id, 'projectDeleted');
    }
  }
  return liveIds;
};
