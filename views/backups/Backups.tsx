import uniqBy from 'lodash/uniqBy';
import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import {useCallback} from 'react';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {LoadingState} from '../../components/LoadingState';
import {Screen} from '../../components/Screen';
import {useAppSelector, useServices} from '../../store/hooks';
import {selectProjects} from '../../store/rowSelectors';
import {selectUser} from '../../store/session';
import {FailureState} from '../shell/FailureState';
import {GuideLink} from '../shell/GuideLink';
import {useNavigation} from '../shell/useNavigation';
import {useServerData} from '../shell/useServerData';
import {messages} from './messages';
import {ProjectBackups} from './ProjectBackups';

export const Backups: FC = () => {
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  const {serverFunctions} = useServices();
  const userId = useAppSelector(selectUser)?.id;
  const ownedProjects = useAppSelector(selectProjects).filter(
    ({ownerId}) => ownerId === userId,
  );
  const [result, reload] = useServerData(
    useCallback(
      () => serverFunctions.callFunction('listBackups', {}),
      [serverFunctions],
    ),
  );

  if (result.status !== 'loaded') {
    return (
      <Screen>
        {result.status === 'failed' ? (
          <FailureState
            title={formatMessage(messages.loadFailed)}
            error={result.error}
            onRetry={reload}
          />
        ) : (
          <LoadingState label={formatMessage(messages.loading)} />
        )}
      </Screen>
    );
  }

  const {backups} = result.data;
  const projects = uniqBy(
    [
      ...ownedProjects.map(({id, name}) => ({
        projectId: id,
        projectName: name,
        isProjectDeleted: false,
      })),
      ...backups,
    ],
    'projectId',
  );
  if (projects.length === 0) {
    return (
      <Screen>
        <EmptyState
          icon={DatabaseBackup}
          title={formatMessage(messages.emptyTitle)}
          message={formatMessage(messages.emptyMessage)}>
          <Button
            label={formatMessage(messages.goToProjects)}
            onPress={() => navigation.selectTab('Projects')}
          />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen>
      <AppText color="textSecondary">{formatMessage(messages.intro)}</AppText>
      {projects.map(({projectId, projectName, isProjectDeleted}) => (
        <ProjectBackups
          key={projectId}
          projectId={projectId}
          projectName={projectName}
          isProjectDeleted={isProjectDeleted}
          backups={backups.filter(backup => backup.projectId === projectId)}
          onBackedUp={reload}
        />
      ))}
      <GuideLink pageId="backups" label={formatMessage(messages.guide)} />
    </Screen>
  );
};
