import type {FC} from 'react';
import type {DateInputProps} from '../../../services/DatePicker';

export const BrowserDateInput: FC<DateInputProps> = ({
  date,
  accessibilityLabel,
  isDisabled,
  onDateChange,
}) => (
  <input
    type="date"
    required
    className="date-input"
    aria-label={accessibilityLabel}
    disabled={isDisabled}
    value={date}
    onChange={({target}) => target.value && onDateChange(target.value)}
  />
);
