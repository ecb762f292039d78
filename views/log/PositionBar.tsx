import Lock from 'lucide-react-native/icons/lock';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {isSameUnit} from '../../domain/days';
import type {CameraPosition} from '../../domain/logPosition';
import {MAIN_UNIT_NAME} from '../../domain/rows';
import {spacing} from '../../helpers/metrics';
import {useAppDispatch, useServices} from '../../store/hooks';
import {switchCamera} from '../../store/logPositionThunks';
import type {LogSnapshot} from '../../store/logSelectors';
import {useAction} from '../shell/useAction';
import {SyncStatusButton} from '../sync-status/SyncStatusButton';
import {CameraSwitcher} from './CameraSwitcher';
import {HeaderChip} from './HeaderChip';
import {formatDay, formatRoll} from './logLabels';
import type {LogSheet} from './LogSheet';
import {messages} from './messages';

interface PositionBarProps {
  snapshot: LogSnapshot;
  current: CameraPosition;
  canWrite: boolean;
  onOpenSheet: (sheet: LogSheet) => void;
}

/** The day, camera and roll, and the sync state. */
export const PositionBar: FC<PositionBarProps> = ({
  snapshot: {context, position},
  current: {camera, roll},
  canWrite,
  onOpenSheet,
}) => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const {haptics} = useServices();
  const runAction = useAction();
  const projectId = context.project.id;
  const day = position.day?.row;
  const dayLabel = day ? formatDay(day) : formatMessage(messages.noDay);
  const unitName =
    day && !isSameUnit(day.unitName, MAIN_UNIT_NAME) ? day.unitName : null;

  const selectCamera = (cameraId: string): void => {
    haptics.playFeedback('selection');
    runAction(() => dispatch(switchCamera(projectId, cameraId)));
  };

  return (
    <View style={styles.bar}>
      <HeaderChip
        accessibilityLabel={formatMessage(messages.dayChip, {
          day: [dayLabel, unitName].filter(Boolean).join(', '),
        })}
        onPress={() => onOpenSheet({name: 'day'})}>
        <View>
          <AppText variant="bodyStrong" color={day ? 'textPrimary' : 'danger'}>
            {dayLabel}
          </AppText>
          {unitName !== null && (
            <AppText
              variant="tag"
              color="textSecondary"
              numberOfLines={1}
              style={styles.unit}>
              {unitName}
            </AppText>
          )}
        </View>
      </HeaderChip>
      <CameraSwitcher
        cameras={context.cameras.live}
        current={camera}
        siblingText={dayLabel + formatRoll(roll)}
        onSelect={selectCamera}
        onOpenSheet={() => onOpenSheet({name: 'camera'})}
      />
      <HeaderChip
        accessibilityLabel={formatMessage(messages.rollChip, {
          roll: formatRoll(roll),
        })}
        isDisabled={!canWrite}
        onPress={() => onOpenSheet({name: 'roll', cameraId: camera.row.id})}
        style={styles.fill}>
        {roll?.row.status === 'closed' && (
          <Icon glyph={Lock} color="danger" size={13} />
        )}
        <AppText
          variant="bodyStrong"
          color={roll?.row.status === 'open' ? 'textPrimary' : 'danger'}
          numberOfLines={1}
          ellipsizeMode="head"
          style={styles.fill}>
          {roll?.row.code ?? formatMessage(messages.noRoll)}
        </AppText>
      </HeaderChip>
      <SyncStatusButton projectId={projectId} />
    </View>
  );
};

const styles = StyleSheet.create({
  // The negative margin aligns the sync icon, not its touch target, with the column.
  bar: {flexDirection: 'row', gap: 6, marginRight: -spacing.sm},
  unit: {maxWidth: 52},
  fill: {flex: 1},
});
