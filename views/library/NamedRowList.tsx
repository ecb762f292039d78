import type {FC} from 'react';
import {ListCard} from '../../components/ListCard';
import {ListRow} from '../../components/ListRow';
import {sortByName} from '../../domain/library';
import type {LibraryTable} from '../../domain/library';
import type {NamedRow} from '../../domain/rows';
import {useAppSelector} from '../../store/hooks';
import {selectLiveRows} from '../../store/rowSelectors';

interface NamedRowListProps {
  projectId: string;
  table: Exclude<LibraryTable, 'lenses'>;
  onRowPress?: (rowId: string) => void;
}

export const NamedRowList: FC<NamedRowListProps> = ({
  projectId,
  table,
  onRowPress,
}) => {
  const rows: (NamedRow & {role?: string})[] = useAppSelector(state =>
    selectLiveRows(state, projectId, table),
  );
  return (
    <ListCard>
      {sortByName(rows).map(({id, name, role}) => (
        <ListRow
          key={id}
          title={name}
          value={role}
          onPress={onRowPress && (() => onRowPress(id))}
        />
      ))}
    </ListCard>
  );
};
