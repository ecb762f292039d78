import {useState} from 'react';
import type {FC} from 'react';
import {useAppStore} from '../../store/hooks';
import {selectProjectTables} from '../../store/rowSelectors';
import {AddLensesSheet} from './AddLensesSheet';
import {CopyLibrarySheet} from './CopyLibrarySheet';
import {CrewFormSheet} from './CrewFormSheet';
import {LensFormSheet} from './LensFormSheet';
import type {LibrarySheet} from './LibrarySheet';
import {NameFormSheet} from './NameFormSheet';

interface LibrarySheetsProps {
  projectId: string;
  sheet: LibrarySheet;
  onChange: (sheet: LibrarySheet | null) => void;
}

export const LibrarySheets: FC<LibrarySheetsProps> = ({
  projectId,
  sheet,
  onChange,
}) => {
  const store = useAppStore();
  // A form compares its values with the row as it was when the sheet opened.
  const [tables] = useState(() =>
    selectProjectTables(store.getState(), projectId),
  );
  const props = {projectId, onClose: () => onChange(null)};

  if (sheet.type === 'addLenses') {
    return <AddLensesSheet {...props} onSheetChange={onChange} />;
  }
  if (sheet.type === 'copy') {
    return <CopyLibrarySheet {...props} />;
  }
  const {table, rowId} = sheet;
  const findRow = <Row,>(rowsById: Record<string, Row>): Row | null =>
    rowId === null ? null : (rowsById[rowId] ?? null);
  switch (table) {
    case 'lenses':
      return (
        <LensFormSheet
          {...props}
          lens={findRow(tables.lenses)}
          onSaved={props.onClose}
        />
      );
    case 'crew':
      return <CrewFormSheet {...props} member={findRow(tables.crew)} />;
    default:
      return (
        <NameFormSheet {...props} table={table} row={findRow(tables[table])} />
      );
  }
};
