import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {useCallback} from 'react';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {LoadingState} from '../../components/LoadingState';
import {useAppStore} from '../../store/hooks';
import {selectMissingLogDayIds} from '../../store/logSelectors';
import {loadProjectTakes} from '../../store/rowThunks';
import {useServerData} from '../shell/useServerData';
import {messages} from './messages';

interface DayLoadingStateProps {
  projectId: string;
}

/** Loads the takes that Log needs ahead of the other days, and offers a retry. */
export const DayLoadingState: FC<DayLoadingStateProps> = ({projectId}) => {
  const {formatMessage} = useIntl();
  const store = useAppStore();
  const [{status}, retry] = useServerData(
    useCallback(() => {
      const dayIds = selectMissingLogDayIds(store.getState(), projectId);
      return store.dispatch(loadProjectTakes(projectId, dayIds));
    }, [projectId, store]),
  );
  return status === 'failed' ? (
    <EmptyState
      icon={CircleAlert}
      title={formatMessage(messages.loadFailedTitle)}
      message={formatMessage(messages.loadFailedMessage)}>
      <Button label={formatMessage(messages.retry)} onPress={retry} />
    </EmptyState>
  ) : (
    <LoadingState label={formatMessage(messages.loadingDay)} />
  );
};
