import type {TextInputProps} from 'react-native';

export const EMAIL_INPUT_PROPS = {
  inputMode: 'email',
  autoCapitalize: 'none',
  enterKeyHint: 'send',
} as const satisfies TextInputProps;
