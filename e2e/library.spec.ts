import {buildLens, buildProjectRows, buildTake} from '../dev/testing/builders';
import type {AppDriver} from './harness/AppDriver';
import {expect, test} from './harness/test';

const openEmptyLibrary = async (app: AppDriver) => {
  const projectId = await app.seedRows(buildProjectRows());
  await app.pushScreen('Library', {projectId});
};

const chooseAddMethod = async (app: AppDriver, name: string) => {
  await app.pressButton('Add lenses');
  await app.sheet.getByRole('button', {name}).click();
};

test.beforeEach(({app}) => app.signIn());

test('a whole set is added in one form', async ({app}) => {
  await openEmptyLibrary(app);
  await chooseAddMethod(app, 'A whole set');
  await app.screen.getByLabel('Set name').fill('Set 1');
  await app.screen.getByRole('checkbox', {name: '50 mm'}).click();
  await app.screen.getByLabel('Serial 1').fill('004512');
  await app.pressButton('Another lens');
  await app.screen.getByLabel('Focal length 2').fill('24-290');
  await app.pressButton('Add 2 lenses');
  await expect(app.getButton('50 mm, Set 1, #004512')).toBeVisible();
  await expect(app.getButton('24–290 mm, Set 1')).toBeVisible();
});

test('a pasted list names its bad row and adds the others', async ({app}) => {
  await openEmptyLibrary(app);
  await chooseAddMethod(app, 'Paste a rental list');
  await app.screen
    .getByRole('textbox', {name: 'Rental list'})
    .fill('S/N;Set;Focal length\n004512;Set 1;9,5\n004513;Set 1;wide');
  await expect(app.screen.getByText(/^Row 3: The focal length/)).toBeVisible();
  await app.pressButton('Add 1 lens');
  await expect(app.getButton('9.5 mm, Set 1, #004512')).toBeVisible();
});

test('the library is copied from another project', async ({app}) => {
  await app.seedSample({takeCount: 12});
  await openEmptyLibrary(app);
  await chooseAddMethod(app, 'Copy from another project');
  await app.sheet.getByRole('button', {name: 'Night Ferry'}).click();
  await expect(app.getButton(/^25 mm, Set 2/)).toBeVisible();
});

test.describe('a deleted lens', () => {
  let projectId: string;

  test.beforeEach(async ({app}) => {
    projectId = await app.seedRows(
      buildProjectRows({
        lenses: [buildLens({id: 'lens'})],
        takes: [buildTake({lensId: 'lens'})],
      }),
    );
    await app.pushScreen('Library', {projectId});
    await app.pressButton('50 mm, Set 1');
    await app.sheet.getByRole('button', {name: 'Delete'}).click();
    await expect(app.screen.getByText('No lenses yet')).toBeVisible();
  });

  test('stays on its takes', async ({app}) => {
    await app.pushScreen('Takes', {projectId});
    await expect(app.getButton(/^24 take 1.*50 mm Set 1/)).toBeVisible();
  });

  test('comes back with Undo', async ({app}) => {
    await app.notice.getByRole('button', {name: 'Undo'}).click();
    await expect(app.getButton('50 mm, Set 1')).toBeVisible();
  });
});
