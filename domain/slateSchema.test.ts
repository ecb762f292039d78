import {
  parseSlateNumber,
  parseSlateText,
  requireSlateField,
  slateFieldSchemas,
} from './slateSchema';

test.each([
  ['24', '24'],
  [' a24 ', 'A24'],
  ['10A', '10A'],
  ['V24', 'V24'],
  ['41+122', '41+122'],
  ['24  pt 1', '24 PT 1'],
  ['２４', '24'],
  ['  ', null],
])('parseSlateText reads "%s" as %s', (text, expected) => {
  expect(parseSlateText(text)).toBe(expected);
});

test.each([
  ['7', 7],
  [' 007 ', 7],
  ['c007', 7],
  ['1e3', null],
  ['-3', null],
  ['2.5', null],
  ['', null],
])('parseSlateNumber reads "%s" as %s', (text, expected) => {
  expect(parseSlateNumber(text)).toBe(expected);
});

test.each([
  ['episode', '1'.repeat(13), 'episodeTooLong'],
  ['scene', 'ß'.repeat(11), 'sceneTooLong'],
  ['setupSuffix', 'A1', 'setupInvalid'],
  ['setupSuffix', 'AAAAA', 'setupInvalid'],
  ['slateNumber', '100000', 'slateNumberInvalid'],
  ['takeNumber', '0', 'takeNumberInvalid'],
  ['clipNumber', 'seven', 'clipNumberInvalid'],
] as const)('the %s schema refuses "%s" with %s', (field, text, errorKey) => {
  expect(() => slateFieldSchemas[field].validateSync(text)).toThrow(errorKey);
});

// Formik validates an empty text as `undefined`.
test.each(['', undefined])('an optional field accepts %j', blank => {
  expect(slateFieldSchemas.setupSuffix.isValidSync(blank)).toBe(true);
});

test.each([' ', undefined])('a required field refuses %j', blank => {
  const schema = requireSlateField(slateFieldSchemas.scene, 'sceneRequired');
  expect(() => schema.validateSync(blank)).toThrow('sceneRequired');
});
