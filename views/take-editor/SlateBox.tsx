import {useField} from 'formik';
import type {FC} from 'react';
import {Field} from '../../components/forms/Field';
import {TextBox} from '../../components/forms/TextBox';
import type {TextBoxProps} from '../../components/forms/TextBox';
import {useFieldError} from '../../components/forms/useFieldError';
import {AppText} from '../../components/AppText';

interface SlateBoxProps extends TextBoxProps {
  name: string;
  label: string;
}

/** A field too narrow for its error, which `SlateBoxError` shows at full width. */
export const SlateBox: FC<SlateBoxProps> = ({name, label, ...textBoxProps}) => {
  const [{value}, , {setValue, setTouched}] = useField<string>(name);
  const error = useFieldError(name);
  return (
    <Field label={label}>
      <TextBox
        {...textBoxProps}
        aria-label={label}
        value={value}
        isInvalid={error !== undefined}
        onChangeText={text => setValue(text)}
        onBlur={() => setTouched(true)}
      />
    </Field>
  );
};

export const SlateBoxError: FC<Pick<SlateBoxProps, 'name'>> = ({name}) => {
  const error = useFieldError(name);
  return error === undefined ? null : (
    <AppText role="alert" variant="caption" color="danger">
      {error}
    </AppText>
  );
};
