import {useContext, useEffect, useState} from 'react';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  StyleSheet,
} from 'react-native';
import {SafeAreaProvider, SafeAreaView} from 'react-native-safe-area-context';
import {colors} from '../helpers/colors';
import {spacing} from '../helpers/metrics';
import {
  isSheetDismissing,
  recordSheetDismissal,
  waitForSheetDismissal,
} from '../helpers/sheetDismissal';
import {AutoFocusDelayContext} from './AutoFocusDelayContext';
import {messages} from './messages';
import {SheetHostContext} from './SheetHostContext';
import {SheetOverlayContext} from './SheetOverlayContext';
import {SheetPanel} from './SheetPanel';
import type {SheetProps} from './SheetPanel';
import {useIsKeyboardVisible} from './useIsKeyboardVisible';

/** Android opens no keyboard for an input in a dialog that has no focus yet. */
const DIALOG_FOCUS_MS = 150;

const SheetModal: FC<SheetProps> = props => {
  const {formatMessage} = useIntl();
  const overlay = useContext(SheetOverlayContext);
  const {onSheetToggle} = useContext(SheetHostContext);
  const isKeyboardVisible = useIsKeyboardVisible();
  const [isPresented, setIsPresented] = useState(false);
  useEffect(() => {
    // A keyboard that is already open would cover the sheet.
    Keyboard.dismiss();
    if (isSheetDismissing()) {
      void waitForSheetDismissal().then(() => setIsPresented(true));
    } else {
      setIsPresented(true);
    }
    return recordSheetDismissal;
  }, []);
  useEffect(() => {
    onSheetToggle(true);
    return () => onSheetToggle(false);
  }, [onSheetToggle]);

  return (
    <Modal
      visible={isPresented}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      aria-label={props.title}
      onRequestClose={props.onClose}>
      <SafeAreaProvider style={styles.scrim}>
        <Pressable
          role="button"
          aria-label={formatMessage(messages.close)}
          onPress={props.onClose}
          style={StyleSheet.absoluteFill}
        />
        <KeyboardAvoidingView
          // Android's hide event would leave the system bars' height as padding.
          enabled={Platform.OS === 'ios' || isKeyboardVisible}
          behavior="padding"
          style={styles.layer}>
          <SafeAreaView
            edges={['top']}
            style={[styles.layer, styles.panelArea]}>
            <AutoFocusDelayContext
              value={Platform.OS === 'android' ? DIALOG_FOCUS_MS : 0}>
              <SheetPanel {...props} hasBottomInset={!isKeyboardVisible} />
            </AutoFocusDelayContext>
          </SafeAreaView>
        </KeyboardAvoidingView>
        {overlay}
      </SafeAreaProvider>
    </Modal>
  );
};

/**
 * A bottom sheet, open while it is mounted. Render one at a time. It has a
 * window of its own, so it is hidden while its screen is covered.
 */
export const Sheet: FC<SheetProps> = props =>
  useContext(SheetHostContext).isVisible && <SheetModal {...props} />;

const styles = StyleSheet.create({
  scrim: {backgroundColor: colors.scrim},
  layer: {flex: 1, pointerEvents: 'box-none'},
  panelArea: {justifyContent: 'flex-end', paddingTop: spacing.xxl},
});
