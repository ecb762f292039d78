import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {FC} from 'react';
import {useErrorBoundary} from 'react-error-boundary';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {messages} from './messages';
import {useNavigation} from './useNavigation';

export type ScreenExit = 'close' | 'projectsTab' | 'none';

interface ScreenErrorStateProps {
  exit: ScreenExit;
}

export const ScreenErrorState: FC<ScreenErrorStateProps> = ({exit}) => {
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  const {resetBoundary} = useErrorBoundary();
  return (
    <Screen>
      <EmptyState
        icon={TriangleAlert}
        title={formatMessage(messages.crashTitle)}
        message={formatMessage(messages.crashMessage)}>
        <Button label={formatMessage(messages.retry)} onPress={resetBoundary} />
        {exit === 'close' && (
          <Button
            label={formatMessage(messages.goBack)}
            variant="text"
            onPress={navigation.close}
          />
        )}
        {exit === 'projectsTab' && (
          <Button
            label={formatMessage(messages.goToProjects)}
            variant="text"
            onPress={() => navigation.selectTab('Projects')}
          />
        )}
      </EmptyState>
    </Screen>
  );
};
