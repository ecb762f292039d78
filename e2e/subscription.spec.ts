import {openSettingsRow, pressAndConfirm} from './harness/accountSteps';
import {expect, test} from './harness/test';

test('acceptance 12: a user who has used the trial is offered none', async ({
  app,
}) => {
  await app.signIn({billing: {status: 'none', trialEligible: false}});
  await openSettingsRow(app, 'Subscription');
  await app.screen.getByRole('radio', {name: '1 month'}).click();
  await expect(
    app.screen.getByRole('button', {name: 'Subscribe for $4.99'}),
  ).toBeVisible();
  await expect(app.screen.getByRole('button', {name: 'trial'})).toHaveCount(0);
});

test('a cancelled trial lasts until its end', async ({app}) => {
  await app.signIn();
  await openSettingsRow(app, 'Subscription');
  await app.screen
    .getByRole('button', {name: 'Start 14-day free trial'})
    .click();
  await pressAndConfirm(app, 'Cancel trial');
  await expect(app.screen.getByText('Cancelled', {exact: true})).toBeVisible();
  await app.screen.getByRole('button', {name: 'Done'}).click();
  await expect(app.screen.getByText('Free trial until')).toBeVisible();
});
