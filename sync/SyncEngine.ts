import type {TableName} from '../domain/rows';
import {ServerError} from '../domain/serverApi';
import type {AuthUser} from '../services/AuthService';
import type {Services} from '../services/Services';
import type {Unsubscribe} from '../services/Unsubscribe';
import {getQueueLength} from './manifest';
import {requeueRefusedRows} from './pendingQueue';
import {ProjectPuller} from './ProjectPuller';
import {finishPurges} from './purge';
import {fetchAccess, pushProject} from './push';
import {RetryingTask} from './RetryingTask';
import {ProjectNotFoundError} from './RowStore';
import type {Connection, SyncContext} from './SyncContext';

type Triggers = Pick<Services, 'auth' | 'connectivity'>;

/**
 * Decides when to push and pull. The two run independently, so a long first
 * pull does not delay a take, and each retries with its own backoff.
 */
export class SyncEngine {
  private readonly context: SyncContext;
  private readonly puller: ProjectPuller;
  private readonly pushTask: RetryingTask;
  private readonly pullTask: RetryingTask;
  private unsubscribers: Unsubscribe[] = [];
  /** Projects that the server has confirmed as live since the last interruption. */
  private readonly confirmedProjectIds = new Set<string>();
  private isAuthenticated = false;
  private isRefusalRetryDue = false;

  constructor(context: SyncContext) {
    const onError = (error: unknown) => this.handleError(error);
    this.context = context;
    this.pushTask = new RetryingTask(() => this.pushProjects(), onError);
    this.pullTask = new RetryingTask(() => this.pullProjects(), onError);
    this.puller = new ProjectPuller(context, {
      requestPull: () => this.pullTask.requestRun(),
      onInterval: () => {
        // A change of role between two requests can get a valid row refused.
        this.isRefusalRetryDue = true;
        this.pullTask.requestRun();
      },
    });
  }

  start({auth, connectivity}: Triggers): void {
    this.unsubscribers = [
      this.context.rowStore.subscribe(event => {
        if (event.type === 'committed' && event.commit.hasQueuedRows) {
          this.pushTask.requestRun();
        }
      }),
      connectivity.subscribe(isConnected => this.handleNetwork(isConnected)),
      auth.subscribeToUser(user => this.handleAuthUser(user)),
    ];
    // Resumes an interrupted purge, which needs neither a user nor a network.
    this.pullTask.requestRun();
  }

  stop(): void {
    this.unsubscribers.forEach(unsubscribe => unsubscribe());
    this.pushTask.stop();
    this.pullTask.stop();
    this.puller.setOpenProject(null);
  }

  /** Retries refused rows, pushes and pulls. Resolves to whether all succeeded. */
  async syncAll(): Promise<boolean> {
    this.invalidateServerState();
    this.isRefusalRetryDue = true;
    this.puller.markAllDue();
    const results = await Promise.all([
      this.pushTask.runNow(),
      this.pullTask.runNow(),
    ]);
    return this.isAuthenticated && results.every(Boolean);
  }

  /** Resolves to whether the pull succeeded. */
  async pullProject(projectId: string): Promise<boolean> {
    this.puller.markDue(projectId);
    return (await this.pullTask.runNow()) && this.isAuthenticated;
  }

  setOpenProject(projectId: string | null): void {
    this.puller.setOpenProject(projectId);
    if (projectId !== null) {
      this.pullTask.requestRun();
    }
  }

  pullTablesAgain(projectId: string, tables: readonly TableName[]): void {
    this.puller.markUnreadable(projectId, tables);
    this.pullTask.requestRun();
  }

  private invalidateServerState(): void {
    this.context.clock.invalidate();
    this.confirmedProjectIds.clear();
  }

  private handleAuthUser(user: AuthUser | null): void {
    this.isAuthenticated =
      user?.id === this.context.rowStore.userStorage.userId;
    if (this.isAuthenticated) {
      this.setConnection('connecting');
      this.syncAll();
    } else {
      this.puller.stopListening();
      this.setConnection('signedOut');
    }
  }

  /** The network state triggers a retry; it never prevents a request. */
  private handleNetwork(isConnected: boolean): void {
    const {crashReporter} = this.context.rowStore.userStorage;
    this.context.emitEvent({type: 'networkChanged', isConnected});
    if (isConnected && this.isAuthenticated) {
      this.puller
        .reconnectListeners()
        .catch(error => crashReporter.reportError(error));
      this.syncAll();
    }
  }

  private handleError(error: unknown): void {
    this.invalidateServerState();
    const isNetworkError = error instanceof ServerError;
    if (this.isAuthenticated) {
      this.setConnection(isNetworkError ? 'offline' : 'failed');
    }
    if (!isNetworkError) {
      this.context.rowStore.userStorage.crashReporter.reportError(error);
    }
  }

  private setConnection(connection: Connection): void {
    this.context.emitEvent({type: 'connectionChanged', connection});
  }

  private markOnline(): void {
    if (this.isAuthenticated) {
      this.setConnection('online');
    }
  }

  private async pushProjects(): Promise<void> {
    if (!this.isAuthenticated) {
      return;
    }
    const {rowStore} = this.context;
    if (this.isRefusalRetryDue) {
      this.isRefusalRetryDue = false;
      for (const projectId of rowStore.getCatalog().projectIds) {
        await rowStore.transact(projectId, requeueRefusedRows);
      }
    }
    // A project that keeps failing must not hold back the takes of the others.
    const errors: unknown[] = [];
    for (const projectId of rowStore.getCatalog().projectIds) {
      if (getQueueLength(rowStore.getManifest(projectId)) > 0) {
        await this.pushQueue(projectId).catch(error => errors.push(error));
      }
    }
    if (errors.length > 0) {
      throw errors[0];
    }
  }

  /**
   * The rules let an owner write to a project that another device has deleted.
   * Takes sent there would count as synced and be purged with the project.
   */
  private async confirmProject(projectId: string): Promise<boolean> {
    if (
      this.context.rowStore.getManifest(projectId).isOnServer &&
      !this.confirmedProjectIds.has(projectId) &&
      (await fetchAccess(this.context, projectId)) === 'none'
    ) {
      return false;
    }
    this.confirmedProjectIds.add(projectId);
    return true;
  }

  private async pushQueue(projectId: string): Promise<void> {
    try {
      const isPullDue =
        !(await this.confirmProject(projectId)) ||
        (await pushProject(this.context, projectId));
      if (isPullDue) {
        this.pullTask.requestRun();
      }
      this.markOnline();
      this.pullTask.retryNow();
    } catch (error) {
      // A pull may purge the project while its batch is in flight.
      if (!(error instanceof ProjectNotFoundError)) {
        throw error;
      }
    }
  }

  private async pullProjects(): Promise<void> {
    await finishPurges(this.context);
    if (this.isAuthenticated) {
      await this.puller.pullDueProjects();
      this.markOnline();
      // The pull may have restored a project whose push had stopped.
      this.pushTask.retryNow();
      this.pushTask.requestRun();
    }
  }
}
