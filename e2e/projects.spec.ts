import {decode} from 'jpeg-js';
import {buildProjectRows} from '../dev/testing/builders';
import type {AppDriver} from './harness/AppDriver';
import {buildRingPng, pickLogo} from './harness/pickLogo';
import {shareProject} from './harness/shareProject';
import {expect, test} from './harness/test';

const getLogo = (app: AppDriver) =>
  app.screen.getByRole('img', {name: 'Logo'}).last();

const createProjectWithLogo = async (app: AppDriver) => {
  await app.signIn();
  await app.screen.getByRole('button', {name: 'New project'}).click();
  await app.screen.getByLabel('Project name').fill('Night Ferry');
  await pickLogo(app, buildRingPng());
  await expect(getLogo(app)).toBeAttached();
  await app.screen.getByRole('button', {name: 'Create project'}).click();
  await app.expectRoute('ProjectHome');
};

test('acceptance 1: a new user sees the empty state and has no records', async ({
  app,
}) => {
  const user = await app.signIn();

  await expect(app.screen.getByText('Create your first project')).toBeVisible();
  expect(
    await app.page.evaluate(
      userId =>
        window.previewControls.services.remoteStore.fetchProjects(userId),
      user.id,
    ),
  ).toEqual([]);
});

test('a project made offline is listed after a restart', async ({app}) => {
  await app.signIn();
  await app.setOffline();
  await app.screen.getByRole('button', {name: 'New project'}).click();
  await app.screen.getByLabel('Project name').fill('Night Ferry');
  await app.screen.getByLabel('Production company').fill('Harbour Light');
  await app.screen.getByRole('button', {name: 'Create project'}).click();
  await app.expectRoute('ProjectHome');

  await app.restart();
  await app.selectTab('Projects');

  await expect(
    app.screen.getByRole('button', {name: /^Night Ferry Harbour Light/}),
  ).toBeVisible();
});

test.describe('on a German phone', () => {
  test.use({locale: 'de-DE'});

  test('a new project defaults to UK slates, metres and A4', async ({app}) => {
    await app.signIn();

    await app.screen.getByRole('button', {name: 'New project'}).click();

    await expect(app.screen.getByRole('radio', {checked: true})).toHaveText([
      'UK',
      'Metres',
      'A4',
    ]);
  });
});

test('deleting the only project returns to the empty state', async ({app}) => {
  await app.signIn();
  await app.seedRows(buildProjectRows());
  await app.pressButton(/^Proj Day 1/);

  await app.screen.getByRole('button', {name: 'Delete project'}).click();
  await app.sheet.getByRole('button', {name: 'Delete project'}).click();

  await expect(app.screen.getByText('Create your first project')).toBeVisible();
});

test('a transparent PNG is stored as a 512 px JPEG on white', async ({app}) => {
  await createProjectWithLogo(app);

  const bytes = await app.useServices(({mediaStore}) =>
    [...mediaStore.entries.values()].flatMap(file => Array.from(file)),
  );

  const {width, height, data} = decode(Uint8Array.from(bytes));
  expect({width, height, corner: [...data.subarray(0, 3)]}).toEqual({
    width: 512,
    height: 512,
    corner: [255, 255, 255],
  });
});

test('the logo reaches the card on a participant’s phone', async ({
  app,
  launchApp,
}) => {
  await app.signIn();
  const projectId = await app.seedRows(buildProjectRows());
  await app.pushScreen('ProjectEditor', {projectId});
  await pickLogo(app, buildRingPng());
  await expect(getLogo(app)).toBeAttached();
  await app.screen.getByRole('button', {name: 'Save'}).click();
  await app.expectRoute('Projects');
  const participant = await launchApp();

  await shareProject({owner: app, participant, projectId, permission: 'read'});
  await participant.selectTab('Projects');

  await expect(getLogo(participant)).toHaveAttribute(
    'src',
    /^data:image\/jpeg/,
  );
});
