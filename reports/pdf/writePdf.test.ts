import {encode as encodeJpeg} from 'jpeg-js';
import {generateProject} from '../../dev/sample/generateProject';
import {
  buildLens,
  buildProject,
  buildProjectRows,
  buildRoll,
  buildTake,
} from '../../dev/testing/builders';
import {
  countDarkPixels,
  rasterizeBox,
  readPdfPages,
  readPdfTexts,
} from '../../dev/testing/readReports';
import type {PdfWord} from '../../dev/testing/readReports';
import {
  buildPdfResources,
  planSingleFile,
  readFontFile,
} from '../../dev/testing/reportFiles';
import type {RowSet} from '../../dev/testing/rowSet';
import type {ReportSelection} from '../../domain/reportOptions';
import type {Take} from '../../domain/rows';
import {renderReportFile} from '../renderReportFile';
import {createFontLibrary} from './fontLibrary';

const resources = buildPdfResources();

const renderPdf = (rows: RowSet, selection?: Partial<ReportSelection>) =>
  renderReportFile(planSingleFile(rows, 'pdf', selection), resources);

const buildRows = (takeOverrides: Partial<Take>[], rows: RowSet = {}) =>
  buildProjectRows({
    takes: takeOverrides.map((overrides, index) =>
      buildTake({takeNumber: index + 1, clipNumber: index + 1, ...overrides}),
    ),
    ...rows,
  });

const findWords = (pdf: Uint8Array, text: string) =>
  readPdfPages(pdf).flatMap(({words}) =>
    words.filter(word => word.text === text),
  );

test('a report has its header, rows and totals', async () => {
  const rows = buildRows(
    [
      {lensId: 'lens', iso: 800},
      {circled: true, flags: ['mos'], notes: 'Keep (all) \\ this'},
    ],
    {
      rolls: [
        buildRoll({
          status: 'closed',
          cameraModel: 'ALEXA 35',
          cameraSerial: '7',
        }),
      ],
      lenses: [buildLens({id: 'lens', serial: '0486'})],
    },
  );
  const [text] = readPdfTexts(await renderPdf(rows));
  for (const expected of [
    'Wed 14 Jan 2026 Main ALEXA 35 · #7',
    '24 1 C001 50 mm Set 1 · #0486 800',
    '24 2 C002 MOS Keep (all) \\ this',
    '2 clips 2 takes 1 circled: 24/2 Roll complete',
    'Page 1 of 1',
  ]) {
    expect(text).toContain(expected);
  }
});

test.each([
  ['A4', 841.89, 595.28],
  ['Letter', 792, 612],
] as const)('%s pages are landscape', async (paperSize, width, height) => {
  const pdf = await renderPdf(
    buildRows([{}], {projects: [buildProject({paperSize})]}),
  );
  expect(readPdfPages(pdf)).toMatchObject([{width, height}]);
});

test('a UK slate prints with its scene', async () => {
  const [text] = readPdfTexts(
    await renderPdf(buildRows([{slateNumber: 312, episode: '104'}])),
  );
  expect(text).toContain('104 / 312 24 1 C001');
});

test('a day’s report starts each roll on a new page', async () => {
  const rolls = [buildRoll(), buildRoll({id: 'roll-2', code: 'A002'})];
  const pdf = await renderPdf(buildRows([{}, {rollId: 'roll-2'}], {rolls}), {
    isFilePerDay: true,
  });
  expect(readPdfTexts(pdf)).toEqual([
    expect.stringContaining('Roll A001'),
    expect.stringContaining('Roll A002'),
  ]);
});

describe('a roll of 400 takes', () => {
  let pageTexts: string[];
  beforeAll(async () => {
    pageTexts = readPdfTexts(await renderPdf(buildRows(Array(400).fill({}))));
  });

  test('prints each clip once, in order', () => {
    expect(
      pageTexts
        .join('')
        .match(/(?<=C)\d{3}/g)
        ?.map(Number),
    ).toEqual(Array.from({length: 400}, (_, index) => index + 1));
  });

  test('repeats the column titles on each page', () => {
    expect(pageTexts.length).toBeGreaterThan(10);
    expect(pageTexts.filter(text => !text.includes('SLATE TAKE CLIP'))).toEqual(
      [],
    );
  });
});

describe('the rasterised page', () => {
  test('has ink in every word of mixed scripts', async () => {
    const words = ['Żółć', 'Привет', '⅓', '∞', '東京', '这', '서울'];
    const pdf = await renderPdf(buildRows(words.map(notes => ({notes}))));
    const blankWords = words.filter(
      text => countDarkPixels(pdf, findWords(pdf, text)[0]) < 8,
    );
    expect(blankWords).toEqual([]);
  });

  test('shows a box for a character that no font has', async () => {
    const pdf = await renderPdf(buildRows([{notes: '👍\ufe0f'}]));
    expect(countDarkPixels(pdf, findWords(pdf, '□')[0])).toBeGreaterThan(20);
  });

  test('rings a circled take in black, and no other', async () => {
    const pdf = await renderPdf(
      buildRows([{takeNumber: 7}, {takeNumber: 7, circled: true}]),
    );
    const [plainInk, circledInk] = findWords(pdf, '7').map(word =>
      countDarkPixels(pdf, {
        ...word,
        left: word.left - 7,
        right: word.left - 2,
      }),
    );
    expect(plainInk).toBe(0);
    expect(circledInk).toBeGreaterThan(10);
  });

  test('prints a setting in black where it is new, and in grey where it repeats', async () => {
    const pdf = await renderPdf(
      buildRows([
        {stop: 'T4'},
        {stop: 'T4'},
        {takeNumber: null},
        {stop: 'T4'},
        {stop: 'T8'},
        {stop: 'T4'},
        {stop: 'T4', setupSuffix: 'A'},
      ]),
    );
    const isBlack = (word: PdfWord) =>
      Math.min(...rasterizeBox(pdf, word)) < 60;
    expect(findWords(pdf, 'T4').map(isBlack)).toEqual([
      true,
      false,
      false,
      true,
      true,
    ]);
  });

  test('shows the logo', async () => {
    const logoJpeg = encodeJpeg({
      width: 8,
      height: 8,
      data: Buffer.alloc(256, 200),
    }).data;
    const pdf = await renderReportFile(planSingleFile(buildRows([{}]), 'pdf'), {
      ...resources,
      logoJpeg,
    });
    expect(
      rasterizeBox(pdf, {left: 50, top: 50, right: 51, bottom: 51}),
    ).toEqual([200, 200, 200, 200]);
  });
});

test('an unreadable logo is replaced by the initials', async () => {
  const rows = buildRows([{}], {
    projects: [buildProject({name: 'Night Ferry'})],
  });
  const pdf = await renderReportFile(planSingleFile(rows, 'pdf'), {
    ...resources,
    logoJpeg: new Uint8Array(3),
  });
  expect(findWords(pdf, 'NF')).toHaveLength(1);
});

test('Latin and Cyrillic text reads no Noto font', async () => {
  const readFont = jest.fn(readFontFile);
  const file = planSingleFile(buildRows([{notes: 'Żółć Привет'}]), 'pdf');
  await renderReportFile(file, {
    ...resources,
    fonts: createFontLibrary(readFont),
  });
  expect(readFont.mock.calls.flat()).toEqual([
    'Inter-Regular.ttf',
    'Inter-Bold.ttf',
  ]);
});

test('progress rises to 1', async () => {
  const fractions: number[] = [];
  const {rows} = generateProject({takeCount: 100});
  await renderReportFile(
    planSingleFile(rows, 'pdf', {isFilePerDay: true}),
    resources,
    async fraction => {
      fractions.push(Math.round(fraction * 1000));
    },
  );
  expect(fractions).toEqual(
    [...fractions].sort((first, second) => first - second),
  );
  expect(fractions.at(-1)).toBe(1000);
});
