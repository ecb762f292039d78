import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import type {StyleProp, ViewStyle} from 'react-native';
import {colors} from '../helpers/colors';
import {radii, sizes, spacing} from '../helpers/metrics';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

interface OptionTileProps {
  label: string;
  /** A second line; a tile without one centres its label. */
  detail?: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  accessibilityLabel?: string;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** One choice in a sheet's `TileGrid`. */
export const OptionTile: FC<OptionTileProps> = ({
  label,
  detail,
  isSelected,
  onPress,
  role = 'radio',
  accessibilityLabel,
  isDisabled,
  style,
}) => (
  <Touchable
    role={role}
    aria-checked={isSelected}
    aria-label={
      accessibilityLabel ?? [label, detail].filter(Boolean).join(', ')
    }
    isDisabled={isDisabled}
    onPress={onPress}
    style={[
      styles.tile,
      detail !== undefined && styles.detailed,
      isSelected && styles.selected,
      style,
    ]}>
    <AppText
      variant="heading"
      color={isSelected ? 'accent' : 'textPrimary'}
      isCentered={detail === undefined}>
      {label}
    </AppText>
    {detail !== undefined && (
      <AppText variant="caption" color="textSecondary">
        {detail}
      </AppText>
    )}
  </Touchable>
);

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: sizes.control,
    padding: spacing.xs / 2,
    borderRadius: radii.tile,
    borderWidth: 2,
    borderColor: colors.transparent,
    backgroundColor: colors.surfaceRaised,
  },
  detailed: {paddingHorizontal: 10, paddingVertical: 9},
  selected: {borderColor: colors.accent, backgroundColor: colors.accentSurface},
});
