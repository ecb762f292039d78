import sortBy from 'lodash/sortBy';
import Plus from 'lucide-react-native/icons/plus';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {Screen} from '../../components/Screen';
import {TabHeader} from '../../components/TabHeader';
import type {RouteParams} from '../../services/RouteParams';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectProjects} from '../../store/rowSelectors';
import {openProject} from '../../store/sessionThunks';
import {useBusyAction} from '../shell/useBusyAction';
import {useNavigation} from '../shell/useNavigation';
import {messages} from './messages';
import {NoProjectsState} from './NoProjectsState';
import {ProjectCard} from './ProjectCard';

export const Projects: FC<RouteParams['Projects']> = () => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [, runExclusively] = useBusyAction();
  const projects = useAppSelector(selectProjects);

  const openEditor = (): Promise<void> =>
    navigation.push('ProjectEditor', {projectId: null});

  const openHome = async (projectId: string): Promise<void> => {
    await dispatch(openProject(projectId));
    await navigation.push('ProjectHome', {projectId});
  };

  const inviteButton = (
    <Button
      label={formatMessage(messages.inviteLink)}
      variant="text"
      onPress={() => navigation.showModal('AcceptInvite', {})}
    />
  );

  return (
    <Screen
      header={
        <TabHeader title={formatMessage(messages.title)}>
          <Button
            label={formatMessage(messages.new)}
            icon={Plus}
            variant="tinted"
            size="compact"
            onPress={openEditor}
          />
        </TabHeader>
      }>
      {projects.length === 0 ? (
        <NoProjectsState>
          <Button
            label={formatMessage(messages.newProject)}
            onPress={openEditor}
          />
          {inviteButton}
        </NoProjectsState>
      ) : (
        <>
          {sortBy(projects, ({name}) => name.toLowerCase()).map(project => (
            <ProjectCard
              key={project.id}
              project={project}
              onPress={() => runExclusively(() => openHome(project.id))}
            />
          ))}
          {inviteButton}
        </>
      )}
    </Screen>
  );
};
