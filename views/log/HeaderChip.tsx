import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type {FC, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {StyleProp, ViewStyle} from 'react-native';
import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {colors} from '../../helpers/colors';
import {radii, sizes, spacing} from '../../helpers/metrics';

interface HeaderChipProps {
  accessibilityLabel: string;
  onPress: () => void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A value in the Log header that opens a sheet. */
export const HeaderChip: FC<HeaderChipProps> = ({
  accessibilityLabel,
  onPress,
  isDisabled,
  style,
  children,
}) => (
  <Touchable
    aria-label={accessibilityLabel}
    isDisabled={isDisabled}
    hitSlop={{top: spacing.xs, bottom: spacing.xs}}
    staysOpaque
    onPress={onPress}
    style={[styles.chip, style]}>
    {children}
    {!isDisabled && <Icon glyph={ChevronDown} size={16} />}
  </Touchable>
);

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.md,
    paddingRight: 10,
    borderRadius: radii.tile,
    backgroundColor: colors.surface,
  },
});
