import {openSettingsRow, stallCallable} from '../harness/accountSteps';
import {test} from '../harness/test';

test('settings', async ({app, capture}) => {
  await app.signIn({billing: {status: 'trialing'}});
  await app.seedSample({takeCount: 40});
  await app.waitForSync();
  await app.selectTab('Settings');
  await capture('settings');
  await app.screen.getByRole('button', {name: 'Sign out'}).click();
  await capture('settings-sign-out');
  await app.page.keyboard.press('Escape');
  await openSettingsRow(app, 'Delete account');
  await capture('delete-account');
});

test('backups', async ({app, capture}) => {
  await app.signIn();
  await app.setOffline();
  await openSettingsRow(app, 'Backups');
  await app.screen.getByText('could not be loaded').waitFor();
  await capture('backups-offline');
  await app.setOffline(false);
  await app.screen.getByRole('button', {name: 'Try again'}).click();
  await app.screen.getByText('No backups yet').waitFor();
  await capture('backups-empty');
  await app.seedSample({takeCount: 40});
  await app.pressButton(/^Back up .* now/);
  await app.screen.getByRole('button', {name: 'Restore'}).waitFor();
  await app.dismissNotice();
  await capture('backups-list');
  await app.screen.getByRole('button', {name: 'Restore'}).click();
  await capture('backups-restore');
  await stallCallable(app, 'restoreBackup');
  await app.sheet.getByRole('button', {name: 'Restore as a new'}).click();
  await capture('backups-restoring');
});

test('guide', async ({app, capture}) => {
  await app.signIn();
  await openSettingsRow(app, 'User guide');
  await capture('guide');
  await app.screen.getByRole('searchbox').fill('xylophone');
  await capture('guide-no-results');
  await app.screen.getByRole('searchbox').fill('second unit');
  await capture('guide-results');
  await app.pressButton(/^Several cameras/);
  await capture('guide-page');
});

test('error boundary', async ({app, capture}) => {
  await app.signIn();
  await app.pushScreen('GuidePage', {pageId: 'missing'});
  await app.screen.getByText('This screen ran into a problem').waitFor();
  await capture('screen-error');
});
