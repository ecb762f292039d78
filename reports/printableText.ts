/** ASCII, Latin-1 and the symbols of formatted settings; Inter has them all. */
const UNCOMMON_CHARACTER_PATTERN =
  /[^\n -~\u00a0-\u00ac\u00ae-\u00ff–—‘’“”…′″⅓⅔→−∞]/gu;

/** Controls, the soft hyphen, joiners, direction marks and variation selectors. */
const INVISIBLE_PATTERN =
  /(?!\n)\p{Cc}|\p{Cf}|[\ufe00-\ufe0f]|[\u{e0100}-\u{e01ef}]/gu;

const hasUncommonCharacter = (text: string): boolean =>
  text.search(UNCOMMON_CHARACTER_PATTERN) !== -1;

/** `text` as it prints: composed, with `\n` line breaks and nothing invisible. */
export const normalizePrintedText = (text: string): string =>
  hasUncommonCharacter(text)
    ? text
        .normalize('NFC')
        .replace(/\r\n|[\r\v\f\u0085\u2028\u2029]/g, '\n')
        .replace(/\t/g, ' ')
        .replace(INVISIBLE_PATTERN, '')
    : text;

/** The printed characters of `text` that need a look-up in the fonts. */
export const findUncommonCharacters = (text: string): string[] =>
  normalizePrintedText(text).match(UNCOMMON_CHARACTER_PATTERN) ?? [];
