import type {FC, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../helpers/metrics';

interface ChipGroupProps {
  children: ReactNode;
}

/** Wraps chips onto as many lines as they need. */
export const ChipGroup: FC<ChipGroupProps> = ({children}) => (
  <View style={styles.group}>{children}</View>
);

const styles = StyleSheet.create({
  group: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
});
