import union from 'lodash/union';
import {object, string} from 'yup';
import type {ObjectSchema} from 'yup';
import {parseEmailAddresses} from './emailAddresses';
import {MAX_PASTE_LENGTH, MAX_PASTE_ROWS, MAX_RECIPIENTS} from './limits';

const hasMoreParts = (
  text: string,
  separator: string | RegExp,
  maxCount: number,
): boolean => text.split(separator, maxCount + 1).length > maxCount;

/** A list on one line counts as one row for each address. */
export const isPasteTooLarge = (text: string): boolean =>
  text.length > MAX_PASTE_LENGTH ||
  hasMoreParts(text.trim(), /[\r\n]+/, MAX_PASTE_ROWS) ||
  hasMoreParts(text, '@', MAX_PASTE_ROWS + 1);

const findErrorKey = (
  text: string,
  listedAddresses: readonly string[],
): string | null => {
  if (isPasteTooLarge(text)) {
    return 'pasteTooLarge';
  }
  const {addresses, invalidEntries} = parseEmailAddresses(text);
  if (addresses.length === 0) {
    return invalidEntries.length === 0 ? 'addressRequired' : 'addressInvalid';
  }
  return union(listedAddresses, addresses).length > MAX_RECIPIENTS
    ? 'tooManyRecipients'
    : null;
};

/**
 * Accepts text with at least one valid address, so that one bad entry does not
 * hold back the rest of a pasted list.
 */
export const createRecipientInputSchema = (
  listedAddresses: readonly string[],
): ObjectSchema<{text: string}> =>
  object({
    text: string()
      .default('')
      .test('addresses', (text, {createError}) => {
        const message = findErrorKey(text, listedAddresses);
        return message === null || createError({message});
      }),
  });
