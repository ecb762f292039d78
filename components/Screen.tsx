import type {FC, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {sizes, spacing} from '../helpers/metrics';
import {FormScrollView} from './FormScrollView';

interface ScreenProps {
  /** Fixed above the content. */
  header?: ReactNode;
  /** Fixed under the content and above the keyboard: the primary action. */
  footer?: ReactNode;
  /** False when `children` holds a list that scrolls by itself. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** A screen's centred column. The route's frame handles insets and keyboard. */
export const Screen: FC<ScreenProps> = ({
  header,
  footer,
  isScrollable = true,
  children,
}) => (
  <View style={styles.fill}>
    {header ? (
      <View style={[styles.column, styles.header]}>{header}</View>
    ) : null}
    {isScrollable ? (
      <FormScrollView
        style={styles.fill}
        contentContainerStyle={[styles.column, styles.scrollContent]}>
        {children}
      </FormScrollView>
    ) : (
      <View style={[styles.column, styles.fill]}>{children}</View>
    )}
    {footer ? (
      <View style={[styles.column, styles.footer]}>{footer}</View>
    ) : null}
  </View>
);

const styles = StyleSheet.create({
  fill: {flex: 1},
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.column,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
  header: {gap: spacing.sm},
  scrollContent: {flexGrow: 1, paddingBottom: spacing.lg},
  footer: {gap: spacing.sm, paddingBottom: 10},
});
