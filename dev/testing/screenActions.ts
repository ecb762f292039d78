import {act, fireEvent, screen, within} from '@testing-library/react-native';
import type {Role} from 'react-native';
import {yieldToEventLoop} from '../../helpers/yieldToEventLoop';

/** Fires an event and lets the validation and storage work that it starts settle. */
const fireAndSettle = (fire: () => void): Promise<void> =>
  act(async () => {
    fire();
    await yieldToEventLoop();
  });

export const findButton = (
  name: string | RegExp,
): ReturnType<typeof screen.findByRole> => screen.findByRole('button', {name});

/** Waits for the control and presses it. */
export const pressControl = async (
  role: Role,
  name: string | RegExp,
): Promise<void> => {
  const control = await screen.findByRole(role, {name});
  await fireAndSettle(() => fireEvent.press(control));
};

export const pressButton = (name: string | RegExp): Promise<void> =>
  pressControl('button', name);

/** Presses a button of the sheet titled `title`, whatever the screen under it has. */
export const pressSheetButton = async (
  title: string,
  name: string | RegExp,
): Promise<void> => {
  const sheet = within(await screen.findByLabelText(title));
  await fireAndSettle(() => fireEvent.press(sheet.getByRole('button', {name})));
};

/** Waits for the text input labelled `label` and replaces its text. */
export const enterText = async (label: string, text: string): Promise<void> => {
  const elements = await screen.findAllByLabelText(label);
  // A sheet can have the same label as its input, which comes after it.
  await fireAndSettle(() =>
    elements.slice(-1).forEach(input => fireEvent.changeText(input, text)),
  );
};
