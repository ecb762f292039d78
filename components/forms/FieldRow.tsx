import {Children, isValidElement} from 'react';
import type {FC, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../helpers/metrics';

interface FieldRowProps {
  children: ReactNode;
}

/** Lays fields or buttons side by side at equal widths. */
export const FieldRow: FC<FieldRowProps> = ({children}) => (
  <View style={styles.row}>
    {Children.toArray(children)
      .filter(isValidElement)
      .map(child => (
        <View key={child.key} style={styles.cell}>
          {child}
        </View>
      ))}
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.sm},
  cell: {flex: 1},
});
