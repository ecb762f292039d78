import {
  buildDay,
  buildProject,
  buildProjectRows,
  buildTake,
} from '../../dev/testing/builders';
import {toShootDate} from '../../domain/shootDate';
import {LogDriver} from '../harness/LogDriver';
import {setPermission} from '../harness/setPermission';
import {shareProject} from '../harness/shareProject';
import {expect, test} from '../harness/test';

const rows = buildProjectRows({
  projects: [buildProject({name: 'Night Ferry'})],
  days: [buildDay({date: toShootDate(Date.now())})],
});

test('Sync status', async ({app, capture}) => {
  const log = await LogDriver.open(app, rows);
  await log.startScene('24');
  await app.waitForSync();
  await log.getButton(/^Sync: Synced/).click();
  await capture('sync-sheet-synced');
  await app.page.keyboard.press('Escape');

  await app.setOffline();
  await log.pressNextTake(5);
  await log.getButton('Sync: 5 changes waiting').click();
  await log.pressSheetButton('Sync now');
  await expect(app.sheet.getByRole('alert')).toBeVisible();
  await capture('sync-sheet-offline');
  await app.page.keyboard.press('Escape');

  await app.setOffline(false);
  await app.seedRows({...rows, takes: [buildTake({iso: 1})]});
  await app.selectTab('Settings');
  await expect(app.screen.getByText('Slate 24, clip C001')).toBeVisible();
  await capture('sync-settings-refused');

  await app.useServices(({auth}) => auth.signOut());
  await expect(app.screen.getByText('Sign in to sync')).toBeVisible();
  await capture('sync-settings-signed-out');
});

test('First pull', async ({app, launchApp, capture}) => {
  const {email} = await app.signIn();
  await app.seedSample({takeCount: 450});
  await app.waitForSync();
  const tablet = await launchApp();
  // Holds the pull after its second page of takes.
  await tablet.useServices(({remoteStore}) => {
    const {fetchRows} = remoteStore;
    remoteStore.fetchRows = async query => {
      const page = await fetchRows(query);
      const {next} = page;
      if (!next) {
        return page;
      }
      const fetchPage = async () => ({
        ...(await next.fetchPage()),
        next: {...next, fetchPage: () => new Promise<never>(() => {})},
      });
      return {...page, next: {...next, fetchPage}};
    };
  });

  await tablet.signIn({email});
  await expect(tablet.screen.getByText(/^Downloading 8\d%/)).toBeVisible();
  await capture('sync-first-pull-card', tablet);
  await tablet.screen.getByRole('button', {name: /^Night Ferry/}).click();
  await tablet.expectRoute('ProjectHome');
  await capture('sync-first-pull-home', tablet);
  await tablet.selectTab('Log');
  await capture('sync-first-pull-log', tablet);
});

test('Unsynced takes', async ({app, launchApp, capture}) => {
  const owner = await launchApp();
  await owner.signIn();
  const projectId = await owner.seedRows(rows);
  await shareProject({owner, participant: app, projectId, permission: 'write'});
  await app.selectTab('Log');
  const log = new LogDriver(app);
  await log.startScene('90');
  await app.setOffline();
  await log.pressNextTake(7);
  await expect(log.getButton('Sync: 7 changes waiting')).toBeVisible();
  await setPermission(owner, projectId, 'read');
  await app.setOffline(false);
  await app.selectTab('Settings');
  await expect(app.notice).toBeVisible();
  await capture('sync-discard-notice');

  await app.dismissNotice();
  await app.screen.getByRole('button', {name: /^Unsynced takes/}).click();
  await capture('unsynced-takes');
  await app.screen.getByRole('button', {name: /^Delete/}).click();
  await capture('unsynced-takes-delete');
  await log.pressSheetButton('Delete takes');
  await capture('unsynced-takes-empty');
});
