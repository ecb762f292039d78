import keyBy from 'lodash/keyBy';
import {buildDay} from '../dev/testing/builders';
import {createDaySchema, proposeDay, proposeScheduledDay} from './days';
import {groupDays} from './rowGroups';

const NOW = new Date(2027, 0, 14, 23, 30).getTime();
const DAYS = groupDays(
  keyBy(
    [
      buildDay({id: 'day-1', dayNumber: 12}),
      buildDay({id: 'day-2', dayNumber: 2, unitName: '2nd Unit'}),
    ],
    'id',
  ),
);

describe('proposeDay', () => {
  it('starts with Day 1 of the main unit, today', () => {
    expect(proposeDay(groupDays({}), NOW)).toEqual({
      date: '2027-01-14',
      dayNumber: 1,
      unitName: 'Main',
    });
  });

  it.each([
    ['Main', 13],
    ['2nd unit', 3],
    ['Splinter', 1],
  ])('counts the days of %s on their own', (unitName, expected) => {
    expect(proposeDay(DAYS, NOW, unitName).dayNumber).toBe(expected);
  });
});

describe('proposeScheduledDay', () => {
  it.each([
    ['2027-01-10', '2027-01-14'],
    ['2027-01-14', '2027-01-15'],
    ['2027-01-31', '2027-02-01'],
  ])('follows a last day on %s with %s', (date, expected) => {
    const days = groupDays({'day-1': buildDay({date})});

    expect(proposeScheduledDay(days, NOW, 'Main').date).toBe(expected);
  });
});

describe('createDaySchema', () => {
  const validateDay = (dayNumber: string, unitName = 'Main') =>
    createDaySchema(['12/main']).validateSync({
      date: '2027-01-14',
      dayNumber,
      unitName,
    });

  it.each([
    [' 07 ', 7],
    ['0', 0],
  ])('reads the day number %j', (text, expected) => {
    expect(validateDay(text).dayNumber).toBe(expected);
  });

  it.each(['', '1.5', '-1', '1e2', '1 2', '1000'])(
    'refuses the day number %j',
    text => {
      expect(() => validateDay(text)).toThrow('dayNumberInvalid');
    },
  );

  it('refuses a day number that the unit has, in any case', () => {
    expect(() => validateDay('12', ' MAIN ')).toThrow('dayNumberTaken');
  });

  it('normalises the case of the main unit', () => {
    expect(validateDay('1', 'main').unitName).toBe('Main');
  });

  it('accepts the same day number in another unit', () => {
    expect(validateDay('12', '2nd Unit').dayNumber).toBe(12);
  });
});
