import chunk from 'lodash/chunk';
import {CHILD_TABLES} from '../domain/rows';
import type {TableName} from '../domain/rows';
import {createYielder} from '../helpers/yieldToEventLoop';
import {getProjectKeys} from './storageKeys';
import type {RowRef} from './storageKeys';
import type {StoredRow} from './storedRow';
import {decryptOrSkip, listKeySuffixes} from './UserStorage';
import type {UserStorage} from './UserStorage';

const ROWS_PER_READ = 500;

export interface ScannedRow {
  ref: RowRef;
  stored: StoredRow;
}

/**
 * Reads the rows of `tables` by listing their keys, with no index. It is slow,
 * and serves to rebuild a corrupt index, queue or manifest.
 */
export const scanRows = async (
  userStorage: UserStorage,
  projectId: string,
  tables: readonly TableName[] = ['projects', ...CHILD_TABLES],
): Promise<ScannedRow[]> => {
  const {storage, userId} = userStorage;
  const {getRowKey, getRowPrefix} = getProjectKeys(userId, projectId);
  const allKeys = await storage.getAllKeys();
  const allRefs = tables.flatMap(table =>
    listKeySuffixes(allKeys, getRowPrefix(table)).map(id => ({table, id})),
  );
  const rows: ScannedRow[] = [];
  const yieldIfDue = createYielder();
  for (const refs of chunk(allRefs, ROWS_PER_READ)) {
    const values = await storage.getMany(refs.map(getRowKey));
    for (const ref of refs) {
      const ciphertext = values[getRowKey(ref)];
      const stored = decryptOrSkip<StoredRow>(userStorage, ciphertext);
      if (stored) {
        rows.push({ref, stored});
      }
      await yieldIfDue();
    }
  }
  return rows;
};
