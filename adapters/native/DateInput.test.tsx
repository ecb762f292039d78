import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {DateInput} from './DateInput';
import {setPlatform} from './testing/setPlatform';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: require('react-native').View,
  DateTimePickerAndroid: {open: jest.fn()},
}));

const LOCAL_NOON = new Date(2027, 0, 14, 12);
const LATE_EVENING = new Date(2027, 0, 15, 23, 30);

const renderInput = (platform, props = {}) => {
  const onDateChange = jest.fn();
  setPlatform(platform);
  render(
    <DateInput
      date="2027-01-14"
      accessibilityLabel="Date"
      onDateChange={onDateChange}
      {...props}
    />,
  );
  return {onDateChange, input: screen.getByLabelText('Date')};
};

beforeEach(() => DateTimePickerAndroid.open.mockClear());

it('shows a dark compact picker at local noon on iOS', () => {
  expect(renderInput('ios').input.props).toMatchObject({
    mode: 'date',
    display: 'compact',
    themeVariant: 'dark',
    value: LOCAL_NOON,
  });
});

it('reports the local calendar date on iOS', () => {
  const {input, onDateChange} = renderInput('ios');

  fireEvent(input, 'valueChange', {}, LATE_EVENING);

  expect(onDateChange).toHaveBeenCalledWith('2027-01-15');
});

it('opens the dialog at local noon on Android', () => {
  fireEvent.press(renderInput('android').input);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledWith({
    mode: 'date',
    value: LOCAL_NOON,
    onValueChange: expect.any(Function),
  });
});

it('opens no dialog while disabled on Android', () => {
  fireEvent.press(renderInput('android', {isDisabled: true}).input);

  expect(DateTimePickerAndroid.open).not.toHaveBeenCalled();
});
