import {findSignInCode, normalizeSignInCode} from './signInCodeText';

it.each([
  ['04', '04'],
  ['042 917', '042917'],
  ['042-917', '042917'],
  [' 042917\n', '042917'],
  ['Valid for 10 minutes: 042917.', '042917'],
  ['0429171', '042917'],
])('normalises the code field text %j to %s', (text, expected) => {
  expect(normalizeSignInCode(text)).toBe(expected);
});

it('finds no code inside a longer number', () => {
  expect(findSignInCode('Call 07700900123')).toBeNull();
});

it.each([
  ['111111', '111111042917', '042917'],
  ['12', '04291712', '042917'],
  ['04', '042917', '042917'],
  ['111111', '1111112', '111111'],
])(
  'changes the code %s with the text %s to %s',
  (previousCode, text, expected) => {
    expect(normalizeSignInCode(text, previousCode)).toBe(expected);
  },
);
