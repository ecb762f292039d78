import {object, string} from 'yup';
import type {ObjectSchema} from 'yup';
import {MAX_LENGTH} from './limits';
import type {RowGroups} from './rowGroups';
import type {Camera, UnstampedRow} from './rows';
import {createOptionalLineSchema} from './textSchemas';

export type CameraFields = Pick<Camera, 'letter' | 'model' | 'serial'>;

const CAMERA_LETTERS = Array.from('ABCDEFGHIJKLMNOPQRSTUVWXYZ');

/** The first unused letter, or `null` when the project has all 26 cameras. */
export const proposeCameraLetter = (
  cameras: RowGroups<Camera>,
): string | null =>
  CAMERA_LETTERS.find(letter =>
    cameras.live.every(({key}) => key !== letter),
  ) ?? null;

export const createCameraRow = (
  id: string,
  projectId: string,
  fields: CameraFields,
): UnstampedRow<Camera> => ({id, projectId, deletedAt: null, ...fields});

export const cameraModelSchema = createOptionalLineSchema(
  MAX_LENGTH.name,
  'modelTooLong',
);

export const cameraSerialSchema = createOptionalLineSchema(
  MAX_LENGTH.serial,
  'serialTooLong',
);

/** `takenKeys` are the group keys of the other cameras. */
export const createCameraSchema = (
  takenKeys: readonly string[],
): ObjectSchema<CameraFields> =>
  object({
    letter: string()
      .trim()
      .uppercase()
      .required('letterInvalid')
      .matches(/^[A-Z]$/, 'letterInvalid')
      .notOneOf(takenKeys, 'letterTaken'),
    model: cameraModelSchema,
    serial: cameraSerialSchema,
  });
