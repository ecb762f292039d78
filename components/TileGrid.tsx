import {Children, isValidElement} from 'react';
import type {FC, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

const HALF_GAP = 3;

interface TileGridProps {
  columnCount: number;
  children: ReactNode;
}

export const TileGrid: FC<TileGridProps> = ({columnCount, children}) => (
  <View style={styles.grid}>
    {Children.toArray(children)
      .filter(isValidElement)
      .map(child => (
        // Rounded down, so that floating-point error never wraps the last column.
        <View
          key={child.key}
          style={[
            styles.cell,
            {width: `${Math.floor(9999 / columnCount) / 100}%`},
          ]}>
          {child}
        </View>
      ))}
  </View>
);

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -HALF_GAP},
  cell: {padding: HALF_GAP},
});
