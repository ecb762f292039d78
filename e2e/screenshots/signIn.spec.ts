import {
  enterCode,
  refuseCallable,
  requestCode,
  stallCallable,
} from '../harness/accountSteps';
import {createEmailAddress} from '../harness/inbox';
import {test} from '../harness/test';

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

test('sign in again', async ({app, capture}) => {
  await app.signIn();
  await app.useServices(({auth}) => auth.signOut());
  await app.selectTab('Settings');
  await app.screen.getByRole('button', {name: 'Sign in again'}).click();
  await capture('sign-in-again');
  await app.screen.getByRole('button', {name: 'Email me a code'}).click();
  await app.screen.getByText('Check your email').waitFor();
  await capture('sign-in-again-code');
});

test('locked storage', async ({app, capture}) => {
  await app.signIn();
  await app.page.addInitScript(() => {
    const openDatabase = indexedDB.open.bind(indexedDB);
    indexedDB.open = (name, version) => {
      if (name === 'keychain') {
        throw new Error('The keychain is locked');
      }
      return openDatabase(name, version);
    };
  });
  await app.restart();
  await app.screen.getByText('can’t open its storage').waitFor();
  await capture('sign-in-storage-locked');
});
