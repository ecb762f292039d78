import Aperture from 'lucide-react-native/icons/aperture';
import Calendar from 'lucide-react-native/icons/calendar';
import Film from 'lucide-react-native/icons/film';
import List from 'lucide-react-native/icons/list';
import Mail from 'lucide-react-native/icons/mail';
import Users from 'lucide-react-native/icons/users';
import Video from 'lucide-react-native/icons/video';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {ListCard} from '../../components/ListCard';
import {ListRow} from '../../components/ListRow';
import type {Project} from '../../domain/rows';
import {selectRecipients} from '../../store/distribution';
import {useAppSelector} from '../../store/hooks';
import {
  selectCameraGroups,
  selectDayGroups,
  selectLiveRows,
  selectRollGroups,
  selectTakeLoadProgress,
} from '../../store/rowSelectors';
import {useNavigation} from '../shell/useNavigation';
import {useVisibleSelector} from '../shell/useVisibleSelector';
import {messages} from './messages';

const MAX_LISTED_LETTERS = 5;

interface ProjectLinksProps {
  project: Project;
  isOwner: boolean;
}

/** The project's sub-screens, each with a summary of what it holds. */
export const ProjectLinks: FC<ProjectLinksProps> = ({project, isOwner}) => {
  const {formatMessage, formatNumber} = useIntl();
  const {push} = useNavigation();
  const projectId = project.id;
  const cameras = useAppSelector(
    state => selectCameraGroups(state, projectId).live,
  );
  const rolls = useAppSelector(
    state => selectRollGroups(state, projectId).live,
  );
  const days = useAppSelector(state => selectDayGroups(state, projectId).live);
  const lenses = useAppSelector(state =>
    selectLiveRows(state, projectId, 'lenses'),
  );
  const recipients = useAppSelector(state =>
    selectRecipients(state, projectId),
  );
  const takeCount = useVisibleSelector(
    state => selectTakeLoadProgress(state, projectId).totalCount,
  );

  const none = formatMessage(messages.none);
  const cameraSummary =
    cameras.length > MAX_LISTED_LETTERS
      ? formatMessage(messages.cameraCount, {count: cameras.length})
      : cameras.map(({row}) => row.letter).join(', ');
  const rollSummary = formatMessage(messages.openRollCount, {
    count: rolls.filter(({row}) => row.status === 'open').length,
  });

  return (
    <>
      <ListCard>
        <ListRow
          icon={Video}
          title={formatMessage(messages.cameras)}
          value={cameras.length > 0 ? cameraSummary : none}
          onPress={() => push('Cameras', {projectId})}
        />
        <ListRow
          icon={Film}
          title={formatMessage(messages.rolls)}
          value={rolls.length > 0 ? rollSummary : none}
          onPress={() => push('Rolls', {projectId})}
        />
        <ListRow
          icon={Calendar}
          title={formatMessage(messages.days)}
          value={days.length > 0 ? formatNumber(days.length) : none}
          onPress={() => push('Days', {projectId})}
        />
        <ListRow
          icon={List}
          title={formatMessage(messages.takes)}
          value={takeCount > 0 ? formatNumber(takeCount) : none}
          onPress={() => push('Takes', {projectId})}
        />
        <ListRow
          icon={Aperture}
          title={formatMessage(messages.library)}
          value={formatMessage(messages.lensCount, {count: lenses.length})}
          onPress={() => push('Library', {projectId})}
        />
      </ListCard>
      <ListCard>
        <ListRow
          icon={Mail}
          title={formatMessage(messages.distribution)}
          value={formatMessage(messages.recipientCount, {
            count: recipients.length,
          })}
          onPress={() => push('Distribution', {projectId})}
        />
        {isOwner && (
          <ListRow
            icon={Users}
            title={formatMessage(messages.sharing)}
            value={formatMessage(messages.peopleCount, {
              count: project.memberIds.length + 1,
            })}
            onPress={() => push('Sharing', {projectId})}
          />
        )}
      </ListCard>
    </>
  );
};
