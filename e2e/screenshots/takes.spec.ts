import {
  buildProjectRows,
  buildRoll,
  buildTake,
} from '../../dev/testing/builders';
import type {AppDriver} from '../harness/AppDriver';
import {shareProject} from '../harness/shareProject';
import {test} from '../harness/test';

const openSampleTakes = async (app: AppDriver) => {
  await app.signIn();
  const {projectId} = await app.seedSample();
  await app.pushScreen('Takes', {projectId});
};

const openSampleEditor = async (app: AppDriver) => {
  await openSampleTakes(app);
  await app
    .getButton(/^24A take 1,/)
    .first()
    .click();
  await app.expectRoute('TakeEditor');
};

test('takes browser', async ({app, capture}) => {
  await openSampleTakes(app);
  await capture('takes-list');
  await app.page.mouse.move(200, 500);
  await app.page.mouse.wheel(0, 900);
  await capture('takes-scrolled');
  await app.pressButton(/^Day filter/);
  await capture('takes-day-filter');
  await app.pressBackdrop();
  await app.pressButton(/^Roll filter/);
  await capture('takes-roll-filter');
  await app.pressBackdrop();
  await app.screen.getByRole('checkbox', {name: 'Circled'}).click();
  await app.screen.getByRole('searchbox').fill('50mm');
  await capture('takes-filtered');
  await app.screen.getByRole('searchbox').fill('helicopter');
  await capture('takes-no-matches');
});

test('takes browser without takes', async ({app, capture}) => {
  await app.signIn();
  const projectId = await app.seedRows(buildProjectRows());
  await app.pushScreen('Takes', {projectId});
  await capture('takes-empty');
});

test('takes browser while loading', async ({app, capture}) => {
  await app.signIn();
  const {projectId} = await app.seedSample();
  await app.seedRows(buildProjectRows());
  await app.restart();
  await app.useServices(({storage}) => {
    storage.faults.suspendCalls('getMany');
  });
  await app.pushScreen('Takes', {projectId});
  await capture('takes-loading');
});

test('take editor', async ({app, capture}) => {
  await openSampleEditor(app);
  await capture('take-editor');
  await app.pressButton(/^Insert a missed clip/);
  await app.sheet.getByRole('radio', {name: /^A take of/}).click();
  await capture('take-editor-missed-clip');
  await app.pressBackdrop();
  await app.pressButton(/^Day,/);
  await capture('take-editor-move-day');
  await app.pressBackdrop();
  await app.pressButton(/^Roll,/);
  await capture('take-editor-move-roll');
  await app.pressBackdrop();
  await app.pressButton(/^Lens,/);
  await app.sheet.getByRole('radio', {name: /^50 mm, Set 1/}).click();
  await app.screen.getByRole('switch').click();
  await capture('take-editor-apply-to-setup');
  await app.screen.getByLabel('Take', {exact: true}).fill('0');
  await app.pressButton(/^Save$/);
  await capture('take-editor-invalid');
});

test('take editor on a repeated take of a closed roll', async ({
  app,
  capture,
}) => {
  await app.signIn();
  const slate = {episode: '104', scene: '41+122', slateNumber: 1312};
  const projectId = await app.seedRows(
    buildProjectRows({
      rolls: [buildRoll({status: 'closed'})],
      takes: [
        buildTake({...slate, id: 'repeated'}),
        buildTake({...slate, clipNumber: 2}),
      ],
    }),
  );
  await app.pushScreen('TakeEditor', {projectId, takeId: 'repeated'});
  await capture('take-editor-repeated');
  await app.pushScreen('TakeEditor', {projectId, takeId: 'deleted'});
  await capture('take-editor-missing');
});

test('take editor for a reader', async ({app, capture}) => {
  await app.signIn();
  const {projectId} = await app.seedSample({takeCount: 12});
  await shareProject({
    owner: app,
    participant: app,
    projectId,
    permission: 'read',
  });
  await app.pushScreen('Takes', {projectId});
  await app
    .getButton(/^24A take 2,/)
    .first()
    .click();
  await capture('take-editor-read-only');
  await app.pushScreen('Library', {projectId});
  await capture('library-read-only');
  await app.pushScreen('LensImport', {projectId});
  await capture('lens-import-locked');
});

test('field sheets', async ({app, capture}) => {
  await openSampleEditor(app);
  const fieldLabels = [
    'Lens',
    'Filters',
    'Stop',
    'Focus',
    'Height',
    'Tilt',
    'FPS',
    'Shutter',
    'ISO',
    'WB',
    'LUT',
    'Notes',
  ];
  for (const label of fieldLabels) {
    await app.pressButton(new RegExp(`^${label},`));
    await capture(`field-${label.toLowerCase()}`);
    await app.pressBackdrop();
  }
});

test('field sheet states', async ({app, capture}) => {
  await openSampleEditor(app);
  await app.pressButton(/^Lens,/);
  await app.sheet.getByRole('radio', {name: /^24–290/}).click();
  await capture('field-zoom');
  await app.pressBackdrop();
  await app.pressButton(/^Focus,/);
  await app.sheet.getByRole('radio', {name: 'Pull'}).click();
  await app.sheet.getByRole('radio', {name: '∞'}).click();
  await capture('field-focus-pull');
  await app.pressSheetButton('Done');
  await app.pressButton(/^ISO,/);
  await app.sheet.getByRole('textbox').fill('80000');
  await app.sheet.getByRole('textbox').press('Enter');
  await capture('field-invalid');
  await app.pressBackdrop();
  await app.pressSheetButton('Discard changes');
  await app.pressButton(/^Lens,/);
  await app.pressSheetButton('Add lens');
  await capture('field-add-lens');
});

test('field sheets with an empty library', async ({app, capture}) => {
  await app.signIn();
  const projectId = await app.seedRows(
    buildProjectRows({takes: [buildTake({id: 'first'})]}),
  );
  await app.pushScreen('TakeEditor', {projectId, takeId: 'first'});
  await app.pressButton(/^Lens,/);
  await capture('field-lens-empty');
  await app.pressBackdrop();
  await app.pressButton(/^Filters,/);
  await capture('field-filters-empty');
});
