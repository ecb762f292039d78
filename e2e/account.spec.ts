import {buildProjectRows, buildTake} from '../dev/testing/builders';
import {openSettingsRow, pressAndConfirm} from './harness/accountSteps';
import {expect, test} from './harness/test';

const seedProject = app =>
  app.seedRows(
    buildProjectRows({
      takes: [buildTake(), buildTake({takeNumber: 2, clipNumber: 2})],
    }),
  );

const signOut = async app => {
  await app.selectTab('Settings');
  await pressAndConfirm(app, 'Sign out');
  await app.expectRoute('SignIn');
};

const deleteAccount = async app => {
  await openSettingsRow(app, 'Delete account');
  await app.expectRoute('DeleteAccount');
  await pressAndConfirm(app, 'Delete account');
  await app.expectRoute('SignIn');
};

test('a second account on the phone sees nothing of the first', async ({
  app,
}) => {
  await app.signIn({billing: {status: 'active'}});
  await seedProject(app);
  await signOut(app);
  await app.signIn();
  await expect(app.screen.getByText('Create your first project')).toBeVisible();
  await app.selectTab('Settings');
  await expect(app.screen.getByText('Free trial available')).toBeVisible();
});

test('sign-out warns about changes that have not synced', async ({app}) => {
  await app.signIn();
  await app.setOffline();
  await seedProject(app);
  await app.selectTab('Settings');
  await app.screen.getByRole('button', {name: 'Sign out'}).click();
  await expect(app.sheet).toContainText('Sign out with 6 changes not synced?');
});

test('deleting the account leaves none of its keys on the device', async ({
  app,
}) => {
  const user = await app.signIn();
  await seedProject(app);
  await deleteAccount(app);
  const findUserKeys = async () =>
    (await app.useServices(({storage}) => storage.getAllKeys())).filter(key =>
      key.includes(user.id),
    );
  await expect.poll(findUserKeys).toEqual([]);
});

test('a deletion whose response was lost finishes on a second try', async ({
  app,
}) => {
  await app.signIn();
  await seedProject(app);
  await app.waitForSync();
  await app.page.route(
    '**/deleteAccount',
    async route => {
      await route.fetch();
      await route.abort();
    },
    {times: 1},
  );
  await openSettingsRow(app, 'Delete account');
  await pressAndConfirm(app, 'Delete account');
  await expect(app.notice).toContainText('could not be confirmed');

  await pressAndConfirm(app, 'Delete account');

  await app.expectRoute('SignIn');
});

test('an account that is made again has no projects and no second trial', async ({
  app,
}) => {
  const {email} = await app.signIn();
  await seedProject(app);
  await app.useServices(({billing}) => billing.purchase('monthly'));
  await app.waitForSync();
  await deleteAccount(app);
  await app.signIn({email});
  await expect(app.screen.getByText('Create your first project')).toBeVisible();
  await openSettingsRow(app, 'Subscription');
  await expect(
    app.screen.getByText('You have used your free trial'),
  ).toBeVisible();
});

test('the backup of a deleted project restores as a new project', async ({
  app,
}) => {
  await app.signIn();
  const projectId = await seedProject(app);
  await openSettingsRow(app, 'Backups');
  await app.pressButton(/^Back up .* now/);
  await expect(app.notice).toContainText('with 2 takes');
  await app.goBack();
  await app.selectTab('Projects');
  await app.pushScreen('ProjectHome', {projectId});
  await pressAndConfirm(app, 'Delete project');
  await app.expectRoute('Projects');
  await app.waitForSync();

  await openSettingsRow(app, 'Backups');
  await app.screen.getByRole('button', {name: 'Restore'}).click();
  await app.sheet
    .getByRole('button', {name: 'Restore as a new project'})
    .click();
  await expect(
    app.screen.getByRole('button', {name: 'Takes, 2'}),
  ).toBeVisible();
});

test('the guide is searchable offline', async ({app}) => {
  await app.signIn();
  await app.setOffline();
  await openSettingsRow(app, 'User guide');
  await app.screen.getByRole('searchbox').fill('rental');
  await app.pressButton(/^Lens sets/);
  await expect(
    app.screen.getByRole('heading', {name: 'Paste the rental list'}),
  ).toBeVisible();
});
