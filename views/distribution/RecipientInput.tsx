import {useFormikContext} from 'formik';
import truncate from 'lodash/truncate';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Plus from 'lucide-react-native/icons/plus';
import {useMemo} from 'react';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {FieldRow} from '../../components/forms/FieldRow';
import {TextField} from '../../components/forms/TextField';
import {parseEmailAddresses} from '../../domain/emailAddresses';
import {isPasteTooLarge} from '../../domain/recipients';
import {spacing} from '../../helpers/metrics';
import {useServices} from '../../store/hooks';
import {useAction} from '../shell/useAction';
import {useNotice} from '../shell/useNotice';
import {messages} from './messages';
import type {RecipientValues} from './useRecipientForm';

const MAX_QUOTED_LENGTH = 40;

export const RecipientInput: FC = () => {
  const {formatMessage} = useIntl();
  const {clipboard} = useServices();
  const runAction = useAction();
  const {showError} = useNotice();
  const {values, errors, isSubmitting, setValues, submitForm} =
    useFormikContext<RecipientValues>();
  const {text} = values;
  const invalidEntries = useMemo(
    () =>
      errors.text === 'addressInvalid' && !isPasteTooLarge(text)
        ? parseEmailAddresses(text).invalidEntries
        : [],
    [errors.text, text],
  );

  const pasteList = async (): Promise<void> => {
    const pastedText = (await clipboard.readText()).trim();
    if (pastedText === '') {
      showError(formatMessage(messages.emptyClipboard));
    } else if (isPasteTooLarge(pastedText)) {
      // Laying out that much text in the field would freeze the screen.
      showError(formatMessage(messages.pasteTooLarge));
    } else {
      await setValues({text: `${text}\n${pastedText}`.trim()});
    }
  };

  return (
    <>
      <TextField
        name="text"
        label={formatMessage(messages.addresses)}
        containerStyle={styles.field}
        placeholder={formatMessage(messages.addressesPlaceholder)}
        errorValues={{
          entry: truncate(invalidEntries[0], {length: MAX_QUOTED_LENGTH}),
          otherCount: Math.max(invalidEntries.length - 1, 0),
        }}
        // A single-line input would drop the line breaks of a pasted list.
        multiline
        inputMode="email"
        autoCapitalize="none"
        style={styles.input}
      />
      <FieldRow>
        <Button
          label={formatMessage(messages.paste)}
          icon={ClipboardPaste}
          variant="secondary"
          onPress={() =>
            runAction(pasteList, {failureMessage: messages.emptyClipboard})
          }
        />
        <Button
          label={formatMessage(messages.add)}
          icon={Plus}
          variant="tinted"
          isBusy={isSubmitting}
          onPress={submitForm}
        />
      </FieldRow>
    </>
  );
};

const styles = StyleSheet.create({
  field: {paddingTop: spacing.sm},
  input: {minHeight: 72},
});
