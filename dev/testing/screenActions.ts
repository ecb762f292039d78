import {act, fireEvent, screen} from '@testing-library/react-native';
import type {Role} from 'react-native';

/** Waits for the control, presses it, and settles the updates that follow. */
export const pressControl = async (
  role: Role,
  name: string | RegExp,
): Promise<void> => {
  const control = await screen.findByRole(role, {name});
  await act(async () => fireEvent.press(control));
};

/** Waits for the text input labelled `label` and replaces its text. */
export const enterText = async (label: string, text: string): Promise<void> => {
  const elements = await screen.findAllByLabelText(label);
  // A sheet can have the same label as its input, which comes after it.
  await act(async () =>
    elements.slice(-1).forEach(input => fireEvent.changeText(input, text)),
  );
};
