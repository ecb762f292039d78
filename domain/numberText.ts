/** Regular expression source of an unsigned decimal with a point or a comma. */
export const DECIMAL_SOURCE = String.raw`(?:\d+(?:[.,]\d*)?|[.,]\d+)`;

const DECIMAL_PATTERN = new RegExp(`^${DECIMAL_SOURCE}$`);

/** `1,250` is 1250 in one locale and 1.25 in another. */
const AMBIGUOUS_COMMA_PATTERN = /(?:^|[^\d.,])[1-9]\d{0,2},\d{3}(?!\d)/;

/**
 * Folds the characters that phone keyboards and spreadsheets substitute (smart
 * quotes, dashes, fraction glyphs, full-width digits) to lower-case ASCII.
 */
export const normalizeNumberText = (text: string): string =>
  text
    .replace(/[¼-¾⅐-⅞]/g, ' $&')
    .replace(/[‘’´`′ʼ]/g, "'")
    .replace(/[“”„″]|''/g, '"')
    .replace(/[º˚]/g, '°')
    .normalize('NFKC')
    .replace(/⁄/g, '/')
    .replace(/[‐-―−]/g, '-')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();

/** Returns `null` unless all of `text` is an unsigned decimal. */
export const parseDecimal = (text: string): number | null =>
  DECIMAL_PATTERN.test(text) ? Number(text.replace(',', '.')) : null;

export const hasAmbiguousComma = (text: string): boolean =>
  AMBIGUOUS_COMMA_PATTERN.test(text);
