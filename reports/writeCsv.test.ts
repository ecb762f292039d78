import fc from 'fast-check';
import {
  buildCrewMember,
  buildDay,
  buildFilter,
  buildLens,
  buildLut,
  buildProject,
  buildProjectRows,
  buildRoll,
  buildTake,
} from '../dev/testing/builders';
import {readCsv} from '../dev/testing/readReports';
import {
  buildPdfResources,
  buildReportSource,
  planSingleFile,
} from '../dev/testing/reportFiles';
import type {RowSet} from '../dev/testing/rowSet';
import type {ReportFormat, ReportSelection} from '../domain/reportOptions';
import type {Take} from '../domain/rows';
import {renderReportFile} from './renderReportFile';
import {renderTakesCsv} from './takesCsv';

const LOG_TIME = new Date(2026, 0, 14, 9, 5, 7).getTime();

const buildFullTake = (overrides: Partial<Take> = {}) =>
  buildTake({
    episode: '1',
    scene: '12',
    setupSuffix: 'E',
    takeNumber: 3,
    clipNumber: 7,
    lensId: 'prime',
    filterIds: ['nd', 'bpm'],
    lutId: 'lut',
    stop: 'T2.8 ⅓',
    focusM: 1.9812,
    isFocusInfinite: true,
    heightCm: 127,
    tilt: '−5°',
    fps: 23.976,
    shutter: '172.8°',
    iso: 800,
    whiteBalanceK: 5600,
    circled: true,
    notes: 'Best, "by far"\nKeep',
    createdAt: LOG_TIME,
    updatedAt: LOG_TIME,
    ...overrides,
  });

const buildRows = (takes: Take[], overrides: RowSet = {}) =>
  buildProjectRows({
    rolls: [
      buildRoll({
        cameraModel: 'ALEXA 35',
        cameraSerial: '062051',
        media: 'Codex',
        crewMemberIds: ['ac'],
      }),
    ],
    lenses: [
      buildLens({id: 'prime', setName: 'Set 2', make: 'S4', serial: '004512'}),
      buildLens({id: 'match', setName: 'Set 10', serial: '9'}),
      buildLens({id: 'zoom', setName: 'Zooms', focalMm: 24, focalMaxMm: 290}),
    ],
    filters: [
      buildFilter({id: 'nd'}),
      buildFilter({id: 'bpm', name: 'BPM 1/4'}),
    ],
    luts: [buildLut({id: 'lut'})],
    crew: [buildCrewMember({id: 'ac'})],
    takes,
    ...overrides,
  });

const render = (
  rows: RowSet,
  format: ReportFormat,
  selection?: Partial<ReportSelection>,
) =>
  renderReportFile(
    planSingleFile(rows, format, selection),
    buildPdfResources(),
  );

const renderTake = async (overrides: Partial<Take>, format: ReportFormat) =>
  readCsv(await render(buildRows([buildFullTake(overrides)]), format))[0];

const renderText = async (format: ReportFormat) =>
  Buffer.from(
    await render(buildRows([buildFullTake({notes: ''})]), format),
  ).toString();

describe('the Camera Report CSV', () => {
  test('holds every field of a take', async () => {
    expect(await renderTake({flags: ['mos', 'pickup']}, 'csv')).toEqual({
      Day: '1',
      Date: '2026-01-14',
      Unit: 'Main',
      Camera: 'A',
      Roll: 'A001',
      Clip: 'C007',
      Episode: '1',
      Scene: '12',
      Setup: 'E',
      'Slate Number': '',
      Take: '3',
      Circled: 'Yes',
      Lens: '50 mm',
      'Lens Set': 'Set 2',
      'Lens Make': 'S4',
      'Lens Serial': '#004512',
      Filters: 'ND .6, BPM 1/4',
      Stop: 'T2.8 ⅓',
      Focus: '6′ 6″ → ∞',
      Height: '4′ 2″',
      Tilt: '−5°',
      FPS: '23.976',
      Shutter: '172.8°',
      ISO: '800',
      WB: '5600',
      LUT: 'Night v3',
      Flags: 'PU, MOS',
      Notes: 'Best, "by far"\nKeep',
      Body: 'ALEXA 35',
      'Body Serial': '#062051',
      Media: 'Codex',
      Crew: '1st AC: 1st AC name',
    });
  });

  test('has a byte order mark and CRLF line breaks', async () => {
    expect(await renderText('csv')).toMatch(/^\ufeffDay,[^\n]+\r\n[^\n]+\r\n$/);
  });

  test('leaves the settings of a false clip blank', async () => {
    expect(
      await renderTake({takeNumber: null, flags: ['falseClip']}, 'csv'),
    ).toMatchObject({
      Clip: 'C007',
      Take: '',
      Lens: '',
      ISO: '',
      Flags: 'False clip',
    });
  });

  test('writes an upward tilt without the sign that starts a formula', async () => {
    expect(await renderTake({tilt: '+2°'}, 'csv')).toMatchObject({Tilt: '2°'});
  });

  test('prints rows that were deleted after the take', async () => {
    const rows = buildRows([buildFullTake()], {
      days: [buildDay({deletedAt: 1})],
      rolls: [buildRoll({deletedAt: 1})],
      lenses: [buildLens({id: 'prime', deletedAt: 1})],
      luts: [buildLut({id: 'lut', deletedAt: 1})],
    });
    expect(readCsv(await render(rows, 'csv'))).toMatchObject([
      {Day: '1', Roll: 'A001', Lens: '50 mm', LUT: 'Night v3'},
    ]);
  });

  test('lists every clip of a long roll in clip order', async () => {
    const takes = Array.from({length: 60}, (_, index) =>
      buildTake({clipNumber: 60 - index, takeNumber: 60 - index}),
    );
    const records = readCsv(await render(buildRows(takes), 'csv'));
    expect(records.map(record => Number(record.Take))).toEqual(
      Array.from({length: 60}, (_, index) => index + 1),
    );
  });

  test('reads back any note unchanged', () =>
    fc.assert(
      fc.asyncProperty(
        fc.string({unit: fc.constantFrom(...'a ,;"\'\r\n東😀')}),
        async text => {
          expect(await renderTake({notes: `x${text}`}, 'csv')).toMatchObject({
            Notes: `x${text}`,
          });
        },
      ),
      {seed: 1, numRuns: 40},
    ));

  test('can be made for takes whose other rows are gone', async () => {
    const {tables} = buildReportSource({});
    const bytes = await renderTakesCsv(buildProject(), tables, [
      buildFullTake(),
    ]);
    expect(readCsv(bytes)).toMatchObject([{Scene: '12', Take: '3', Roll: ''}]);
  });
});

describe.each([
  ['csv', 'Notes'],
  ['zoeLog', 'Notes'],
  ['ves', 'Tk Notes'],
] as const)('user text in the %s format', (format, column) => {
  test.each(['=1+1', '+1', '-a', '-1+1', '@SUM(A1)', '\tx'])(
    '%j is escaped',
    async notes => {
      expect(await renderTake({notes}, format)).toMatchObject({
        [column]: `'${notes}`,
      });
    },
  );

  test('a formula of several lines is escaped', async () => {
    expect((await renderTake({notes: '=1\n+1'}, format))?.[column]).toMatch(
      /^'=1/,
    );
  });

  test('a plain negative number is left alone', async () => {
    expect(await renderTake({notes: '-2.5'}, format)).toMatchObject({
      [column]: '-2.5',
    });
  });
});

describe('the lists', () => {
  const rows = buildRows(
    [
      buildFullTake({clipNumber: 1, lensId: null}),
      buildFullTake({
        clipNumber: 2,
        lensId: 'zoom',
        focalMm: 135,
        circled: false,
      }),
      buildFullTake({clipNumber: 3, lensId: 'match', setupSuffix: 'F'}),
      buildFullTake({clipNumber: 4, dayId: 'day-2', episode: '2'}),
      buildFullTake({
        clipNumber: 5,
        dayId: 'day-2',
        episode: '2',
        takeNumber: null,
        circled: false,
      }),
    ],
    {
      days: [
        buildDay(),
        buildDay({id: 'day-2', date: '2026-01-15', unitName: 'Second'}),
      ],
    },
  );

  test('the Camera List sums up a roll over its days', async () => {
    expect(readCsv(await render(rows, 'csv', {type: 'cameraList'}))).toEqual([
      {
        Camera: 'A',
        Roll: 'A001',
        Body: 'ALEXA 35',
        Serial: '#062051',
        Days: '1, 1 (Second)',
        Media: 'Codex',
        Status: 'Open',
        'Clip Range': 'C001–C005',
        Clips: '5',
        Takes: '4',
        Circled: '3',
        Slates: 'Ep 1: 12E, 12F; Ep 2: 12E',
      },
    ]);
  });

  test('the Lens List goes by set, and ends with the takes that have no lens', async () => {
    expect(
      readCsv(await render(rows, 'csv', {type: 'lensList'})),
    ).toMatchObject([
      {Set: 'Set 2', Lens: '50 mm', Serial: '#004512', Clip: 'C004'},
      {Set: 'Set 10', Lens: '50 mm', Serial: '#9', Clip: 'C003'},
      {Set: 'Zooms', Lens: '24–290 mm', 'Zoom At': '135 mm', Clip: 'C002'},
      {Set: '', Lens: '', Clip: 'C001'},
    ]);
  });
});

describe('the ZoeLog layout', () => {
  test('quotes values, leaves empty cells bare and has no byte order mark', async () => {
    const [header, row] = (await renderText('zoeLog')).split('\r\n');
    expect(header).toBe(
      '"Scene","Date","Camera","Roll","Take","Clip","Circled","Lens","Filters","Stop","Focus","Lens Height","Color Temp","FPS","Shutter","ISO","Time Code","Tilt","Lut","Aspect Ratio","Format","Resolution","Description","Notes","Origin Date","Take Origin"',
    );
    expect(row).toContain(
      `"1/12E","2026-01-14","A","A001","3","7","true","50mm","ND .6, BPM 1/4","T2.8 1/3","6' 6"" to inf","4' 2""","5600K","23.976fps","172.8 degrees","800EI",,"-5","Night v3",,,,"Set 2 S/N 004512",,"2026-01-14T09:05:07`,
    );
  });

  test('puts flags before the note', async () => {
    expect(
      await renderTake({flags: ['noGood'], notes: 'Boom'}, 'zoeLog'),
    ).toMatchObject({Notes: 'NG - Boom'});
  });
});

describe('the VES layout', () => {
  test('fills the columns that have data and leaves the others empty', async () => {
    expect(await renderTake({id: 'take-1'}, 'ves')).toEqual({
      'CRIF Version': '1.1',
      'Unique Slate ID': '1',
      SlatesUUID: expect.stringMatching(/^[0-9a-f-]{36}$/),
      Slate: '1/12E',
      'Camera Letter': 'A',
      'Scene Number': '12',
      'Shoot Day': '1',
      'Shoot Timestamp': '2026/01/14 09:05:07',
      'Shot Description': '',
      Unit: 'Main',
      'VFX Work': '',
      'Set Media': '',
      'Set Location': '',
      'Script Location': '',
      Wrangler: '',
      'Camera Head': '',
      'Camera Body': 'ALEXA 35',
      'Film Stock': '',
      ASA: '800',
      'Tk Take': '3',
      'Tk TakesUUID': 'take-1',
      'Tk Focal Length': '50',
      'Tk Focal Length End': '50',
      'Tk FPS': '23.976',
      'Tk Lens Focus': `6' 6"`,
      'Tk Lens Focus End': 'inf',
      'Tk Lens Serial Num': '004512',
      'Tk Roll': 'A001',
      'Tk Shutter Angle': '172.8',
      'Tk Stop': 'T2.8 1/3',
      Job: 'Proj',
      'White Balance': '5600K',
      'Tk Filter': 'ND .6\vBPM 1/4',
      'Tk Lens Height': `4' 2"`,
      'Tk Lens ID': 'Set 2 S4 50 mm',
      'Tk Notes': 'Best, "by far"\vKeep',
      'Tk Camera Tilt': '-5',
      'Tk Clip Num': 'C007',
      'Tk Creation Date': '2026/01/14 09:05:07',
      'Tk Modification Date': '2026/01/14 09:05:07',
    });
  });

  test('quotes strings and has no byte order mark', async () => {
    expect(await renderText('ves')).toMatch(/^"CRIF Version",.*\r\n1\.1,1,"/);
  });

  test('converts a shutter speed to an angle', async () => {
    expect(await renderTake({shutter: '1/50 s', fps: 25}, 'ves')).toMatchObject(
      {'Tk Shutter Angle': '180'},
    );
  });

  test.each([
    [2.5, `8' 2.4"`],
    [1.828, `6'`],
  ])('writes %d m of a metric project as %s', async (focusM, expected) => {
    const rows = buildRows([buildFullTake({focusM})], {
      projects: [buildProject({distanceUnit: 'metric'})],
    });
    expect(readCsv(await render(rows, 'ves'))).toMatchObject([
      {'Tk Lens Focus': expected},
    ]);
  });

  test('gives the takes of one slate the same ids', async () => {
    const takes = ['A', 'B', 'A'].map((setupSuffix, index) =>
      buildTake({setupSuffix, clipNumber: index + 1}),
    );
    const records = readCsv(await render(buildRows(takes), 'ves'));
    expect(records.map(record => record['Unique Slate ID'])).toEqual([
      '1',
      '2',
      '1',
    ]);
    expect(new Set(records.map(record => record.SlatesUUID)).size).toBe(2);
  });
});
