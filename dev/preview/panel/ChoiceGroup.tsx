import type {ReactNode} from 'react';

interface ChoiceGroupProps<Option extends string> {
  label: string;
  options: readonly Option[];
  selected: Option | undefined;
  getLabel?: (option: Option) => string;
  onSelect: (option: Option) => void;
}

export const ChoiceGroup = <Option extends string>({
  label,
  options,
  selected,
  getLabel = String,
  onSelect,
}: ChoiceGroupProps<Option>): ReactNode => (
  <fieldset className="row">
    <legend>{label}</legend>
    {options.map(option => (
      <button
        key={option}
        aria-pressed={option === selected}
        onClick={() => onSelect(option)}>
        {getLabel(option)}
      </button>
    ))}
  </fieldset>
);
