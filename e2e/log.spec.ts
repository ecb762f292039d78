import range from 'lodash/range';
import {
  buildLens,
  buildLogState,
  buildProject,
  buildProjectRows,
  buildRoll,
  buildTake,
} from '../dev/testing/builders';
import {
  buildSceneLogState,
  buildTwoCameraLogState,
  buildTwoCameraRows,
  CAMERA_B_ID,
  ROLL_B_ID,
} from '../dev/testing/logBuilders';
import {formatClip} from '../domain/takeLabels';
import {LogDriver} from './harness/LogDriver';
import {expect, test} from './harness/test';

test('acceptance 2: three takes of scene 24, then New Setup gives 24A take 1', async ({
  app,
}) => {
  const log = await LogDriver.open(app, buildProjectRows());

  await log.startScene('24');
  await log.pressNextTake(3);
  await log.getButton('New Setup').click();

  await log.expectNextTake('24A take 1');
  await log.expectNewestTakes([
    '24 take 3, C003',
    '24 take 2, C002',
    '24 take 1, C001',
  ]);
  await expect(log.takeRows).toHaveCount(3);
});

test('acceptance 3: New Setup on UK slate 104 / 312 gives 104 / 313', async ({
  app,
}) => {
  const log = await LogDriver.open(
    app,
    buildProjectRows({
      projects: [buildProject({slatingStyle: 'UK', episodic: true})],
    }),
    buildLogState({episode: '104', nextUkSlate: 312}),
  );

  await log.getButton('New Setup').click();

  await expect(log.getButton(/^Slate /)).toHaveText('104 / 313');
});

test('acceptance 5: a take on a closed roll asks for a new roll', async ({
  app,
}) => {
  const rows = buildProjectRows({rolls: [buildRoll({status: 'closed'})]});
  const log = await LogDriver.open(app, rows, buildSceneLogState());

  await log.pressNextTake();

  await expect(app.sheet).toContainText('Roll A001 is closed');
  await log.pressSheetButton('Start A002');
  await expect(log.getButton('Roll, A002')).toBeVisible();
  await expect(log.takeRows).toHaveCount(0);
});

test.describe('tap counts', () => {
  test('a repeat take is 1 tap', async ({app}) => {
    const log = await LogDriver.open(
      app,
      buildProjectRows({takes: [buildTake()]}),
      buildSceneLogState(),
    );

    await log.pressNextTake();

    await log.expectNewestTakes(['24 take 2, C002']);
  });

  test('a repeat take on two cameras is 1 tap', async ({app}) => {
    const takes = [
      buildTake(),
      buildTake({cameraId: CAMERA_B_ID, rollId: ROLL_B_ID}),
    ];
    const log = await LogDriver.open(
      app,
      buildTwoCameraRows({takes}),
      buildTwoCameraLogState(),
    );

    await log.pressNextTake();

    await log.expectNewestTakes(['24 take 2, C002']);
    await log.selectCamera('B');
    await log.expectNewestTakes(['24 take 2, C002']);
  });

  test('a circle is 1 tap', async ({app}) => {
    await LogDriver.open(
      app,
      buildProjectRows({takes: [buildTake()]}),
      buildSceneLogState(),
    );
    const circle = app.screen.getByRole('checkbox', {name: 'Circle 24 take 1'});

    await circle.click();

    await expect(circle).toBeChecked();
  });

  test('a new setup with another lens, logged, is 4 taps', async ({app}) => {
    const lenses = [
      buildLens({id: 'wide', focalMm: 25}),
      buildLens({focalMm: 50}),
    ];
    const log = await LogDriver.open(
      app,
      buildProjectRows({lenses}),
      buildSceneLogState({lensId: 'wide'}),
    );

    await log.getButton('New Setup').click();
    await log.getButton(/^Lens/).click();
    await app.sheet.getByRole('radio', {name: '50 mm'}).click();
    await log.pressNextTake();

    await expect(log.takeRows).toHaveAccessibleName(/^24A take 1, C001, 50 mm/);
  });
});

test('a two-camera afternoon gives 13 clips on A120 and 15 on B096', async ({
  app,
}) => {
  const rolls = [
    buildRoll({code: 'A120'}),
    buildRoll({id: ROLL_B_ID, cameraId: CAMERA_B_ID, code: 'B096'}),
  ];
  const log = await LogDriver.open(app, buildTwoCameraRows({rolls}));
  const expectSetup = async (
    letter: string,
    slate: string,
    takeCount: number,
    firstClip: number,
  ) => {
    await log.selectCamera(letter);
    await log.expectNewestTakes(
      range(takeCount, 0).map(
        take => `${slate} take ${take}, ${formatClip(firstClip + take - 1)}`,
      ),
    );
  };

  await log.startScene('101');
  await log.getButton('New Setup').click({clickCount: 2});
  await log.toggleRollingCamera('B');
  await log.pressNextTake(7);
  await expectSetup('A', '101B', 7, 1);
  await expectSetup('B', '101B', 7, 1);

  await log.getButton('New Setup').click();
  await log.toggleRollingCamera('A');
  await log.pressNextTake(2);
  await expectSetup('B', '101C', 2, 8);

  await log.getButton('New Setup').click();
  await log.toggleRollingCamera('A');
  await log.pressNextTake(6);
  await expectSetup('A', '101D', 6, 8);
  await expect(log.getButton('Roll, A120')).toBeVisible();
  await expectSetup('B', '101D', 6, 10);
  await expect(log.getButton('Roll, B096')).toBeVisible();
});

test('a new project logs, reloads and resumes after an offline restart', async ({
  app,
}) => {
  const log = await LogDriver.open(app, {projects: [buildProject()]});
  await log.getButton('Create camera A, roll A001 and Day 1').click();
  await log.startScene('7');
  await log.pressNextTake();
  await log.getButton('Roll, A001').click();
  await log.pressSheetButton('Close A001, start A002');
  await expect(log.getButton('Roll, A002')).toBeVisible();

  await app.setOffline();
  await app.restart();
  await app.selectTab('Settings');
  await log
    .getButton('Open Log: 7, take 2, camera A, A002, Day 1, Proj')
    .click();
  await log.pressNextTake();

  await log.expectNewestTakes(['7 take 2, C001', '7 take 1, C001']);
});
