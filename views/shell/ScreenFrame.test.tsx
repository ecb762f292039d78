import {screen} from '@testing-library/react-native';
import {KeyboardAvoidingView} from 'react-native';
import {Sheet} from '../../components/Sheet';
import {renderScreen} from '../../dev/testing/renderScreen';
import {ScreenFrame} from './ScreenFrame';

const renderFrameWithSheet = () =>
  renderScreen(
    <ScreenFrame>
      <Sheet title="Notes" onClose={jest.fn()} />
    </ScreenFrame>,
  );

const isAvoidingKeyboard = () =>
  screen.UNSAFE_getAllByType(KeyboardAvoidingView)[0].props.enabled;

it('avoids the keyboard on iOS', async () => {
  await renderScreen(<ScreenFrame>{null}</ScreenFrame>);

  expect(isAvoidingKeyboard()).toBe(true);
});

it('ignores the keyboard while a sheet is open', async () => {
  await renderFrameWithSheet();

  expect(isAvoidingKeyboard()).toBe(false);
});

it('hides its sheet while the screen is covered', async () => {
  const {emitScreenEvent} = await renderFrameWithSheet();
  await screen.findByText('Notes');

  await emitScreenEvent('disappear');

  expect(screen.queryByText('Notes')).not.toBeOnTheScreen();
});

it('shows its sheet again when the screen returns', async () => {
  const {emitScreenEvent} = await renderFrameWithSheet();
  await emitScreenEvent('disappear');

  await emitScreenEvent('appear');

  expect(await screen.findByText('Notes')).toBeOnTheScreen();
});
