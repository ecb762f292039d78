import {useFormikContext} from 'formik';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import type {KeyboardTypeOptions} from 'react-native';
import {TextField} from '../../components/forms/TextField';
import {typography} from '../../helpers/typography';
import type {Message} from '../../i18n/createMessages';

const KEYBOARD_TYPES = {
  episode: 'numbers-and-punctuation',
  scene: 'numbers-and-punctuation',
  setupSuffix: 'default',
  slateNumber: 'number-pad',
  takeNumber: 'number-pad',
  clipNumber: 'number-pad',
  code: 'default',
} as const satisfies Record<string, KeyboardTypeOptions>;

interface SlateFieldProps {
  name: keyof typeof KEYBOARD_TYPES;
  label: Message;
  autoFocus?: boolean;
}

/** A large upper-case field in a Log sheet; the return key submits the form. */
export const SlateField: FC<SlateFieldProps> = ({name, label, autoFocus}) => {
  const {formatMessage} = useIntl();
  const {submitForm} = useFormikContext();
  return (
    <TextField
      name={name}
      label={formatMessage(label)}
      keyboardType={KEYBOARD_TYPES[name]}
      autoCapitalize="characters"
      autoFocus={autoFocus}
      returnKeyType="done"
      selectTextOnFocus
      isSunken
      onSubmitEditing={submitForm}
      style={styles.text}
    />
  );
};

const styles = StyleSheet.create({
  text: {
    minHeight: 58,
    fontFamily: typography.subtitle.fontFamily,
    fontSize: typography.subtitle.fontSize,
  },
});
