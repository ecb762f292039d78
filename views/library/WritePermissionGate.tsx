import Lock from 'lucide-react-native/icons/lock';
import type {FC, ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {useAppSelector} from '../../store/hooks';
import {selectCanWrite, selectProject} from '../../store/rowSelectors';
import {MissingProject} from '../project-parts/MissingProject';
import {messages} from './messages';

interface WritePermissionGateProps {
  projectId: string;
  children: ReactNode;
}

/** Replaces a form when write permission is withdrawn while it is open. */
export const WritePermissionGate: FC<WritePermissionGateProps> = ({
  projectId,
  children,
}) => {
  const {formatMessage} = useIntl();
  const project = useAppSelector(state => selectProject(state, projectId));
  const canWrite = useAppSelector(state => selectCanWrite(state, projectId));
  if (!project) {
    return <MissingProject />;
  }
  return canWrite ? (
    children
  ) : (
    <Screen>
      <EmptyState
        icon={Lock}
        title={formatMessage(messages.lockedTitle)}
        message={formatMessage(messages.lockedMessage)}
      />
    </Screen>
  );
};
