import FileText from 'lucide-react-native/icons/file-text';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {TabHeader} from '../../components/TabHeader';
import type {RouteParams} from '../../services/RouteParams';
import {useAppSelector} from '../../store/hooks';
import {selectCanWrite, selectTakeCountsByDay} from '../../store/rowSelectors';
import {selectOpenProjectId} from '../../store/session';
import {GuideLink} from '../shell/GuideLink';
import {useNavigation} from '../shell/useNavigation';
import {ChecksBanner} from './ChecksBanner';
import {messages} from './messages';
import {ReportBuilder} from './ReportBuilder';

export const Reports: FC<RouteParams['Reports']> = () => {
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  const projectId = useAppSelector(selectOpenProjectId);
  const hasTakes = useAppSelector(
    state =>
      projectId !== null &&
      Object.values(selectTakeCountsByDay(state, projectId)).some(Boolean),
  );
  const canWrite = useAppSelector(
    state => projectId !== null && selectCanWrite(state, projectId),
  );
  const header = (
    <TabHeader title={formatMessage(messages.title)}>
      <GuideLink pageId="reports" />
    </TabHeader>
  );

  if (projectId === null) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={FileText}
          title={formatMessage(messages.noProjectTitle)}
          message={formatMessage(messages.noProjectMessage)}>
          <Button
            label={formatMessage(messages.goToProjects)}
            onPress={() => navigation.selectTab('Projects')}
          />
        </EmptyState>
      </Screen>
    );
  }
  if (!hasTakes) {
    return (
      <Screen header={header} footer={<ChecksBanner projectId={projectId} />}>
        <EmptyState
          icon={FileText}
          title={formatMessage(messages.noTakesTitle)}
          message={formatMessage(
            canWrite ? messages.noTakesMessage : messages.noTakesReaderMessage,
          )}>
          {canWrite && (
            <Button
              label={formatMessage(messages.goToLog)}
              onPress={() => navigation.selectTab('Log')}
            />
          )}
        </EmptyState>
      </Screen>
    );
  }
  return (
    <ReportBuilder key={projectId} projectId={projectId} header={header} />
  );
};
