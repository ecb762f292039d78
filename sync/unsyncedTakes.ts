import chunk from 'lodash/chunk';
import difference from 'lodash/difference';
import isEqual from 'lodash/isEqual';
import {v4 as generateUuid} from 'uuid';
import {isLiveRow} from '../domain/rows';
import type {TableRow, Take} from '../domain/rows';
import type {ProjectTransaction} from './ProjectTransaction';
import {readProjectRows} from './readRows';
import type {RowStore} from './RowStore';
import {getUserKeys} from './storageKeys';
import type {RowRef} from './storageKeys';
import type {DataRemoval} from './SyncContext';
import {decryptOrSkip} from './UserStorage';
import type {UserStorage} from './UserStorage';

/** Keeps a record under the 2 MB value limit, with the longest notes. */
const TAKES_PER_RECORD = 200;

/** Takes that can no longer reach the server, with all that their CSV needs. */
export interface UnsyncedRecord {
  id: string;
  projectId: string;
  reason: DataRemoval['reason'];
  keptAt: number;
  takes: Take[];
  /** The project row and the rows that `takes` refer to. */
  relatedRows: TableRow[];
}

export interface KeptTakes {
  removal: DataRemoval;
  recordIds: string[];
}

const filterRelatedRows = (rows: TableRow[], takes: Take[]): TableRow[] => {
  const relatedIds = new Set(
    takes.flatMap(take => [
      take.dayId,
      take.cameraId,
      take.rollId,
      take.lensId,
      take.lutId,
      ...take.filterIds,
    ]),
  );
  return rows.filter(
    ({table, row}) =>
      table === 'projects' || table === 'crew' || relatedIds.has(row.id),
  );
};

/**
 * Adds records of the pending takes among `refs` to `transaction`. The caller
 * lists `recordIds` in the catalog in the same write.
 */
export const keepUnsyncedTakes = async (
  userStorage: UserStorage,
  transaction: ProjectTransaction,
  refs: readonly RowRef[],
  reason: DataRemoval['reason'],
): Promise<KeptTakes> => {
  const {projectId} = transaction;
  await transaction.loadRows(refs);
  const pendingTakes = refs.flatMap(ref => {
    const {pending, server} = transaction.getRow(ref);
    return pending?.table === 'takes' &&
      isLiveRow(pending.row) &&
      !isEqual(pending, server)
      ? [pending.row]
      : [];
  });
  const {rows} = await readProjectRows(userStorage, projectId);
  const {getUnsyncedKey} = getUserKeys(userStorage.userId);
  const records = chunk(pendingTakes, TAKES_PER_RECORD).map(
    (takes): UnsyncedRecord => ({
      id: generateUuid(),
      projectId,
      reason,
      keptAt: Date.now(),
      takes,
      relatedRows: filterRelatedRows(rows, takes),
    }),
  );
  for (const record of records) {
    transaction.entries[getUnsyncedKey(record.id)] =
      userStorage.cipher.encrypt(record);
  }
  const projectName = rows.find(row => row.table === 'projects')?.row.name;
  return {
    removal: {
      reason,
      projectId,
      projectName: projectName ?? '',
      keptTakeCount: pendingTakes.length,
    },
    recordIds: records.map(({id}) => id),
  };
};

export const readUnsyncedRecords = async (
  userStorage: UserStorage,
  recordIds: readonly string[],
): Promise<UnsyncedRecord[]> => {
  const keys = recordIds.map(getUserKeys(userStorage.userId).getUnsyncedKey);
  const values = await userStorage.storage.getMany(keys);
  return keys.flatMap(
    key => decryptOrSkip<UnsyncedRecord>(userStorage, values[key]) ?? [],
  );
};

export const removeUnsyncedRecords = async (
  rowStore: RowStore,
  recordIds: readonly string[],
): Promise<void> => {
  const {storage, userId} = rowStore.userStorage;
  await rowStore.updateCatalog(catalog => ({
    ...catalog,
    unsyncedRecordIds: difference(catalog.unsyncedRecordIds, recordIds),
  }));
  await storage.removeMany(recordIds.map(getUserKeys(userId).getUnsyncedKey));
};
