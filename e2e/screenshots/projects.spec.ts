import {buildProject, buildProjectRows} from '../../dev/testing/builders';
import type {AppDriver} from '../harness/AppDriver';
import {buildRingPng, pickLogo} from '../harness/pickLogo';
import {shareProject} from '../harness/shareProject';
import {expect, test} from '../harness/test';

const pressButton = (app: AppDriver, name: string | RegExp) =>
  app.screen.getByRole('button', {name}).first().click();

test('a first project', async ({app, capture}) => {
  await app.signIn();
  await expect(app.screen.getByText('Create your first project')).toBeVisible();
  await capture('projects-empty');
  await app.setOffline();
  await capture('projects-empty-offline');

  await pressButton(app, 'New project');
  await capture('project-editor-new');
  await pressButton(app, 'Create project');
  await capture('project-editor-error');
  await app.screen.getByLabel('Project name').fill('Spring Spot');
  await pickLogo(app, Buffer.from('not an image'));
  await app.screen.getByRole('alert').waitFor();
  await capture('project-editor-logo-unreadable');
  await pickLogo(app, buildRingPng());
  await expect(
    app.screen.getByRole('button', {name: 'Remove logo'}),
  ).toBeVisible();
  await capture('project-editor-logo');

  await pressButton(app, 'Create project');
  await app.expectRoute('ProjectHome');
  await capture('project-home-new');
  for (const route of ['Cameras', 'Rolls', 'Days', 'Distribution']) {
    await pressButton(app, new RegExp(`^${route}`));
    await capture(`${route.toLowerCase()}-empty`);
    await app.goBack();
  }
  await app.goBack();
  await capture('projects-logo-offline');
});

test('logo failures', async ({app, capture}) => {
  await app.signIn();
  const projectId = await app.seedRows(buildProjectRows());
  await app.pushScreen('ProjectEditor', {projectId});
  await pickLogo(app, buildRingPng());
  await expect(
    app.screen.getByRole('button', {name: 'Remove logo'}),
  ).toBeVisible();
  await app.useServices(({imagePicker, mediaStore}) => {
    imagePicker.hasPermission = false;
    mediaStore.faults.failCalls('put');
  });
  await pressButton(app, 'Change logo');
  await app.screen.getByRole('alert').waitFor();
  await capture('project-editor-logo-denied');
  await pressButton(app, 'Save');
  await app.notice.waitFor();
  await capture('projects-logo-not-saved');
});

test('a project that is gone', async ({app, capture}) => {
  await app.signIn();
  await app.pushScreen('ProjectHome', {projectId: 'project-purged'});
  await capture('project-home-missing');
});

test('a long name and a long slate', async ({app, capture}) => {
  await app.signIn();
  await app.seedSample({
    hasLongNames: true,
    cameraCount: 26,
    project: {slatingStyle: 'UK', episodic: true},
  });
  await capture('projects-long-name');
  await pressButton(app, /takes/);
  await capture('project-home-long-slate');
  await pressButton(app, /^Rolls/);
  await pressButton(app, 'Add roll');
  await capture('roll-editor-26-cameras');
});

test('a second device looking for projects', async ({app, capture}) => {
  await app.page.route('**/getServerTime', () => undefined);
  await app.signIn();
  await expect(app.screen.getByText('Looking for your projects')).toBeVisible();
  await capture('projects-loading');
});

test('a project in production', async ({app, capture}) => {
  await app.signIn();
  const project = buildProject({
    name: 'Spring Spot',
    company: 'Kite Commercials',
  });
  await app.seedRows(buildProjectRows({projects: [project]}));
  await app.seedSample();
  await app.waitForSync();
  await capture('projects-list');

  await pressButton(app, /^Night Ferry/);
  await capture('project-home');
  await pressButton(app, 'Delete project');
  await capture('project-home-delete');
  await app.sheet.getByRole('button', {name: 'Cancel'}).click();
  await pressButton(app, 'Edit');
  await app.screen.getByRole('radio', {name: 'UK'}).click();
  await capture('project-editor-slating-changed');
  await app.goBack();
  await capture('project-editor-discard');
});

test('cameras', async ({app, capture}) => {
  await app.signIn();
  const {projectId} = await app.seedSample();
  await app.pushScreen('Cameras', {projectId});
  await capture('cameras-list');
  await pressButton(app, 'Add camera');
  await capture('camera-editor-new');
  await app.goBack();
  await pressButton(app, /^Camera A/);
  await app.screen.getByLabel('Letter').fill('B');
  await pressButton(app, 'Save');
  await capture('camera-editor-error');
  await app.screen.getByLabel('Letter').fill('A');
  await app.screen.getByLabel('Serial').fill('62117');
  await pressButton(app, 'Save');
  await expect(app.sheet).toBeVisible();
  await capture('camera-editor-body-question');
});

test('rolls', async ({app, capture}) => {
  await app.signIn();
  const {projectId} = await app.seedSample();
  await app.pushScreen('Rolls', {projectId});
  await capture('rolls-list');
  await pressButton(app, 'Add roll');
  await capture('roll-editor-new');
  await pressButton(app, 'Choose crew');
  await capture('roll-editor-crew');
  await app.sheet.getByRole('button', {name: 'Done'}).click();
  await app.goBack();
  await pressButton(app, /^A0/);
  await capture('roll-editor-open');
  await pressButton(app, /^Close roll/);
  await app.dismissNotice();
  await capture('roll-editor-closed');
  await pressButton(app, 'Delete roll');
  await app.expectRoute('Rolls');
  await capture('rolls-deleted');
});

test('days', async ({app, capture}) => {
  await app.signIn();
  const {projectId} = await app.seedSample();
  await app.pushScreen('Days', {projectId});
  await capture('days-list');
  await pressButton(app, 'Add day');
  await capture('day-editor-new');
  await app.goBack();
  await pressButton(app, /^Day 12/);
  await app.screen.getByLabel('Day number').fill('11');
  await pressButton(app, 'Save');
  await capture('day-editor-error');
});

test('distribution', async ({app, capture}) => {
  await app.signIn();
  const {projectId} = await app.seedSample();
  await app.pushScreen('Distribution', {projectId});
  await capture('distribution-list');
  await pressButton(app, 'Reorder');
  await capture('distribution-reorder');
  await pressButton(app, 'Done');
  await app.screen
    .getByLabel('Add recipients')
    .fill('sound@example.com, vfx@example');
  await pressButton(app, 'Add');
  await capture('distribution-invalid-entry');
  await app.dismissNotice();
  await pressButton(app, 'Insert Date in Message');
  await app.screen
    .getByRole('button', {name: 'How sending works'})
    .scrollIntoViewIfNeeded();
  await capture('distribution-template-edited');
});

test('a reader', async ({app, capture}) => {
  await app.signIn();
  const {projectId} = await app.seedSample({takeCount: 120});
  await shareProject({
    owner: app,
    participant: app,
    projectId,
    permission: 'read',
  });
  await app.selectTab('Projects');
  await capture('projects-read-only');
  await pressButton(app, /^Night Ferry/);
  await capture('project-home-read-only');
  await pressButton(app, 'Details');
  await capture('project-editor-read-only');
  await app.goBack();
  await pressButton(app, /^Distribution/);
  await capture('distribution-read-only');
  await app.goBack();

  for (const [list, editor, row] of [
    ['Cameras', 'camera-editor', /^Camera A/],
    ['Rolls', 'roll-editor', /^A0/],
    ['Days', 'day-editor', /^Day \d/],
  ] as const) {
    await pressButton(app, new RegExp(`^${list}`));
    await capture(`${list.toLowerCase()}-read-only`);
    await pressButton(app, row);
    await capture(`${editor}-read-only`);
    await app.goBack();
    await app.goBack();
  }
});
