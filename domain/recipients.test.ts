import times from 'lodash/times';
import {createRecipientInputSchema} from './recipients';

const buildAddresses = (count: number) =>
  times(count, index => `crew${index}@example.com`);

const validateText = (text: string, listedAddresses: string[] = []) =>
  createRecipientInputSchema(listedAddresses).validateSync({text});

describe('createRecipientInputSchema', () => {
  it.each([
    ['blank text', ' \n', 'addressRequired'],
    ['text with no valid address', 'post@example', 'addressInvalid'],
    ['more than 1 MB', 'a'.repeat(1_000_001), 'pasteTooLarge'],
    ['2,001 rows', 'post@example.com\n'.repeat(2001), 'pasteTooLarge'],
    [
      '2,001 addresses on one line',
      buildAddresses(2001).join(),
      'pasteTooLarge',
    ],
    ['201 addresses', buildAddresses(201).join(), 'tooManyRecipients'],
  ])('refuses %s', (_description, text, expected) => {
    expect(() => validateText(text)).toThrow(expected);
  });

  it('counts the listed addresses towards the limit', () => {
    expect(() => validateText('post@example.com', buildAddresses(200))).toThrow(
      'tooManyRecipients',
    );
  });

  it('does not count a repeat towards the limit', () => {
    expect(() =>
      validateText('crew0@example.com', buildAddresses(200)),
    ).not.toThrow();
  });

  it('accepts a list with one bad entry', () => {
    expect(() => validateText('post@example.com, dit@')).not.toThrow();
  });
});
