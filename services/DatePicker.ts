import type {ComponentType} from 'react';

export interface DateInputProps {
  /** Local calendar date, `yyyy-MM-dd`. */
  date: string;
  accessibilityLabel: string;
  isDisabled?: boolean;
  onDateChange: (date: string) => void;
}

export interface DatePicker {
  /** Shows `date` and opens the platform's calendar when pressed. */
  DateInput: ComponentType<DateInputProps>;
}
