import {CHILD_TABLES} from '../../domain/rows';
import type {RowByTable, TableName, TableRow} from '../../domain/rows';

/** Rows grouped by table, the input of every seeding helper. */
export type RowSet = {[Table in TableName]?: readonly RowByTable[Table][]};

const listTableRows = <Table extends TableName>(
  rowSet: RowSet,
  table: Table,
): TableRow<Table>[] => {
  const rows: readonly RowByTable[Table][] = rowSet[table] ?? [];
  return rows.map(row => ({table, row}));
};

/** Flattens `rowSet`, with the projects first. */
export const listRows = (rowSet: RowSet): TableRow[] =>
  (['projects', ...CHILD_TABLES] as const).flatMap(table =>
    listTableRows(rowSet, table),
  );
