import type {Participant} from '../domain/roles';
import type {ChildTableName, TableRow} from '../domain/rows';
import type {Unsubscribe} from './Unsubscribe';

/** A document's fields without `syncedAt`; not yet validated. */
export type RemoteDocument = Record<string, unknown>;

/** Selects the documents of one table with `syncedAt >= minSyncedAt`. */
export interface RowQuery {
  projectId: string;
  table: ChildTableName;
  minSyncedAt: number;
}

export interface RowPage {
  documents: RemoteDocument[];
  /** `null` on the last page. */
  next: {minSyncedAt: number; fetchPage: () => Promise<RowPage>} | null;
}

/** The server answered and rejected the request; repeating it will not help. */
export class RequestDeniedError extends Error {
  override readonly name = 'RequestDeniedError';
}

/**
 * Reads always come from the server, never from a cache. A request rejects with
 * `RequestDeniedError`, or with a `ServerError` when it may be retried.
 */
export interface RemoteStore {
  /** Writes each row as the version of its `ownerId`, atomically. */
  writeRows(rows: readonly TableRow[]): Promise<void>;
  /** The projects that `userId` owns or is a member of, tombstones included. */
  fetchProjects(userId: string): Promise<RemoteDocument[]>;
  /** The stored version of `row.id` by `row.ownerId`, or `null`. */
  fetchVersion(tableRow: TableRow): Promise<RemoteDocument | null>;
  /** The first page of `query`, in `syncedAt` order. */
  fetchRows(query: RowQuery): Promise<RowPage>;
  /** Every version of the takes of one roll. */
  fetchRollTakes(projectId: string, rollId: string): Promise<RemoteDocument[]>;
  countRows(query: RowQuery): Promise<number>;
  /** Emits added and changed documents. `onError` ends the subscription. */
  subscribeToRows(
    query: RowQuery,
    onDocuments: (documents: RemoteDocument[]) => void,
    onError: (error: unknown) => void,
  ): Unsubscribe;
  /** Emits the project document. `onError` ends the subscription. */
  subscribeToProject(
    projectId: string,
    onDocument: (document: RemoteDocument) => void,
    onError: (error: unknown) => void,
  ): Unsubscribe;
  /** Emits the server's participants of a project that the user owns. */
  subscribeToParticipants(
    projectId: string,
    onParticipants: (participants: Participant[]) => void,
    onError: (error: unknown) => void,
  ): Unsubscribe;
  /** Reconnects the subscriptions now, skipping the SDK's own backoff. */
  reconnect(): Promise<void>;
}
