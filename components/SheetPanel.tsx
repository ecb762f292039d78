import type {FC, ReactNode} from 'react';
import {Animated, StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {colors} from '../helpers/colors';
import {radii, sizes, spacing} from '../helpers/metrics';
import {AppText} from './AppText';
import {Button} from './Button';
import {FormScrollView} from './FormScrollView';
import {useSheetMotion} from './useSheetMotion';

export interface SheetProps {
  title: string;
  /** Called by the backdrop, Android back and a downward drag. */
  onClose: () => void;
  /** Before the title, such as a `CameraBadge`. */
  leading?: ReactNode;
  /** The text button after the title. */
  action?: {label: string; onPress: () => void};
  /** Stays visible under the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** False when `children` is a list that scrolls by itself. */
  isScrollable?: boolean;
  children?: ReactNode;
}

interface SheetPanelProps extends SheetProps {
  /** False while the keyboard covers the home indicator or navigation bar. */
  hasBottomInset: boolean;
}

export const SheetPanel: FC<SheetPanelProps> = ({
  title,
  onClose,
  leading,
  action,
  footer,
  isScrollable = true,
  hasBottomInset,
  children,
}) => {
  const {translateY, dragHandlers} = useSheetMotion(onClose);
  return (
    <Animated.View
      onAccessibilityEscape={onClose}
      style={[styles.panel, {transform: [{translateY}]}]}>
      <View testID="sheetDragArea" {...dragHandlers}>
        <View style={styles.handle} />
        <View style={styles.header}>
          {leading}
          <AppText
            role="heading"
            variant="heading"
            numberOfLines={3}
            style={styles.title}>
            {title}
          </AppText>
          {action && <Button variant="text" size="inline" {...action} />}
        </View>
      </View>
      {isScrollable ? (
        <FormScrollView
          style={styles.body}
          contentContainerStyle={styles.content}>
          {children}
        </FormScrollView>
      ) : (
        <View style={[styles.body, styles.content]}>{children}</View>
      )}
      {footer ? (
        <View style={[styles.content, styles.footer]}>{footer}</View>
      ) : null}
      {hasBottomInset && <SafeAreaView edges={['bottom']} />}
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.column,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  title: {flex: 1},
  body: {flexGrow: 0, flexShrink: 1},
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  footer: {gap: spacing.sm},
});
