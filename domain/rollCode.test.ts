import {createRollCodeSchema, getNextRollCode} from './rollCode';

describe('getNextRollCode', () => {
  it.each([
    ['A003', 'A004'],
    ['A_0076', 'A_0077'],
    ['B099', 'B100'],
    ['A999', 'A1000'],
    ['A9', 'A10'],
    ['17', '18'],
    ['A001R1AB', 'A002R1AB'],
    ['A001_270114', 'A002_270114'],
    ['EP104_A003', 'EP104_A004'],
    ['2U-B012', '2U-B013'],
    ['MAG 7B', 'MAG 8B'],
    ['DRONE', 'DRONE001'],
    ['A9007199254740993', 'A9007199254740994'],
  ])('advances %s to %s', (code, expected) => {
    expect(getNextRollCode(code)).toBe(expected);
  });
});

describe('createRollCodeSchema', () => {
  const schema = createRollCodeSchema(['A001']);

  it('trims a code and converts it to upper case', () => {
    expect(schema.validateSync(' a002 ')).toBe('A002');
  });

  it.each([
    ['  ', 'rollCodeRequired'],
    ['a001', 'rollCodeTaken'],
    ['A'.repeat(21), 'rollCodeTooLong'],
  ])('refuses %j with %s', (code, expected) => {
    expect(() => schema.validateSync(code)).toThrow(expected);
  });
});
