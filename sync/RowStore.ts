import type {LogState} from '../domain/logState';
import type {Unsubscribe} from '../services/Unsubscribe';
import {EMPTY_CATALOG, EMPTY_MANIFEST, isCatalog, isManifest} from './manifest';
import type {Catalog, Manifest} from './manifest';
import {ProjectTransaction} from './ProjectTransaction';
import type {RowChange} from './ProjectTransaction';
import {rebuildCatalog, rebuildManifest} from './rebuildMetadata';
import {createSerialQueue} from './serialQueue';
import {getProjectKeys, getUserKeys} from './storageKeys';
import {parseOrSkip, readText} from './UserStorage';
import type {UserStorage} from './UserStorage';

/** Bounds how long a logged take waits behind a transaction of push or pull. */
export const ROWS_PER_TRANSACTION = 50;

export interface ProjectCommit {
  projectId: string;
  manifest: Manifest;
  changes: RowChange[];
  logState: LogState | null;
  hasQueuedRows: boolean;
}

export type RowStoreEvent =
  | {type: 'committed'; commit: ProjectCommit}
  | {type: 'catalogChanged'; catalog: Catalog};

export class ProjectNotFoundError extends Error {
  override readonly name = 'ProjectNotFoundError';

  constructor(projectId: string) {
    super(`Project ${projectId} is not in the row store`);
  }
}

/**
 * One user's projects on the device. Transactions run one at a time, and
 * listeners hear of each only after storage has confirmed it.
 */
export class RowStore {
  readonly userStorage: UserStorage;
  private catalog: Catalog;
  private readonly manifests = new Map<string, Manifest>();
  /** The last one that storage confirmed, by project id. */
  private readonly storedLogStates = new Map<string, LogState>();
  private readonly listeners = new Set<(event: RowStoreEvent) => void>();
  private readonly runSerially = createSerialQueue();
  private isClosed = false;

  private constructor(userStorage: UserStorage, catalog: Catalog) {
    this.userStorage = userStorage;
    this.catalog = catalog;
  }

  /** Rebuilds a corrupt catalog or manifest from the rows. */
  static async open(userStorage: UserStorage): Promise<RowStore> {
    const {storage, userId} = userStorage;
    const text = await readText(storage, getUserKeys(userId).catalog);
    const catalog =
      text === null
        ? EMPTY_CATALOG
        : (parseOrSkip(userStorage, text, isCatalog) ??
          (await rebuildCatalog(userStorage)));
    const rowStore = new RowStore(userStorage, catalog);
    await Promise.all(catalog.projectIds.map(id => rowStore.loadManifest(id)));
    return rowStore;
  }

  getCatalog(): Catalog {
    return this.catalog;
  }

  hasProject(projectId: string): boolean {
    return this.manifests.has(projectId);
  }

  /** Returns an empty manifest for a project that is not in the store. */
  getManifest(projectId: string): Manifest {
    return this.manifests.get(projectId) ?? EMPTY_MANIFEST;
  }

  subscribe(listener: (event: RowStoreEvent) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /**
   * Runs `update` and writes its changes atomically. `updateCatalog` is part
   * of the same write. A transaction that writes the project row creates the
   * project; any other write to an unknown project is a `ProjectNotFoundError`.
   */
  transact<Result>(
    projectId: string,
    update: (transaction: ProjectTransaction) => Promise<Result> | Result,
    updateCatalog?: (catalog: Catalog, result: Result) => Catalog,
  ): Promise<Result> {
    return this.runWhileOpen(async () => {
      const initialManifest = this.getManifest(projectId);
      const transaction = new ProjectTransaction(
        this.userStorage,
        projectId,
        initialManifest,
      );
      const result = await update(transaction);
      const changes = await transaction.prepareWrite(
        this.storedLogStates.get(projectId),
      );
      const {entries, keys, manifest, logState} = transaction;
      if (manifest !== initialManifest) {
        entries[keys.manifest] = JSON.stringify(manifest);
      }
      let catalog = updateCatalog?.(this.catalog, result) ?? this.catalog;
      if (Object.keys(entries).length === 0 && catalog === this.catalog) {
        return result;
      }
      if (!this.manifests.has(projectId)) {
        const isCreation = changes.some(
          ({table, previous}) => table === 'projects' && previous === null,
        );
        if (!isCreation || catalog.purgedProjectIds.includes(projectId)) {
          throw new ProjectNotFoundError(projectId);
        }
        catalog = {...catalog, projectIds: [...catalog.projectIds, projectId]};
      }
      await this.writeEntries(entries, catalog);
      if (catalog.projectIds.includes(projectId)) {
        this.manifests.set(projectId, manifest);
        if (logState) {
          this.storedLogStates.set(projectId, logState);
        }
        const hasQueuedRows = manifest.queueTail > initialManifest.queueTail;
        const commit = {projectId, manifest, changes, logState, hasQueuedRows};
        this.emitEvent({type: 'committed', commit});
      } else {
        this.manifests.delete(projectId);
        this.storedLogStates.delete(projectId);
      }
      return result;
    });
  }

  updateCatalog(update: (catalog: Catalog) => Catalog): Promise<void> {
    return this.runWhileOpen(() => this.writeEntries({}, update(this.catalog)));
  }

  /** Finishes the queued transactions and rejects all later ones. */
  close(): Promise<void> {
    return this.runSerially(async () => {
      this.isClosed = true;
      this.listeners.clear();
    });
  }

  private async loadManifest(projectId: string): Promise<void> {
    const {userStorage} = this;
    const key = getProjectKeys(userStorage.userId, projectId).manifest;
    const text = await readText(userStorage.storage, key);
    const manifest = parseOrSkip(userStorage, text, isManifest);
    this.manifests.set(projectId, manifest ?? EMPTY_MANIFEST);
    if (!manifest) {
      await this.transact(projectId, transaction =>
        rebuildManifest(userStorage, transaction),
      );
    }
  }

  private runWhileOpen<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.runSerially(async () => {
      if (this.isClosed) {
        throw new Error('The row store is closed');
      }
      return task();
    });
  }

  private async writeEntries(
    entries: Record<string, string>,
    catalog: Catalog,
  ): Promise<void> {
    const {storage, userId} = this.userStorage;
    if (catalog === this.catalog) {
      await storage.setMany(entries);
      return;
    }
    const catalogKey = getUserKeys(userId).catalog;
    await storage.setMany({...entries, [catalogKey]: JSON.stringify(catalog)});
    this.catalog = catalog;
    this.emitEvent({type: 'catalogChanged', catalog});
  }

  private emitEvent(event: RowStoreEvent): void {
    for (const listener of this.listeners) {
      listener(event);
    }
  }
}
