import {
  formatShootDate,
  isShootDate,
  parseShootDate,
  toShootDate,
} from './shootDate';

describe('toShootDate', () => {
  it.each([
    ['first', new Date(2027, 0, 14, 0, 0)],
    ['last', new Date(2027, 0, 14, 23, 59)],
  ])('gives the local date in the %s minute of a day', (_minute, instant) => {
    expect(toShootDate(instant)).toBe('2027-01-14');
  });
});

describe('parseShootDate', () => {
  it('returns local noon', () => {
    expect(parseShootDate('2027-01-14')).toEqual(new Date(2027, 0, 14, 12));
  });
});

describe('formatShootDate', () => {
  it('names the weekday and the month', () => {
    expect(formatShootDate('2027-01-14')).toBe('Thu 14 Jan 2027');
  });
});

describe('isShootDate', () => {
  it.each([
    ['2028-02-29', true],
    ['2027-02-29', false],
    ['14/01/2027', false],
    ['', false],
  ])('classifies %j as %s', (text, expected) => {
    expect(isShootDate(text)).toBe(expected);
  });
});
