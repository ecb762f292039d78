import {
  buildCamera,
  buildDay,
  buildLens,
  buildProject,
  buildProjectRows,
  buildRoll,
  buildTake,
  DAY_ID,
} from '../dev/testing/builders';
import {buildReportSource, readFontFile} from '../dev/testing/reportFiles';
import type {RowSet} from '../dev/testing/rowSet';
import {DEFAULT_REPORT_SELECTION} from '../domain/reportOptions';
import type {ReportSelection} from '../domain/reportOptions';
import type {Take} from '../domain/rows';
import {findReportIssues} from './checks';
import {createFontLibrary} from './pdf/fontLibrary';

const readFont = jest.fn(readFontFile);
beforeEach(() => readFont.mockClear());

/** The takes default to a clean roll, with the ids `take-1`, `take-2`, … */
const checkTakes = (
  takeOverrides: Partial<Take>[],
  selection: Partial<ReportSelection> = {},
  rows: RowSet = {},
) =>
  findReportIssues({
    source: buildReportSource(
      buildProjectRows({
        days: [buildDay(), buildDay({id: 'day-2', dayNumber: 2})],
        lenses: [buildLens({id: 'lens'})],
        ...rows,
      }),
    ),
    takes: takeOverrides.map((overrides, index) =>
      buildTake({
        id: `take-${index + 1}`,
        takeNumber: index + 1,
        clipNumber: index + 1,
        lensId: 'lens',
        ...overrides,
      }),
    ),
    selection: {...DEFAULT_REPORT_SELECTION, ...selection},
    fonts: createFontLibrary(readFont),
    checkpoint: async () => {},
  });

test('a clean roll has no issue', async () => {
  expect(await checkTakes([{}, {}, {}])).toEqual([]);
});

test('a take needs a lens, and a false clip does not', async () => {
  expect(
    await checkTakes([{lensId: null}, {lensId: null, takeNumber: null}]),
  ).toMatchObject([{kind: 'noLens', take: {id: 'take-1'}}]);
});

test('both takes of a repeated slate and take are listed', async () => {
  expect(await checkTakes([{}, {takeNumber: 1}])).toMatchObject([
    {kind: 'repeatedTake', take: {id: 'take-1'}},
    {kind: 'repeatedTake', take: {id: 'take-2'}},
  ]);
});

test('two cameras can shoot the same slate and take', async () => {
  const rows = {
    cameras: [buildCamera(), buildCamera({id: 'b', letter: 'B'})],
    rolls: [buildRoll(), buildRoll({id: 'b', code: 'B001'})],
  };
  expect(
    await checkTakes(
      [{}, {cameraId: 'b', rollId: 'b', takeNumber: 1, clipNumber: 1}],
      {},
      rows,
    ),
  ).toEqual([]);
});

test('a take of the selected day repeats one of another day', async () => {
  expect(
    await checkTakes([{}, {dayId: 'day-2', takeNumber: 1}], {dayId: DAY_ID}),
  ).toMatchObject([{kind: 'repeatedTake', take: {id: 'take-1'}}]);
});

test('a gap leads to the clip after it', async () => {
  expect(await checkTakes([{}, {clipNumber: 5}])).toMatchObject([
    {
      kind: 'clipGap',
      take: {id: 'take-2'},
      firstMissingClip: 2,
      lastMissingClip: 4,
    },
  ]);
});

test('a roll that continues from the previous day has no gap', async () => {
  expect(await checkTakes([{}, {dayId: 'day-2'}], {dayId: 'day-2'})).toEqual(
    [],
  );
});

test('the uncircled takes of a circled report are not gaps', async () => {
  expect(
    await checkTakes([{lensId: null}, {circled: true}], {isCircledOnly: true}),
  ).toEqual([]);
});

test('a clip number repeats across the two copies of a roll', async () => {
  const rolls = [buildRoll(), buildRoll({id: 'copy'})];
  expect(
    await checkTakes([{}, {rollId: 'copy', clipNumber: 1}], {}, {rolls}),
  ).toMatchObject([{kind: 'repeatedClip'}, {kind: 'repeatedClip'}]);
});

test('only the characters that no font has are listed', async () => {
  expect(
    await checkTakes([{notes: 'Żółć Привет 東京 这 서울 ש 👍\ufe0f'}]),
  ).toMatchObject([{kind: 'unprintable', characters: ['ש', '👍']}]);
});

test('an unprintable name is listed once', async () => {
  const projects = [buildProject({name: 'Ferry 🚢'})];
  expect(await checkTakes([{}, {}], {}, {projects})).toMatchObject([
    {kind: 'unprintable', text: 'Ferry 🚢'},
  ]);
});

test('a Camera List is checked for the camera model of its heading', async () => {
  const cameras = [buildCamera({model: 'Crash cam 💥'})];
  expect(await checkTakes([{}], {type: 'cameraList'}, {cameras})).toMatchObject(
    [{kind: 'unprintable', text: 'Crash cam 💥'}],
  );
});

test.each([
  ['Café “soft” at 6′ → ∞', []],
  ['Привет 👍 שלום', ['Inter-Regular.ttf']],
  ['서울', ['Inter-Regular.ttf', 'NotoSansKR-Regular.ttf']],
  ['東京', ['Inter-Regular.ttf', 'NotoSansJP-Regular.ttf']],
])('the note %j reads the fonts %j', async (notes, expectedFileNames) => {
  await checkTakes([{notes}]);
  expect(readFont.mock.calls.flat()).toEqual(expectedFileNames);
});
