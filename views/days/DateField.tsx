import {useField} from 'formik';
import type {FC} from 'react';
import {Field} from '../../components/forms/Field';
import {useFieldError} from '../../components/forms/useFieldError';
import {useServices} from '../../store/hooks';

interface DateFieldProps {
  name: string;
  label: string;
  isDisabled: boolean;
}

export const DateField: FC<DateFieldProps> = ({name, label, isDisabled}) => {
  const {DateInput} = useServices().datePicker;
  const [{value}, , {setValue}] = useField<string>(name);
  return (
    <Field label={label} error={useFieldError(name)}>
      <DateInput
        date={value}
        accessibilityLabel={label}
        isDisabled={isDisabled}
        onDateChange={date => setValue(date)}
      />
    </Field>
  );
};
