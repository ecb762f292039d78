import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {ListCard} from '../../components/ListCard';
import {ListRow} from '../../components/ListRow';
import {Tag} from '../../components/Tag';
import type {BackupSummary} from '../../domain/serverApi';
import {sizes, spacing} from '../../helpers/metrics';
import {backUpProject} from '../../store/backupThunks';
import {useAppDispatch} from '../../store/hooks';
import {useBusyAction} from '../shell/useBusyAction';
import {useNotice} from '../shell/useNotice';
import {BackupRow} from './BackupRow';
import {messages, reasonMessages} from './messages';

interface ProjectBackupsProps {
  projectId: string;
  projectName: string;
  isProjectDeleted: boolean;
  backups: readonly BackupSummary[];
  onBackedUp: () => void;
}

export const ProjectBackups: FC<ProjectBackupsProps> = ({
  projectId,
  projectName,
  isProjectDeleted,
  backups,
  onBackedUp,
}) => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const {showSuccess} = useNotice();
  const [isBusy, runAction] = useBusyAction();

  const createBackup = async (): Promise<void> => {
    const {takeCount} = await dispatch(backUpProject(projectId));
    showSuccess(formatMessage(messages.backedUp, {projectName, takeCount}));
    onBackedUp();
  };

  return (
    <ListCard>
      <View style={styles.header}>
        <AppText role="heading" variant="heading" style={styles.name}>
          {projectName}
        </AppText>
        {isProjectDeleted ? (
          <Tag label={formatMessage(messages.deletedProject)} />
        ) : (
          <Button
            variant="text"
            size="inline"
            label={formatMessage(messages.backUp)}
            accessibilityLabel={formatMessage(messages.backUpProject, {
              projectName,
            })}
            isBusy={isBusy}
            onPress={() => runAction(createBackup, {reasonMessages})}
          />
        )}
      </View>
      {backups.map(backup => (
        <BackupRow key={backup.id} backup={backup} />
      ))}
      {backups.length === 0 && (
        <ListRow
          title={formatMessage(messages.noBackups)}
          titleColor="textSecondary"
        />
      )}
    </ListCard>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingVertical: spacing.sm,
  },
  name: {flex: 1},
});
