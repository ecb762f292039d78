import CloudOff from 'lucide-react-native/icons/cloud-off';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {getFailureMessage} from './getFailureMessage';
import {messages} from './messages';

interface FailureStateProps {
  title: string;
  error: unknown;
  onRetry: () => void;
}

/** A request to the server failed and the screen has nothing else to show. */
export const FailureState: FC<FailureStateProps> = ({
  title,
  error,
  onRetry,
}) => {
  const {formatMessage} = useIntl();
  return (
    <EmptyState
      icon={CloudOff}
      title={title}
      message={formatMessage(getFailureMessage(error))}>
      <Button label={formatMessage(messages.retry)} onPress={onRetry} />
    </EmptyState>
  );
};
