import fc from 'fast-check';
import {formatDistance, parseDistance} from './distance';

const PROPERTY_OPTIONS = {seed: 20270114, numRuns: 500};

describe('parseDistance', () => {
  test.each([
    `6'6"`,
    '6’6”',
    '6ft 6in',
    '78"',
    '6′ 6″',
    `6'6`,
    `6'-6"`,
    `6'6''`,
    '6 Feet 6 Inches',
    '6.5ft',
    '6½’',
    ' 6 ft. 6 in. ',
  ])('reads %s as 1.9812 m in a metric project', text => {
    expect(parseDistance(text, 'metric')).toBe(1.9812);
  });

  test.each([
    '2.5m',
    '2,5 m',
    '250cm',
    '2500 mm',
    '2m50',
    '2 m 50 cm',
    '2.5 Metres',
    '２．５ｍ',
  ])('reads %s as 2.5 m in an imperial project', text => {
    expect(parseDistance(text, 'imperial')).toBe(2.5);
  });

  test.each([`1'2 1/2"`, '1′ 2½″', '14.5in', '14-1/2"'])(
    'reads the fractional inches of %s',
    text => {
      expect(parseDistance(text, 'imperial')).toBe(0.3683);
    },
  );

  test.each([
    ['imperial', 3.048],
    ['metric', 10],
  ] as const)('reads a bare number in the %s unit', (unit, expected) => {
    expect(parseDistance('10', unit)).toBe(expected);
  });

  test.each(['inf', '∞', 'INF', 'Infinity'])('reads %s as Infinity', text => {
    expect(parseDistance(text, 'imperial')).toBe(Infinity);
  });

  test.each(['near', '-3', '−3', '', '6 6', '1e3', '3 yd', '1/0', '1.2.3'])(
    'rejects invalid text "%s"',
    text => {
      expect(parseDistance(text, 'imperial')).toBeNull();
    },
  );

  test.each(['1,250', '1,250 m', '1m5', '6/6', `6'14"`])(
    'rejects ambiguous text "%s"',
    text => {
      expect(parseDistance(text, 'metric')).toBeNull();
    },
  );
});

describe('formatDistance', () => {
  test.each([
    [1.9812, 'imperial', '6′ 6″'],
    [3.6576, 'imperial', '12′'],
    [0.2286, 'imperial', '9″'],
    [0.30479999, 'imperial', '1′'],
    [2.5, 'metric', '2.5 m'],
    [Infinity, 'metric', '∞'],
  ] as const)('formats %d m in %s as %s', (metres, unit, expected) => {
    expect(formatDistance(metres, unit)).toBe(expected);
  });
});

describe('distance round trip', () => {
  test('feet and inches read back as typed, to a sixteenth of an inch', () => {
    const feetArbitrary = fc.integer({min: 1, max: 30000});
    const sixteenthsArbitrary = fc.integer({min: 1, max: 191});
    fc.assert(
      fc.property(feetArbitrary, sixteenthsArbitrary, (feet, sixteenths) => {
        const inches = sixteenths / 16;
        const metres = parseDistance(`${feet}'${inches}"`, 'imperial');
        expect(formatDistance(metres ?? NaN, 'imperial')).toBe(
          `${feet}′ ${inches}″`,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('metres read back as typed, to a millimetre', () => {
    fc.assert(
      fc.property(fc.integer({min: 0, max: 10_000_000}), millimetres => {
        const text = `${millimetres / 1000} m`;
        const metres = parseDistance(text, 'metric');
        expect(formatDistance(metres ?? NaN, 'metric')).toBe(text);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('any formatted distance parses to within 0.1 mm', () => {
    const metresArbitrary = fc.double({min: 0, max: 10000, noNaN: true});
    const unitArbitrary = fc.constantFrom('imperial', 'metric');
    fc.assert(
      fc.property(metresArbitrary, unitArbitrary, (metres, unit) => {
        const parsedMetres = parseDistance(formatDistance(metres, unit), unit);
        expect(Math.abs((parsedMetres ?? NaN) - metres)).toBeLessThan(0.0001);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
