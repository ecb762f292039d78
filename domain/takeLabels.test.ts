import {getFocusSettings} from './focus';
import {
  formatClip,
  formatFocalLength,
  formatFocus,
  formatHeight,
} from './takeLabels';

test.each([
  [7, 'C007'],
  [1234, 'C1234'],
])('formatClip pads clip %d to %s', (clipNumber, expected) => {
  expect(formatClip(clipNumber)).toBe(expected);
});

describe('formatFocalLength', () => {
  const zoom = {focalMm: 24, focalMaxMm: 290};

  test('gives the range of a zoom', () => {
    expect(formatFocalLength(zoom)).toBe('24–290 mm');
  });

  test('gives the focal length used on a zoom', () => {
    expect(formatFocalLength(zoom, 135)).toBe('135 mm');
  });

  test('ignores a stale zoom setting on a prime', () => {
    expect(formatFocalLength({focalMm: 9.5, focalMaxMm: null}, 135)).toBe(
      '9.5 mm',
    );
  });
});

test.each([
  [null, null, ''],
  [2, null, '2 m'],
  [3, 1.5, '3 m → 1.5 m'],
  [2, 2, '2 m'],
  [Infinity, null, '∞'],
  [Infinity, Infinity, '∞'],
  [Infinity, 2, '∞ → 2 m'],
  [2, Infinity, '2 m → ∞'],
])('a stored focus from %p to %p reads "%s"', (startM, endM, expected) => {
  expect(formatFocus(getFocusSettings({startM, endM}), 'metric')).toBe(
    expected,
  );
});

test.each([
  [127, 'imperial', '4′ 2″'],
  [152.4, 'imperial', '5′ 0″'],
  [127, 'metric', '1.27 m'],
  [null, 'metric', ''],
] as const)('formatHeight gives %p cm in %s as "%s"', (cm, unit, expected) => {
  expect(formatHeight(cm, unit)).toBe(expected);
});
