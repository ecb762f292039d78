import type {ChildTableName, TableName} from '../domain/rows';

export interface RowRef {
  table: TableName;
  id: string;
}

interface UserKeys {
  prefix: string;
  account: string;
  catalog: string;
  getUnsyncedKey: (recordId: string) => string;
}

export interface ProjectKeys {
  prefix: string;
  manifest: string;
  logState: string;
  getRowKey: (ref: RowRef) => string;
  getTableIndexKey: (table: ChildTableName) => string;
  getDayIndexKey: (dayId: string) => string;
  getQueueKey: (sequence: number) => string;
}

export const isSameRow = (ref: RowRef, other: RowRef): boolean =>
  ref.id === other.id && ref.table === other.table;

const FORMAT_VERSION = 1;

/** Holds the id of the signed-in user. */
export const SESSION_KEY = `v${FORMAT_VERSION}/session`;

export const getUserKeys = (userId: string): UserKeys => {
  const prefix = `v${FORMAT_VERSION}/users/${userId}/`;
  return {
    prefix,
    account: `${prefix}account`,
    catalog: `${prefix}catalog`,
    getUnsyncedKey: recordId => `${prefix}unsynced/${recordId}`,
  };
};

export const getProjectKeys = (
  userId: string,
  projectId: string,
): ProjectKeys => {
  const prefix = `${getUserKeys(userId).prefix}projects/${projectId}/`;
  return {
    prefix,
    manifest: `${prefix}manifest`,
    logState: `${prefix}logState`,
    getRowKey: ({table, id}) => `${prefix}rows/${table}/${id}`,
    getTableIndexKey: table => `${prefix}index/${table}`,
    getDayIndexKey: dayId => `${prefix}index/takes/${dayId}`,
    getQueueKey: sequence => `${prefix}queue/${sequence}`,
  };
};
