import type {FC} from 'react';
import {StyleSheet, Text} from 'react-native';
import type {TextProps} from 'react-native';
import {colors} from '../helpers/colors';
import type {ColorName} from '../helpers/colors';
import {MAX_FONT_SCALE, typography} from '../helpers/typography';
import type {TextVariant} from '../helpers/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Tabular figures, so that a counter keeps its width. */
  isTabular?: boolean;
}

export const AppText: FC<AppTextProps> = ({
  variant = 'body',
  color = 'textPrimary',
  isCentered,
  isTabular,
  style,
  ...textProps
}) => (
  <Text
    maxFontSizeMultiplier={MAX_FONT_SCALE}
    {...textProps}
    style={[
      typography[variant],
      {color: colors[color]},
      isCentered && styles.centered,
      isTabular && styles.tabular,
      style,
    ]}
  />
);

const styles = StyleSheet.create({
  centered: {textAlign: 'center'},
  tabular: {fontVariant: ['tabular-nums']},
});
