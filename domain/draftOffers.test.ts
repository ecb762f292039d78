import {
  buildLogState,
  buildTake,
  buildTakeSettings,
  CAMERA_ID,
} from '../dev/testing/builders';
import {
  buildLogSnapshot,
  buildSceneLogState,
  buildTwoCameraLogState,
  buildTwoCameraRows,
  CAMERA_B_ID,
} from '../dev/testing/logBuilders';
import {
  continueFromTake,
  findHandoverTake,
  findSharedSettingsOffer,
} from './draftOffers';

describe('findHandoverTake', () => {
  const takes = [
    buildTake({id: 'last'}),
    buildTake({takeNumber: null, flags: ['falseClip']}),
  ];

  test('skips a false clip', () => {
    const {context, position} = buildLogSnapshot({takes}, buildLogState());
    expect(findHandoverTake(context, position)?.id).toBe('last');
  });

  test('finds nothing once the device has slated', () => {
    const {context, position} = buildLogSnapshot({takes});
    expect(findHandoverTake(context, position)).toBeUndefined();
  });
});

describe('continueFromTake', () => {
  const takes = [
    buildTake({cameraId: CAMERA_B_ID, iso: 400, focusM: 2}),
    buildTake({
      setupSuffix: 'A',
      iso: 800,
      focusM: 3,
      circled: true,
      notes: 'Best',
    }),
  ];
  const continueFromLastTake = (logState = buildLogState()) => {
    const {context, position} = buildLogSnapshot(
      buildTwoCameraRows({takes}),
      logState,
    );
    return continueFromTake(logState, context, position, takes[1]);
  };

  test('moves to the slate', () => {
    expect(continueFromLastTake()).toMatchObject({
      scene: '24',
      setupSuffix: 'A',
    });
  });

  test('copies the settings without the note and circle', () => {
    expect(continueFromLastTake().cameras[CAMERA_ID].draft).toEqual(
      buildTakeSettings({iso: 800, focusM: 3}),
    );
  });

  test('leaves out the measurements of an earlier setup', () => {
    expect(continueFromLastTake().cameras[CAMERA_B_ID].draft).toEqual(
      buildTakeSettings({iso: 400}),
    );
  });

  test('keeps a draft that was typed', () => {
    expect(
      continueFromLastTake(buildSceneLogState({iso: 1600})).cameras[CAMERA_ID]
        .draft.iso,
    ).toBe(1600);
  });
});

describe('findSharedSettingsOffer', () => {
  const findOffer = (...drafts: Parameters<typeof buildTwoCameraLogState>) =>
    findSharedSettingsOffer(
      buildLogSnapshot(buildTwoCameraRows(), buildTwoCameraLogState(...drafts))
        .position,
    );

  test('offers the frame rate of the other camera, and not its stop', () => {
    expect(findOffer({}, {fps: 25, stop: 'T4'})).toEqual({
      sourceLetter: 'B',
      settings: {
        fps: 25,
        shutter: null,
        iso: null,
        whiteBalanceK: null,
        lutId: null,
      },
    });
  });

  test('offers nothing to a camera that has one of the settings', () => {
    expect(findOffer({iso: 800}, {fps: 25})).toBeNull();
  });
});
