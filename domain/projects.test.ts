import {getRegionalSettings, projectSchema} from './projects';

const VALUES = {
  name: 'Proj',
  company: '',
  slatingStyle: 'US',
  episodic: false,
  distanceUnit: 'imperial',
  paperSize: 'A4',
};

describe('getRegionalSettings', () => {
  it.each([
    ['en-US', 'US', 'imperial', 'Letter'],
    ['fr-CA', 'US', 'imperial', 'Letter'],
    ['en-GB-u-hc-h23', 'UK', 'imperial', 'A4'],
    ['en-GB@calendar=buddhist', 'UK', 'imperial', 'A4'],
    ['de-DE', 'UK', 'metric', 'A4'],
    ['zh-Hans-CN', 'UK', 'metric', 'A4'],
    ['de', 'UK', 'metric', 'A4'],
    ['en', 'US', 'imperial', 'Letter'],
  ])(
    'gives %s %s slating, %s distances and %s paper',
    (locale, slatingStyle, distanceUnit, paperSize) => {
      expect(getRegionalSettings(locale)).toEqual({
        slatingStyle,
        distanceUnit,
        paperSize,
      });
    },
  );
});

describe('projectSchema', () => {
  it('reduces a pasted name to one trimmed line', () => {
    expect(
      projectSchema.validateSync({...VALUES, name: ' Night\n Ferry '}).name,
    ).toBe('Night Ferry');
  });

  it('casts a blank company to null', () => {
    expect(
      projectSchema.validateSync({...VALUES, company: '  '}).company,
    ).toBeNull();
  });

  it.each([
    [' ', 'nameRequired'],
    ['N'.repeat(81), 'nameTooLong'],
  ])('refuses the name %j with %s', (name, expected) => {
    expect(() => projectSchema.validateSync({...VALUES, name})).toThrow(
      expected,
    );
  });
});
