import type {Account} from '../sync/Account';
import type {RowStore} from '../sync/RowStore';
import {createSerialQueue} from '../sync/serialQueue';
import type {RunSerially} from '../sync/serialQueue';
import type {ServerClock} from '../sync/ServerClock';
import type {SyncEngine} from '../sync/SyncEngine';

/** The signed-in user's objects that cannot be Redux state. */
export interface ActiveSession {
  account: Account;
  rowStore: RowStore;
  clock: ServerClock;
  engine: SyncEngine;
  /** Reads in progress, by `<projectId>/<dayId>`. */
  dayLoads: Map<string, Promise<void>>;
  /** Projects that the user gives up on purpose; their purge needs no notice. */
  expectedRemovalIds: Set<string>;
}

export interface SessionHolder {
  current: ActiveSession | null;
  /** Keeps restore, sign-in and sign-out from interleaving. */
  runSerially: RunSerially;
}

export const createSessionHolder = (): SessionHolder => ({
  current: null,
  runSerially: createSerialQueue(),
});

export const requireSession = ({current}: SessionHolder): ActiveSession => {
  if (current === null) {
    throw new Error('No user is signed in');
  }
  return current;
};
