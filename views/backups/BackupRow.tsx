import {useState} from 'react';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {v4 as createUuid} from 'uuid';
import {ListRow} from '../../components/ListRow';
import type {BackupSummary} from '../../domain/serverApi';
import {restoreBackup} from '../../store/backupThunks';
import {useAppDispatch} from '../../store/hooks';
import {formatBackupTime} from './formatBackupTime';
import {messages} from './messages';
import {RestoreSheet} from './RestoreSheet';

interface BackupRowProps {
  backup: BackupSummary;
}

export const BackupRow: FC<BackupRowProps> = ({backup}) => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isRestoring, setIsRestoring] = useState(false);
  // Kept until a restore succeeds, so that a retry makes no second copy.
  const [newProjectId, setNewProjectId] = useState(() => createUuid());

  const restoreAsNewProject = async (): Promise<string | null> => {
    setIsRestoring(true);
    try {
      const projectId = await dispatch(restoreBackup(backup.id, newProjectId));
      setNewProjectId(createUuid());
      return projectId;
    } finally {
      setIsRestoring(false);
    }
  };

  return (
    <>
      <ListRow
        title={formatBackupTime(backup.createdAt)}
        subtitle={formatMessage(messages.takeCount, {
          takeCount: backup.takeCount,
        })}
        value={formatMessage(
          isRestoring ? messages.restoring : messages.restore,
        )}
        onPress={isRestoring ? undefined : () => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <RestoreSheet
          backup={backup}
          onRestore={restoreAsNewProject}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
};
