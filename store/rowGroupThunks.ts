import type {RowGroup} from '../domain/rowGroups';
import {isLiveRow} from '../domain/rows';
import type {
  RowByTable,
  RowsById,
  RowWrite,
  UnstampedRow,
} from '../domain/rows';
import {selectRowsById} from './rowSelectors';
import {commitChanges} from './rowThunks';
import type {AppThunk} from './types';

/** The tables whose rows are grouped by a unique key. */
export type GroupedTable = 'cameras' | 'rolls' | 'days' | 'recipients';

/** TypeScript cannot pair a generic `table` with its `row` in an object literal. */
const WRITE_BUILDERS: {
  [Table in GroupedTable]: (row: RowByTable[Table]) => RowWrite;
} = {
  cameras: row => ({table: 'cameras', row}),
  rolls: row => ({table: 'rolls', row}),
  days: row => ({table: 'days', row}),
  recipients: row => ({table: 'recipients', row}),
};

/**
 * Writes `patch` to every row of `group`, tombstones included: a row left with
 * the previous key would split off, with the takes that refer to it.
 */
export const patchGroup = <Table extends GroupedTable>(
  table: Table,
  group: RowGroup<RowByTable[Table]>,
  patch: Partial<UnstampedRow<RowByTable[Table]>>,
): RowWrite[] =>
  group.rows.map(row => WRITE_BUILDERS[table]({...row, ...patch}));

/** Like `patchGroup`, and restores a group that was deleted during the edit. */
export const editGroup = <Table extends GroupedTable>(
  table: Table,
  group: RowGroup<RowByTable[Table]>,
  patch: Partial<UnstampedRow<RowByTable[Table]>>,
): RowWrite[] =>
  patchGroup(
    table,
    {
      ...group,
      rows: group.rows.map(row =>
        row === group.row ? {...row, deletedAt: null} : row,
      ),
    },
    patch,
  );

const setDeletedAt =
  <Table extends GroupedTable>(
    projectId: string,
    table: Table,
    rowIds: readonly string[],
    deletedAt: number | null,
  ): AppThunk<Promise<void>> =>
  dispatch =>
    dispatch(
      commitChanges(projectId, state => {
        const rowsById: RowsById<RowByTable[Table]> = selectRowsById(
          state,
          projectId,
          table,
        );
        const rows = rowIds
          .flatMap(id => rowsById[id] ?? [])
          .map(row => WRITE_BUILDERS[table]({...row, deletedAt}));
        return {rows};
      }),
    );

/**
 * Tombstones the live rows of `group` and leaves the takes that refer to them.
 * Resolves to a function that undoes the deletion.
 */
export const deleteGroup =
  <Table extends GroupedTable>(
    table: Table,
    group: RowGroup<RowByTable[Table]>,
  ): AppThunk<Promise<() => Promise<void>>> =>
  async dispatch => {
    const {projectId} = group.row;
    const rowIds = group.rows.filter(isLiveRow).map(({id}) => id);
    await dispatch(setDeletedAt(projectId, table, rowIds, Date.now()));
    return () => dispatch(setDeletedAt(projectId, table, rowIds, null));
  };
