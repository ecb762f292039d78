import {hoursToMilliseconds} from 'date-fns/hoursToMilliseconds';
import {
  buildDay,
  buildLogState,
  buildProject,
  buildTake,
} from '../dev/testing/builders';
import {
  buildLogSnapshot,
  buildTwoCameraLogState,
  buildTwoCameraRows,
  CAMERA_B_ID,
} from '../dev/testing/logBuilders';
import {
  findLateJoinOffer,
  findResumedSlateOffer,
  findUnloggedCameras,
  findUnmarkedCameras,
  isDayPostponed,
  isNewDayDue,
  proposeNextSetup,
  proposeNextDay,
  proposeSceneSlateNumber,
} from './logOffers';

const NEXT_MORNING = new Date(2026, 0, 15, 8).getTime();
const SIX_HOURS_MS = hoursToMilliseconds(6);

describe('isNewDayDue', () => {
  const getPositionWithTakeAt = (createdAt: number) =>
    buildLogSnapshot({takes: [buildTake({createdAt})]}).position;

  test('is true six hours after the last take of a past day', () => {
    expect(
      isNewDayDue(
        getPositionWithTakeAt(NEXT_MORNING - SIX_HOURS_MS),
        NEXT_MORNING,
      ),
    ).toBe(true);
  });

  test('is false while a night shoot continues past midnight', () => {
    expect(
      isNewDayDue(
        getPositionWithTakeAt(NEXT_MORNING - SIX_HOURS_MS + 1),
        NEXT_MORNING,
      ),
    ).toBe(false);
  });

  test('is false during a long pause on the same date', () => {
    const evening = new Date(2026, 0, 14, 23).getTime();
    expect(
      isNewDayDue(getPositionWithTakeAt(evening - 2 * SIX_HOURS_MS), evening),
    ).toBe(false);
  });
});

describe('proposeNextDay', () => {
  test('counts on in the current unit', () => {
    const days = [
      buildDay({unitName: '2nd', dayNumber: 3}),
      buildDay({id: 'main', dayNumber: 12}),
    ];
    const {context, position} = buildLogSnapshot({days});
    expect(proposeNextDay(context.days, position, NEXT_MORNING)).toEqual({
      date: '2026-01-15',
      dayNumber: 4,
      unitName: '2nd',
    });
  });

  test('prefers a day that is already scheduled for the date', () => {
    const days = [
      buildDay(),
      buildDay({id: 'day-2', dayNumber: 2, date: '2026-01-15'}),
      buildDay({id: 'day-3', dayNumber: 3, date: '2026-01-16'}),
    ];
    const {context, position} = buildLogSnapshot({days});
    expect(proposeNextDay(context.days, position, NEXT_MORNING).dayNumber).toBe(
      2,
    );
  });
});

describe('isDayPostponed', () => {
  const createSecondDay = (date: string) =>
    buildDay({id: 'day-2', dayNumber: 2, date});

  test.each([
    ['an empty day', {}, true],
    [
      'an empty day before a future one',
      {days: [buildDay(), createSecondDay('2026-01-16')]},
      true,
    ],
    ['a day with a take', {takes: [buildTake()]}, false],
    [
      'an empty day before one dated today',
      {days: [buildDay(), createSecondDay('2026-01-15')]},
      false,
    ],
  ])('%s', (_name, rows, expected) => {
    const {context, position} = buildLogSnapshot(rows);
    expect(isDayPostponed(context.days, position, NEXT_MORNING)).toBe(expected);
  });
});

describe('findResumedSlateOffer', () => {
  const findOffer = (takes: ReturnType<typeof buildTake>[]) => {
    const days = [buildDay(), buildDay({id: 'earlier', dayNumber: 9})];
    const {context, position} = buildLogSnapshot(
      buildTwoCameraRows({days, takes}),
      buildTwoCameraLogState(),
    );
    return findResumedSlateOffer(context, position);
  };

  test('names the highest take of the rolling cameras and its day', () => {
    expect(
      findOffer([
        buildTake({dayId: 'earlier', takeNumber: 1}),
        buildTake({dayId: 'earlier', takeNumber: 3, cameraId: CAMERA_B_ID}),
      ]),
    ).toMatchObject({lastTakeNumber: 3, day: {dayNumber: 9}});
  });

  test('offers nothing once the count has passed the other day’s takes', () => {
    expect(
      findOffer([buildTake({dayId: 'earlier'}), buildTake({takeNumber: 2})]),
    ).toBeNull();
  });
});

describe('proposeNextSetup', () => {
  const proposeSuffix = (takes: ReturnType<typeof buildTake>[]) => {
    const {context, position} = buildLogSnapshot(buildTwoCameraRows({takes}));
    return proposeNextSetup(context, position).setupSuffix;
  };

  test('skips the setups that the camera has shot on any day', () => {
    expect(
      proposeSuffix([
        buildTake({setupSuffix: 'A'}),
        buildTake({setupSuffix: 'B', dayId: 'earlier'}),
      ]),
    ).toBe('C');
  });

  test('joins a setup that only another camera has shot', () => {
    expect(
      proposeSuffix([buildTake({setupSuffix: 'A', cameraId: CAMERA_B_ID})]),
    ).toBe('A');
  });
});

describe('findLateJoinOffer', () => {
  const rows = buildTwoCameraRows({takes: [buildTake({takeNumber: 3})]});

  test('offers the next take of a camera that rolls with it', () => {
    const {context, position} = buildLogSnapshot(
      rows,
      buildTwoCameraLogState(),
    );
    expect(findLateJoinOffer(context, position)).toMatchObject({
      cameraLetter: 'B',
      otherCameraLetter: 'A',
      takeNumbers: [4],
    });
  });

  test('offers the last and the next take of a camera that is logged apart', () => {
    const logState = buildLogState({scene: '24', currentCameraId: CAMERA_B_ID});
    const {context, position} = buildLogSnapshot(rows, logState);
    expect(findLateJoinOffer(context, position)?.takeNumbers).toEqual([3, 4]);
  });

  test('offers nothing on a slate with no takes', () => {
    const {context, position} = buildLogSnapshot(
      buildTwoCameraRows(),
      buildTwoCameraLogState(),
    );
    expect(findLateJoinOffer(context, position)).toBeNull();
  });
});

describe('findUnloggedCameras', () => {
  const findLetters = (logState: ReturnType<typeof buildLogState>) => {
    const {context, position} = buildLogSnapshot(
      buildTwoCameraRows(),
      logState,
    );
    return findUnloggedCameras(context, position).map(({camera}) => camera.key);
  };

  test('includes the cameras that roll with a circled one', () => {
    expect(findLetters(buildTwoCameraLogState({circled: true}))).toEqual([
      'A',
      'B',
    ]);
  });

  test('finds a note on a camera that is not rolling', () => {
    expect(
      findLetters({
        ...buildTwoCameraLogState({}, {notes: 'Flare'}),
        rollingCameraIds: [],
      }),
    ).toEqual(['B']);
  });

  test('ignores settings that carry forward', () => {
    expect(
      findLetters(buildTwoCameraLogState({iso: 800, flags: ['mos']})),
    ).toEqual([]);
  });
});

test('findUnmarkedCameras finds a rolling camera that lacks the circle', () => {
  const {position} = buildLogSnapshot(
    buildTwoCameraRows(),
    buildTwoCameraLogState({circled: true}),
  );
  expect(findUnmarkedCameras(position).map(({camera}) => camera.key)).toEqual([
    'B',
  ]);
});

test.each([
  [311, 313],
  [312, 313],
  [313, 313],
])(
  'a new UK scene after slates 311 and 312 were shot moves slate %i to %i',
  (nextUkSlate, expected) => {
    const {context, position} = buildLogSnapshot(
      {
        projects: [buildProject({slatingStyle: 'UK'})],
        takes: [buildTake({slateNumber: 311}), buildTake({slateNumber: 312})],
      },
      buildLogState({nextUkSlate}),
    );
    expect(proposeSceneSlateNumber(context, position)).toBe(expected);
  },
);
