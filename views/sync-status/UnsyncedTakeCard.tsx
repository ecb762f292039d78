import {format} from 'date-fns/format';
import Download from 'lucide-react-native/icons/download';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {CameraBadge} from '../../components/CameraBadge';
import {ListCard} from '../../components/ListCard';
import {ListRow} from '../../components/ListRow';
import {formatSlateLabel} from '../../domain/slate';
import {formatClip} from '../../domain/takeLabels';
import {spacing} from '../../helpers/metrics';
import {useAppDispatch} from '../../store/hooks';
import {saveUnsyncedTakes} from '../../store/unsyncedTakeThunks';
import type {UnsyncedTakeSet} from '../../store/unsyncedTakeThunks';
import {useBusyAction} from '../shell/useBusyAction';
import {useNotice} from '../shell/useNotice';
import {messages} from './messages';

const LISTED_TAKE_COUNT = 5;

interface UnsyncedTakeCardProps {
  takeSet: UnsyncedTakeSet;
  onDelete: () => void;
}

export const UnsyncedTakeCard: FC<UnsyncedTakeCardProps> = ({
  takeSet,
  onDelete,
}) => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const {showSuccess} = useNotice();
  const [isSaving, runSave] = useBusyAction();
  const {project, tables, takes, reason, keptAt} = takeSet;
  const projectName = project.name;

  const handleSave = () =>
    runSave(
      async () => {
        if (await dispatch(saveUnsyncedTakes(takeSet))) {
          showSuccess(formatMessage(messages.csvSaved));
        }
      },
      {failureMessage: messages.csvFailed},
    );

  return (
    <ListCard>
      <ListRow
        title={projectName}
        subtitle={formatMessage(messages.unsyncedSummary, {
          reason,
          date: format(keptAt, 'd\u00A0MMM\u00A0yyyy'),
        })}
        value={formatMessage(messages.takeCount, {count: takes.length})}
      />
      {takes.slice(0, LISTED_TAKE_COUNT).map(take => {
        const letter = tables.cameras[take.cameraId]?.letter;
        const rollCode = tables.rolls[take.rollId]?.code ?? '';
        return (
          <ListRow
            key={take.id}
            leading={letter && <CameraBadge letter={letter} />}
            title={formatMessage(
              take.takeNumber === null
                ? messages.falseClip
                : messages.takeTitle,
              {slate: formatSlateLabel(take), takeNumber: take.takeNumber},
            )}
            value={`${rollCode} ${formatClip(take.clipNumber)}`}
          />
        );
      })}
      <View style={styles.footer}>
        {takes.length > LISTED_TAKE_COUNT && (
          <AppText variant="caption" color="textSecondary">
            {formatMessage(messages.moreTakes, {
              count: takes.length - LISTED_TAKE_COUNT,
            })}
          </AppText>
        )}
        <View style={styles.buttons}>
          <Button
            label={formatMessage(messages.delete)}
            accessibilityLabel={formatMessage(messages.deleteLabel, {
              projectName,
            })}
            variant="danger"
            onPress={onDelete}
          />
          <Button
            label={formatMessage(messages.saveCsv)}
            accessibilityLabel={formatMessage(messages.saveCsvLabel, {
              projectName,
            })}
            icon={Download}
            isBusy={isSaving}
            onPress={handleSave}
            style={styles.saveButton}
          />
        </View>
      </View>
    </ListCard>
  );
};

const styles = StyleSheet.create({
  footer: {gap: spacing.md, paddingVertical: spacing.lg},
  buttons: {flexDirection: 'row', gap: spacing.sm},
  saveButton: {flex: 1},
});
