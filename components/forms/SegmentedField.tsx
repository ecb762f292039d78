import {useField} from 'formik';
import type {FC} from 'react';
import {SegmentedControl} from '../SegmentedControl';
import type {Segment} from '../SegmentedControl';
import {Field} from './Field';

interface SegmentedFieldProps {
  name: string;
  label: string;
  isLabelHidden?: boolean;
  hint?: string;
  segments: readonly Segment<string>[];
  isSunken?: boolean;
  isDisabled?: boolean;
}

export const SegmentedField: FC<SegmentedFieldProps> = ({
  name,
  label,
  isLabelHidden,
  hint,
  ...controlProps
}) => {
  const [{value}, , {setValue}] = useField<string>(name);
  return (
    <Field label={isLabelHidden ? undefined : label} hint={hint}>
      <SegmentedControl
        {...controlProps}
        accessibilityLabel={label}
        value={value}
        onChange={setValue}
      />
    </Field>
  );
};
