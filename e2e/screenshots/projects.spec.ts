import {buildProject, buildProjectRows} from '../../dev/testing/builders';
import {buildRingPng, pickLogo} from '../harness/pickLogo';
import {shareProject} from '../harness/shareProject';
import {expect, test} from '../harness/test';

test('a first project', async ({app, capture}) => {
  await app.signIn();
  await expect(app.screen.getByText('Create your first project')).toBeVisible();
  await capture('projects-empty');
  await app.setOffline();
  await capture('projects-empty-offline');

  await app.pressButton('New project');
  await capture('project-editor-new');
  await app.pressButton('Create project');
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

  await app.pressButton('Create project');
  await app.expectRoute('ProjectHome');
  await capture('project-home-new');
  for (const route of ['Cameras', 'Rolls', 'Days', 'Distribution']) {
    await app.pressButton(new RegExp(`^${route}`));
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
  await app.pressButton('Change logo');
  await app.screen.getByRole('alert').waitFor();
  await capture('project-editor-logo-denied');
  await app.pressButton('Save');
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
  await app.pressButton(/takes/);
  await capture('project-home-long-slate');
  await app.pressButton(/^Rolls/);
  await app.pressButton('Add roll');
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

  await app.pressButton(/^Night Ferry/);
  await capture('project-home');
  await app.pressButton('Delete project');
  await capture('project-home-delete');
  await app.sheet.getByRole('button', {name: 'Cancel'}).click();
  await app.pressButton('Edit');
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
  await app.pressButton('Add camera');
  await capture('camera-editor-new');
  await app.goBack();
  await app.pressButton(/^Camera A/);
  await app.screen.getByLabel('Letter').fill('B');
  await app.pressButton('Save');
  await capture('camera-editor-error');
  await app.screen.getByLabel('Letter').fill('A');
  await app.screen.getByLabel('Serial').fill('62117');
  await app.pressButton('Save');
  await expect(app.sheet).toBeVisible();
  await capture('camera-editor-body-question');
});

test('rolls', async ({app, capture}) => {
  await app.signIn();
  const {projectId} = await app.seedSample();
  await app.pushScreen('Rolls', {projectId});
  await capture('rolls-list');
  await app.pressButton('Add roll');
  await capture('roll-editor-new');
  await app.pressButton('Choose crew');
  await capture('roll-editor-crew');
  await app.sheet.getByRole('button', {name: 'Done'}).click();
  await app.goBack();
  await app.getButton(/^A0/).first().click();
  await capture('roll-editor-open');
  await app.pressButton(/^Close roll/);
  await app.dismissNotice();
  await capture('roll-editor-closed');
  await app.pressButton('Delete roll');
  await app.expectRoute('Rolls');
  await capture('rolls-deleted');
});

test('days', async ({app, capture}) => {
  await app.signIn();
  const {projectId} = await app.seedSample();
  await app.pushScreen('Days', {projectId});
  await capture('days-list');
  await app.pressButton('Add day');
  await capture('day-editor-new');
  await app.goBack();
  await app.pressButton(/^Day 12/);
  await app.screen.getByLabel('Day number').fill('11');
  await app.pressButton('Save');
  await capture('day-editor-error');
});

test('distribution', async ({app, capture}) => {
  await app.signIn();
  const {projectId} = await app.seedSample();
  await app.pushScreen('Distribution', {projectId});
  await capture('distribution-list');
  await app.pressButton('Reorder');
  await capture('distribution-reorder');
  await app.pressButton('Done');
  await app.screen
    .getByLabel('Add recipients')
    .fill('sound@example.com, vfx@example');
  await app.pressButton('Add');
  await capture('distribution-invalid-entry');
  await app.dismissNotice();
  await app.pressButton('Insert Date in Message');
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
  await app.pressButton(/^Night Ferry/);
  await capture('project-home-read-only');
  await app.pressButton('Details');
  await capture('project-editor-read-only');
  await app.goBack();
  await app.pressButton(/^Distribution/);
  await capture('distribution-read-only');
  await app.goBack();

  for (const [list, editor, row] of [
    ['Cameras', 'camera-editor', /^Camera A/],
    ['Rolls', 'roll-editor', /^A0/],
    ['Days', 'day-editor', /^Day \d/],
  ] as const) {
    await app.pressButton(new RegExp(`^${list}`));
    await capture(`${list.toLowerCase()}-read-only`);
    await app.getButton(row).first().click();
    await capture(`${editor}-read-only`);
    await app.goBack();
    await app.goBack();
  }
});
