import fc from 'fast-check';
import {buildReportFileName, createFileNameDeduplicator} from './fileName';

const PARTS = {
  projectName: 'Proj',
  cameraLetter: 'A',
  rollCode: 'A001',
  dayNumber: 1,
  date: '2027-01-14',
  extension: 'pdf',
};

test.each([
  [{}, 'Proj_A_A001_Day01_20270114.pdf'],
  [{projectName: 'Night Ferry'}, 'Night-Ferry_A_A001_Day01_20270114.pdf'],
  [{projectName: 'Amélie/2'}, 'Amelie-2_A_A001_Day01_20270114.pdf'],
  [{projectName: 'Żółć'}, 'Zolc_A_A001_Day01_20270114.pdf'],
  [{projectName: '../.hidden'}, 'hidden_A_A001_Day01_20270114.pdf'],
  [{projectName: '東京'}, 'Project_A_A001_Day01_20270114.pdf'],
  [{rollCode: 'A_0076', dayNumber: 112}, 'Proj_A_A_0076_Day112_20270114.pdf'],
  [{unitName: 'main'}, 'Proj_A_A001_Day01_20270114.pdf'],
  [{unitName: '2nd Unit'}, 'Proj_A_A001_Day01_20270114_2nd-Unit.pdf'],
])('%j gives %s', (overrides, expected) => {
  expect(buildReportFileName({...PARTS, ...overrides})).toBe(expected);
});

test('any text gives a safe name that a file system can hold', () => {
  const text = fc.string({unit: 'binary', maxLength: 80, size: 'max'});
  fc.assert(
    fc.property(text, text, (projectName, unitName) => {
      const name = buildReportFileName({...PARTS, projectName, unitName});
      expect(name).toMatch(
        /^[A-Za-z0-9][A-Za-z0-9._-]{1,250}[A-Za-z0-9]\.pdf$/,
      );
    }),
    {seed: 1},
  );
});

test('names that differ only in case are numbered', () => {
  const names = ['a.pdf', 'A.pdf', 'a.pdf', 'a.csv'];
  expect(names.map(createFileNameDeduplicator())).toEqual([
    'a.pdf',
    'A-2.pdf',
    'a-3.pdf',
    'a.csv',
  ]);
});
