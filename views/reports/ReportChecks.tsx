import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {LoadingState} from '../../components/LoadingState';
import {Screen} from '../../components/Screen';
import type {RouteParams} from '../../services/RouteParams';
import {selectReportSource} from '../../store/reportSelectors';
import {useNavigation} from '../shell/useNavigation';
import {useVisibleSelector} from '../shell/useVisibleSelector';
import {DataWarnings} from './DataWarnings';
import {IssueList} from './IssueList';
import {messages} from './messages';
import {MissingReport} from './MissingReport';
import {useReportChecks} from './useReportChecks';

export const ReportChecks: FC<RouteParams['ReportChecks']> = ({projectId}) => {
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  const source = useVisibleSelector(state =>
    selectReportSource(state, projectId),
  );
  const checks = useReportChecks(projectId);
  const {status, issues, retry} = checks;
  if (!source) {
    return <MissingReport />;
  }

  const warnings = <DataWarnings projectId={projectId} checks={checks} />;
  if (issues.length > 0) {
    return (
      <Screen isScrollable={false}>
        <IssueList source={source} issues={issues} header={warnings} />
      </Screen>
    );
  }
  return (
    <Screen>
      {warnings}
      {status === 'running' && (
        <LoadingState label={formatMessage(messages.checking)} />
      )}
      {status === 'failed' && (
        <EmptyState
          icon={TriangleAlert}
          title={formatMessage(messages.checksFailed)}
          message={formatMessage(messages.checksFailedMessage)}>
          <Button label={formatMessage(messages.retry)} onPress={retry} />
        </EmptyState>
      )}
      {status === 'done' && (
        <EmptyState
          icon={CircleCheck}
          title={formatMessage(messages.allClearTitle)}
          message={formatMessage(messages.allClearMessage)}>
          <Button
            label={formatMessage(messages.backToReports)}
            onPress={navigation.close}
          />
        </EmptyState>
      )}
    </Screen>
  );
};
