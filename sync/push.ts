import chunk from 'lodash/chunk';
import {getProjectRole} from '../domain/roles';
import {isLiveRow} from '../domain/rows';
import type {TableRow} from '../domain/rows';
import {parseRow} from '../domain/rowSchemas';
import {RequestDeniedError} from '../services/RemoteStore';
import {getQueueLength} from './manifest';
import {mergeServerRows} from './mergeRows';
import {discardPendingChanges, isDeletedOnServer} from './purge';
import {readBatch, settleBatch} from './pushBatch';
import type {PushBatch, PushOutcome} from './pushBatch';
import {readProject} from './readRows';
import type {SyncContext} from './SyncContext';

const MAX_ROWS_PER_REQUEST = 100;
/** A push starts small, so that a slow link makes progress within the timeout. */
const FIRST_BATCH_SIZES = [20, 100];
const MAX_BATCH_SIZE = 300;

/** No take refers to another, so requests that hold only takes can overlap. */
const writeRows = async (
  {remoteStore}: SyncContext,
  rows: readonly TableRow[],
): Promise<void> => {
  const requests = chunk(rows, MAX_ROWS_PER_REQUEST);
  if (rows.every(({table}) => table === 'takes')) {
    await Promise.all(requests.map(request => remoteStore.writeRows(request)));
    return;
  }
  for (const request of requests) {
    await remoteStore.writeRows(request);
  }
};

/** Returns false when the server denies the write. */
const writeUnlessDenied = async (
  context: SyncContext,
  rows: readonly TableRow[],
): Promise<boolean> => {
  try {
    await writeRows(context, rows);
    return true;
  } catch (error) {
    if (error instanceof RequestDeniedError) {
      return false;
    }
    throw error;
  }
};

export const fetchAccess = async (
  {rowStore, remoteStore}: SyncContext,
  projectId: string,
): Promise<'write' | 'read' | 'none'> => {
  const {userId} = rowStore.userStorage;
  const documents = await remoteStore.fetchProjects(userId);
  const document = documents.find(({id}) => id === projectId);
  if (!document && rowStore.getManifest(projectId).isOnServer) {
    return 'none';
  }
  const project = document && parseRow('projects', document);
  if (!project) {
    return 'write';
  }
  const role = getProjectRole(project.row, userId);
  if (role !== 'owner' && !isLiveRow(project.row)) {
    return 'none';
  }
  await mergeServerRows(rowStore, projectId, [project]);
  if (await isDeletedOnServer(rowStore, project.row)) {
    return 'none';
  }
  return role === 'reader' ? 'read' : 'write';
};

const pushSingleRow = async (
  context: SyncContext,
  sent: TableRow,
): Promise<PushOutcome> => {
  const {rowStore, remoteStore} = context;
  if (await writeUnlessDenied(context, [sent])) {
    return {type: 'written', sent};
  }
  // The rules deny reading a project that does not exist.
  const document = rowStore.getManifest(sent.row.projectId).isOnServer
    ? await remoteStore.fetchVersion(sent)
    : null;
  const serverRow = document && parseRow(sent.table, document);
  const isSuperseded =
    serverRow !== null && serverRow.row.updatedAt > sent.row.updatedAt;
  return {type: isSuperseded ? 'superseded' : 'refused', sent, serverRow};
};

/**
 * Stale, invalid and unauthorised writes get the same denial, and one of them
 * fails its whole batch. Returns false when the queue cannot go on.
 */
const resolveDeniedBatch = async (
  context: SyncContext,
  {projectId, entryCount}: PushBatch,
): Promise<boolean> => {
  const access = await fetchAccess(context, projectId);
  if (access === 'none') {
    return false;
  }
  if (access === 'read') {
    await discardPendingChanges(context, projectId);
    return true;
  }
  // The device's clock may have been changed since it was measured.
  await context.clock.fetchServerTime();
  const batch = await readBatch(context, projectId, entryCount);
  const outcomes: PushOutcome[] = [];
  for (const row of batch.rows) {
    outcomes.push(await pushSingleRow(context, row));
  }
  await settleBatch(context, batch, outcomes);
  return true;
};

/**
 * Sends one project's queue in order. Resolves to whether the project needs a
 * pull: it is new on the server, deleted, or no longer accessible.
 */
export const pushProject = async (
  context: SyncContext,
  projectId: string,
): Promise<boolean> => {
  const {rowStore, clock} = context;
  const wasOnServer = rowStore.getManifest(projectId).isOnServer;
  let batchCount = 0;
  while (getQueueLength(rowStore.getManifest(projectId)) > 0) {
    await clock.synchronise();
    const batchSize = FIRST_BATCH_SIZES[batchCount++] ?? MAX_BATCH_SIZE;
    const batch = await readBatch(context, projectId, batchSize);
    if (await writeUnlessDenied(context, batch.rows)) {
      await settleBatch(
        context,
        batch,
        batch.rows.map(sent => ({type: 'written', sent})),
      );
    } else if (!(await resolveDeniedBatch(context, batch))) {
      return true;
    }
    if (!rowStore.getManifest(projectId).isOnServer) {
      return false;
    }
  }
  const project = await readProject(rowStore.userStorage, projectId);
  return !wasOnServer || (project !== null && !isLiveRow(project));
};
