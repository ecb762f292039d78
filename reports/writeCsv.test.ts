import fc from 'fast-check';
import {
  buildDay,
  buildLens,
  buildLut,
  buildProject,
  buildRoll,
  buildTake,
} from '../dev/testing/builders';
import {
  buildFullTake,
  buildFixtureRows,
  renderSingleFile,
  renderTakeRecord,
  renderTakeText,
} from '../dev/testing/csvFixture';
import {readCsv} from '../dev/testing/readReports';
import {buildReportSource} from '../dev/testing/reportFiles';
import {renderTakesCsv} from './takesCsv';

describe('the Camera Report CSV', () => {
  test('holds every field of a take', async () => {
    expect(await renderTakeRecord({flags: ['mos', 'pickup']}, 'csv')).toEqual({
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
    expect(await renderTakeText('csv')).toMatch(
      /^\ufeffDay,[^\n]+\r\n[^\n]+\r\n$/,
    );
  });

  test('leaves the settings of a false clip blank', async () => {
    expect(
      await renderTakeRecord({takeNumber: null, flags: ['falseClip']}, 'csv'),
    ).toMatchObject({
      Clip: 'C007',
      Take: '',
      Lens: '',
      ISO: '',
      Flags: 'False clip',
    });
  });

  test('writes an upward tilt without the sign that starts a formula', async () => {
    expect(await renderTakeRecord({tilt: '+2°'}, 'csv')).toMatchObject({
      Tilt: '2°',
    });
  });

  test.each(['10-12', '1/4', '12E3'])(
    'keeps scene %s from becoming a date or a number',
    async scene => {
      expect(await renderTakeRecord({scene}, 'csv')).toMatchObject({
        Scene: `'${scene}`,
      });
    },
  );

  test('prints rows that were deleted after the take', async () => {
    const rows = buildFixtureRows([buildFullTake()], {
      days: [buildDay({deletedAt: 1})],
      rolls: [buildRoll({deletedAt: 1})],
      lenses: [buildLens({id: 'prime', deletedAt: 1})],
      luts: [buildLut({id: 'lut', deletedAt: 1})],
    });
    expect(readCsv(await renderSingleFile(rows, 'csv'))).toMatchObject([
      {Day: '1', Roll: 'A001', Lens: '50 mm', LUT: 'Night v3'},
    ]);
  });

  test('lists every clip of a long roll in clip order', async () => {
    const takes = Array.from({length: 60}, (_, index) =>
      buildTake({clipNumber: 60 - index, takeNumber: 60 - index}),
    );
    const records = readCsv(
      await renderSingleFile(buildFixtureRows(takes), 'csv'),
    );
    expect(records.map(record => Number(record.Take))).toEqual(
      Array.from({length: 60}, (_, index) => index + 1),
    );
  });

  test('reads back any note unchanged', () =>
    fc.assert(
      fc.asyncProperty(
        fc.string({unit: fc.constantFrom(...'a ,;"\'\r\n東😀')}),
        async text => {
          expect(
            await renderTakeRecord({notes: `x${text}`}, 'csv'),
          ).toMatchObject({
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
      expect(await renderTakeRecord({notes}, format)).toMatchObject({
        [column]: `'${notes}`,
      });
    },
  );

  test('a formula of several lines is escaped', async () => {
    expect(
      (await renderTakeRecord({notes: '=1\n+1'}, format))?.[column],
    ).toMatch(/^'=1/);
  });

  test('a plain negative number is left alone', async () => {
    expect(await renderTakeRecord({notes: '-2.5'}, format)).toMatchObject({
      [column]: '-2.5',
    });
  });
});

describe('the lists', () => {
  const rows = buildFixtureRows(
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
    expect(
      readCsv(await renderSingleFile(rows, 'csv', {type: 'cameraList'})),
    ).toEqual([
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
      readCsv(await renderSingleFile(rows, 'csv', {type: 'lensList'})),
    ).toMatchObject([
      {Set: 'Set 2', Lens: '50 mm', Serial: '#004512', Clip: 'C004'},
      {Set: 'Set 10', Lens: '50 mm', Serial: '#9', Clip: 'C003'},
      {Set: 'Zooms', Lens: '24–290 mm', 'Zoom At': '135 mm', Clip: 'C002'},
      {Set: '', Lens: '', Clip: 'C001'},
    ]);
  });
});
