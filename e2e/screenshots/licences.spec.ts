import {expect, test} from '../harness/test';

test('Licences', async ({app, capture}) => {
  await app.signIn();
  await app.selectTab('Settings');
  await app.pushScreen('Licences', {});
  await capture('licences-list');

  await app.screen.getByRole('button', {name: 'Inter, OFL-1.1'}).click();
  await expect(app.sheet.getByText('SIL OPEN FONT LICENSE')).toBeVisible();
  await capture('licences-text');
});
