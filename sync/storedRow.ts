import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import {isLiveRow} from '../domain/rows';
import type {RowVersion, RowWrite, TableRow} from '../domain/rows';
import {MEMBERSHIP_FIELDS} from '../domain/rowSchemas';
import type {RowRef} from './storageKeys';

/**
 * The value stored under a row's key. Keeping both versions lets a discarded
 * change fall back to the server's row without a request.
 */
export interface StoredRow {
  /** The newest version known to be on the server. */
  server: TableRow | null;
  /** This device's change, until the server acknowledges it. */
  pending: TableRow | null;
}

const CLOCK_TOLERANCE_MS = 60_000;

export const ABSENT_ROW: StoredRow = {server: null, pending: null};

export const getRowRef = ({table, row}: RowWrite): RowRef => ({
  table,
  id: row.id,
});

/** Orders by `(updatedAt, ownerId)`, which every device evaluates alike. */
const isNewerVersion = (row: RowVersion, other: RowVersion): boolean =>
  row.updatedAt === other.updatedAt
    ? row.ownerId > other.ownerId
    : row.updatedAt > other.updatedAt;

const setVersion = <Write extends {row: object}>(
  write: Write,
  version: RowVersion & {deletedAt?: number | null},
): Write & {row: RowVersion} => ({...write, row: {...write.row, ...version}});

const copyMembership = (target: TableRow, source: TableRow | null): TableRow =>
  target.table === 'projects' && source?.table === 'projects'
    ? {...target, row: {...target.row, ...pick(source.row, MEMBERSHIP_FIELDS)}}
    : target;

/** The version that screens show. */
export const getVisibleRow = ({server, pending}: StoredRow): TableRow | null =>
  pending === null || (server && isNewerVersion(server.row, pending.row))
    ? server
    : copyMembership(pending, server);

const getNextStamp = (previous: TableRow | null, serverNow: number): number =>
  Math.max(serverNow, (previous?.row.updatedAt ?? 0) + 1);

export const applyLocalWrite = (
  stored: StoredRow,
  write: RowWrite,
  userId: string,
  serverNow: number,
): StoredRow => {
  const previous = getVisibleRow(stored);
  const updatedAt = getNextStamp(previous, serverNow);
  const pending = setVersion(write, {ownerId: userId, updatedAt});
  // Keeps the fields that a later app version added to the row.
  pending.row = Object.assign({}, previous?.row, pending.row);
  return {server: stored.server, pending};
};

/**
 * Moves a pending row that a fast device clock stamped back to server time.
 * The tolerance keeps the error of the clock offset from lowering a stamp that
 * the server has already accepted.
 */
export const restampIfAhead = (
  stored: StoredRow,
  serverNow: number,
): StoredRow => {
  const {server, pending} = stored;
  const updatedAt = getNextStamp(server, serverNow);
  return pending && pending.row.updatedAt > updatedAt + CLOCK_TOLERANCE_MS
    ? {
        server,
        pending: setVersion(pending, {ownerId: pending.row.ownerId, updatedAt}),
      }
    : stored;
};

/** Returns `stored` itself when `pulled` changes nothing. */
export const applyPulledRow = (
  stored: StoredRow,
  pulled: TableRow,
): StoredRow => {
  // On a tie `pulled` wins: two devices of one user can stamp the same version.
  const server =
    stored.server && isNewerVersion(stored.server.row, pulled.row)
      ? copyMembership(stored.server, pulled)
      : pulled;
  return isEqual(server, stored.server) ? stored : {...stored, server};
};

/** Clears `pending` only if it has not changed since `sent` was read. */
export const applyAcknowledgement = (
  {server, pending}: StoredRow,
  sent: TableRow,
): StoredRow => ({
  server:
    server && !isNewerVersion(sent.row, server.row)
      ? server
      : copyMembership(sent, server),
  pending: pending?.row.updatedAt === sent.row.updatedAt ? null : pending,
});

/**
 * A refused deletion still has the invalid value of the row that it deletes.
 * It is replaced by a tombstone of the server's version, or is complete when
 * the server has no live version. Any other refused row stays pending.
 */
export const applyRefusal = (stored: StoredRow, sent: TableRow): StoredRow => {
  const {server, pending} = stored;
  if (isLiveRow(sent.row) || !isEqual(pending, sent)) {
    return stored;
  }
  if (server && isLiveRow(server.row)) {
    const {ownerId, updatedAt, deletedAt} = sent.row;
    return {
      server,
      pending: setVersion(server, {ownerId, updatedAt, deletedAt}),
    };
  }
  // The local tombstone is kept, for Undo and for the takes that refer to it.
  return {server: server ?? sent, pending: null};
};
