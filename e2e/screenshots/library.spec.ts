import {buildProjectRows} from '../../dev/testing/builders';
import {test} from '../harness/test';

const RENTAL_LIST = [
  'Lens package, week 1',
  'Set\tFocal length\tMake\tS/N',
  'Set 3\t18mm\tZeiss Supreme\t004512',
  'Set 3\twide\tZeiss Supreme\t004513',
  'Set 3\t50mm\tZeiss Supreme\t004514',
  'Zooms\t15.5-45 mm\tARRI Alura\t31077',
].join('\n');

test.beforeEach(({app}) => app.signIn());

test('library', async ({app, capture}) => {
  const {projectId} = await app.seedSample();
  await app.pushScreen('Library', {projectId});
  await capture('library-lenses');
  await app.pressButton(/^25 mm, Set 2/);
  await capture('library-edit-lens');
  await app.pressBackdrop();
  await app.screen.getByRole('button', {name: 'Add lenses'}).click();
  await capture('library-add-lenses');
  await app.pressBackdrop();
  await app.screen.getByRole('radio', {name: 'Filters'}).click();
  await capture('library-filters');
  await app.screen.getByRole('button', {name: 'Add filter'}).click();
  await app.sheet.getByRole('textbox').fill('nd .6');
  await app.sheet.getByRole('button', {name: 'Save'}).click();
  await capture('library-filter-taken');
  await app.pressBackdrop();
  await app.sheet.getByRole('button', {name: 'Discard changes'}).click();
  await app.screen.getByRole('radio', {name: 'LUTs'}).click();
  await capture('library-luts');
  await app.screen.getByRole('radio', {name: 'Crew'}).click();
  await capture('library-crew');
  await app.screen
    .getByRole('button', {name: /1st AC/})
    .first()
    .click();
  await capture('library-edit-crew');
});

test('empty library', async ({app, capture}) => {
  await app.seedSample();
  const projectId = await app.seedRows(buildProjectRows());
  await app.pushScreen('Library', {projectId});
  await capture('library-empty');
  await app.pressButton(/^Copy from another/);
  await capture('library-copy');
});

test('lens set editor', async ({app, capture}) => {
  const projectId = await app.seedRows(buildProjectRows());
  await app.pushScreen('LensSetEditor', {projectId});
  await capture('lens-set-editor-empty');
  for (const name of ['18 mm', '25 mm', '50 mm']) {
    await app.screen.getByRole('checkbox', {name, exact: true}).click();
  }
  await app.screen.getByLabel('Serial 1').fill('18-0412');
  await app.screen.getByLabel('Focal length 3').fill('fifty');
  await app.screen.getByRole('button', {name: 'Add 2 lenses'}).click();
  await capture('lens-set-editor-invalid');
});

test('lens import', async ({app, capture}) => {
  const projectId = await app.seedRows(buildProjectRows());
  await app.pushScreen('LensImport', {projectId});
  await capture('lens-import-empty');
  const listInput = app.screen.getByRole('textbox', {name: 'Rental list'});
  await listInput.fill(RENTAL_LIST);
  await capture('lens-import-preview');
  await listInput.fill('Set 3, 18, 004512');
  await capture('lens-import-no-header');
});
