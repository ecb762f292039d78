import type {FC} from 'react';
import {Icon} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import type {SyncDescription} from './describeSyncStatus';

interface SyncSummaryProps {
  description: SyncDescription;
}

export const SyncSummary: FC<SyncSummaryProps> = ({description}) => (
  <ListRow
    leading={<Icon glyph={description.glyph} color={description.color} />}
    title={description.label}
    subtitle={description.explanation}
  />
);
