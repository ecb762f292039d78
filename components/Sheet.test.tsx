import {act, render, screen} from '@testing-library/react-native';
import {RawIntlProvider} from 'react-intl';
import {
  DeviceEventEmitter,
  KeyboardAvoidingView,
  TextInput,
} from 'react-native';
import {setPlatform} from '../adapters/native/testing/setPlatform';
import {intl} from '../i18n/intl';
import {TextBox} from './forms/TextBox';
import {Sheet} from './Sheet';

const renderSheet = (children?) =>
  render(
    <RawIntlProvider value={intl}>
      <Sheet title="Notes" onClose={jest.fn()}>
        {children}
      </Sheet>
    </RawIntlProvider>,
  );

const getKeyboardPadding = () =>
  screen.UNSAFE_getByType(KeyboardAvoidingView).children[0].props.style.at(-1)
    .paddingBottom;

const emitKeyboardEvent = (eventName, screenY) =>
  act(async () => {
    DeviceEventEmitter.emit(eventName, {endCoordinates: {screenY}});
  });

beforeEach(() => {
  jest.useFakeTimers();
  setPlatform('android');
});

afterEach(() => jest.useRealTimers());

it('claims a touch on its header before the modal does', () => {
  renderSheet();

  const {onStartShouldSetResponder} = screen.getByTestId('sheetDragArea').props;

  expect(onStartShouldSetResponder({nativeEvent: {}})).toBe(true);
});

it('focuses an autoFocus input after the Android dialog has opened', () => {
  const {focus} = TextInput.prototype;
  renderSheet(<TextBox aria-label="Note" autoFocus />);
  expect(screen.getByLabelText('Note').props.autoFocus).toBe(false);

  act(() => jest.runOnlyPendingTimers());

  expect(focus).toHaveBeenCalledTimes(1);
});

describe('with the Android keyboard open', () => {
  beforeEach(async () => {
    renderSheet();
    const {onLayout} =
      screen.UNSAFE_getByType(KeyboardAvoidingView).children[0].props;
    await act(() =>
      onLayout({
        persist: jest.fn(),
        nativeEvent: {layout: {y: 0, height: 800}},
      }),
    );
    await emitKeyboardEvent('keyboardDidShow', 500);
  });

  it('stays above the keyboard', () => {
    expect(getKeyboardPadding()).toBe(300);
  });

  it('leaves no gap once the keyboard closes', async () => {
    await emitKeyboardEvent('keyboardDidHide', 728);

    expect(getKeyboardPadding()).toBe(0);
  });
});
