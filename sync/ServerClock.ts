import type {ServerFunctions} from '../services/ServerFunctions';
import type {Account} from './Account';

const MAX_CLOCK_JUMP_MS = 30_000;

/** Constant for as long as nobody sets the device's clock. */
const getTimeOrigin = (): number => Date.now() - performance.now();

/** Server time, from the device's clock and an offset stored with the account. */
export class ServerClock {
  private readonly account: Account;
  private readonly serverFunctions: ServerFunctions;
  private measurement: Promise<number> | null = null;
  /** The time origin at the last measurement; `null` when there is no valid one. */
  private measuredTimeOrigin: number | null = null;

  constructor(account: Account, serverFunctions: ServerFunctions) {
    this.account = account;
    this.serverFunctions = serverFunctions;
  }

  getNow(): number {
    return Date.now() + this.account.getRecord().clockOffsetMs;
  }

  /** Makes the next `synchronise` ask the server again. */
  invalidate(): void {
    this.measuredTimeOrigin = null;
  }

  /** Measures the offset unless it is known and the clock has not been set since. */
  async synchronise(): Promise<void> {
    if (
      this.measuredTimeOrigin === null ||
      Math.abs(getTimeOrigin() - this.measuredTimeOrigin) > MAX_CLOCK_JUMP_MS
    ) {
      await this.fetchServerTime();
    }
  }

  /** Updates the offset. The result is never ahead of the server's clock. */
  fetchServerTime(): Promise<number> {
    this.measurement ??= this.measureOffset().finally(() => {
      this.measurement = null;
    });
    return this.measurement;
  }

  private async measureOffset(): Promise<number> {
    const {serverTime} = await this.serverFunctions.callFunction(
      'getServerTime',
      {},
    );
    // A slow call is mostly a cold start, before the server reads its clock, so
    // the time of the reply is closer than the middle of the round trip.
    await this.account
      .updateRecord({clockOffsetMs: serverTime - Date.now()})
      // The offset is in memory, so full storage need not prevent a push.
      .catch(error =>
        this.account.userStorage.crashReporter.reportError(error),
      );
    this.measuredTimeOrigin = getTimeOrigin();
    return serverTime;
  }
}
