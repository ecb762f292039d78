import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {Card} from '../../components/Card';
import {ListCard} from '../../components/ListCard';
import {LoadingState} from '../../components/LoadingState';
import {Section} from '../../components/Section';
import type {Project} from '../../domain/rows';
import {useAppSelector, useServices} from '../../store/hooks';
import {selectIsOnline} from '../../store/syncStatus';
import {ConfirmedActionButton} from '../shell/ConfirmedActionButton';
import {useNotice} from '../shell/useNotice';
import {messages, reasonMessages} from './messages';
import {ParticipantItem} from './ParticipantItem';
import {useParticipants} from './useParticipants';

interface ParticipantListProps {
  project: Project;
}

export const ParticipantList: FC<ParticipantListProps> = ({project}) => {
  const {formatMessage} = useIntl();
  const {serverFunctions} = useServices();
  const {showSuccess} = useNotice();
  const isOnline = useAppSelector(selectIsOnline);
  const [participants, retry] = useParticipants(project.id);

  const stopSharing = async (): Promise<void> => {
    await serverFunctions.callFunction('stopSharing', {projectId: project.id});
    showSuccess(formatMessage(messages.stopped));
  };

  if (participants.status === 'loading') {
    return isOnline && <LoadingState label={formatMessage(messages.loading)} />;
  }
  if (participants.status === 'failed') {
    return (
      <Banner
        tone="error"
        message={formatMessage(messages.loadFailed)}
        action={{label: formatMessage(messages.retry), onPress: retry}}
      />
    );
  }
  if (participants.data.length === 0) {
    return (
      <Section title={formatMessage(messages.participants)}>
        <Card>
          <AppText color="textSecondary">
            {formatMessage(messages.noParticipants)}
          </AppText>
        </Card>
      </Section>
    );
  }
  return (
    <>
      <Section title={formatMessage(messages.participants)}>
        <ListCard>
          {participants.data.map(participant => (
            <ParticipantItem key={participant.id} participant={participant} />
          ))}
        </ListCard>
      </Section>
      <ConfirmedActionButton
        label={formatMessage(messages.stopSharing)}
        confirmTitle={formatMessage(messages.stopTitle, {
          projectName: project.name,
        })}
        confirmMessage={formatMessage(messages.stopMessage)}
        reasonMessages={reasonMessages}
        action={stopSharing}
      />
    </>
  );
};
