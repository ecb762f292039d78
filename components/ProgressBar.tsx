import clamp from 'lodash/clamp';
import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors} from '../helpers/colors';
import {radii} from '../helpers/metrics';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  accessibilityLabel: string;
}

export const ProgressBar: FC<ProgressBarProps> = ({
  fraction,
  accessibilityLabel,
}) => {
  // `fraction` is NaN for 0 of 0, which is no valid width or accessibility value.
  const percent = clamp(Math.round(fraction * 100) || 0, 0, 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}>
      <View style={[styles.fill, {width: `${percent}%`}]} />
    </View>
  );
};

const styles = StyleSheet.create({
  track: {
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  fill: {height: 6, borderRadius: radii.pill, backgroundColor: colors.accent},
});
