import {createEmailAddress} from '../harness/inbox';
import {test} from '../harness/test';
import {
  enterCode,
  refuseCallable,
  requestCode,
  stallCallable,
} from '../steps/account';

test('email step', async ({app, capture}) => {
  const sendButton = app.screen.getByRole('button').last();
  await capture('sign-in-email');
  await app.screen.getByRole('textbox').fill('ac@example');
  await sendButton.click();
  await capture('sign-in-email-invalid');
  await app.setOffline();
  await app.screen.getByRole('textbox').fill('ac@example.com');
  await sendButton.click();
  await app.screen.getByText('can’t be reached').waitFor();
  await capture('sign-in-unreachable');
  await app.setOffline(false);
  await stallCallable(app, 'requestCode');
  await app.openLink(`rollsheet://invite/${'a'.repeat(43)}`);
  await sendButton.click();
  await capture('sign-in-sending-with-invite');
});

test('code step', async ({app, capture}) => {
  await requestCode(app, createEmailAddress());
  await capture('sign-in-code');
  await refuseCallable(app, 'verifyCode', 'codeExpired');
  await enterCode(app, '042917');
  await app.screen.getByRole('alert').waitFor();
  await capture('sign-in-code-expired');
});
