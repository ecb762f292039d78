import {useField, useFormikContext} from 'formik';
import Keyboard from 'lucide-react-native/icons/keyboard';
import X from 'lucide-react-native/icons/x';
import {useRef} from 'react';
import type {ComponentProps, FC} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import type {TextInput} from 'react-native';
import {TextField} from '../../components/forms/TextField';
import {IconButton} from '../../components/IconButton';
import {typography} from '../../helpers/typography';
import {messages} from './messages';

type ValueInputProps = Pick<
  ComponentProps<typeof TextField>,
  'name' | 'label' | 'hint' | 'keyboardType' | 'errorValues' | 'onFocus'
> & {
  /** Half width: shows the label, and drops the buttons. */
  isCompact?: boolean;
};

export const ValueInput: FC<ValueInputProps> = ({
  isCompact = false,
  keyboardType = 'numbers-and-punctuation',
  ...fieldProps
}) => {
  const {formatMessage} = useIntl();
  const {submitForm} = useFormikContext();
  const [{value}, , {setValue}] = useField<string>(fieldProps.name);
  const inputRef = useRef<TextInput>(null);
  const buttons = (
    <View style={styles.buttons}>
      {value !== '' && (
        <IconButton
          icon={X}
          accessibilityLabel={formatMessage(messages.clear)}
          onPress={() => setValue('')}
        />
      )}
      <IconButton
        icon={Keyboard}
        accessibilityLabel={formatMessage(messages.typeValue)}
        onPress={() => inputRef.current?.focus()}
      />
    </View>
  );
  return (
    <TextField
      {...fieldProps}
      ref={inputRef}
      isLabelHidden={!isCompact}
      isSunken
      placeholder="–"
      selectTextOnFocus
      autoCapitalize="none"
      keyboardType={keyboardType}
      enterKeyHint="done"
      onSubmitEditing={submitForm}
      trailing={!isCompact && buttons}
      style={styles.input}
    />
  );
};

const styles = StyleSheet.create({
  input: {
    minHeight: 62,
    fontFamily: typography.title.fontFamily,
    fontSize: typography.figure.fontSize,
  },
  buttons: {flexDirection: 'row'},
});
