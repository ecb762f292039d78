import {
  parseFps,
  parseIso,
  parseShutter,
  parseStop,
  parseTilt,
  parseWhiteBalance,
} from './cameraSettings';

test.each([
  ['2.8 1/3', 'T2.8 ⅓'],
  ['t2.8', 'T2.8'],
  ['f/4', 'f/4'],
  ['F4', 'f/4'],
  ['T 2,8', 'T2.8'],
  ['T2.8⅓', 'T2.8 ⅓'],
  ['T4 + 1/2', 'T4 ½'],
  ['4.0', 'T4'],
  ['T2.8 ⅔', 'T2.8 ⅔'],
  ['2.81/3', null],
  ['2.8 5/7', null],
  ['0', null],
  ['wide open', null],
])('parseStop reads "%s" as %p', (text, expected) => {
  expect(parseStop(text)).toBe(expected);
});

test.each([
  ['172.8', '172.8°'],
  ['172,8°', '172.8°'],
  ['180 deg', '180°'],
  ['1/50', '1/50 s'],
  ['1/50 s', '1/50 s'],
  ['1 / 48th', '1/48 s'],
  ['1/47.952', '1/47.952 s'],
  ['1/2,000', '1/2000 s'],
  ['0', null],
  ['361', null],
  ['1/0', null],
  ['2/50', null],
  ['172.80000000000001234', '172.8°'],
  ['172.8123456', null],
])('parseShutter reads "%s" as %p', (text, expected) => {
  expect(parseShutter(text)).toBe(expected);
});

test.each([
  ['-5', '−5°'],
  ['−5°', '−5°'],
  ['2', '+2°'],
  ['5 down', '−5°'],
  ['Up 2,5°', '+2.5°'],
  ['-0', '0°'],
  ['level', '0°'],
  ['-5 up', null],
  ['181', null],
])('parseTilt reads "%s" as %p', (text, expected) => {
  expect(parseTilt(text)).toBe(expected);
});

test.each([
  ['23.976', 23.976],
  ['23,976', 23.976],
  ['23.97602', 23.97602],
  ['48 FPS', 48],
  ['25p', 25],
  ['fast', null],
])('parseFps reads "%s" as %p', (text, expected) => {
  expect(parseFps(text)).toBe(expected);
});

test.each([
  ['800', 800],
  ['ISO 1,600', 1600],
  ['12.800', 12800],
  ['800EI', 800],
  ['800.5', null],
])('parseIso reads "%s" as %p', (text, expected) => {
  expect(parseIso(text)).toBe(expected);
});

test.each([
  ['5600', 5600],
  ['5600 K', 5600],
  ['5,600K', 5600],
  ['5.6k', 5600],
  ['5.6', null],
])('parseWhiteBalance reads "%s" as %p', (text, expected) => {
  expect(parseWhiteBalance(text)).toBe(expected);
});
