import {
  buildCamera,
  buildDay,
  buildLogState,
  buildProject,
  buildRoll,
  buildTake,
  CAMERA_ID,
} from '../dev/testing/builders';
import {
  buildLogSnapshot,
  buildSceneLogState,
  buildTwoCameraLogState,
  buildTwoCameraRows,
  CAMERA_B_ID,
  ROLL_B_ID,
} from '../dev/testing/logBuilders';
import {INITIAL_LOG_STATE} from './logState';

describe('the take number', () => {
  test('follows the highest take of the slate', () => {
    const takes = [buildTake({takeNumber: 3}), buildTake({takeNumber: 2})];
    expect(buildLogSnapshot({takes}).position.current?.takeNumber).toBe(4);
  });

  test.each([
    ['setup', {setupSuffix: 'A'}],
    ['episode', {episode: '104'}],
    ['day', {dayId: 'day-0'}],
    ['camera', {cameraId: CAMERA_B_ID, rollId: ROLL_B_ID}],
  ])('ignores a take of another %s', (_, overrides) => {
    const rows = buildTwoCameraRows({takes: [buildTake(overrides)]});
    expect(buildLogSnapshot(rows).position.current?.takeNumber).toBe(1);
  });
});

test('the clip number continues on a roll that spans days', () => {
  const takes = [buildTake({dayId: 'day-0', clipNumber: 41})];
  expect(buildLogSnapshot({takes}).position.current?.clipNumber).toBe(42);
});

describe('duplicate rows from two devices', () => {
  const rows = {
    cameras: [
      buildCamera(),
      buildCamera({id: 'camera-2', updatedAt: Infinity}),
    ],
    rolls: [buildRoll(), buildRoll({id: 'roll-2', cameraId: 'camera-2'})],
    days: [buildDay(), buildDay({id: 'day-2'})],
    takes: [
      buildTake(),
      buildTake({
        cameraId: 'camera-2',
        rollId: 'roll-2',
        dayId: 'day-2',
        takeNumber: 2,
        clipNumber: 2,
      }),
    ],
  };

  test('count as one camera, roll and day', () => {
    expect(buildLogSnapshot(rows).position.current).toMatchObject({
      takeNumber: 3,
      clipNumber: 3,
    });
  });

  test('keep the draft of the camera', () => {
    const {position} = buildLogSnapshot(rows, buildSceneLogState({iso: 800}));
    expect(position.current?.state.draft.iso).toBe(800);
  });
});

describe('a device that joins a project', () => {
  test('starts on the latest day that has begun, main unit first', () => {
    const days = [
      buildDay({id: 'past', date: '2026-01-13'}),
      buildDay({id: 'today', dayNumber: 2}),
      buildDay({id: 'second-unit', dayNumber: 5, unitName: '2nd'}),
      buildDay({id: 'future', dayNumber: 3, date: '2026-01-15'}),
    ];
    expect(
      buildLogSnapshot({days}, INITIAL_LOG_STATE).position.day?.row.id,
    ).toBe('today');
  });

  test('starts on the latest open roll', () => {
    const rolls = [
      buildRoll({createdAt: 1}),
      buildRoll({id: 'open', code: 'A002', createdAt: 2}),
      buildRoll({id: 'closed', code: 'A003', createdAt: 3, status: 'closed'}),
    ];
    expect(
      buildLogSnapshot({rolls}, INITIAL_LOG_STATE).position.current?.roll?.key,
    ).toBe('A002');
  });

  test('starts after the highest UK slate of its unit', () => {
    const rows = {
      projects: [buildProject({slatingStyle: 'UK'})],
      days: [
        buildDay(),
        buildDay({id: 'day-0', dayNumber: 0}),
        buildDay({id: 'second-unit', unitName: '2nd'}),
      ],
      takes: [
        buildTake({dayId: 'day-0', slateNumber: 311}),
        buildTake({dayId: 'second-unit', slateNumber: 2004}),
      ],
    };
    expect(
      buildLogSnapshot(rows, buildLogState()).position.slate.slateNumber,
    ).toBe(312);
  });
});

describe('a deleted row', () => {
  test('leaves no day, so that takes never go to another one unasked', () => {
    const days = [
      buildDay({deletedAt: 1}),
      buildDay({id: 'day-2', dayNumber: 2}),
    ];
    expect(buildLogSnapshot({days}).position.day).toBeNull();
  });

  test('leaves no roll, so that takes never go to another one unasked', () => {
    const rolls = [
      buildRoll({deletedAt: 1}),
      buildRoll({id: 'roll-2', code: 'A002'}),
    ];
    expect(buildLogSnapshot({rolls}).position.current?.roll).toBeNull();
  });

  test('takes its camera out of the rolling cameras', () => {
    const cameras = [
      buildCamera(),
      buildCamera({id: CAMERA_B_ID, letter: 'B', deletedAt: 1}),
    ];
    const {position} = buildLogSnapshot(
      buildTwoCameraRows({cameras}),
      buildTwoCameraLogState(),
    );
    expect(position.rolling.map(({camera}) => camera.row.id)).toEqual([
      CAMERA_ID,
    ]);
  });
});

test('a project that is not episodic has no episode on its slate', () => {
  const {position} = buildLogSnapshot({}, buildLogState({episode: '104'}));
  expect(position.slate.episode).toBeNull();
});
