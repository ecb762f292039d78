import {v4 as createUuid} from 'uuid';
import {getLibraryKey, LIBRARY_TABLES} from '../domain/library';
import type {LensValues, LibraryTable} from '../domain/library';
import type {BaseRow, RowByTable, RowWrite, UnstampedRow} from '../domain/rows';
import {selectLiveRows, selectRowsById} from './rowSelectors';
import {commitChanges} from './rowThunks';
import type {AppThunk, RootState} from './types';

export type LibraryWrite = RowWrite<LibraryTable>;

export interface LibraryRowKey {
  table: LibraryTable;
  id: string;
}

export interface LibraryAddition {
  /** For each write, the id of the new row or of the equal row that existed. */
  ids: string[];
  addedRows: LibraryRowKey[];
}

export const createLibraryRow = <Values extends object>(
  projectId: string,
  values: Values,
): Values & UnstampedRow<BaseRow> => ({
  ...values,
  id: createUuid(),
  projectId,
  deletedAt: null,
});

const selectTableWrites = <Table extends LibraryTable>(
  state: RootState,
  projectId: string,
  table: Table,
): RowWrite<Table>[] =>
  selectLiveRows(state, projectId, table).map(row => ({table, row}));

const selectLibraryWrites = (
  state: RootState,
  projectId: string,
): LibraryWrite[] =>
  LIBRARY_TABLES.flatMap(table => selectTableWrites(state, projectId, table));

/** Adds in one commit each of `writes` that the library does not have yet. */
export const addLibraryRows =
  (
    projectId: string,
    writes: LibraryWrite[],
  ): AppThunk<Promise<LibraryAddition>> =>
  async dispatch => {
    const ids: string[] = [];
    const rows: LibraryWrite[] = [];
    await dispatch(
      commitChanges(projectId, state => {
        const idsByKey = new Map(
          selectLibraryWrites(state, projectId).map(write => [
            getLibraryKey(write),
            write.row.id,
          ]),
        );
        for (const write of writes) {
          const key = getLibraryKey(write);
          const existingId = idsByKey.get(key);
          ids.push(existingId ?? write.row.id);
          if (existingId === undefined) {
            idsByKey.set(key, write.row.id);
            rows.push(write);
          }
        }
        return {rows};
      }),
    );
    return {ids, addedRows: rows.map(({table, row}) => ({table, id: row.id}))};
  };

export const addLenses = (
  projectId: string,
  lenses: LensValues[],
): AppThunk<Promise<LibraryAddition>> =>
  addLibraryRows(
    projectId,
    lenses.map(lens => ({
      table: 'lenses',
      row: createLibraryRow(projectId, lens),
    })),
  );

const copyWrite = <Table extends LibraryTable>(
  projectId: string,
  {table, row}: RowWrite<Table>,
): RowWrite<Table> => ({table, row: createLibraryRow(projectId, row)});

export const copyLibrary =
  (
    projectId: string,
    sourceProjectId: string,
  ): AppThunk<Promise<LibraryAddition>> =>
  (dispatch, getState) =>
    dispatch(
      addLibraryRows(
        projectId,
        selectLibraryWrites(getState(), sourceProjectId).map(write =>
          copyWrite(projectId, write),
        ),
      ),
    );

export type LibraryEdit<Table extends LibraryTable = LibraryTable> = {
  [Name in Table]: {table: Name; id: string; patch: Partial<RowByTable[Name]>};
}[Table];

const patchRow = <Table extends LibraryTable>(
  state: RootState,
  projectId: string,
  {table, id, patch}: LibraryEdit<Table>,
): RowWrite<Table> => {
  const row = selectRowsById(state, projectId, table)[id];
  if (!row) {
    throw new Error(`Row ${id} is not in ${table} of project ${projectId}`);
  }
  return {table, row: {...row, ...patch}};
};

/** Patches the rows as they are at commit time, so other fields stay current. */
export const editLibraryRows = (
  projectId: string,
  edits: LibraryEdit[],
): AppThunk<Promise<void>> =>
  commitChanges(projectId, state => ({
    rows: edits.map(edit => patchRow(state, projectId, edit)),
  }));

export const deleteLibraryRows = (
  projectId: string,
  rowKeys: LibraryRowKey[],
): AppThunk<Promise<void>> =>
  editLibraryRows(
    projectId,
    rowKeys.map(rowKey => ({...rowKey, patch: {deletedAt: Date.now()}})),
  );

export const restoreLibraryRow = (
  projectId: string,
  rowKey: LibraryRowKey,
): AppThunk<Promise<void>> =>
  editLibraryRows(projectId, [{...rowKey, patch: {deletedAt: null}}]);
