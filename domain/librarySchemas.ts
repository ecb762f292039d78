import {array, object, string} from 'yup';
import type {AnyObjectSchema, StringSchema} from 'yup';
import {parseFocalRange} from './focalLength';
import {
  getCrewKey,
  getLensKey,
  getNameKey,
  normalizeName,
  normalizeSerial,
} from './library';
import type {LensValues, LibraryValues} from './library';
import {MAX_LENGTH} from './limits';
import {
  createOptionalLineSchema,
  createRequiredLineSchema,
} from './textSchemas';

/** The typed text of a lens form. Each error below is a message key. */
export interface LensTexts {
  setName: string;
  make: string;
  focal: string;
  serial: string;
}

export interface LensSetTexts extends Pick<LensTexts, 'setName' | 'make'> {
  lenses: Pick<LensTexts, 'focal' | 'serial'>[];
}

/** Formik passes a blank field to yup as `undefined`, hence the defaults. */
export const parseLensTexts = ({
  setName = '',
  make = '',
  focal = '',
  serial = '',
}: Partial<LensTexts>): LensValues | null => {
  const range = parseFocalRange(focal);
  return (
    range && {
      setName: normalizeName(setName),
      ...range,
      make: normalizeName(make) || null,
      serial: normalizeSerial(serial),
    }
  );
};

/** Rows without a focal length are left out. */
export const parseLensSetTexts = ({
  lenses,
  ...setTexts
}: LensSetTexts): LensValues[] =>
  lenses.flatMap(lens => parseLensTexts({...setTexts, ...lens}) ?? []);

export const parseCrewTexts = ({
  name = '',
  role = '',
}: Partial<LibraryValues<'crew'>>): LibraryValues<'crew'> => ({
  name: normalizeName(name),
  role: normalizeName(role),
});

const createNameTextSchema = (requiredKey: string): StringSchema<string> =>
  createRequiredLineSchema(MAX_LENGTH.name, requiredKey, 'nameTooLong');

const setFieldSchemas = {
  setName: createNameTextSchema('setNameRequired'),
  make: createOptionalLineSchema(MAX_LENGTH.name, 'nameTooLong'),
};

const lensFieldSchemas = {
  focal: string()
    .trim()
    .test('focal', 'focalInvalid', text => !text || !!parseFocalRange(text)),
  serial: createOptionalLineSchema(MAX_LENGTH.serial, 'serialTooLong'),
};

/** `takenKeys` holds `getLensKey` of every other lens in the library. */
export const createLensSchema = (
  takenKeys: ReadonlySet<string>,
): AnyObjectSchema =>
  object({
    ...setFieldSchemas,
    ...lensFieldSchemas,
    focal: lensFieldSchemas.focal.required('focalRequired'),
  }).test('unique', ({setName, make, focal, serial}, {createError}) => {
    const lens = parseLensTexts({
      setName,
      focal,
      make: make ?? '',
      serial: serial ?? '',
    });
    return lens && takenKeys.has(getLensKey(lens))
      ? createError({path: 'serial', message: 'lensTaken'})
      : true;
  });

/** `takenKeys` holds `getLensKey` of every lens in the library. */
export const createLensSetSchema = (
  takenKeys: ReadonlySet<string>,
): AnyObjectSchema =>
  object({
    ...setFieldSchemas,
    lenses: array(object(lensFieldSchemas)).defined(),
  }).test('rows', ({setName, make, lenses}, {createError}) => {
    const createRowError = (index: number, field: string, message: string) =>
      createError({path: `lenses[${index}].${field}`, message});
    const keys = new Set(takenKeys);
    for (const [index, {focal, serial}] of lenses.entries()) {
      if (serial && !focal) {
        return createRowError(index, 'focal', 'focalRequired');
      }
      const lens = parseLensTexts({
        setName,
        focal,
        make: make ?? '',
        serial: serial ?? '',
      });
      if (lens && keys.has(getLensKey(lens))) {
        return createRowError(index, 'serial', 'lensTaken');
      }
      if (lens) {
        keys.add(getLensKey(lens));
      }
    }
    return (
      lenses.some(({focal}) => focal) ||
      createRowError(0, 'focal', 'focalRequired')
    );
  });

/** For a filter or LUT. `takenKeys` holds `getNameKey` of the other rows. */
export const createNameSchema = (
  takenKeys: ReadonlySet<string>,
): AnyObjectSchema =>
  object({
    name: createNameTextSchema('nameRequired').test(
      'unique',
      'nameTaken',
      (name = '') => !takenKeys.has(getNameKey({name: normalizeName(name)})),
    ),
  });

/** `takenKeys` holds `getCrewKey` of the other crew members. */
export const createCrewSchema = (
  takenKeys: ReadonlySet<string>,
): AnyObjectSchema =>
  object({
    name: createNameTextSchema('nameRequired'),
    role: createNameTextSchema('roleRequired'),
  }).test('unique', (texts, {createError}) =>
    takenKeys.has(getCrewKey(parseCrewTexts(texts)))
      ? createError({path: 'name', message: 'nameTaken'})
      : true,
  );
