import {useField} from 'formik';
import type {FC} from 'react';
import {Chip} from '../../components/Chip';
import {ChipGroup} from '../../components/ChipGroup';
import {Field} from '../../components/forms/Field';
import {TextField} from '../../components/forms/TextField';

interface SuggestedTextFieldProps {
  name: string;
  label: string;
  hint?: string;
  placeholder?: string;
  suggestions: readonly string[];
  isReadOnly: boolean;
}

/** A text field with earlier values as chips, unless they offer no choice. */
export const SuggestedTextField: FC<SuggestedTextFieldProps> = ({
  name,
  label,
  hint,
  placeholder,
  suggestions,
  isReadOnly,
}) => {
  const [{value}, , {setValue}] = useField<string>(name);
  const hasChoice = suggestions.some(suggestion => suggestion !== value);
  return (
    <Field hint={hint}>
      <TextField
        name={name}
        label={label}
        placeholder={isReadOnly ? undefined : placeholder}
        autoCapitalize="words"
        readOnly={isReadOnly}
      />
      {hasChoice && !isReadOnly && (
        <ChipGroup>
          {suggestions.map(suggestion => (
            <Chip
              key={suggestion}
              label={suggestion}
              isSelected={suggestion === value}
              onPress={() => setValue(suggestion)}
            />
          ))}
        </ChipGroup>
      )}
    </Field>
  );
};
