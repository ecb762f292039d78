import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {Screen} from '../../components/Screen';
import type {RouteParams} from '../../services/RouteParams';
import {useAppSelector} from '../../store/hooks';
import {selectProject, selectProjectRole} from '../../store/rowSelectors';
import {MissingProject} from '../project-parts/MissingProject';
import {ReadOnlyBanner} from '../project-parts/ReadOnlyBanner';
import {LeaveProjectButton} from '../sharing/LeaveProjectButton';
import {useNavigation} from '../shell/useNavigation';
import {useTopBar} from '../shell/useTopBar';
import {TakeLoadProgress} from '../sync-status/TakeLoadProgress';
import {DeleteProjectButton} from './DeleteProjectButton';
import {messages} from './messages';
import {PositionCard} from './PositionCard';
import {ProjectLinks} from './ProjectLinks';
import {TakeChartCard} from './TakeChartCard';

export const ProjectHome: FC<RouteParams['ProjectHome']> = ({projectId}) => {
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  const project = useAppSelector(state => selectProject(state, projectId));
  const role = useAppSelector(state => selectProjectRole(state, projectId));
  const isOwner = role === 'owner';
  useTopBar({
    title: project?.name,
    action: project && {
      label: formatMessage(isOwner ? messages.edit : messages.details),
      onPress: () => navigation.push('ProjectEditor', {projectId}),
    },
  });

  if (!project) {
    return <MissingProject />;
  }
  return (
    <Screen>
      {role === 'reader' && <ReadOnlyBanner />}
      <PositionCard projectId={projectId} />
      <TakeLoadProgress projectId={projectId} />
      <TakeChartCard projectId={projectId} />
      <ProjectLinks project={project} isOwner={isOwner} />
      {isOwner ? (
        <DeleteProjectButton project={project} />
      ) : (
        <LeaveProjectButton projectId={projectId} />
      )}
    </Screen>
  );
};
