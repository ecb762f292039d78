import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {Screen} from '../../components/Screen';
import {TabHeader} from '../../components/TabHeader';
import {isProjectSetUp} from '../../domain/logSetup';
import type {RouteParams} from '../../services/RouteParams';
import {useAppSelector} from '../../store/hooks';
import {
  selectLogSnapshot,
  selectMissingLogDayIds,
} from '../../store/logSelectors';
import {selectCanWrite} from '../../store/rowSelectors';
import {selectOpenProjectId} from '../../store/session';
import {selectIsDownloading} from '../../store/syncStatus';
import {GuideLink} from '../shell/GuideLink';
import {useVisibleSelector} from '../shell/useVisibleSelector';
import {DayLoadingState} from './DayLoadingState';
import {DownloadProgress} from './DownloadProgress';
import {LogWorkspace} from './LogWorkspace';
import {messages} from './messages';
import {NoProjectState} from './NoProjectState';
import {ProjectSetupState} from './ProjectSetupState';

export const Log: FC<RouteParams['Log']> = () => {
  const {formatMessage} = useIntl();
  const projectId = useAppSelector(selectOpenProjectId);
  const snapshot = useVisibleSelector(state =>
    projectId === null ? null : selectLogSnapshot(state, projectId),
  );
  const isLoaded = useVisibleSelector(
    state =>
      projectId !== null &&
      selectMissingLogDayIds(state, projectId).length === 0,
  );
  const canWrite = useVisibleSelector(
    state => projectId !== null && selectCanWrite(state, projectId),
  );
  // The rows that set-up would create may not have been pulled yet.
  const isDownloading = useVisibleSelector(
    state => projectId !== null && selectIsDownloading(state, projectId),
  );
  const current = snapshot?.position.current;

  if (snapshot && current && isLoaded && isProjectSetUp(snapshot.context)) {
    return (
      <LogWorkspace
        key={snapshot.context.project.id}
        snapshot={snapshot}
        current={current}
        canWrite={canWrite}
      />
    );
  }
  return (
    <Screen
      header={
        <TabHeader title={formatMessage(messages.title)}>
          <GuideLink pageId="logging" />
        </TabHeader>
      }>
      {snapshot ? (
        <DownloadProgress projectId={snapshot.context.project.id} />
      ) : (
        <NoProjectState />
      )}
      {snapshot && !isLoaded && (
        <DayLoadingState projectId={snapshot.context.project.id} />
      )}
      {snapshot && isLoaded && !isDownloading && (
        <ProjectSetupState context={snapshot.context} canWrite={canWrite} />
      )}
    </Screen>
  );
};
