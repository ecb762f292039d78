import type {FC, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {StyleProp, ViewStyle} from 'react-native';
import {colors} from '../helpers/colors';
import {radii} from '../helpers/metrics';

interface CardSliceProps {
  isFirst: boolean;
  isLast: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** One row of a card in a virtualised list, which cannot wrap its rows. */
export const CardSlice: FC<CardSliceProps> = ({
  isFirst,
  isLast,
  style,
  children,
}) => (
  <View
    style={[
      styles.slice,
      isFirst && styles.first,
      isLast && styles.last,
      style,
    ]}>
    {children}
  </View>
);

const styles = StyleSheet.create({
  slice: {backgroundColor: colors.surface},
  first: {borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card},
  last: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
