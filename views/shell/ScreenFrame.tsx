import {useMemo, useRef, useState} from 'react';
import type {FC, ReactNode} from 'react';
import {KeyboardAvoidingView, Platform, StyleSheet, View} from 'react-native';
import {SafeAreaProvider, SafeAreaView} from 'react-native-safe-area-context';
import {SheetHostContext} from '../../components/SheetHostContext';
import {colors} from '../../helpers/colors';
import {useIsScreenVisible} from './ScreenVisibility';
import {useScreenEvent} from './useScreenEvent';

interface ScreenFrameProps {
  /** Above the tabs; the keyboard covers it. */
  bottomBar?: ReactNode;
  children: ReactNode;
}

/** Keeps a screen clear of the system bars and the keyboard. */
export const ScreenFrame: FC<ScreenFrameProps> = ({bottomBar, children}) => {
  const isVisible = useIsScreenVisible();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const sheetHost = useMemo(
    () => ({isVisible, onSheetToggle: setIsSheetOpen}),
    [isVisible],
  );

  const contentRef = useRef<View>(null);
  const [contentTop, setContentTop] = useState(0);
  const measureContentTop = (): void =>
    contentRef.current?.measureInWindow((_, top) => setContentTop(top));
  // A pushed screen has its first layout before it is in the window.
  useScreenEvent('appear', measureContentTop);

  return (
    <SafeAreaProvider style={styles.background}>
      <SafeAreaView style={styles.fill}>
        <View
          ref={contentRef}
          collapsable={false}
          onLayout={measureContentTop}
          style={styles.fill}>
          <KeyboardAvoidingView
            // On Android, react-native-navigation applies the keyboard inset.
            // A sheet's or another screen's keyboard must not move this screen.
            enabled={Platform.OS === 'ios' && isVisible && !isSheetOpen}
            behavior="padding"
            keyboardVerticalOffset={contentTop}
            style={styles.fill}>
            <SheetHostContext value={sheetHost}>{children}</SheetHostContext>
          </KeyboardAvoidingView>
        </View>
        {bottomBar}
      </SafeAreaView>
    </SafeAreaProvider>
  );
};

const styles = StyleSheet.create({
  background: {backgroundColor: colors.background},
  fill: {flex: 1},
});
