import Aperture from 'lucide-react-native/icons/aperture';
import Blend from 'lucide-react-native/icons/blend';
import Palette from 'lucide-react-native/icons/palette';
import Users from 'lucide-react-native/icons/users';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import type {LibraryTable} from '../../domain/library';
import {messages} from './messages';

const ICONS = {lenses: Aperture, filters: Blend, luts: Palette, crew: Users};

interface EmptyTableProps {
  table: LibraryTable;
  /** Absent for a reader. */
  onCopyPress?: () => void;
}

export const EmptyTable: FC<EmptyTableProps> = ({table, onCopyPress}) => {
  const {formatMessage} = useIntl();
  return (
    <EmptyState
      icon={ICONS[table]}
      title={formatMessage(messages[`${table}EmptyTitle`])}
      message={formatMessage(
        onCopyPress
          ? messages[`${table}EmptyMessage`]
          : messages.readOnlyEmptyMessage,
      )}>
      {onCopyPress && (
        <Button
          label={formatMessage(messages.copyLibrary)}
          variant="text"
          onPress={onCopyPress}
        />
      )}
    </EmptyState>
  );
};
