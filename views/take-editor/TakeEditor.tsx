import FileX from 'lucide-react-native/icons/file-x';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {LoadingState} from '../../components/LoadingState';
import {Screen} from '../../components/Screen';
import type {RouteParams} from '../../services/RouteParams';
import {useAppSelector} from '../../store/hooks';
import {selectTake, selectTakeLoadProgress} from '../../store/rowSelectors';
import {useNavigation} from '../shell/useNavigation';
import {useTopBar} from '../shell/useTopBar';
import {formatTakeLabel} from '../take-list/formatTakeLabel';
import {useAllTakesLoad} from '../takes/useAllTakesLoad';
import {messages} from './messages';
import {TakeForm} from './TakeForm';

export const TakeEditor: FC<RouteParams['TakeEditor']> = ({
  projectId,
  takeId,
}) => {
  const intl = useIntl();
  const {formatMessage} = intl;
  const navigation = useNavigation();
  const take = useAppSelector(state => selectTake(state, projectId, takeId));
  const isLoaded = useAppSelector(
    state => selectTakeLoadProgress(state, projectId).isComplete,
  );
  useAllTakesLoad(projectId);
  useTopBar({title: take && formatTakeLabel(intl, take)});

  if (take) {
    return <TakeForm take={take} />;
  }
  return (
    <Screen>
      {isLoaded ? (
        <EmptyState
          icon={FileX}
          title={formatMessage(messages.missingTitle)}
          message={formatMessage(messages.missingMessage)}>
          <Button
            label={formatMessage(messages.goBack)}
            onPress={navigation.close}
          />
        </EmptyState>
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
};
