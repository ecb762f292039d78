import {act, fireEvent, screen} from '@testing-library/react-native';
import {yieldToEventLoop} from '../../helpers/yieldToEventLoop';

/** Fires `event` and lets the validation and storage work that it starts settle. */
const fireAndSettle = (event: () => void): Promise<void> =>
  act(async () => {
    event();
    await yieldToEventLoop();
  });

export const pressControl = (
  name: string | RegExp,
  role: 'button' | 'radio' | 'checkbox' = 'button',
): Promise<void> => {
  const control = screen.getByRole(role, {name});
  return fireAndSettle(() => fireEvent.press(control));
};

export const fillField = (label: string, text: string): Promise<void> => {
  const field = screen.getByLabelText(label);
  return fireAndSettle(() => fireEvent.changeText(field, text));
};
