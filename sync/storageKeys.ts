import type {ChildTableName, TableName} from '../domain/rows';

export interface RowRef {
  table: TableName;
  id: string;
}

export const isSameRow = (ref: RowRef, other: RowRef): boolean =>
  ref.id === other.id && ref.table === other.table;

const FORMAT_VERSION = 1;

/** Holds the id of the signed-in user. */
export const SESSION_KEY = `v${FORMAT_VERSION}/session`;

export const getUserKeys = (userId: string) => {
  const prefix = `v${FORMAT_VERSION}/users/${userId}/`;
  return {
    prefix,
    account: `${prefix}account`,
    catalog: `${prefix}catalog`,
    getUnsyncedKey: (recordId: string) => `${prefix}unsynced/${recordId}`,
  };
};

export const getProjectKeys = (userId: string, projectId: string) => {
  const prefix = `${getUserKeys(userId).prefix}projects/${projectId}/`;
  return {
    prefix,
    manifest: `${prefix}manifest`,
    logState: `${prefix}logState`,
    getRowKey: ({table, id}: RowRef) => `${prefix}rows/${table}/${id}`,
    getTableIndexKey: (table: ChildTableName) => `${prefix}index/${table}`,
    getDayIndexKey: (dayId: string) => `${prefix}index/takes/${dayId}`,
    getQueueKey: (sequence: number) => `${prefix}queue/${sequence}`,
  };
};

export type UserKeys = ReturnType<typeof getUserKeys>;
export type ProjectKeys = ReturnType<typeof getProjectKeys>;
