import {
  buildCamera,
  buildDay,
  buildProjectRows,
  buildRoll,
  buildTake,
  DAY_ID,
  ROLL_ID,
} from '../dev/testing/builders';
import {planFiles} from '../dev/testing/reportFiles';
import type {ReportSelection} from '../domain/reportOptions';

const ROWS = buildProjectRows({
  cameras: [buildCamera(), buildCamera({id: 'camera-b', letter: 'B'})],
  rolls: [
    buildRoll(),
    buildRoll({id: 'roll-b', cameraId: 'camera-b', code: 'B001'}),
  ],
  days: [buildDay(), buildDay({id: 'day-2', dayNumber: 2, date: '2026-01-15'})],
  takes: [
    buildTake({dayId: 'day-2', clipNumber: 3}),
    buildTake({cameraId: 'camera-b', rollId: 'roll-b'}),
    buildTake({circled: true}),
    buildTake({takeNumber: null, clipNumber: 2}),
  ],
});

test.each<[Partial<ReportSelection>, string[]]>([
  [
    {},
    [
      'Proj_A_A001_Day01_20260114.pdf',
      'Proj_B_B001_Day01_20260114.pdf',
      'Proj_A_A001_Day02_20260115.pdf',
    ],
  ],
  [
    {rollId: ROLL_ID},
    ['Proj_A_A001_Day01_20260114.pdf', 'Proj_A_A001_Day02_20260115.pdf'],
  ],
  [
    {isFilePerDay: true},
    ['Proj_AllCams_Day01_20260114.pdf', 'Proj_AllCams_Day02_20260115.pdf'],
  ],
  [
    {isFilePerDay: true, cameraId: 'camera-b'},
    ['Proj_B_AllRolls_Day01_20260114.pdf'],
  ],
  [{isCircledOnly: true}, ['Proj_A_A001_Day01_20260114_Circled.pdf']],
  [{type: 'cameraList'}, ['Proj_CameraList_AllDays_20260115.pdf']],
  [
    {type: 'lensList', dayId: DAY_ID, cameraId: 'camera-b'},
    ['Proj_LensList_B_Day01_20260114.pdf'],
  ],
  [{dayId: 'day-2', cameraId: 'camera-b'}, []],
  [{type: 'cameraList', dayId: 'day-2', isCircledOnly: true}, []],
])('the selection %j gives %j', (selection, expectedNames) => {
  expect(planFiles(ROWS, ['pdf'], selection).map(({name}) => name)).toEqual(
    expectedNames,
  );
});

test('each format has its own name', () => {
  const files = planFiles(ROWS, ['ves', 'zoeLog', 'csv'], {dayId: 'day-2'});
  expect(files.map(({name}) => name)).toEqual([
    'Proj_A_A001_Day02_20260115.csv',
    'Proj_A_A001_Day02_20260115_ZoeLog.csv',
    'Proj_A_A001_Day02_20260115_VES.csv',
  ]);
});

test('a list is not made in a layout for post', () => {
  expect(planFiles(ROWS, ['ves', 'zoeLog'], {type: 'lensList'})).toEqual([]);
});

test('a false clip counts as a clip and not as a take', () => {
  expect(planFiles(ROWS, ['pdf'])[0]).toMatchObject({
    clipCount: 2,
    takeCount: 1,
    circledCount: 1,
  });
});

test('a day and a roll that two devices each added give one file', () => {
  const rows = buildProjectRows({
    days: [buildDay(), buildDay({id: 'day-copy'})],
    rolls: [buildRoll(), buildRoll({id: 'roll-copy'})],
    takes: [buildTake(), buildTake({dayId: 'day-copy', rollId: 'roll-copy'})],
  });
  expect(
    planFiles(rows, ['pdf'], {dayId: DAY_ID, rollId: 'roll-copy'}),
  ).toMatchObject([{name: 'Proj_A_A001_Day01_20260114.pdf', clipCount: 2}]);
});

test('units whose names sanitise alike get different files', () => {
  const rows = buildProjectRows({
    days: [
      buildDay({unitName: '東京'}),
      buildDay({id: 'day-2', unitName: '서울'}),
    ],
    takes: [buildTake(), buildTake({dayId: 'day-2'})],
  });
  expect(planFiles(rows, ['pdf']).map(({name}) => name)).toEqual([
    'Proj_A_A001_Day01_20260114_Unit.pdf',
    'Proj_A_A001_Day01_20260114_Unit-2.pdf',
  ]);
});

test('a take whose day, camera and roll have not synced is still reported', () => {
  expect(planFiles({takes: [buildTake()]}, ['pdf'])).toMatchObject([
    {name: 'Proj_Cam_Roll_Day00.pdf', clipCount: 1},
  ]);
});
