import type {StringSchema} from 'yup';
import {MAX_LENGTH} from './limits';
import {getRollKey} from './rowGroups';
import {createRequiredLineSchema} from './textSchemas';

const FIRST_ROLL_NUMBER = '001';

/** Captures the text before the counter, the counter and the text after it. */
const CAMERA_COUNTER_PATTERN = /^((?:.*[^A-Z\d])?[A-Z]_?)(\d{3,4})(?!\d)(.*)$/i;
const LAST_NUMBER_PATTERN = /^(.*\D|)(\d+)(\D*)$/;

export const getFirstRollCode = (cameraLetter: string): string =>
  `${cameraLetter}${FIRST_ROLL_NUMBER}`;

/**
 * Increments the counter of `code` and keeps its zero padding. The counter is
 * the number after the camera letter (`A001R1AB`), otherwise the last number.
 */
export const getNextRollCode = (code: string): string => {
  const match =
    CAMERA_COUNTER_PATTERN.exec(code) ?? LAST_NUMBER_PATTERN.exec(code);
  if (!match) {
    return `${code}${FIRST_ROLL_NUMBER}`;
  }
  const [, prefix = '', counter = '', suffix = ''] = match;
  const nextCounter = String(BigInt(counter) + BigInt(1));
  return `${prefix}${nextCounter.padStart(counter.length, '0')}${suffix}`;
};

/**
 * Casts to upper case. `takenKeys` are the group keys of the other rolls.
 * Messages: `rollCodeRequired`, `rollCodeTooLong`, `rollCodeTaken`.
 */
export const createRollCodeSchema = (
  takenKeys: readonly string[],
): StringSchema<string> =>
  createRequiredLineSchema(
    MAX_LENGTH.rollCode,
    'rollCodeRequired',
    'rollCodeTooLong',
  )
    .uppercase()
    .test({
      name: 'unique',
      message: 'rollCodeTaken',
      skipAbsent: true,
      test: code => !takenKeys.includes(getRollKey({code})),
    });
