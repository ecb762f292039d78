import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {Banner} from '../../components/Banner';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import type {RouteParams} from '../../services/RouteParams';
import {useAppSelector} from '../../store/hooks';
import {selectProject, selectProjectRole} from '../../store/rowSelectors';
import {selectIsOnline} from '../../store/syncStatus';
import {GuideLink} from '../shell/GuideLink';
import {InviteForm} from './InviteForm';
import {messages} from './messages';
import {ParticipantList} from './ParticipantList';

export const Sharing: FC<RouteParams['Sharing']> = ({projectId}) => {
  const {formatMessage} = useIntl();
  const project = useAppSelector(state => selectProject(state, projectId));
  const role = useAppSelector(state => selectProjectRole(state, projectId));
  const isOnline = useAppSelector(selectIsOnline);
  const guideLink = (
    <GuideLink pageId="sharing" label={formatMessage(messages.guide)} />
  );

  if (!project || role !== 'owner') {
    return (
      <Screen>
        <EmptyState
          icon={Lock}
          title={formatMessage(messages.ownerOnlyTitle)}
          message={formatMessage(messages.ownerOnlyMessage)}>
          {guideLink}
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen>
      {!isOnline && (
        <Banner
          tone="warning"
          icon={CloudOff}
          message={formatMessage(messages.offline)}
        />
      )}
      <InviteForm projectId={projectId} />
      <ParticipantList project={project} />
      {guideLink}
    </Screen>
  );
};
