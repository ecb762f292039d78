import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {colors} from '../helpers/colors';
import {radii, sizes, spacing} from '../helpers/metrics';
import {AppText} from './AppText';
import {Icon} from './Icon';
import type {IconGlyph} from './Icon';
import {Touchable} from './Touchable';

const CHIP_HEIGHT = 36;
const VERTICAL_HIT_SLOP = (sizes.touchTarget - CHIP_HEIGHT) / 2;

interface ChipProps {
  label: string;
  onPress: () => void;
  /** When defined, the chip is a checkbox. */
  isSelected?: boolean;
  icon?: IconGlyph;
  trailingIcon?: IconGlyph;
  /** For a chip on a card or sheet. */
  isRaised?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

export const Chip: FC<ChipProps> = ({
  label,
  onPress,
  isSelected,
  icon,
  trailingIcon,
  isRaised,
  isDisabled,
  accessibilityLabel,
}) => {
  const restingColor = isRaised ? 'textPrimary' : 'textSecondary';
  const color = isSelected ? 'accent' : restingColor;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel ?? label}
      hitSlop={{top: VERTICAL_HIT_SLOP, bottom: VERTICAL_HIT_SLOP}}
      isDisabled={isDisabled}
      staysOpaque={isSelected}
      onPress={onPress}
      style={[
        styles.chip,
        isRaised && styles.raised,
        isSelected && styles.selected,
      ]}>
      {icon && <Icon glyph={icon} color={color} size={16} />}
      <AppText
        variant="control"
        color={color}
        numberOfLines={1}
        style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && (
        <Icon
          glyph={trailingIcon}
          color={isSelected ? 'accent' : 'textSecondary'}
          size={16}
        />
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: CHIP_HEIGHT,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.transparent,
    backgroundColor: colors.surface,
  },
  raised: {backgroundColor: colors.surfaceRaised},
  selected: {backgroundColor: colors.accentSurface, borderColor: colors.accent},
  label: {flexShrink: 1},
});
