import {useRef, useState} from 'react';
import type {FC, ReactNode} from 'react';
import {KeyboardAvoidingView, Platform, StyleSheet, View} from 'react-native';
import {SafeAreaProvider, SafeAreaView} from 'react-native-safe-area-context';
import {colors} from '../../helpers/colors';

interface ScreenFrameProps {
  /** Above the tabs; the keyboard covers it. */
  bottomBar?: ReactNode;
  children: ReactNode;
}

/** Keeps a screen clear of the system bars and the keyboard. */
export const ScreenFrame: FC<ScreenFrameProps> = ({bottomBar, children}) => {
  const contentRef = useRef<View>(null);
  const [contentTop, setContentTop] = useState(0);
  return (
    <SafeAreaProvider style={styles.background}>
      <SafeAreaView style={styles.fill}>
        <View
          ref={contentRef}
          collapsable={false}
          onLayout={() =>
            contentRef.current?.measureInWindow((_, top) => setContentTop(top))
          }
          style={styles.fill}>
          <KeyboardAvoidingView
            // On Android, react-native-navigation applies the keyboard inset.
            enabled={Platform.OS === 'ios'}
            behavior="padding"
            keyboardVerticalOffset={contentTop}
            style={styles.fill}>
            {children}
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
