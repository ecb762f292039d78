import {buildCamera, buildTake, CAMERA_ID} from '../dev/testing/builders';
import {groupCameras} from './rowGroups';
import {findLastSetup, findDuplicateTake, listHighestClips} from './takeIndex';

const SCENE = {episode: null, scene: '24'};

test('findLastSetup orders two-letter setups after Z, across days', () => {
  const takesByDay = {
    first: [buildTake({setupSuffix: 'AA'}), buildTake({setupSuffix: 'B'})],
    second: [buildTake({setupSuffix: 'Z'})],
  };
  expect(findLastSetup(takesByDay, SCENE)?.setupSuffix).toBe('AA');
});

test('findLastSetup finds the unlettered first setup', () => {
  expect(findLastSetup({day: [buildTake()]}, SCENE)).toEqual({
    ...SCENE,
    setupSuffix: null,
    slateNumber: null,
  });
});

test('findLastSetup ignores the same scene of another episode', () => {
  expect(findLastSetup({day: [buildTake({episode: '103'})]}, SCENE)).toBeNull();
});

test('listHighestClips reads an unchanged day only once', () => {
  const dayIdsByRoll = {roll: ['past', 'today']};
  const readRollId = jest.fn(() => 'roll');
  const takes = [
    Object.defineProperty(buildTake(), 'rollId', {get: readRollId}),
  ];

  listHighestClips({takesByDay: {past: takes}, dayIdsByRoll}, ['roll']);
  listHighestClips(
    {takesByDay: {past: takes, today: [buildTake()]}, dayIdsByRoll},
    ['roll'],
  );

  expect(readRollId).toHaveBeenCalledTimes(1);
});

describe('findDuplicateTake', () => {
  const cameras = groupCameras({[CAMERA_ID]: buildCamera()});
  const take = buildTake({id: 'take'});

  test('finds the same slate and take on another day', () => {
    const takesByDay = {first: [buildTake()], second: [take]};
    expect(findDuplicateTake(takesByDay, cameras, take)).toBe(
      takesByDay.first[0],
    );
  });

  test('ignores another camera', () => {
    const takesByDay = {day: [buildTake({cameraId: 'other'}), take]};
    expect(findDuplicateTake(takesByDay, cameras, take)).toBeUndefined();
  });
});
