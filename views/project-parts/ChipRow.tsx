import type {FC, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../helpers/metrics';

interface ChipRowProps {
  children: ReactNode;
}

export const ChipRow: FC<ChipRowProps> = ({children}) => (
  <View style={styles.row}>{children}</View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
});
