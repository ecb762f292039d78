import {
  buildLogState,
  buildProjectRows,
  buildTake,
} from '../dev/testing/builders';
import {
  enterCode,
  pressAndConfirm,
  requestCode,
  submitInvite,
} from './harness/accountSteps';
import {
  createEmailAddress,
  waitForInviteLink,
  waitForSignInCode,
} from './harness/inbox';
import {shareProject} from './harness/shareProject';
import {expect, test} from './harness/test';

const seedProject = async (owner, billing = {status: 'active'}) => {
  await owner.signIn({billing});
  return owner.seedRows(
    buildProjectRows({takes: [buildTake({scene: '24', takeNumber: 1})]}),
    {logState: buildLogState()},
  );
};

const shareWithSecondPhone = async (owner, launchApp, permission) => {
  const projectId = await seedProject(owner);
  const participant = await launchApp();
  await shareProject({owner, participant, projectId, permission});
  await owner.pushScreen('Sharing', {projectId});
  return participant;
};

const inviteNewAddress = async owner => {
  const email = createEmailAddress('post');
  await owner.pushScreen('Sharing', {projectId: await seedProject(owner)});
  await submitInvite(owner, email);
  return {email, link: await waitForInviteLink(email)};
};

const openParticipantSheet = owner =>
  owner.screen.getByRole('button', {name: 'Change or remove'}).click();

test('acceptance 8: a reader has disabled take fields and can make a PDF', async ({
  app,
  launchApp,
}) => {
  const reader = await shareWithSecondPhone(app, launchApp, 'read');
  await reader.selectTab('Log');
  await expect(
    reader.screen.getByRole('button', {name: /^Stop/}),
  ).toBeDisabled();
  await reader.pressButton(/^24 take 1/);
  await reader.expectRoute('TakeEditor');
  await expect(
    reader.screen.getByRole('button', {name: /^Lens/}),
  ).toBeDisabled();

  await reader.selectTab('Reports');
  await reader.screen.getByRole('button', {name: 'Share/Save'}).click();
  await reader.sheet.getByRole('button', {name: 'Save to this device'}).click();
  const [file] = await reader.waitForSavedFiles();
  expect(file.bytes.subarray(0, 5).toString()).toBe('%PDF-');
});

test('acceptance 11: a removed participant loses the project, with a notice', async ({
  app,
  launchApp,
}) => {
  const participant = await shareWithSecondPhone(app, launchApp, 'write');
  await participant.page.goto('about:blank');
  await openParticipantSheet(app);
  await app.sheet.getByRole('button', {name: 'Remove'}).click();
  await app.sheet.getByText('The project disappears').waitFor();
  await app.sheet.getByRole('button', {name: 'Remove'}).click();
  await expect(app.notice).toContainText('was removed');

  await participant.restart();
  await expect(participant.notice).toContainText(
    'This project is no longer shared with you',
  );
  await expect(
    participant.screen.getByText('Create your first project'),
  ).toBeVisible();
});

test('an invite link survives sign-in and the Paywall', async ({
  app,
  launchApp,
}) => {
  const {email, link} = await inviteNewAddress(app);
  const invitee = await launchApp();
  await invitee.openLink(link);
  await requestCode(invitee, email);
  await enterCode(invitee, await waitForSignInCode(email));
  await invitee.screen.getByRole('button', {name: 'See plans'}).click();
  await invitee.screen
    .getByRole('button', {name: 'Start 14-day free trial'})
    .click();
  await invitee.expectRoute('ProjectHome');
  await expect(app.screen.getByText('Active')).toBeVisible();
});

test('a pasted link opens the project', async ({app, launchApp}) => {
  const {email, link} = await inviteNewAddress(app);
  const invitee = await launchApp();
  await invitee.signIn({email, billing: {status: 'active'}});
  await invitee.screen
    .getByRole('button', {name: 'I have an invite link'})
    .click();
  await invitee.screen.getByRole('textbox', {name: 'Invite link'}).fill(link);
  await invitee.screen.getByRole('button', {name: 'Join project'}).click();
  await invitee.expectRoute('ProjectHome');
});

test('an invite for another address is kept across an account switch', async ({
  app,
}) => {
  const {email, link} = await inviteNewAddress(app);
  await app.openLink(link);
  await pressAndConfirm(app, 'Sign out and switch account');
  await app.expectRoute('SignIn');
  await app.signIn({email, billing: {status: 'active'}});
  await app.expectRoute('ProjectHome');
});

test('an invite is kept while the user signs in again', async ({
  app,
  launchApp,
}) => {
  const {email, link} = await inviteNewAddress(app);
  const invitee = await launchApp();
  await invitee.signIn({email, billing: {status: 'active'}});
  await invitee.useServices(({auth}) => auth.signOut());
  await invitee.openLink(link);
  await invitee.screen.getByRole('button', {name: 'Sign in again'}).click();
  await invitee.screen.getByRole('button', {name: 'Email me a code'}).click();
  await enterCode(invitee, await waitForSignInCode(email));
  await invitee.expectRoute('ProjectHome');
});

test('an invite is sent after the Paywall that it opened', async ({app}) => {
  const projectId = await seedProject(app, {status: 'none'});
  await app.pushScreen('Sharing', {projectId});
  await submitInvite(app, createEmailAddress());
  await app.screen
    .getByRole('button', {name: 'Start 14-day free trial'})
    .click();
  await expect(
    app.screen.getByText('Invited · expires in 7 days'),
  ).toBeVisible();
});

test('a reader who is given write permission can log', async ({
  app,
  launchApp,
}) => {
  const participant = await shareWithSecondPhone(app, launchApp, 'read');
  await participant.selectTab('Log');
  await openParticipantSheet(app);
  await app.sheet.getByRole('radio', {name: /^Write/}).click();
  await expect(
    participant.screen.getByRole('button', {name: /^Next Take/}),
  ).toBeEnabled();
});

test('Stop sharing removes the open project from a participant', async ({
  app,
  launchApp,
}) => {
  const participant = await shareWithSecondPhone(app, launchApp, 'write');
  await participant.selectTab('Log');
  await pressAndConfirm(app, 'Stop sharing');
  await expect(
    participant.screen.getByText('No project is open'),
  ).toBeVisible();
});

test('a participant can leave', async ({app, launchApp}) => {
  const participant = await shareWithSecondPhone(app, launchApp, 'read');
  await participant.screen.getByRole('button', {name: /^Proj/}).first().click();
  await pressAndConfirm(participant, 'Leave project');
  await expect(participant.notice).toHaveText('You left Proj.');
  await expect(
    participant.screen.getByText('Create your first project'),
  ).toBeVisible();
  await expect(
    app.screen.getByText('Only you can see this project'),
  ).toBeVisible();
});
