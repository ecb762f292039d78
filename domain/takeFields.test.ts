import fc from 'fast-check';
import {buildTakeSettings} from '../dev/testing/builders';
import {getChangedSettings, TEXT_SETTINGS} from './takeFields';

const {imperial, metric} = TEXT_SETTINGS;

test.each([
  ['iso', '25', {iso: 25}],
  ['iso', '25600', {iso: 25600}],
  ['fps', '1', {fps: 1}],
  ['fps', '240', {fps: 240}],
  ['whiteBalance', '1700', {whiteBalanceK: 1700}],
  ['whiteBalance', '12000', {whiteBalanceK: 12000}],
  ['height', '0.07', {heightCm: 7}],
  ['stop', ' ', {stop: null}],
] as const)('%s "%s" gives the patch %j', (name, text, expected) => {
  expect(metric[name].getPatch(text)).toEqual(expected);
});

test.each([
  ['iso', '24', 'isoInvalid'],
  ['iso', '25601', 'isoInvalid'],
  ['fps', '0.9', 'fpsInvalid'],
  ['fps', '241', 'fpsInvalid'],
  ['whiteBalance', '1699', 'whiteBalanceInvalid'],
  ['whiteBalance', '12001', 'whiteBalanceInvalid'],
  ['height', 'low', 'distanceInvalid'],
  ['height', '1,250', 'distanceAmbiguous'],
  ['height', '10001', 'distanceTooFar'],
  ['height', 'inf', 'distanceTooFar'],
] as const)('%s "%s" gives the error %s', (name, text, expected) => {
  expect(metric[name].parse(text).errorKey).toBe(expected);
});

test('a height in feet and inches reads back as typed', () => {
  const feetArbitrary = fc.integer({min: 1, max: 400});
  const eighthsArbitrary = fc.integer({min: 0, max: 95});
  fc.assert(
    fc.property(feetArbitrary, eighthsArbitrary, (feet, eighths) => {
      const text = `${feet}′ ${eighths / 8}″`;
      const settings = buildTakeSettings(imperial.height.getPatch(text));
      expect(imperial.height.format(settings)).toBe(text);
    }),
    {seed: 20270114, numRuns: 300},
  );
});

test('getChangedSettings keeps the keys of one setting together', () => {
  const previousSettings = buildTakeSettings({focusM: 2, iso: 800});
  expect(
    getChangedSettings({...previousSettings, focusM: 3}, previousSettings),
  ).toEqual({focusM: 3, focusEndM: null, isFocusInfinite: false});
});
