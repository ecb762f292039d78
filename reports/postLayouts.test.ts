import {buildProject, buildTake} from '../dev/testing/builders';
import {
  buildFullTake,
  buildFixtureRows,
  renderSingleFile,
  renderTakeRecord,
  renderTakeText,
} from '../dev/testing/csvFixture';
import {readCsv} from '../dev/testing/readReports';

describe('the ZoeLog layout', () => {
  test('quotes values, leaves empty cells bare and has no byte order mark', async () => {
    const [header, row] = (await renderTakeText('zoeLog')).split('\r\n');
    expect(header).toBe(
      '"Scene","Date","Camera","Roll","Take","Clip","Circled","Lens","Filters","Stop","Focus","Lens Height","Color Temp","FPS","Shutter","ISO","Time Code","Tilt","Lut","Aspect Ratio","Format","Resolution","Description","Notes","Origin Date","Take Origin"',
    );
    expect(row).toContain(
      `"1/12E","2026-01-14","A","A001","3","7","true","50mm","ND .6, BPM 1/4","T2.8 1/3","6' 6"" to inf","4' 2""","5600K","23.976fps","172.8 degrees","800EI",,"-5","Night v3",,,,"Set 2 S/N 004512",,"2026-01-14T09:05:07`,
    );
  });

  test('puts flags before the note', async () => {
    expect(
      await renderTakeRecord({flags: ['noGood'], notes: 'Boom'}, 'zoeLog'),
    ).toMatchObject({Notes: 'NG - Boom'});
  });
});

describe('the VES layout', () => {
  test('fills the columns that have data and leaves the others empty', async () => {
    expect(await renderTakeRecord({id: 'take-1'}, 'ves')).toEqual({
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
    expect(await renderTakeText('ves')).toMatch(
      /^"CRIF Version",.*\r\n1\.1,1,"/,
    );
  });

  test('converts a shutter speed to an angle', async () => {
    expect(
      await renderTakeRecord({shutter: '1/50 s', fps: 25}, 'ves'),
    ).toMatchObject({'Tk Shutter Angle': '180'});
  });

  test.each([
    [2.5, `8' 2.4"`],
    [1.828, `6'`],
  ])('writes %d m of a metric project as %s', async (focusM, expected) => {
    const rows = buildFixtureRows([buildFullTake({focusM})], {
      projects: [buildProject({distanceUnit: 'metric'})],
    });
    expect(readCsv(await renderSingleFile(rows, 'ves'))).toMatchObject([
      {'Tk Lens Focus': expected},
    ]);
  });

  test('gives the takes of one slate the same ids', async () => {
    const takes = ['A', 'B', 'A'].map((setupSuffix, index) =>
      buildTake({setupSuffix, clipNumber: index + 1}),
    );
    const records = readCsv(
      await renderSingleFile(buildFixtureRows(takes), 'ves'),
    );
    expect(records.map(record => record['Unique Slate ID'])).toEqual([
      '1',
      '2',
      '1',
    ]);
    expect(new Set(records.map(record => record.SlatesUUID)).size).toBe(2);
  });
});
