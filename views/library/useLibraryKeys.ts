import {useMemo} from 'react';
import type {LibraryTable} from '../../domain/library';
import type {RowByTable} from '../../domain/rows';
import {useAppSelector} from '../../store/hooks';
import {selectLiveRows} from '../../store/rowSelectors';

/** The keys of the live rows of `table`, without the row being edited. */
export const useLibraryKeys = <Table extends LibraryTable>(
  projectId: string,
  table: Table,
  getKey: (row: RowByTable[Table]) => string,
  editedRowId?: string,
): Set<string> => {
  const rows = useAppSelector(state => selectLiveRows(state, projectId, table));
  return useMemo(
    () => new Set(rows.filter(({id}) => id !== editedRowId).map(getKey)),
    [rows, getKey, editedRowId],
  );
};
