import {
  buildLogState,
  buildProject,
  buildProjectRows,
  buildTake,
  buildTakeSettings,
  PROJECT_ID,
} from '../dev/testing/builders';
import {createLogStore} from '../dev/testing/createLogStore';
import {buildSceneLogState} from '../dev/testing/logBuilders';
import {
  saveSlateCorrection,
  startNextSetup,
  startScene,
} from './logSlateThunks';
import {logTakes} from './logThunks';

const SLATE = {
  episode: null,
  scene: '24',
  setupSuffix: null,
  slateNumber: null,
};
const UK_ROWS = buildProjectRows({
  projects: [buildProject({slatingStyle: 'UK', episodic: true})],
});

describe('startNextSetup', () => {
  test('moves to the next letter, between two queued takes', async () => {
    const {dispatch, getTakes} = await createLogStore();

    await Promise.all([
      dispatch(logTakes(PROJECT_ID)),
      dispatch(startNextSetup(PROJECT_ID)),
      dispatch(logTakes(PROJECT_ID)),
    ]);

    expect(getTakes()).toMatchObject([
      {setupSuffix: null, takeNumber: 1},
      {setupSuffix: 'A', takeNumber: 1},
    ]);
  });

  test('moves a UK slate from 312 to 313', async () => {
    const {dispatch, getPosition} = await createLogStore({
      rows: UK_ROWS,
      logState: buildLogState({episode: '104', nextUkSlate: 312}),
    });

    await dispatch(startNextSetup(PROJECT_ID));

    expect(getPosition().slateLabel).toBe('104 / 313');
  });

  test('clears the measurements and marks, and keeps the other settings', async () => {
    const {dispatch, getDraft} = await createLogStore({
      logState: buildSceneLogState({
        iso: 800,
        focusM: 2,
        focusEndM: 3,
        isFocusInfinite: true,
        heightCm: 120,
        tilt: '+2°',
        circled: true,
        notes: 'Flare',
        flags: ['mos', 'vfx', 'pickup'],
      }),
    });

    await dispatch(startNextSetup(PROJECT_ID));

    expect(getDraft()).toEqual(buildTakeSettings({iso: 800}));
  });
});

describe('startScene', () => {
  test('keeps what was entered before the first scene', async () => {
    const {dispatch, getDraft} = await createLogStore({
      logState: {...buildSceneLogState({focusM: 2}), scene: null},
    });

    await dispatch(startScene(PROJECT_ID, SLATE));

    expect(getDraft()?.focusM).toBe(2);
  });

  test('gives UK takes their episode and scene', async () => {
    const {dispatch, getTakes} = await createLogStore({rows: UK_ROWS});
    const slate = {...SLATE, episode: '105', scene: '7', slateNumber: 313};

    await dispatch(startScene(PROJECT_ID, slate));
    await dispatch(logTakes(PROJECT_ID));

    expect(getTakes()).toMatchObject([slate]);
  });
});

describe('saveSlateCorrection', () => {
  const rows = buildProjectRows({
    takes: [buildTake({takeNumber: 3, clipNumber: 7})],
  });
  const otherSlate = {
    slate: {...SLATE, scene: '42'},
    takeNumber: 1,
    clipNumber: 8,
  };

  test.each([20, 5])(
    'counts on from a clip corrected to %i',
    async clipNumber => {
      const {dispatch, getPosition} = await createLogStore({rows});

      await dispatch(
        saveSlateCorrection(PROJECT_ID, {
          slate: SLATE,
          takeNumber: 4,
          clipNumber,
        }),
      );
      await dispatch(logTakes(PROJECT_ID));

      expect(getPosition().clipNumber).toBe(clipNumber + 1);
    },
  );

  test('accepts a repeated take number', async () => {
    const {dispatch, getTakes} = await createLogStore({rows});

    await dispatch(
      saveSlateCorrection(PROJECT_ID, {
        slate: SLATE,
        takeNumber: 3,
        clipNumber: 8,
      }),
    );
    await dispatch(logTakes(PROJECT_ID));

    expect(getTakes().map(take => take.takeNumber)).toEqual([3, 3]);
  });

  test('clears the focus when it leaves a slate that was shot', async () => {
    const {dispatch, getDraft} = await createLogStore({
      rows,
      logState: buildSceneLogState({focusM: 2}),
    });

    await dispatch(saveSlateCorrection(PROJECT_ID, otherSlate));

    expect(getDraft()?.focusM).toBeNull();
  });

  test('keeps the focus when it renames a slate with no takes', async () => {
    const {dispatch, getDraft} = await createLogStore({
      logState: buildSceneLogState({focusM: 2}),
    });

    await dispatch(saveSlateCorrection(PROJECT_ID, otherSlate));

    expect(getDraft()?.focusM).toBe(2);
  });
});
