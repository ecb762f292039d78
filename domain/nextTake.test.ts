import fc from 'fast-check';
import groupBy from 'lodash/groupBy';
import range from 'lodash/range';
import uniqueId from 'lodash/uniqueId';
import {buildProject, buildTake, CAMERA_ID} from '../dev/testing/builders';
import {
  buildLogSnapshot,
  buildTwoCameraLogState,
  buildTwoCameraRows,
  CAMERA_B_ID,
} from '../dev/testing/logBuilders';
import {getCameraState} from './logPosition';
import type {LogState} from './logState';
import {
  getNextSetupSlate,
  patchCameraState,
  setRollingCameras,
  startSetup,
} from './logTransitions';
import {buildNextTakes, findTakeBlocker, getNextTakeCameras} from './nextTake';
import type {Take} from './rows';
import {getSlateKey} from './slate';

const stepSequences = fc.array(
  fc.constantFrom(
    'take',
    'take',
    'take',
    'falseClip',
    'setup',
    'sceneOne',
    'sceneTwo',
    'onlyA',
    'onlyB',
    'both',
  ),
  {maxLength: 60, size: 'max'},
);
const ROLLING_IDS = {
  onlyA: [CAMERA_ID],
  onlyB: [CAMERA_B_ID],
  both: [CAMERA_ID, CAMERA_B_ID],
};

/** Applies `steps` to a two-camera project, all within one millisecond. */
const simulateSteps = (slatingStyle: 'US' | 'UK', steps: string[]): Take[] => {
  const takes: Take[] = [];
  let logState: LogState = buildTwoCameraLogState();
  for (const step of steps.flatMap(name =>
    name === 'falseClip' ? [name, 'take'] : name,
  )) {
    const rows = buildTwoCameraRows({
      projects: [buildProject({slatingStyle})],
      takes,
    });
    const {position} = buildLogSnapshot(rows, logState);
    const {camera} = position.rolling[0];
    if (step === 'take') {
      const stamp = {authorId: 'user', now: 1, createId: uniqueId};
      const next = buildNextTakes(
        logState,
        position,
        getNextTakeCameras(position),
        stamp,
      );
      takes.push(...next.takes.map(buildTake));
      logState = next.logState;
    } else if (step === 'falseClip') {
      const {draft} = getCameraState(logState, camera);
      logState = patchCameraState(logState, camera, {
        draft: {...draft, flags: ['falseClip']},
      });
    } else if (step === 'setup') {
      logState = startSetup(
        logState,
        position,
        getNextSetupSlate(position.slate),
      );
    } else if (step in ROLLING_IDS) {
      logState = setRollingCameras(logState, position, ROLLING_IDS[step]);
    } else {
      logState = startSetup(logState, position, {
        ...position.slate,
        scene: step,
        setupSuffix: null,
      });
    }
  }
  return takes;
};

describe.each(['US', 'UK'] as const)('after any %s slating steps', style => {
  const assertForAllSteps = (check: (takes: Take[]) => void) =>
    fc.assert(
      fc.property(stepSequences, steps => check(simulateSteps(style, steps))),
      {seed: 7, numRuns: 60},
    );

  test('the clips of each roll count up from 1', () => {
    assertForAllSteps(takes => {
      for (const rollTakes of Object.values(groupBy(takes, 'rollId'))) {
        expect(rollTakes.map(take => take.clipNumber)).toEqual(
          range(1, rollTakes.length + 1),
        );
      }
    });
  });

  test('the takes of each slate and camera count up from 1', () => {
    assertForAllSteps(takes => {
      const numberedTakes = takes.filter(take => take.takeNumber !== null);
      for (const slateTakes of Object.values(
        groupBy(numberedTakes, take => take.cameraId + getSlateKey(take)),
      )) {
        expect(slateTakes.map(take => take.takeNumber)).toEqual(
          range(1, slateTakes.length + 1),
        );
      }
    });
  });

  test('no two takes of a camera share a createdAt', () => {
    assertForAllSteps(takes => {
      const stamps = new Set(takes.map(take => take.cameraId + take.createdAt));
      expect(stamps.size).toBe(takes.length);
    });
  });
});

test('a clip number past its stored range blocks the take', () => {
  const {position} = buildLogSnapshot({
    takes: [buildTake({clipNumber: 99999})],
  });
  expect(findTakeBlocker(position, position.rolling)?.reason).toBe(
    'numberOutOfRange',
  );
});
