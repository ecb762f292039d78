import {useContext, useEffect, useState} from 'react';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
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
import {messages} from './messages';
import {SheetOverlayContext} from './SheetOverlayContext';
import {SheetPanel} from './SheetPanel';
import type {SheetProps} from './SheetPanel';

/** A bottom sheet, open while it is mounted. Render one at a time. */
export const Sheet: FC<SheetProps> = props => {
  const {formatMessage} = useIntl();
  const overlay = useContext(SheetOverlayContext);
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
        <KeyboardAvoidingView behavior="padding" style={styles.layer}>
          <SafeAreaView
            edges={['top']}
            style={[styles.layer, styles.panelArea]}>
            <SheetPanel {...props} />
          </SafeAreaView>
        </KeyboardAvoidingView>
        {overlay}
      </SafeAreaProvider>
    </Modal>
  );
};

const styles = StyleSheet.create({
  scrim: {backgroundColor: colors.scrim},
  layer: {flex: 1, pointerEvents: 'box-none'},
  panelArea: {justifyContent: 'flex-end', paddingTop: spacing.xxl},
});
