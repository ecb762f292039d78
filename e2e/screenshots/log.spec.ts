import {
  buildDay,
  buildLogState,
  buildProject,
  buildProjectRows,
  buildRoll,
  buildTake,
} from '../../dev/testing/builders';
import {
  buildSceneLogState,
  buildTwoCameraLogState,
  buildTwoCameraRows,
} from '../../dev/testing/logBuilders';
import {toShootDate} from '../../domain/shootDate';
import {LogDriver} from '../harness/LogDriver';
import {shareProject} from '../harness/shareProject';
import {expect, test} from '../harness/test';

const days = [buildDay({date: toShootDate(Date.now())})];

test('Log before the first take', async ({app, capture}) => {
  const log = new LogDriver(app);
  await app.signIn();
  await app.selectTab('Log');
  await capture('log-no-project');

  await app.seedRows({projects: [buildProject()]});
  await capture('log-new-project');
  await log.getButton(/^Create camera A/).click();
  await capture('log-no-scene');
  await log.pressNextTake();
  await log.pressSheetButton('Start scene');
  await capture('log-new-scene-invalid');
});

test('Log on a shoot day', async ({app, capture}) => {
  const log = new LogDriver(app);
  await app.signIn();
  await app.seedSample();
  await app.selectTab('Log');
  await capture('log');

  await log.pressNextTake();
  await capture('log-undo');
  await app.screen.getByRole('checkbox', {name: 'Circle', exact: true}).click();
  await capture('log-circle-offer');
  await log.getButton('New Setup').click();
  await capture('log-unlogged-draft');
  await log.pressSheetButton('Move on without it');
  await app.screen.getByRole('checkbox', {name: 'False clip'}).click();
  await capture('log-false-clip');
  await app.selectTab('Projects');
  await capture('log-slate-bar');
});

test('Log sheets', async ({app, capture}) => {
  const log = new LogDriver(app);
  await app.signIn();
  await app.seedSample();
  await app.selectTab('Log');
  for (const [button, name] of [
    [/^Shoot day/, 'day'],
    [/^Roll,/, 'reload'],
    [/^Rolling/, 'rolling'],
  ] as const) {
    await log.getButton(button).click();
    await capture(`log-${name}-sheet`);
    await app.page.keyboard.press('Escape');
  }

  await log.getButton('New Scene').click();
  await log.fillField('Scene', '24');
  await capture('log-new-scene-returning');
  await app.page.keyboard.press('Escape');
  await log.getButton(/^Slate /).click();
  await log.fillField('Take', '2');
  await capture('log-slate-sheet');
  await log.pressSheetButton('Save');
  await capture('log-repeated-take');
});

test('Log with a UK episodic slate', async ({app, capture}) => {
  const log = await LogDriver.open(
    app,
    buildTwoCameraRows({
      projects: [buildProject({slatingStyle: 'UK', episodic: true})],
      days: [{...days[0], dayNumber: 104, unitName: 'Second unit'}],
      takes: [buildTake({episode: '104', slateNumber: 1312, takeNumber: 11})],
    }),
    {...buildTwoCameraLogState(), episode: '104', nextUkSlate: 1312},
  );
  await capture('log-uk-late-join');
  await log.getButton('New Scene').click();
  await capture('log-uk-new-scene');
});

test('Log with 26 cameras and the longest slate', async ({app, capture}) => {
  const log = new LogDriver(app);
  await app.signIn();
  await app.seedSample({
    cameraCount: 26,
    hasLongNames: true,
    project: {episodic: true},
  });
  await app.selectTab('Log');
  await log.getButton(/^Slate /).click();
  await log.fillField('Episode', 'PILOT-RECUT2');
  await log.fillField('Scene', '41+122+123+124 PT 12');
  await log.pressSheetButton('Save');
  await capture('log-long-slate');
  await log.getButton(/^Camera, /).click();
  await capture('log-camera-sheet');
});

test('Log with a closed roll', async ({app, capture}) => {
  const rolls = [
    buildRoll({status: 'closed'}),
    buildRoll({id: 'other', code: 'A501', media: 'CFexpress 1 TB'}),
  ];
  const log = await LogDriver.open(
    app,
    buildProjectRows({days, rolls}),
    buildSceneLogState(),
  );
  await capture('log-closed-roll');
  await log.pressNextTake();
  await capture('log-new-roll-sheet');
});

test('Log after its day was deleted', async ({app, capture}) => {
  await LogDriver.open(app, buildProjectRows({days}), {
    ...buildLogState({scene: '24', currentDayId: 'deleted'}),
  });
  await capture('log-no-day');
});

test('Log on the morning after a shoot day', async ({app, capture}) => {
  const log = await LogDriver.open(
    app,
    buildProjectRows({takes: [buildTake()]}),
    buildSceneLogState(),
  );
  await capture('log-new-day-offer');
  await log.getButton('Start Day 2').click();
  await capture('log-resumed-slate');
  await log.getButton('Roll, A001').click();
  await log.pressSheetButton('Close A001, start A002');
  await capture('log-reload-undo');
});

test('Log on a phone that joins during the day', async ({app, capture}) => {
  const log = await LogDriver.open(
    app,
    buildTwoCameraRows({days, takes: [buildTake({fps: 24})]}),
    buildLogState(),
  );
  await capture('log-handover');
  await log.getButton('Carry on').click();
  await log.toggleRollingCamera('B');
  await log.getButton('Start B on take 2').click();
  await log.selectCamera('B');
  await capture('log-shared-settings');
});

test('Log on a day that was made in prep', async ({app, capture}) => {
  await LogDriver.open(app, buildProjectRows(), buildSceneLogState());
  await capture('log-postponed-day');
});

test('Log when storage fails', async ({app, capture}) => {
  const log = await LogDriver.open(
    app,
    buildProjectRows({days}),
    buildSceneLogState({notes: 'Flare on the pan'}),
  );
  await app.waitForSync();
  await app.useServices(({storage}) => storage.faults.failCalls('setMany'));
  await log.pressNextTake();
  await expect(app.notice).toBeVisible();
  await capture('log-storage-failure');
});

test('Log for a reader', async ({app, launchApp, capture}) => {
  const owner = await launchApp();
  await owner.signIn({billing: {status: 'active'}});
  await app.signIn({billing: {status: 'active'}});
  const {projectId} = await owner.seedSample({takeCount: 40});
  await shareProject({owner, participant: app, projectId, permission: 'read'});
  await app.selectTab('Log');
  await capture('log-read-only');
});

test('Log while its day cannot be read', async ({app, capture}) => {
  const log = new LogDriver(app);
  await app.signIn();
  await app.setOffline();
  await app.seedSample();
  await app.seedRows(buildProjectRows());
  await app.restart();
  const projectCard = log.getButton(/^Night Ferry/);
  await projectCard.waitFor();

  await app.useServices(({storage}) => storage.faults.failCalls('getMany'));
  await projectCard.click();
  await app.selectTab('Log');
  await app.dismissNotice();
  await capture('log-load-failure');
  await app.useServices(({storage}) =>
    storage.faults.delayCalls('getMany', 60_000),
  );
  await log.getButton('Try again').click();
  await capture('log-loading');
});
