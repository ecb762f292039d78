import {string} from 'yup';
import type {StringSchema} from 'yup';

/** Trims `text` and reduces each run of white space to one space. */
export const collapseWhitespace = (text: string): string =>
  text.replace(/\s+/g, ' ').trim();

const createLineSchema = (
  maxLength: number,
  tooLongKey: string,
): StringSchema =>
  string()
    .transform((value: unknown) =>
      typeof value === 'string' ? collapseWhitespace(value) : value,
    )
    .max(maxLength, tooLongKey);

/** One line of text that must not be blank. */
export const createRequiredLineSchema = (
  maxLength: number,
  requiredKey: string,
  tooLongKey: string,
): StringSchema<string> =>
  createLineSchema(maxLength, tooLongKey).required(requiredKey);

/** One line of text that casts to `null` when blank. */
export const createOptionalLineSchema = (
  maxLength: number,
  tooLongKey: string,
): StringSchema<string | null, object, null, 'd'> =>
  createLineSchema(maxLength, tooLongKey)
    .transform((value: unknown) => (value === '' ? null : value))
    .defined()
    .nullable()
    .default(null);
