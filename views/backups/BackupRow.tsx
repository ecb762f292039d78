import {format} from 'date-fns/format';
import {useState} from 'react';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {v4 as createUuid} from 'uuid';
import {Banner} from '../../components/Banner';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {ListRow} from '../../components/ListRow';
import type {BackupSummary} from '../../domain/serverApi';
import {restoreBackup} from '../../store/backupThunks';
import {useAppDispatch} from '../../store/hooks';
import {useInlineAction} from '../shell/useInlineAction';
import {useNotice} from '../shell/useNotice';
import {useShowProject} from '../shell/useShowProject';
import {messages, reasonMessages} from './messages';

interface BackupRowProps {
  backup: BackupSummary;
}

export const BackupRow: FC<BackupRowProps> = ({
  backup: {id, projectName, takeCount, createdAt},
}) => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const showProject = useShowProject();
  const {showSuccess} = useNotice();
  const {isBusy, failure, runAction} = useInlineAction(reasonMessages);
  const [isConfirming, setIsConfirming] = useState(false);
  // Kept until a restore succeeds, so that a retry makes no second copy.
  const [newProjectId, setNewProjectId] = useState(() => createUuid());
  const date = format(createdAt, 'EEE d MMM yyyy, HH:mm');

  const restore = (): Promise<void> =>
    runAction(async () => {
      await dispatch(restoreBackup(id, newProjectId));
      setIsConfirming(false);
      setNewProjectId(createUuid());
      showSuccess(formatMessage(messages.restored));
      await showProject(newProjectId);
    });

  return (
    <>
      <ListRow
        title={date}
        subtitle={formatMessage(messages.takeCount, {takeCount})}
        value={formatMessage(isBusy ? messages.restoring : messages.restore)}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={formatMessage(messages.restoreTitle, {projectName})}
          message={formatMessage(messages.restoreMessage, {date, takeCount})}
          confirmLabel={formatMessage(
            isBusy ? messages.restoring : messages.restoreConfirm,
          )}
          isBusy={isBusy}
          onConfirm={restore}
          onClose={() => setIsConfirming(false)}>
          {failure && (
            <Banner tone="error" message={formatMessage(failure.message)} />
          )}
        </ConfirmSheet>
      )}
    </>
  );
};
