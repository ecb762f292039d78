import {
  buildLens,
  buildLogState,
  buildProjectRows,
  buildTake,
} from '../../dev/testing/builders';
import {shareProject} from '../harness/shareProject';
import {expect, test} from '../harness/test';

test('reports without takes', async ({app, capture}) => {
  await app.signIn();
  await app.selectTab('Reports');
  await capture('reports-no-project');
  await app.seedRows(buildProjectRows());
  await capture('reports-no-takes');
});

test('reports and their sheets', async ({app, capture}) => {
  await app.signIn({billing: {status: 'active'}});
  await app.seedSample();
  await app.selectTab('Reports');
  await capture('reports-camera-report');
  for (const [name, buttonName] of [
    ['day', /^Day,/],
    ['camera', /^Camera,/],
    ['roll', /^Roll,/],
    ['post', /^For post/],
    ['share', /^Share\/Save/],
  ] as const) {
    await app.pressButton(buttonName);
    await capture(`reports-${name}-sheet`);
    await app.closeSheet();
  }
  await app.screen.getByRole('radio', {name: 'Lens List'}).click();
  await app.screen.getByRole('checkbox', {name: 'CSV'}).click();
  await capture('reports-lens-list');
  await app.useServices(({share}) => (share.hasMailAccount = false));
  await app.pressButton('Send to distro');
  await expect(app.sheet).toBeVisible();
  await capture('reports-no-mail-account');
});

test('a selection of many files', async ({app, capture}) => {
  await app.signIn();
  await app.seedSample();
  await app.selectTab('Reports');
  await app.pressButton(/^Day,/);
  await app.sheet.getByRole('radio', {name: 'All days'}).click();
  await app.screen.getByRole('checkbox', {name: 'CSV'}).click();
  await app.pressButton(/^For post/);
  await app.sheet.getByText('VES CSV').click();
  await app.closeSheet();
  await app.screen.getByText(/sent as one ZIP/).scrollIntoViewIfNeeded();
  await capture('reports-many-files');
});

test('preview and progress', async ({app, capture}) => {
  await app.signIn();
  await app.seedSample();
  await app.selectTab('Reports');
  await app
    .getButton(/^Preview/)
    .first()
    .click();
  await expect(app.screen.locator('canvas').first()).toBeVisible();
  await capture('report-preview');
  await app.goBack();
  await app.useServices(({files}) =>
    files.faults.failNextCall('writeCacheFile'),
  );
  await app
    .getButton(/^Preview/)
    .first()
    .click();
  await expect(
    app.screen.getByText('The preview couldn’t be shown'),
  ).toBeVisible();
  await capture('report-preview-failed');
  await app.useServices(({files}) => {
    files.faults.suspendCalls('writeCacheFile');
  });
  await app.pressButton('Try again');
  await capture('report-preview-progress');
  await app.pressButton('Cancel');
  await app.pressButton('Share/Save');
  await app.pressSheetButton(/^Save to this device/);
  await capture('reports-progress');
});

test('checks and empty selections', async ({app, capture}) => {
  await app.signIn({billing: {status: 'active'}});
  const rows = buildProjectRows({
    lenses: [buildLens({id: 'lens'})],
    takes: [
      buildTake(),
      buildTake({
        takeNumber: 2,
        clipNumber: 2,
        lensId: 'lens',
        notes: 'Best one 👍',
      }),
      buildTake({takeNumber: 2, clipNumber: 5, lensId: 'lens'}),
    ],
  });
  await app.seedRows(rows, {logState: buildLogState()});
  await app.selectTab('Reports');
  await expect(app.screen.getByText('5 things to check')).toBeVisible();
  await capture('reports-with-issues');
  await app.pressButton(/^Review/);
  await app.expectRoute('ReportChecks');
  await capture('report-checks');
  await app.goBack();
  await app.pressButton('Send to distro');
  await expect(app.sheet).toBeVisible();
  await capture('reports-no-recipients');
  await app.closeSheet();
  await app.screen.getByRole('checkbox', {name: 'PDF'}).click();
  await capture('reports-no-format');
  await app.screen.getByRole('switch').click();
  await capture('reports-no-match');
});

test('a shared project that has not synced lately', async ({app, capture}) => {
  await app.signIn();
  const rows = buildProjectRows({
    lenses: [buildLens({id: 'lens'})],
    takes: [buildTake({lensId: 'lens'})],
  });
  const projectId = await app.seedRows(rows);
  await shareProject({
    owner: app,
    participant: app,
    projectId,
    permission: 'read',
  });
  await app.setOffline();
  await app.page.clock.setSystemTime(Date.now() + 3_600_000);
  await app.selectTab('Reports');
  await app.pressButton(/^Review/);
  await app.expectRoute('ReportChecks');
  await capture('report-checks-stale');
});
