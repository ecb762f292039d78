import {createSerialQueue} from './serialQueue';

const MIN_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 30_000;

/** 1 s after the first failure, doubling up to 30 s. */
export const getBackoffMs = (failureCount: number): number =>
  Math.min(MIN_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS);

/** Runs a task on request, one run at a time, and retries it with backoff. */
export class RetryingTask {
  private readonly runTask: () => Promise<void>;
  private readonly onError: (error: unknown) => void;
  private readonly runSerially = createSerialQueue();
  private queuedRun: Promise<boolean> | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private isStopped = false;

  constructor(runTask: () => Promise<void>, onError: (error: unknown) => void) {
    this.runTask = runTask;
    this.onError = onError;
  }

  /** Runs the task soon, unless it is waiting for a retry. */
  requestRun(): void {
    if (this.failureCount === 0) {
      this.queueRun();
    }
  }

  /** Ends a backoff. Does nothing when the last run succeeded. */
  retryNow(): void {
    if (this.failureCount > 0) {
      this.queueRun();
    }
  }

  /** Resolves to whether a run that started after this call succeeded. */
  runNow(): Promise<boolean> {
    this.failureCount = 0;
    return this.queueRun();
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
  }

  private queueRun(): Promise<boolean> {
    this.queuedRun ??= this.runSerially(async () => {
      this.queuedRun = null;
      clearTimeout(this.retryTimer);
      if (this.isStopped) {
        return false;
      }
      try {
        await this.runTask();
        this.failureCount = 0;
        return true;
      } catch (error) {
        this.handleFailure(error);
        return false;
      }
    });
    return this.queuedRun;
  }

  private handleFailure(error: unknown): void {
    // After `stop`, a run in progress is expected to fail on the closed store.
    if (!this.isStopped) {
      this.failureCount += 1;
      this.retryTimer = setTimeout(
        () => this.queueRun(),
        getBackoffMs(this.failureCount),
      );
      this.onError(error);
    }
  }
}
