import {enterCode, requestCode, stallCallable} from './harness/accountSteps';
import {createEmailAddress, waitForSignInCode} from './harness/inbox';
import {expect, test} from './harness/test';

test('a mailed code signs the user in', async ({app}) => {
  const email = createEmailAddress();
  await requestCode(app, email);
  await enterCode(app, await waitForSignInCode(email));
  await app.expectRoute('Projects');
});

test('the right code still works after a wrong one', async ({app}) => {
  const email = createEmailAddress();
  await requestCode(app, email);
  const code = await waitForSignInCode(email);
  await enterCode(app, code === '000000' ? '111111' : '000000');
  await expect(app.screen.getByText('That code is wrong')).toBeVisible();
  await enterCode(app, code);
  await app.expectRoute('Projects');
});

test('a request with no answer times out after 15 s and offers a retry', async ({
  app,
}) => {
  await app.page.clock.install();
  await stallCallable(app, 'requestCode');
  await app.screen.getByRole('textbox').fill(createEmailAddress());
  await app.screen.getByRole('button', {name: 'Email me a code'}).click();
  await app.screen.getByRole('button', {name: 'Sending your code'}).waitFor();
  await app.page.clock.fastForward(15_000);
  await expect(
    app.screen.getByRole('button', {name: 'Try again'}),
  ).toBeEnabled();
});

test('an unreachable server is named', async ({app}) => {
  await app.setOffline();
  await app.screen.getByRole('textbox').fill(createEmailAddress());
  await app.screen.getByRole('button', {name: 'Email me a code'}).click();
  await expect(app.screen.getByRole('alert')).toContainText('can’t be reached');
});
