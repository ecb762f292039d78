import type {FC, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {sizes, spacing} from '../helpers/metrics';
import {AppText} from './AppText';

interface TabHeaderProps {
  title: string;
  /** Controls at the trailing edge. */
  children?: ReactNode;
}

export const TabHeader: FC<TabHeaderProps> = ({title, children}) => (
  <View style={styles.header}>
    <AppText role="heading" variant="title" style={styles.title}>
      {title}
    </AppText>
    {children}
  </View>
);

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
  },
  title: {flex: 1},
});
