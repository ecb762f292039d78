import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {FC, ReactNode} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {useAppSelector, useServices} from '../../store/hooks';
import {selectOpenProjectId} from '../../store/session';
import {messages} from './messages';
import {useNavigation} from './useNavigation';

export type ScreenExit = 'close' | 'projectsTab' | 'none';

interface ScreenErrorBoundaryProps {
  /** The way back that the error state offers. */
  exit: ScreenExit;
  children: ReactNode;
}

export const ScreenErrorBoundary: FC<ScreenErrorBoundaryProps> = ({
  exit,
  children,
}) => {
  const {formatMessage} = useIntl();
  const {crashReporter} = useServices();
  const navigation = useNavigation();
  const openProjectId = useAppSelector(selectOpenProjectId);
  return (
    <ErrorBoundary
      resetKeys={[openProjectId]}
      onError={error => crashReporter.reportError(error)}
      fallbackRender={({resetErrorBoundary}) => (
        <Screen>
          <EmptyState
            icon={TriangleAlert}
            title={formatMessage(messages.crashTitle)}
            message={formatMessage(messages.crashMessage)}>
            <Button
              label={formatMessage(messages.retry)}
              onPress={() => resetErrorBoundary()}
            />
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
      )}>
      {children}
    </ErrorBoundary>
  );
};
