import round from 'lodash/round';
import {DECIMAL_SOURCE, normalizeNumberText, parseDecimal} from './numberText';

/** Parsers of typed camera settings. Each returns `null` for invalid text. */

export const STOP_FRACTIONS = ['¼', '⅓', '½', '⅔', '¾'] as const;
export type StopFraction = (typeof STOP_FRACTIONS)[number];

export interface Stop {
  scale: 'T' | 'f/';
  value: number;
  fraction: StopFraction | null;
}

const STOP_RANGE = {min: 0.5, max: 128};
const MAX_SHUTTER_ANGLE = 360;
const MAX_SHUTTER_DENOMINATOR = 100000;
const MAX_TILT_DEGREES = 180;

const DECIMAL = `(${DECIMAL_SOURCE})`;
const DEGREES = '(?:°|deg|degrees?)';

/** Limits the decimals, so that the stored text fits `MAX_LENGTH.setting`. */
const parseShortDecimal = (text = ''): number | null => {
  const value = parseDecimal(text);
  return value !== null && round(value, 3) === value ? value : null;
};

const STOP_PATTERN = new RegExp(
  String.raw`^(?:([tfƒ]) ?[/:-]? ?)?${DECIMAL}(?:(?: ?\+ ?| |-)(\d/\d))?$`,
);

export const parseStopParts = (text: string): Stop | null => {
  const [, scaleText, valueText, fractionText] =
    STOP_PATTERN.exec(normalizeNumberText(text)) ?? [];
  const value = parseShortDecimal(valueText);
  const fraction = fractionText
    ? STOP_FRACTIONS.find(glyph => normalizeNumberText(glyph) === fractionText)
    : null;
  if (
    value === null ||
    value < STOP_RANGE.min ||
    value > STOP_RANGE.max ||
    fraction === undefined
  ) {
    return null;
  }
  const scale = scaleText === undefined || scaleText === 't' ? 'T' : 'f/';
  return {scale, value, fraction};
};

export const formatStop = ({scale, value, fraction}: Stop): string =>
  fraction === null ? `${scale}${value}` : `${scale}${value} ${fraction}`;

/** `2.8 1/3` gives `T2.8 ⅓`; `f4` gives `f/4`. */
export const parseStop = (text: string): string | null => {
  const stop = parseStopParts(text);
  return stop && formatStop(stop);
};

const SHUTTER_ANGLE_PATTERN = new RegExp(`^${DECIMAL} ?${DEGREES}?$`);
const SHUTTER_SPEED_PATTERN = new RegExp(
  `^1 ?/ ?${DECIMAL}(?:th)? ?(?:s|secs?|seconds?)?$`,
);

/** `172.8` gives `172.8°`; `1/50` gives `1/50 s`. */
export const parseShutter = (text: string): string | null => {
  const normalizedText = normalizeNumberText(text);
  const angle = parseShortDecimal(
    SHUTTER_ANGLE_PATTERN.exec(normalizedText)?.[1],
  );
  if (angle !== null) {
    return angle > 0 && angle <= MAX_SHUTTER_ANGLE ? `${angle}°` : null;
  }
  // No shutter runs at 1/2.000 s: three digits after a separator are thousands.
  const denominator = parseShortDecimal(
    SHUTTER_SPEED_PATTERN.exec(normalizedText)?.[1]?.replace(
      /[.,](000)$/,
      '$1',
    ),
  );
  return denominator !== null &&
    denominator >= 1 &&
    denominator <= MAX_SHUTTER_DENOMINATOR
    ? `1/${denominator} s`
    : null;
};

const formatTilt = (degrees: number): string => {
  if (degrees === 0) {
    return '0°';
  }
  return `${degrees < 0 ? '−' : '+'}${Math.abs(degrees)}°`;
};

const TILT_PATTERN = new RegExp(
  String.raw`^(\+|-|up|down)? ?${DECIMAL} ?${DEGREES}? ?(up|down)?$`,
);

/** `-5`, `5 down` and `down 5°` give `−5°`; `level` gives `0°`. */
export const parseTilt = (text: string): string | null => {
  const normalizedText = normalizeNumberText(text);
  if (normalizedText === 'level') {
    return formatTilt(0);
  }
  const [, prefix, degreesText, suffix] =
    TILT_PATTERN.exec(normalizedText) ?? [];
  const degrees = parseShortDecimal(degreesText);
  if (degrees === null || degrees > MAX_TILT_DEGREES || (prefix && suffix)) {
    return null;
  }
  const direction = prefix ?? suffix;
  return formatTilt(
    direction === '-' || direction === 'down' ? -degrees : degrees,
  );
};

/** A comma is the decimal separator: `23,976` is 23.976. */
export const parseFps = (text: string): number | null =>
  parseDecimal(normalizeNumberText(text).replace(/ ?(?:fps|p)$/, ''));

/** Accepts any thousands separator: `1600`, `1,600`, `1.600` or `1 600`. */
const parseGroupedInteger = (text: string): number | null =>
  /^(?:\d+|\d{1,3}[ .,']\d{3})$/.test(text)
    ? Number(text.replace(/\D/, ''))
    : null;

export const parseIso = (text: string): number | null =>
  parseGroupedInteger(
    normalizeNumberText(text).replace(
      /^(?:iso|ei|asa) ?| ?(?:iso|ei|asa)$/,
      '',
    ),
  );

/** Returns kelvins from `5600`, `5,600 K` or `5.6k`. */
export const parseWhiteBalance = (text: string): number | null => {
  const normalizedText = normalizeNumberText(text);
  const thousands = parseDecimal(
    /^(\d{1,2}(?:[.,]\d{1,2})?) ?k$/.exec(normalizedText)?.[1] ?? '',
  );
  return thousands === null
    ? parseGroupedInteger(normalizedText.replace(/ ?°? ?(?:k|kelvins?)$/, ''))
    : Math.round(thousands * 1000);
};
