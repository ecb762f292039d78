import CloudOff from 'lucide-react-native/icons/cloud-off';
import type {FC, ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {Banner} from '../../components/Banner';
import {EmptyState} from '../../components/EmptyState';
import {LoadingState} from '../../components/LoadingState';
import {useAppSelector} from '../../store/hooks';
import {selectOverallSyncStatus} from '../../store/syncStatus';
import {messages} from './messages';

interface NoProjectsStateProps {
  /** The buttons of the empty state. */
  children: ReactNode;
}

/** Only the server knows whether an account with no local project has none. */
export const NoProjectsState: FC<NoProjectsStateProps> = ({children}) => {
  const {formatMessage} = useIntl();
  const phase = useAppSelector(state => selectOverallSyncStatus(state).phase);

  if (phase === 'connecting' || phase === 'downloading') {
    return <LoadingState label={formatMessage(messages.searching)} />;
  }
  return (
    <>
      {['offline', 'failed', 'signedOut'].includes(phase) && (
        <Banner icon={CloudOff} message={formatMessage(messages.notSynced)} />
      )}
      <EmptyState
        title={formatMessage(messages.emptyTitle)}
        message={formatMessage(messages.emptyMessage)}>
        {children}
      </EmptyState>
    </>
  );
};
