import conformsTo from 'lodash/conformsTo';
import isString from 'lodash/isString';
import type {ChildTableName, TableName} from '../domain/rows';

export interface RowRef {
  table: TableName;
  id: string;
}

interface UserKeys {
  prefix: string;
  account: string;
  catalog: string;
  projectPrefix: string;
  unsyncedPrefix: string;
  getUnsyncedKey: (recordId: string) => string;
}

export interface ProjectKeys {
  prefix: string;
  manifest: string;
  logState: string;
  getRowPrefix: (table: TableName) => string;
  getRowKey: (ref: RowRef) => string;
  getTableIndexKey: (table: ChildTableName) => string;
  getDayIndexKey: (dayId: string) => string;
  getQueueKey: (sequence: number) => string;
}

export const isRowRef = (value: unknown): value is RowRef =>
  conformsTo(value, {table: isString, id: isString});

export const isSameRow = (ref: RowRef, other: RowRef): boolean =>
  ref.id === other.id && ref.table === other.table;

const FORMAT_VERSION = 1;

/** Holds the id of the signed-in user. */
export const SESSION_KEY = `v${FORMAT_VERSION}/session`;

export const getUserKeys = (userId: string): UserKeys => {
  const prefix = `v${FORMAT_VERSION}/users/${userId}/`;
  const unsyncedPrefix = `${prefix}unsynced/`;
  return {
    prefix,
    account: `${prefix}account`,
    catalog: `${prefix}catalog`,
    projectPrefix: `${prefix}projects/`,
    unsyncedPrefix,
    getUnsyncedKey: recordId => unsyncedPrefix + recordId,
  };
};

export const getProjectKeys = (
  userId: string,
  projectId: string,
): ProjectKeys => {
  const prefix = `${getUserKeys(userId).projectPrefix}${projectId}/`;
  const getRowPrefix = (table: TableName) => `${prefix}rows/${table}/`;
  return {
    prefix,
    manifest: `${prefix}manifest`,
    logState: `${prefix}logState`,
    getRowPrefix,
    getRowKey: ({table, id}) => getRowPrefix(table) + id,
    getTableIndexKey: table => `${prefix}index/${table}`,
    getDayIndexKey: dayId => `${prefix}index/takes/${dayId}`,
    getQueueKey: sequence => `${prefix}queue/${sequence}`,
  };
};

/** The id in the key of a `logoFiles` row; `null` for any other key. */
export const parseLogoKey = (key: string): string | null =>
  /\/rows\/logoFiles\/([^/]+)$/.exec(key)?.[1] ?? null;
