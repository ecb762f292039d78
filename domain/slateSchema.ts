import {string} from 'yup';
import type {StringSchema} from 'yup';
import {MAX_LENGTH, RANGES} from './limits';
import type {NumberRange} from './limits';

/** Normalises a typed episode, scene or setup; `null` when `text` is blank. */
export const parseSlateText = (text: string): string | null =>
  text.normalize('NFKC').replace(/\s+/g, ' ').trim().toUpperCase() || null;

/** Parses a typed slate, take or clip number (`7`, `007`, `C007`); `null` if invalid. */
export const parseSlateNumber = (text: string): number | null => {
  const digits = parseSlateText(text)?.match(/^C?(\d+)$/)?.[1];
  return digits === undefined ? null : Number(digits);
};

type SlateFieldSchema = StringSchema<string, object, string, 'd'>;

const createTextSchema = (
  errorKey: string,
  isValid: (value: string) => boolean,
): SlateFieldSchema =>
  string()
    .defined()
    .default('')
    .test(errorKey, errorKey, text => {
      const value = parseSlateText(text);
      return value === null || isValid(value);
    });

const createNumberSchema = (
  errorKey: string,
  {min, max}: NumberRange,
): SlateFieldSchema =>
  createTextSchema(errorKey, text => {
    const value = parseSlateNumber(text);
    return value !== null && value >= min && value <= max;
  });

/** Validate typed text and accept a blank; each error is a message key. */
export const slateFieldSchemas = {
  episode: createTextSchema(
    'episodeTooLong',
    episode => episode.length <= MAX_LENGTH.episode,
  ),
  scene: createTextSchema(
    'sceneTooLong',
    scene => scene.length <= MAX_LENGTH.scene,
  ),
  setupSuffix: createTextSchema(
    'setupInvalid',
    suffix =>
      /^[A-Z]+$/.test(suffix) && suffix.length <= MAX_LENGTH.setupSuffix,
  ),
  slateNumber: createNumberSchema('slateNumberInvalid', RANGES.slateNumber),
  takeNumber: createNumberSchema('takeNumberInvalid', RANGES.takeNumber),
  clipNumber: createNumberSchema('clipNumberInvalid', RANGES.clipNumber),
};

/** Extends one of `slateFieldSchemas` to refuse a blank with `errorKey`. */
export const requireSlateField = (
  schema: SlateFieldSchema,
  errorKey: string,
): SlateFieldSchema =>
  schema.test('required', errorKey, text => parseSlateText(text) !== null);
