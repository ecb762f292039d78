import {CHILD_TABLES, isLiveRow} from '../domain/rows';
import type {TableRow} from '../domain/rows';
import {scanRows} from './scanRows';
import {getProjectKeys} from './storageKeys';
import type {ProjectKeys} from './storageKeys';
import {getVisibleRow} from './storedRow';
import {isStringList, parseOrSkip} from './UserStorage';
import type {UserStorage} from './UserStorage';

/** A live take is indexed under its day and any other row under its table. */
export const getIndexKey = (
  keys: ProjectKeys,
  tableRow: TableRow | null,
): string | null => {
  if (tableRow === null || tableRow.table === 'projects') {
    return null;
  }
  if (tableRow.table !== 'takes') {
    return keys.getTableIndexKey(tableRow.table);
  }
  return isLiveRow(tableRow.row)
    ? keys.getDayIndexKey(tableRow.row.dayId)
    : null;
};

const rebuildIndex = async (
  userStorage: UserStorage,
  projectId: string,
  indexKey: string,
): Promise<string[]> => {
  const keys = getProjectKeys(userStorage.userId, projectId);
  const table =
    CHILD_TABLES.find(name => keys.getTableIndexKey(name) === indexKey) ??
    'takes';
  const rows = await scanRows(userStorage, projectId, [table]);
  return rows
    .filter(({stored}) => getIndexKey(keys, getVisibleRow(stored)) === indexKey)
    .map(({ref}) => ref.id);
};

/**
 * Returns the row ids of each of `indexKeys`. A corrupt index is derived from
 * the rows, until the next transaction that changes it stores it again.
 */
export const readIndexes = async (
  userStorage: UserStorage,
  projectId: string,
  indexKeys: string[],
): Promise<Map<string, string[]>> => {
  const values = await userStorage.storage.getMany(indexKeys);
  const indexes = new Map<string, string[]>();
  for (const key of indexKeys) {
    indexes.set(
      key,
      parseOrSkip(userStorage, values[key] ?? '[]', isStringList) ??
        (await rebuildIndex(userStorage, projectId, key)),
    );
  }
  return indexes;
};
