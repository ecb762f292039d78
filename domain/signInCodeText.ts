import {object} from 'yup';
import {emailSchema} from './emailAddresses';

export const codeRequestSchema = object({email: emailSchema});

export const SIGN_IN_CODE_LENGTH = 6;

/** Six digits, with at most one space or hyphen between them, as in `123 456`. */
const WHOLE_CODE_PATTERN = /(?:^|\D)(\d{3})[\s-]?(\d{3})(?!\d)/;

/** The code in pasted `text`, which may be a whole mail; `null` if it has none. */
export const findSignInCode = (text: string): string | null => {
  const match = WHOLE_CODE_PATTERN.exec(text);
  return match ? `${match[1]}${match[2]}` : null;
};

/**
 * The digits to show when the code field changes from `previousCode` to `text`.
 * Paste and autofill insert at the cursor, so an inserted code replaces the rest.
 */
export const normalizeSignInCode = (text: string, previousCode = ''): string =>
  findSignInCode(text.replace(previousCode, '')) ??
  findSignInCode(text) ??
  text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
