import {RANGES} from './limits';
import {
  DECIMAL_SOURCE,
  hasAmbiguousComma,
  normalizeNumberText,
  parseDecimal,
} from './numberText';
import type {FocalRange} from './takeLabels';

const MILLIMETRES = `(${DECIMAL_SOURCE}) ?(?:mm)?`;
const FOCAL_RANGE_PATTERN = new RegExp(
  `^${MILLIMETRES}(?: ?(?:-|to|~) ?${MILLIMETRES})?$`,
);

const parseMillimetres = (text = ''): number | null => {
  const millimetres = parseDecimal(text);
  return millimetres !== null &&
    millimetres >= RANGES.focalMm.min &&
    millimetres <= RANGES.focalMm.max
    ? millimetres
    : null;
};

/** Reads `50`, `50mm`, `9,5` or `24-290 mm`; `null` if invalid or ambiguous. */
export const parseFocalRange = (text: string): FocalRange | null => {
  const [, minText, maxText] =
    FOCAL_RANGE_PATTERN.exec(normalizeNumberText(text)) ?? [];
  const focalMm = parseMillimetres(minText);
  if (focalMm === null || hasAmbiguousComma(text)) {
    return null;
  }
  if (maxText === undefined) {
    return {focalMm, focalMaxMm: null};
  }
  const focalMaxMm = parseMillimetres(maxText);
  if (focalMaxMm === null || focalMaxMm < focalMm) {
    return null;
  }
  return {focalMm, focalMaxMm: focalMaxMm === focalMm ? null : focalMaxMm};
};

/** Reads one focal length, in millimetres; `null` if invalid or a range. */
export const parseFocalLength = (text: string): number | null => {
  const range = parseFocalRange(text);
  return range?.focalMaxMm === null ? range.focalMm : null;
};

/** Rods and filters are sized in millimetres too; only a lens has an aperture. */
const APERTURE_PATTERN =
  /\b[tf] ?\/?\d+(?:[.,]\d+)?(?: ?[-–] ?\d+(?:[.,]\d+)?)?\b/i;
const FOCAL_TEXT_PATTERN =
  /(?:^| )\d[\d.,]*(?: ?(?:mm)? ?[-–] ?\d[\d.,]*)? ?mm\b/gi;
const MAX_DESCRIPTION_LENGTH = 200;

/**
 * Reads an order's line, such as `Cooke S4/i 18mm T2`; `name` is the rest of it.
 * `null` unless `text` has an aperture and exactly one focal length or range.
 */
export const parseLensDescription = (
  text: string,
): {range: FocalRange; name: string} | null => {
  if (text.length > MAX_DESCRIPTION_LENGTH || !APERTURE_PATTERN.test(text)) {
    return null;
  }
  const rest = text.replace(APERTURE_PATTERN, '');
  const [focalText = '', ...otherFocalTexts] =
    rest.match(FOCAL_TEXT_PATTERN) ?? [];
  const name = rest.replace(focalText, ' ');
  // A number left beside a separator belongs to a list of lenses: `18, 25, 32mm`.
  const isList = otherFocalTexts.length > 0 || /(?:^| )\d+ ?[,/&+]/.test(name);
  const range = isList ? null : parseFocalRange(focalText);
  return range && {range, name};
};
