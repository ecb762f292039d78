import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {format} from 'date-fns/format';
import {Banner} from '../../components/Banner';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectProjectSyncStatus} from '../../store/syncStatus';
import {syncNow} from '../../store/syncThunks';
import {useBusyAction} from '../shell/useBusyAction';
import {useNotice} from '../shell/useNotice';
import {messages} from './messages';
import type {ReportChecksState} from './useReportChecks';

interface DataWarningsProps {
  projectId: string;
  checks: ReportChecksState;
}

/** The reasons that a report may lack takes. */
export const DataWarnings: FC<DataWarningsProps> = ({
  projectId,
  checks: {unreadableRowCount, isSyncStale},
}) => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const {showError} = useNotice();
  const [isSyncing, runAction] = useBusyAction();
  const {phase, lastSyncedAt} = useAppSelector(state =>
    selectProjectSyncStatus(state, projectId),
  );
  const syncAction = {
    label: formatMessage(isSyncing ? messages.syncing : messages.syncNow),
    onPress: () =>
      runAction(async () => {
        if (!(await dispatch(syncNow()))) {
          showError(formatMessage(messages.syncFailed));
        }
      }),
  };

  return (
    <>
      {unreadableRowCount > 0 && (
        <Banner
          tone="warning"
          message={formatMessage(messages.unreadableRows, {
            count: unreadableRowCount,
          })}
          action={syncAction}
        />
      )}
      {isSyncStale && (
        <Banner
          tone="warning"
          message={
            lastSyncedAt === null || phase === 'downloading'
              ? formatMessage(messages.neverSynced)
              : formatMessage(messages.staleSync, {
                  date: format(lastSyncedAt, 'd MMM'),
                  time: format(lastSyncedAt, 'HH:mm'),
                })
          }
          action={syncAction}
        />
      )}
    </>
  );
};
