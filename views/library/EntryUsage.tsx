import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {AppText} from '../../components/AppText';
import {useAppSelector} from '../../store/hooks';
import {selectReferenceCount} from '../../store/librarySelectors';
import type {LibraryRowKey} from '../../store/libraryThunks';
import {selectTakeLoadProgress} from '../../store/rowSelectors';
import {useAllTakesLoad} from '../takes/useAllTakesLoad';
import {messages} from './messages';

interface EntryUsageProps {
  projectId: string;
  rowKey: LibraryRowKey;
}

export const EntryUsage: FC<EntryUsageProps> = ({projectId, rowKey}) => {
  const {formatMessage} = useIntl();
  useAllTakesLoad(projectId);
  const isCrew = rowKey.table === 'crew';
  const count = useAppSelector(state =>
    isCrew || selectTakeLoadProgress(state, projectId).isComplete
      ? selectReferenceCount(state, projectId, rowKey)
      : null,
  );
  const usageMessage = isCrew ? messages.rollUsage : messages.takeUsage;
  return (
    <AppText variant="caption" color="textSecondary">
      {count === null
        ? formatMessage(messages.countingTakes)
        : formatMessage(usageMessage, {count})}
    </AppText>
  );
};
