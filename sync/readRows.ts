import {CHILD_TABLES, isLiveRow} from '../domain/rows';
import type {Project, TableRow, Take} from '../domain/rows';
import {createYielder} from '../helpers/yieldToEventLoop';
import {readIndexes} from './indexes';
import type {RowStore} from './RowStore';
import {getProjectKeys} from './storageKeys';
import type {RowRef} from './storageKeys';
import {getVisibleRow} from './storedRow';
import type {StoredRow} from './storedRow';
import {decryptOrSkip, readText} from './UserStorage';
import type {UserStorage} from './UserStorage';

export interface ReadResult {
  rows: TableRow[];
  unreadableRows: RowRef[];
}

/** Takes load by day, and a logo only when `MediaStore` lacks it. */
const EAGER_TABLES = CHILD_TABLES.filter(
  table => table !== 'takes' && table !== 'logoFiles',
);

export const readRows = async (
  userStorage: UserStorage,
  projectId: string,
  refs: readonly RowRef[],
): Promise<ReadResult> => {
  const {getRowKey} = getProjectKeys(userStorage.userId, projectId);
  const values = await userStorage.storage.getMany(refs.map(getRowKey));
  const result: ReadResult = {rows: [], unreadableRows: []};
  const yieldIfDue = createYielder();
  for (const ref of refs) {
    const stored = decryptOrSkip<StoredRow>(
      userStorage,
      values[getRowKey(ref)],
    );
    const visibleRow = stored && getVisibleRow(stored);
    if (visibleRow) {
      result.rows.push(visibleRow);
    } else if (!stored) {
      result.unreadableRows.push(ref);
    }
    await yieldIfDue();
  }
  return result;
};

export const readProject = async (
  userStorage: UserStorage,
  projectId: string,
): Promise<Project | null> => {
  const {rows} = await readRows(userStorage, projectId, [
    {table: 'projects', id: projectId},
  ]);
  return rows[0]?.table === 'projects' ? rows[0].row : null;
};

/** Lists the project row and every table but takes and logos. */
export const listProjectRefs = async (
  userStorage: UserStorage,
  projectId: string,
): Promise<RowRef[]> => {
  const {getTableIndexKey} = getProjectKeys(userStorage.userId, projectId);
  const indexes = await readIndexes(
    userStorage,
    projectId,
    EAGER_TABLES.map(getTableIndexKey),
  );
  const refs = EAGER_TABLES.flatMap(table =>
    (indexes.get(getTableIndexKey(table)) ?? []).map(id => ({table, id})),
  );
  return [{table: 'projects', id: projectId}, ...refs];
};

export const readProjectRows = async (
  userStorage: UserStorage,
  projectId: string,
): Promise<ReadResult> =>
  readRows(
    userStorage,
    projectId,
    await listProjectRefs(userStorage, projectId),
  );

export const readLogState = async (
  userStorage: UserStorage,
  projectId: string,
): Promise<unknown> => {
  const {storage, userId} = userStorage;
  const key = getProjectKeys(userId, projectId).logState;
  return decryptOrSkip(userStorage, await readText(storage, key));
};

/**
 * Reads one day's live takes without blocking transactions. `onRead` is called
 * synchronously with takes that include every commit emitted so far.
 */
export const readDayTakes = async (
  rowStore: RowStore,
  projectId: string,
  dayId: string,
  onRead: (takes: Take[], unreadableRows: RowRef[]) => void,
): Promise<void> => {
  const {userStorage} = rowStore;
  const changedRows = new Map<string, TableRow | null>();
  const unsubscribe = rowStore.subscribe(event => {
    if (event.type === 'committed' && event.commit.projectId === projectId) {
      for (const {id, current} of event.commit.changes) {
        changedRows.set(id, current);
      }
    }
  });
  try {
    const keys = getProjectKeys(userStorage.userId, projectId);
    const indexKey = keys.getDayIndexKey(dayId);
    const indexes = await readIndexes(userStorage, projectId, [indexKey]);
    const {rows, unreadableRows} = await readRows(
      userStorage,
      projectId,
      (indexes.get(indexKey) ?? []).map(id => ({table: 'takes', id})),
    );
    const takes = [
      ...rows.filter(({row}) => !changedRows.has(row.id)),
      ...changedRows.values(),
    ].flatMap(tableRow => (tableRow?.table === 'takes' ? [tableRow.row] : []));
    onRead(
      takes.filter(take => take.dayId === dayId && isLiveRow(take)),
      unreadableRows.filter(({id}) => !changedRows.has(id)),
    );
  } finally {
    unsubscribe();
  }
};
