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
