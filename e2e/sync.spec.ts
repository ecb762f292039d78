import {buildDay, buildProjectRows} from '../dev/testing/builders';
import {buildSceneLogState} from '../dev/testing/logBuilders';
import {toShootDate} from '../domain/shootDate';
import type {AppDriver} from './harness/AppDriver';
import {LogDriver} from './harness/LogDriver';
import {setPermission} from './harness/setPermission';
import {shareProject} from './harness/shareProject';
import {expect, test} from './harness/test';

const rows = buildProjectRows({
  days: [buildDay({date: toShootDate(Date.now())})],
});

/** A synced project, open on Log at scene 24. */
const openLog = async (app: AppDriver) => {
  const user = await app.signIn();
  const projectId = await app.seedRows(rows, {logState: buildSceneLogState()});
  await app.selectTab('Log');
  await app.waitForSync();
  return {log: new LogDriver(app), user, projectId};
};

const joinAsWriter = async (
  owner: AppDriver,
  participant: AppDriver,
  projectId: string,
) => {
  await shareProject({owner, participant, projectId, permission: 'write'});
  await participant.selectTab('Log');
  const log = new LogDriver(participant);
  await log.startScene('90');
  return log;
};

const countServerTakes = (app: AppDriver, projectId: string) =>
  app.page.evaluate(
    id =>
      window.previewControls.services.remoteStore.countRows({
        projectId: id,
        table: 'takes',
        minSyncedAt: 0,
      }),
    projectId,
  );

test("acceptance 9: the owner sees a write participant's take within 10 s", async ({
  app,
  launchApp,
}) => {
  const {log, projectId} = await openLog(app);
  const participantLog = await joinAsWriter(app, await launchApp(), projectId);

  await participantLog.pressNextTake();

  await expect(log.getButton(/^90 take 1, C001/)).toBeVisible({
    timeout: 10_000,
  });
  await expect(log.getButton('Slate 24')).toBeVisible();
});

test('acceptance 10: five takes logged in airplane mode reach the server', async ({
  app,
}) => {
  const {log, projectId} = await openLog(app);
  await app.setOffline();
  await log.pressNextTake(5);
  await expect(log.getButton('Sync: 5 changes waiting')).toBeVisible();

  await app.setOffline(false);

  await expect(log.getButton('Sync: Synced just now')).toBeVisible();
  expect(await countServerTakes(app, projectId)).toBe(5);
});

test('pending takes survive an offline restart and then sync', async ({
  app,
}) => {
  const {log, projectId} = await openLog(app);
  await app.setOffline();
  await log.pressNextTake(2);
  await expect(log.getButton('Sync: 2 changes waiting')).toBeVisible();

  await app.restart();
  await app.selectTab('Log');
  await log.expectNewestTakes(['24 take 2, C002', '24 take 1, C001']);
  await app.setOffline(false);

  await app.waitForSync();
  expect(await countServerTakes(app, projectId)).toBe(2);
});

test('a take syncs when a connected network gets its route back', async ({
  app,
}) => {
  const {log, projectId} = await openLog(app);
  await app.setNetworkMode('noInternet');
  await log.pressNextTake();
  await expect(log.getButton('Sync: 1 change waiting')).toBeVisible();

  await app.setNetworkMode('online');

  await app.waitForSync();
  expect(await countServerTakes(app, projectId)).toBe(1);
});

test('a second device gets the project and its takes', async ({
  app,
  launchApp,
}) => {
  const {log, user} = await openLog(app);
  await log.pressNextTake(2);
  await log.expectNewestTakes(['24 take 2, C002']);
  await app.waitForSync();
  const tablet = await launchApp();

  await tablet.signIn({email: user.email});

  await expect(tablet.screen.getByText('Synced just now')).toBeVisible();
  await expect(tablet.screen.getByText('Day 1 · 2 takes')).toBeVisible();
});

test('a take refused for a lost permission saves as CSV', async ({
  app,
  launchApp,
}) => {
  const {projectId} = await openLog(app);
  const participant = await launchApp();
  const log = await joinAsWriter(app, participant, projectId);
  await participant.setOffline();
  await log.pressNextTake();
  await setPermission(app, projectId, 'read');

  await participant.setOffline(false);
  await expect(participant.notice).toContainText('changes were discarded');
  await participant.selectTab('Settings');
  await participant.pressButton(/^Unsynced takes/);
  await participant.pressButton(/^Save as CSV/);

  const [file] = await participant.waitForSavedFiles();
  expect(file?.name).toBe('Proj_Unsynced_AllDays.csv');
  expect(file?.bytes.toString()).toMatch(/A001.*C001.*90/);
});
