import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import round from 'lodash/round';
import {string} from 'yup';
import type {StringSchema} from 'yup';
import {
  parseFps,
  parseIso,
  parseShutter,
  parseStop,
  parseTilt,
  parseWhiteBalance,
} from './cameraSettings';
import {CENTIMETRES_PER_METRE, parseDistance} from './distance';
import {parseFocalLength} from './focalLength';
import {MAX_LENGTH, RANGES} from './limits';
import type {NumberRange} from './limits';
import {hasAmbiguousComma} from './numberText';
import type {DistanceUnit, TakeSettings} from './rows';
import {formatHeight} from './takeLabels';
import type {FocalRange} from './takeLabels';

/** The stored keys behind each camera setting; they always change together. */
const SETTING_KEYS = {
  lens: ['lensId', 'focalMm'],
  filters: ['filterIds'],
  stop: ['stop'],
  focus: ['focusM', 'focusEndM', 'isFocusInfinite'],
  height: ['heightCm'],
  tilt: ['tilt'],
  fps: ['fps'],
  shutter: ['shutter'],
  iso: ['iso'],
  whiteBalance: ['whiteBalanceK'],
  lut: ['lutId'],
} as const satisfies Record<string, readonly (keyof TakeSettings)[]>;

export type SettingName = keyof typeof SETTING_KEYS;

const differInKeys = (
  keys: readonly (keyof TakeSettings)[],
  first: TakeSettings,
  second: TakeSettings,
): boolean => keys.some(key => !isEqual(first[key], second[key]));

export const hasSettingChanged = (
  name: SettingName,
  settings: TakeSettings,
  previousSettings: TakeSettings,
): boolean => differInKeys(SETTING_KEYS[name], settings, previousSettings);

/** The camera settings that differ; never the notes, flags or circle. */
export const getChangedSettings = (
  settings: TakeSettings,
  previousSettings: TakeSettings,
): Partial<TakeSettings> =>
  pick(
    settings,
    Object.values(SETTING_KEYS)
      .filter(keys => differInKeys(keys, settings, previousSettings))
      .flat(),
  );

/** `value` is `null` for blank text, which clears the field, and on an error. */
export interface ParsedText<Value> {
  value: Value | null;
  errorKey?: string;
}

export type TextParser<Value> = (text: string) => ParsedText<Value>;

const createParser =
  <Value>(
    parse: (text: string) => Value | null,
    errorKey: string,
  ): TextParser<Value> =>
  text => {
    if (text.trim() === '') {
      return {value: null};
    }
    const value = parse(text);
    return value === null ? {value, errorKey} : {value};
  };

const createNumberParser = (
  parse: (text: string) => number | null,
  {min, max}: NumberRange,
  errorKey: string,
): TextParser<number> =>
  createParser(text => {
    const value = parse(text);
    return value !== null && value >= min && value <= max ? value : null;
  }, errorKey);

/** Parses to metres or `Infinity`. */
export const createFocusParser =
  (distanceUnit: DistanceUnit): TextParser<number> =>
  text => {
    const parsed = createParser(
      distanceText => parseDistance(distanceText, distanceUnit),
      hasAmbiguousComma(text) ? 'distanceAmbiguous' : 'distanceInvalid',
    )(text);
    const metres = parsed.value ?? 0;
    return Number.isFinite(metres) && metres > RANGES.focusM.max
      ? {value: null, errorKey: 'distanceTooFar'}
      : parsed;
  };

/** Parses to centimetres. */
const createHeightParser =
  (distanceUnit: DistanceUnit): TextParser<number> =>
  text => {
    const parsed = createFocusParser(distanceUnit)(text);
    if (parsed.value === null) {
      return parsed;
    }
    const heightCm = round(parsed.value * CENTIMETRES_PER_METRE, 6);
    return heightCm > RANGES.heightCm.max
      ? {value: null, errorKey: 'distanceTooFar'}
      : {value: heightCm};
  };

export const createZoomParser = ({
  focalMm,
  focalMaxMm,
}: FocalRange): TextParser<number> =>
  createNumberParser(
    parseFocalLength,
    {min: focalMm, max: focalMaxMm ?? focalMm},
    'zoomInvalid',
  );

/** A setting that is entered as one line of text. */
export interface TextSetting {
  format: (settings: TakeSettings) => string;
  parse: TextParser<unknown>;
  /** The patch for `text`, which `parse` has accepted. */
  getPatch: (text: string) => Partial<TakeSettings>;
}

export type TextSettingName = Exclude<
  SettingName,
  'lens' | 'filters' | 'focus' | 'lut'
>;

export const createTextSetting = <Key extends keyof TakeSettings>(
  key: Key,
  parse: TextParser<NonNullable<TakeSettings[Key]>>,
  formatValue: (value: NonNullable<TakeSettings[Key]>) => string = String,
): TextSetting => ({
  parse,
  getPatch: text => ({[key]: parse(text).value}),
  format: settings => {
    const value = settings[key] ?? null;
    return value === null ? '' : formatValue(value);
  },
});

const createTextSettings = (
  distanceUnit: DistanceUnit,
): Record<TextSettingName, TextSetting> => ({
  stop: createTextSetting('stop', createParser(parseStop, 'stopInvalid')),
  height: createTextSetting(
    'heightCm',
    createHeightParser(distanceUnit),
    heightCm => formatHeight(heightCm, distanceUnit),
  ),
  tilt: createTextSetting('tilt', createParser(parseTilt, 'tiltInvalid')),
  fps: createTextSetting(
    'fps',
    createNumberParser(parseFps, RANGES.fps, 'fpsInvalid'),
  ),
  shutter: createTextSetting(
    'shutter',
    createParser(parseShutter, 'shutterInvalid'),
  ),
  iso: createTextSetting(
    'iso',
    createNumberParser(parseIso, RANGES.iso, 'isoInvalid'),
  ),
  whiteBalance: createTextSetting(
    'whiteBalanceK',
    createNumberParser(
      parseWhiteBalance,
      RANGES.whiteBalanceK,
      'whiteBalanceInvalid',
    ),
    kelvins => `${kelvins} K`,
  ),
});

export const TEXT_SETTINGS = {
  imperial: createTextSettings('imperial'),
  metric: createTextSettings('metric'),
} satisfies Record<DistanceUnit, unknown>;

/** The schema of one typed field; its error is the message key from `parse`. */
export const createTextSchema = (parse: TextParser<unknown>): StringSchema =>
  string().test('parse', (text = '', {createError}) => {
    const {errorKey} = parse(text);
    return errorKey === undefined || createError({message: errorKey});
  });

export const notesSchema = string()
  .trim()
  .max(MAX_LENGTH.notes, 'notesTooLong');
