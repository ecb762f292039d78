import kebabCase from 'lodash/kebabCase';
import {
  refuseCallable,
  stallCallable,
  submitInvite,
} from '../harness/accountSteps';
import {createEmailAddress} from '../harness/inbox';
import {shareProject} from '../harness/shareProject';
import {test} from '../harness/test';

test('sharing', async ({app, capture, launchApp}) => {
  await app.signIn({billing: {status: 'active'}});
  const {projectId} = await app.seedSample({takeCount: 40});
  await app.pushScreen('Sharing', {projectId});
  await app.waitForSync();
  await app.screen.getByText('Only you can see').waitFor();
  await capture('sharing-empty');
  await shareProject({
    owner: app,
    participant: await launchApp(),
    projectId,
    permission: 'write',
  });
  await submitInvite(app, createEmailAddress('vfx'));
  await app.notice.waitFor();
  await app.dismissNotice();
  await capture('sharing-participants');
  await app.pressButton(/^vfx/);
  await capture('sharing-participant-sheet');
  await app.page.keyboard.press('Escape');
  await app.screen.getByRole('button', {name: 'Stop sharing'}).click();
  await capture('sharing-stop');
  await app.page.keyboard.press('Escape');
  await app.setOffline();
  await submitInvite(app, 'post@example.com');
  await app.screen.getByRole('alert').waitFor();
  await capture('sharing-offline');
});

test('invite', async ({app, capture}) => {
  await app.signIn();
  await app.screen.getByRole('button', {name: 'I have an invite link'}).click();
  await capture('invite-paste');
  for (const reason of [
    'inviteExpired',
    'inviteUsed',
    'inviteInvalid',
    'inviteAddressMismatch',
    'subscriptionRequired',
    'unauthenticated',
  ]) {
    await refuseCallable(app, 'acceptInvite', reason);
    const response = app.page.waitForResponse('**/acceptInvite');
    await app.openLink(`rollsheet://invite/${reason.padEnd(43, 'a')}`);
    await response;
    await app.screen.getByRole('heading').last().waitFor();
    await capture(`invite-${kebabCase(reason)}`);
  }
  await app.setOffline();
  await app.openLink(`rollsheet://invite/${'b'.repeat(43)}`);
  await app.screen.getByText('could not be opened').waitFor();
  await capture('invite-offline');
  await app.setOffline(false);
  await stallCallable(app, 'acceptInvite');
  await app.screen.getByRole('button', {name: 'Try again'}).click();
  await capture('invite-accepting');
});
