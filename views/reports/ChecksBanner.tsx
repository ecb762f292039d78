import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {Banner} from '../../components/Banner';
import type {Message} from '../../i18n/createMessages';
import {useNavigation} from '../shell/useNavigation';
import {messages} from './messages';
import {useReportChecks} from './useReportChecks';
import type {ReportChecksState} from './useReportChecks';

interface ChecksBannerProps {
  projectId: string;
}

const getSummary = ({
  status,
  issues,
  unreadableRowCount,
  isSyncStale,
}: ReportChecksState): Message | null => {
  const [firstIssue] = issues;
  if (unreadableRowCount > 0 || isSyncStale) {
    return messages.takesMayBeMissing;
  }
  if (!firstIssue) {
    return status === 'failed' ? messages.checksFailed : null;
  }
  return issues.every(({kind}) => kind === firstIssue.kind)
    ? messages[firstIssue.kind]
    : messages.issueCount;
};

export const ChecksBanner: FC<ChecksBannerProps> = ({projectId}) => {
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  const checks = useReportChecks(projectId);
  const summary = getSummary(checks);
  return (
    summary && (
      <Banner
        tone="warning"
        message={formatMessage(summary, {count: checks.issues.length})}
        action={{
          label: formatMessage(messages.review),
          onPress: () => navigation.push('ReportChecks', {projectId}),
        }}
      />
    )
  );
};
