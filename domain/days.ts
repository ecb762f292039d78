import {addDays} from 'date-fns/addDays';
import max from 'lodash/max';
import {number, object, string} from 'yup';
import type {ObjectSchema} from 'yup';
import {MAX_LENGTH, RANGES} from './limits';
import {getDayKey} from './rowGroups';
import type {RowGroups} from './rowGroups';
import {MAIN_UNIT_NAME} from './rows';
import type {ShootDay, UnstampedRow} from './rows';
import {isShootDate, parseShootDate, toShootDate} from './shootDate';
import {createRequiredLineSchema} from './textSchemas';

export type DayFields = Pick<ShootDay, 'date' | 'dayNumber' | 'unitName'>;

export const isSameUnit = (first: string, second: string): boolean =>
  first.toLowerCase() === second.toLowerCase();

/** The live days of one unit, in date order. */
export const getUnitDays = (
  days: RowGroups<ShootDay>,
  unitName: string,
): ShootDay[] =>
  days.live
    .map(({row}) => row)
    .filter(day => isSameUnit(day.unitName, unitName));

/** The day after the highest day number of `unitName`, dated at `now`. */
export const proposeDay = (
  days: RowGroups<ShootDay>,
  now: number,
  unitName: string = MAIN_UNIT_NAME,
): DayFields => {
  const dayNumbers = getUnitDays(days, unitName).map(day => day.dayNumber);
  return {
    date: toShootDate(now),
    dayNumber: Math.min((max(dayNumbers) ?? 0) + 1, RANGES.dayNumber.max),
    unitName,
  };
};

/** Like `proposeDay`, but dated after the days that are already scheduled. */
export const proposeScheduledDay = (
  days: RowGroups<ShootDay>,
  now: number,
  unitName: string,
): DayFields => {
  const proposal = proposeDay(days, now, unitName);
  const lastDate = getUnitDays(days, unitName).at(-1)?.date;
  return lastDate !== undefined && lastDate >= proposal.date
    ? {...proposal, date: toShootDate(addDays(parseShootDate(lastDate), 1))}
    : proposal;
};

export const createDayRow = (
  id: string,
  projectId: string,
  fields: DayFields,
): UnstampedRow<ShootDay> => ({id, projectId, deletedAt: null, ...fields});

/** Accepts digits only: yup would also read `1e2`, `0x10` and `1 2`. */
const dayNumberSchema = number()
  .transform((value: number, input: unknown) =>
    /^\d+$/.test(String(input).trim()) ? value : NaN,
  )
  .typeError('dayNumberInvalid')
  .required('dayNumberInvalid')
  .min(RANGES.dayNumber.min, 'dayNumberInvalid')
  .max(RANGES.dayNumber.max, 'dayNumberInvalid');

/** `takenKeys` are the group keys of the other days. */
export const createDaySchema = (
  takenKeys: readonly string[],
): ObjectSchema<DayFields> =>
  object({
    date: string()
      .required('dateInvalid')
      .test('date', 'dateInvalid', isShootDate),
    unitName: createRequiredLineSchema(
      MAX_LENGTH.name,
      'unitNameRequired',
      'unitNameTooLong',
    ).transform((name: string) =>
      isSameUnit(name, MAIN_UNIT_NAME) ? MAIN_UNIT_NAME : name,
    ),
    dayNumber: dayNumberSchema.when('unitName', ([unitName = ''], schema) =>
      schema.test(
        'unique',
        'dayNumberTaken',
        dayNumber => !takenKeys.includes(getDayKey({unitName, dayNumber})),
      ),
    ),
  });
