import round from 'lodash/round';
import {
  DECIMAL_SOURCE,
  hasAmbiguousComma,
  normalizeNumberText,
} from './numberText';
import type {DistanceUnit} from './rows';

const INFINITY_SYMBOL = '∞';
export const CENTIMETRES_PER_METRE = 100;
const METRES_PER_INCH = 0.0254;
const INCHES_PER_FOOT = 12;

/** Holds a sixteenth of an inch exactly and removes floating-point noise. */
const STORED_METRE_DECIMALS = 8;
const DISPLAY_DECIMALS = 4;
const MAX_TEXT_LENGTH = 40;

/** A decimal, a fraction or a mixed number. */
const QUANTITY = String.raw`((?:\d+[ -])?\d+/\d+|${DECIMAL_SOURCE})`;
const FOOT = String.raw`(?:'|ft\.?|feet|foot)`;
const INCH = String.raw`(?:"|in\.?|ins|inch|inches)`;
const METRE = '(?:m|metres?|meters?)';
const CENTIMETRE = '(?:cm|centimetres?|centimeters?)';

interface DistanceNotation {
  pattern: RegExp;
  /** Receives one quantity per capture group; `NaN` rejects the text. */
  getMetres: (major: number, minor: number) => number;
}

const createNotation = (
  source: string,
  getMetres: DistanceNotation['getMetres'],
): DistanceNotation => ({pattern: new RegExp(`^${source}$`), getMetres});

const NOTATIONS = [
  createNotation(
    `${QUANTITY} ?${FOOT}(?:[ ,-]*${QUANTITY} ?${INCH}?)?`,
    (feet, inches) =>
      inches < INCHES_PER_FOOT
        ? (feet * INCHES_PER_FOOT + inches) * METRES_PER_INCH
        : NaN,
  ),
  createNotation(`${QUANTITY} ?${INCH}`, inches => inches * METRES_PER_INCH),
  createNotation(`${QUANTITY} ?${METRE}`, metres => metres),
  // `1m5` could mean 1.5 m or 1.05 m, so a bare second part needs two digits.
  createNotation(
    String.raw`(\d+) ?${METRE} ?(\d\d|\d(?= ?${CENTIMETRE})) ?${CENTIMETRE}?`,
    (metres, centimetres) => metres + centimetres / CENTIMETRES_PER_METRE,
  ),
  createNotation(
    `${QUANTITY} ?${CENTIMETRE}`,
    centimetres => centimetres / CENTIMETRES_PER_METRE,
  ),
  createNotation(`${QUANTITY} ?mm`, millimetres => millimetres / 1000),
];

const BARE_QUANTITY_PATTERN = new RegExp(`^${QUANTITY}$`);
const INFINITY_PATTERN = /^(?:∞|inf\.?|infinity|infinite)$/;

const parseQuantity = (text = '0'): number =>
  text.split(/[ -]/).reduce((sum, term) => {
    const [numerator, denominator] = term.replace(',', '.').split('/');
    if (denominator === undefined) {
      return sum + Number(numerator);
    }
    // `6/6` is more likely feet and inches than a fraction.
    const fraction = Number(numerator) / Number(denominator);
    return fraction < 1 ? sum + fraction : NaN;
  }, 0);

/**
 * Returns metres, `Infinity`, or `null` if `text` is invalid or ambiguous.
 * A number without a unit is in feet or metres, according to `distanceUnit`.
 */
export const parseDistance = (
  text: string,
  distanceUnit: DistanceUnit,
): number | null => {
  const normalizedText = normalizeNumberText(text);
  if (normalizedText.length > MAX_TEXT_LENGTH || hasAmbiguousComma(text)) {
    return null;
  }
  if (INFINITY_PATTERN.test(normalizedText)) {
    return Infinity;
  }
  const defaultUnit = distanceUnit === 'imperial' ? 'ft' : 'm';
  const textWithUnit = BARE_QUANTITY_PATTERN.test(normalizedText)
    ? normalizedText + defaultUnit
    : normalizedText;
  for (const {pattern, getMetres} of NOTATIONS) {
    const match = pattern.exec(textWithUnit);
    if (match) {
      const metres = getMetres(
        parseQuantity(match[1]),
        parseQuantity(match[2]),
      );
      return Number.isNaN(metres) ? null : round(metres, STORED_METRE_DECIMALS);
    }
  }
  return null;
};

// lodash's `round` goes through strings, which is slow over a long report.
const DISPLAY_SCALE = 10 ** DISPLAY_DECIMALS;

const convertToFeetAndInches = (
  metres: number,
): {feet: number; inches: number} => {
  const scaledInches = Math.round((metres / METRES_PER_INCH) * DISPLAY_SCALE);
  const scaledFoot = INCHES_PER_FOOT * DISPLAY_SCALE;
  return {
    feet: Math.floor(scaledInches / scaledFoot),
    inches: (scaledInches % scaledFoot) / DISPLAY_SCALE,
  };
};

/** `6′ 6″`, `12′`, `9″`, `2.5 m` or `∞`; `parseDistance` reads each back. */
export const formatDistance = (
  metres: number,
  distanceUnit: DistanceUnit,
): string => {
  if (metres === Infinity) {
    return INFINITY_SYMBOL;
  }
  if (distanceUnit === 'metric') {
    return `${Math.round(metres * DISPLAY_SCALE) / DISPLAY_SCALE} m`;
  }
  const {feet, inches} = convertToFeetAndInches(metres);
  if (inches === 0) {
    return `${feet}′`;
  }
  return feet === 0 ? `${inches}″` : `${feet}′ ${inches}″`;
};
