import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import X from 'lucide-react-native/icons/x';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Field} from '../../components/forms/Field';
import {TextBox} from '../../components/forms/TextBox';
import {typography} from '../../helpers/typography';
import {useServices} from '../../store/hooks';
import {useAction} from '../shell/useAction';
import {useNotice} from '../shell/useNotice';
import {messages} from './messages';

/** A native text input lays out all of its text, which stalls on a long list. */
const MAX_EDITABLE_LENGTH = 20_000;

interface PasteFieldProps {
  text: string;
  error?: string;
  onChange: (text: string) => void;
}

export const PasteField: FC<PasteFieldProps> = ({text, error, onChange}) => {
  const {formatMessage} = useIntl();
  const {clipboard} = useServices();
  const {showError} = useNotice();
  const runAction = useAction();

  const pasteText = async (): Promise<void> => {
    const clipboardText = await clipboard.readText();
    if (clipboardText.trim() === '') {
      showError(formatMessage(messages.clipboardEmpty));
    } else {
      onChange(clipboardText);
    }
  };

  return (
    <>
      <Field
        label={formatMessage(messages.pasteLabel)}
        hint={text === '' ? formatMessage(messages.pasteHint) : undefined}
        error={error}>
        {text.length > MAX_EDITABLE_LENGTH ? (
          <Banner
            icon={FileSpreadsheet}
            message={formatMessage(messages.pastedRows, {
              count: text.trim().split('\n').length,
            })}
          />
        ) : (
          <TextBox
            aria-label={formatMessage(messages.pasteLabel)}
            placeholder={formatMessage(messages.pastePlaceholder)}
            value={text}
            onChangeText={onChange}
            isInvalid={error !== undefined}
            autoCapitalize="none"
            multiline
            style={styles.text}
          />
        )}
      </Field>
      {text === '' ? (
        <Button
          label={formatMessage(messages.pasteFromClipboard)}
          icon={ClipboardPaste}
          variant="tinted"
          onPress={() =>
            runAction(pasteText, {failureMessage: messages.clipboardFailed})
          }
        />
      ) : (
        <Button
          label={formatMessage(messages.pasteAgain)}
          icon={X}
          variant="secondary"
          size="compact"
          onPress={() => onChange('')}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  text: {maxHeight: 140, fontSize: typography.caption.fontSize},
});
