import type {FC} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import type {StyleProp, ViewStyle} from 'react-native';
import {colors} from '../helpers/colors';
import type {ColorName} from '../helpers/colors';
import {radii, sizes, spacing} from '../helpers/metrics';
import {AppText} from './AppText';
import {Icon} from './Icon';
import type {IconGlyph} from './Icon';
import {Touchable} from './Touchable';

const VARIANTS = {
  primary: {background: 'accent', foreground: 'onAccent'},
  secondary: {background: 'surfaceRaised', foreground: 'textPrimary'},
  tinted: {background: 'accentSurface', foreground: 'accent'},
  danger: {background: 'dangerSurface', foreground: 'danger'},
  dangerQuiet: {background: 'surface', foreground: 'danger'},
  text: {background: 'transparent', foreground: 'accent'},
} as const satisfies Record<
  string,
  {background: ColorName; foreground: ColorName}
>;

const DISABLED_FILLED = {
  background: 'surfaceRaised',
  foreground: 'textSecondary',
} as const;
const DISABLED_TEXT = {...DISABLED_FILLED, background: 'transparent'} as const;

export type ButtonVariant = keyof typeof VARIANTS;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** `compact` is a 44-point pill; `inline` is the same without side padding. */
  size?: 'regular' | 'compact' | 'inline';
  icon?: IconGlyph;
  accessibilityLabel?: string;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const Button: FC<ButtonProps> = ({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  accessibilityLabel,
  isDisabled = false,
  isBusy = false,
  style,
}) => {
  const disabledColors = variant === 'text' ? DISABLED_TEXT : DISABLED_FILLED;
  const {background, foreground} =
    isDisabled && !isBusy ? disabledColors : VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
      staysOpaque
      onPress={onPress}
      style={[
        styles.button,
        styles[size],
        {backgroundColor: colors[background]},
        style,
      ]}>
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isBusy && icon && <Icon glyph={icon} color={foreground} size={19} />}
      <AppText
        variant="value"
        color={foreground}
        isCentered
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  regular: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    borderRadius: radii.button,
  },
  compact: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
  },
  inline: {minHeight: sizes.touchTarget, minWidth: sizes.touchTarget},
  label: {flexShrink: 1},
});
