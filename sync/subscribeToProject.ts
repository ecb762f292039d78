import isEqual from 'lodash/isEqual';
import once from 'lodash/once';
import {CHILD_TABLES} from '../domain/rows';
import type {ChildTableName} from '../domain/rows';
import {parseRow} from '../domain/rowSchemas';
import type {RemoteDocument} from '../services/RemoteStore';
import type {Unsubscribe} from '../services/Unsubscribe';
import {mergeDocuments} from './pullRows';
import {readProject} from './readRows';
import type {SyncContext} from './SyncContext';

/**
 * The SDK keeps every matching document in memory, so listeners use a short
 * overlap. They never move a cursor: the next pull finds what they missed.
 */
const LISTENER_OVERLAP_MS = 10_000;

interface SubscriptionHandlers {
  /** The project row differs from the stored one; only a pull acts on that. */
  onProjectChange: () => void;
  /** Called at most once. */
  onError: (error: unknown) => void;
}

/** Merges the rows that reach the server after the project's last pull. */
export const subscribeToProject = (
  context: SyncContext,
  projectId: string,
  handlers: SubscriptionHandlers,
): Unsubscribe => {
  const {rowStore, remoteStore} = context;
  const {cursors} = rowStore.getManifest(projectId);
  const onError = once(handlers.onError);

  const compareProject = async (document: RemoteDocument): Promise<void> => {
    const storedProject = await readProject(rowStore.userStorage, projectId);
    const project = parseRow('projects', document);
    if (project && !isEqual(project.row, storedProject)) {
      handlers.onProjectChange();
    }
  };

  const storeDocuments = async (
    table: ChildTableName,
    documents: RemoteDocument[],
  ): Promise<void> => {
    await mergeDocuments(context, projectId, table, documents);
    await rowStore.transact(projectId, transaction =>
      transaction.updateManifest({lastSyncedAt: Date.now()}),
    );
  };

  const unsubscribers = [
    remoteStore.subscribeToProject(
      projectId,
      document => compareProject(document).catch(onError),
      onError,
    ),
    ...CHILD_TABLES.map(table =>
      remoteStore.subscribeToRows(
        {
          projectId,
          table,
          minSyncedAt: Math.max((cursors[table] ?? 0) - LISTENER_OVERLAP_MS, 0),
        },
        documents => storeDocuments(table, documents).catch(onError),
        onError,
      ),
    ),
  ];
  return () => unsubscribers.forEach(unsubscribe => unsubscribe());
};
