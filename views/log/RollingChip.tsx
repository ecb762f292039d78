import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import type {CameraPosition} from '../../domain/logPosition';
import {radii} from '../../helpers/metrics';
import {HeaderChip} from './HeaderChip';
import {formatCameras} from './logLabels';
import {messages} from './messages';

interface RollingChipProps {
  cameras: CameraPosition[];
  /** Shows the letters only, to leave the width to a long slate. */
  isCompact: boolean;
  onPress: () => void;
}

export const RollingChip: FC<RollingChipProps> = ({
  cameras,
  isCompact,
  onPress,
}) => {
  const {formatMessage} = useIntl();
  const letters = formatCameras(cameras);
  return (
    <HeaderChip
      accessibilityLabel={formatMessage(messages.rollingChip, {
        cameras: letters,
      })}
      onPress={onPress}
      style={styles.chip}>
      {!isCompact && (
        <AppText variant="captionStrong" color="textSecondary">
          {formatMessage(messages.rolling)}
        </AppText>
      )}
      <AppText variant="captionStrong">{letters}</AppText>
    </HeaderChip>
  );
};

const styles = StyleSheet.create({
  chip: {gap: 6, minHeight: 36, borderRadius: radii.pill},
});
