import omit from 'lodash/omit';
import sortBy from 'lodash/sortBy';
import type {TableName} from '../domain/rows';
import type {Unsubscribe} from '../services/Unsubscribe';
import {pullProjectList} from './pullProjects';
import {pullProjectRows} from './pullRows';
import {getBackoffMs} from './RetryingTask';
import {subscribeToProject} from './subscribeToProject';
import type {SyncContext} from './SyncContext';

/**
 * Listeners miss a row whose commit was slow when they started, and report no
 * loss of the route. A pull of the open project at this interval finds both.
 */
const PULL_INTERVAL_MS = 5 * 60_000;

interface PullTriggers {
  requestPull: () => void;
  /** Called `PULL_INTERVAL_MS` after the open project's last pull. */
  onInterval: () => void;
}

/** Tracks which projects are due for a pull, and listens to the open one. */
export class ProjectPuller {
  private readonly context: SyncContext;
  private readonly triggers: PullTriggers;
  /** Every project that is not in this set is due. */
  private readonly pulledIds = new Set<string>();
  private readonly unreadableTables = new Map<string, TableName[]>();
  private openProjectId: string | null = null;
  private unsubscribe: Unsubscribe | null = null;
  private pullTimer: ReturnType<typeof setTimeout> | undefined;
  private listenerFailureCount = 0;

  constructor(context: SyncContext, triggers: PullTriggers) {
    this.context = context;
    this.triggers = triggers;
  }

  markAllDue(): void {
    this.pulledIds.clear();
    this.listenerFailureCount = 0;
  }

  markDue(projectId: string): void {
    this.pulledIds.delete(projectId);
  }

  /** Makes the next pull of `tables` start from their first row. */
  markUnreadable(projectId: string, tables: readonly TableName[]): void {
    const knownTables = this.unreadableTables.get(projectId) ?? [];
    this.unreadableTables.set(projectId, [...knownTables, ...tables]);
    this.markDue(projectId);
  }

  setOpenProject(projectId: string | null): void {
    this.stopListening();
    this.openProjectId = projectId;
    this.listenerFailureCount = 0;
    if (projectId !== null) {
      this.markDue(projectId);
    }
  }

  stopListening(): void {
    clearTimeout(this.pullTimer);
    this.unsubscribe?.();
    this.unsubscribe = null;
  }

  async reconnectListeners(): Promise<void> {
    if (this.unsubscribe) {
      await this.context.remoteStore.reconnect();
    }
  }

  /** Pulls the project list, then each due project, the open one first. */
  async pullDueProjects(): Promise<void> {
    const {clock, rowStore} = this.context;
    const serverTime = await clock.fetchServerTime();
    const liveIds = await pullProjectList(this.context);
    const errors: unknown[] = [];
    for (const id of sortBy(liveIds, liveId => liveId !== this.openProjectId)) {
      if (!this.pulledIds.has(id) || rowStore.getManifest(id).isDownloading) {
        // Marked first, so a request during the pull makes it due again.
        this.pulledIds.add(id);
        await this.pullProject(id, serverTime).catch(error => {
          this.markDue(id);
          errors.push(error);
        });
      }
    }
    if (errors.length > 0) {
      throw errors[0];
    }
  }

  private async pullProject(id: string, serverTime: number): Promise<void> {
    const tables = this.unreadableTables.get(id);
    if (tables) {
      this.unreadableTables.delete(id);
      await this.context.rowStore.transact(id, transaction =>
        transaction.updateManifest({
          cursors: omit(transaction.manifest.cursors, tables),
        }),
      );
    }
    await pullProjectRows(this.context, id, serverTime);
    if (id === this.openProjectId) {
      this.startListening(id);
    }
  }

  /** Restarting from the new cursors releases the documents that the SDK holds. */
  private startListening(projectId: string): void {
    this.stopListening();
    const unsubscribe = subscribeToProject(this.context, projectId, {
      onProjectChange: this.triggers.requestPull,
      onError: () => {
        if (this.unsubscribe === unsubscribe) {
          this.recoverFromListenerError(projectId);
        }
      },
    });
    this.unsubscribe = unsubscribe;
    this.pullTimer = setTimeout(() => {
      this.markDue(projectId);
      this.triggers.onInterval();
    }, PULL_INTERVAL_MS);
  }

  /** A denial proves nothing; the pull asks the server and reports any failure. */
  private recoverFromListenerError(projectId: string): void {
    this.stopListening();
    this.markDue(projectId);
    this.listenerFailureCount += 1;
    this.pullTimer = setTimeout(
      this.triggers.requestPull,
      getBackoffMs(this.listenerFailureCount),
    );
  }
}
