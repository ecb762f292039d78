import {useField} from 'formik';
import type {FC} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import {Field} from './Field';
import {TextBox} from './TextBox';
import type {TextBoxProps} from './TextBox';
import {useFieldError} from './useFieldError';
import type {ErrorValues} from './useFieldError';

interface TextFieldProps extends Omit<
  TextBoxProps,
  'value' | 'onChangeText' | 'onBlur'
> {
  /** The key of a string in the enclosing `Form`'s values. */
  name: string;
  label: string;
  isLabelHidden?: boolean;
  hint?: string;
  errorValues?: ErrorValues;
  containerStyle?: StyleProp<ViewStyle>;
}

export const TextField: FC<TextFieldProps> = ({
  name,
  label,
  isLabelHidden,
  hint,
  errorValues,
  containerStyle,
  ...textBoxProps
}) => {
  const [{value}, , {setValue, setTouched}] = useField<string>(name);
  const error = useFieldError(name, errorValues);
  return (
    <Field
      label={isLabelHidden ? undefined : label}
      hint={hint}
      error={error}
      style={containerStyle}>
      <TextBox
        aria-label={label}
        {...textBoxProps}
        value={value}
        isInvalid={error !== undefined}
        onChangeText={text => setValue(text)}
        // An empty field is reported on submit only: tapping past it is no error.
        onBlur={() => value !== '' && setTouched(true)}
      />
    </Field>
  );
};
