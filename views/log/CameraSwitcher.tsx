import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {CameraBadge} from '../../components/CameraBadge';
import {Touchable} from '../../components/Touchable';
import type {RowGroup} from '../../domain/rowGroups';
import type {Camera} from '../../domain/rows';
import {colors} from '../../helpers/colors';
import {radii, sizes, spacing} from '../../helpers/metrics';
import {HeaderChip} from './HeaderChip';
import {messages} from './messages';
import {useColumnWidth} from './useColumnWidth';

/** The padding, icons and gaps of the day chip, the roll chip and the sync button. */
const SIBLING_CHROME_WIDTH = 148;
const CHARACTER_WIDTH = 9;

interface CameraSwitcherProps {
  cameras: RowGroup<Camera>[];
  current: RowGroup<Camera>;
  /** The day and roll texts in the same row, which must not be truncated. */
  siblingText: string;
  onSelect: (cameraId: string) => void;
  onOpenSheet: () => void;
}

/** One segment for each camera, or a chip when the segments do not fit. */
export const CameraSwitcher: FC<CameraSwitcherProps> = ({
  cameras,
  current,
  siblingText,
  onSelect,
  onOpenSheet,
}) => {
  const {formatMessage} = useIntl();
  const {fontScale} = useWindowDimensions();
  const availableWidth =
    useColumnWidth() -
    SIBLING_CHROME_WIDTH -
    siblingText.length * CHARACTER_WIDTH * fontScale;

  if (
    cameras.length === 1 ||
    cameras.length * sizes.touchTarget > availableWidth
  ) {
    const {letter} = current.row;
    return (
      <HeaderChip
        accessibilityLabel={formatMessage(messages.cameraChip, {letter})}
        onPress={onOpenSheet}>
        <CameraBadge letter={letter} />
      </HeaderChip>
    );
  }
  return (
    <View
      role="radiogroup"
      aria-label={formatMessage(messages.cameraTitle)}
      style={styles.switcher}>
      {cameras.map(camera => (
        <Touchable
          key={camera.key}
          role="radio"
          aria-checked={camera === current}
          aria-label={formatMessage(messages.camera, {
            letter: camera.row.letter,
          })}
          onPress={() => onSelect(camera.row.id)}
          style={styles.segment}>
          <View
            style={[
              styles.fill,
              camera === current ? styles.selected : styles.dimmed,
            ]}>
            <CameraBadge letter={camera.row.letter} />
          </View>
        </Touchable>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  switcher: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.tile,
    backgroundColor: colors.surface,
  },
  segment: {
    width: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  fill: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.badge,
  },
  selected: {backgroundColor: colors.border},
  // The lowest opacity that keeps the letter's contrast at 4.5:1.
  dimmed: {opacity: 0.8},
});
