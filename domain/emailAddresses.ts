import trim from 'lodash/trim';
import uniq from 'lodash/uniq';
import {string} from 'yup';
import {MAX_LENGTH} from './limits';

/** Zero-width and direction marks, which contact apps add to copied text. */
const INVISIBLE_CHARACTERS = /[\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069]/g;
/** An unquoted local part and a domain name with a top-level domain. */
const ADDRESS_PATTERN =
  /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*@([a-z\d]([a-z\d-]*[a-z\d])?\.)+[a-z][a-z\d-]*[a-z\d]$/;
const QUOTED_DISPLAY_NAME = /["“][^"“”\n]*["”] *(?=<)/g;
const HEADER_FIELD_NAME = /^ *(to|cc|bcc|from):/i;
const EMAIL_COLUMN_TITLE =
  /(^|[\t,;])"? *e-?mail( address(es)?|s)? *"?($|[\t,;])/i;
const WORD_SEPARATORS = /[\s<>()[\]"“”:]+/;
const DOMAIN_LIKE_TEXT = /\w\.[a-z]{2}/;

const normalizeAddress = (text: string): string =>
  text.replace(INVISIBLE_CHARACTERS, '').trim().toLowerCase();

const isEmailAddress = (address: string): boolean =>
  address.length <= MAX_LENGTH.email && ADDRESS_PATTERN.test(address);

/** Casts to lower case. Messages: `emailRequired`, `emailInvalid`. */
export const emailSchema = string()
  .transform((value: unknown) =>
    typeof value === 'string' ? normalizeAddress(value) : value,
  )
  .required('emailRequired')
  .test('email', 'emailInvalid', value => !value || isEmailAddress(value));

export interface ParsedEmailAddresses {
  /** Lower case, without repeats, in input order. */
  addresses: string[];
  /** The entries that hold no usable address, as they were written. */
  invalidEntries: string[];
}

/** Returns `null` unless every address in `entry` is valid and unambiguous. */
const extractAddresses = (entry: string): string[] | null => {
  // `first last@example.com` may be an address with a space typed into it.
  if (/^[\w.+-]+ +[\w.+-]+@\S+$/.test(entry)) {
    return null;
  }
  const addresses = entry
    .split(WORD_SEPARATORS)
    .filter(word => word.includes('@'))
    .map(word => normalizeAddress(trim(word, "'‘’.")));
  return addresses.length > 0 && addresses.every(isEmailAddress)
    ? addresses
    : null;
};

const splitTrimmed = (text: string, separator: RegExp): string[] =>
  text
    .split(separator)
    .map(part => part.trim())
    .filter(part => part !== '');

/** The address cells of a spreadsheet row, or the whole row if it has none. */
const getTableEntries = (row: string): string[] => {
  const cells = splitTrimmed(row, /[\t,;]/);
  const addressCells = cells.filter(cell => cell.includes('@'));
  return addressCells.length > 0 || cells.length === 0
    ? addressCells
    : [cells.join(' ')];
};

const isPersonName = (text: string): boolean =>
  !text.includes('@') &&
  !DOMAIN_LIKE_TEXT.test(text) &&
  !/^[a-z\d_ -]+$/.test(text);

/** Drops the surname that Outlook writes as `Surname, Name <address>`. */
const getListEntries = (line: string): string[] =>
  splitTrimmed(line.replace(HEADER_FIELD_NAME, ''), /[;；]/).flatMap(part =>
    splitTrimmed(part, /[,，、]/).filter(
      (entry, index, entries) =>
        !(isPersonName(entry) && entries[index + 1]?.includes('@')),
    ),
  );

const isTableHeader = (line: string): boolean =>
  !line.includes('@') && EMAIL_COLUMN_TITLE.test(line);

/** Reads addresses as mail apps, spreadsheets and call sheets give them. */
export const parseEmailAddresses = (text: string): ParsedEmailAddresses => {
  const lines = text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/\r\n?/g, '\n')
    .replace(/\n *</g, ' <')
    .replace(QUOTED_DISPLAY_NAME, '')
    .split('\n');
  const hasTableHeader = lines.some(isTableHeader);
  const results = lines
    .filter(line => !isTableHeader(line))
    .flatMap(line =>
      hasTableHeader || line.includes('\t')
        ? getTableEntries(line)
        : getListEntries(line),
    )
    .map(entry => ({entry, addresses: extractAddresses(entry)}));
  return {
    addresses: uniq(results.flatMap(({addresses}) => addresses ?? [])),
    invalidEntries: uniq(
      results.filter(({addresses}) => !addresses).map(({entry}) => entry),
    ),
  };
};
