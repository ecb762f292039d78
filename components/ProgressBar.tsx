import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import KitProgressBar from 'react-native-ui-lib/progressBar';
import {colors} from '../helpers/colors';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  accessibilityLabel: string;
}

export const ProgressBar: FC<ProgressBarProps> = ({
  fraction,
  accessibilityLabel,
}) => {
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}>
      <View aria-hidden>
        <KitProgressBar
          progress={percent}
          progressColor={colors.accent}
          style={styles.track}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  track: {height: 6, backgroundColor: colors.border},
});
