import {buildTake} from '../dev/testing/builders';
import {groupCameras} from './rowGroups';
import {
  createMissedClipRow,
  findDisplacedTakes,
  findOtherCameraTakes,
  getMissedClipNumber,
} from './takeEdits';

const buildRollTakes = (clipNumbers: number[]) =>
  clipNumbers.map(clipNumber => buildTake({clipNumber}));

describe('findOtherCameraTakes', () => {
  const cameras = groupCameras({});
  const a1 = buildTake({cameraId: 'a', takeNumber: 1, createdAt: 1});
  const a2 = buildTake({cameraId: 'a', takeNumber: 2, createdAt: 2});
  const lateB1 = buildTake({cameraId: 'b', takeNumber: 1, createdAt: 2});

  test('pairs takes that were logged with one tap', () => {
    expect(findOtherCameraTakes(a2, [a1, a2, lateB1], cameras)).toEqual([
      lateB1,
    ]);
  });

  test('does not pair equal take numbers that rolled apart', () => {
    expect(findOtherCameraTakes(a1, [a1, a2, lateB1], cameras)).toEqual([]);
  });

  test('pairs takes from two devices by take number', () => {
    const b1 = {...lateB1, createdAt: 7};
    expect(findOtherCameraTakes(a1, [a1, a2, b1], cameras)).toEqual([b1]);
  });

  test('ignores another slate', () => {
    const b1 = {...lateB1, createdAt: 1, setupSuffix: 'A'};
    expect(findOtherCameraTakes(a1, [a1, b1], cameras)).toEqual([]);
  });
});

test.each([
  ['to the end of the roll', [1, 2, 3], [2, 3]],
  ['to the first gap', [1, 2, 3, 5], [2, 3]],
  ['through a repeated number', [3, 2, 2], [2, 2, 3]],
  ['nowhere if the number is free', [1, 3], []],
])('findDisplacedTakes runs %s', (_, clipNumbers, expected) => {
  const takes = findDisplacedTakes(buildRollTakes(clipNumbers), 2);
  expect(takes.map(({clipNumber}) => clipNumber)).toEqual(expected);
});

test.each([
  ['after', 3, [2, 3], 4],
  ['before', 3, [2, 3], 3],
  ['before', 3, [1, 3], 2],
  ['before', 1, [1], 1],
] as const)(
  'a clip %s clip %d of the roll %j is clip %d',
  (position, clipNumber, clipNumbers, expected) => {
    const rollTakes = buildRollTakes([...clipNumbers]);
    expect(
      getMissedClipNumber(buildTake({clipNumber}), position, rollTakes),
    ).toBe(expected);
  },
);

describe('createMissedClipRow', () => {
  const neighbor = buildTake({
    iso: 800,
    circled: true,
    notes: 'Best',
    flags: ['pickup', 'mos'],
  });
  const createRow = (takeNumber: number | null) =>
    createMissedClipRow(
      neighbor,
      {position: 'after', takeNumber},
      {id: 'new', authorId: 'user-2', clipNumber: 2},
    );

  test('gives a take the settings of its neighbour, but not its marks', () => {
    expect(createRow(2)).toMatchObject({
      iso: 800,
      circled: false,
      notes: '',
      flags: ['mos'],
    });
  });

  test('gives a false clip no settings', () => {
    expect(createRow(null)).toMatchObject({iso: null, flags: ['falseClip']});
  });
});
