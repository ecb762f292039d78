import {
  buildDay,
  buildLens,
  buildProjectRows,
  buildTake,
} from '../dev/testing/builders';
import type {AppDriver} from './harness/AppDriver';
import {expect, test} from './harness/test';

const rows = buildProjectRows({
  days: [buildDay(), buildDay({id: 'day-2', dayNumber: 2, date: '2026-01-15'})],
  lenses: [
    buildLens({id: 'set1', setName: 'Set 1', serial: '0523'}),
    buildLens({id: 'set2', setName: 'Set 2', serial: '1187'}),
  ],
  takes: [
    buildTake({takeNumber: 1, clipNumber: 1, lensId: 'set1', notes: 'Boom'}),
    buildTake({takeNumber: 2, clipNumber: 2, lensId: 'set1', circled: true}),
    buildTake({scene: '31', clipNumber: 3, dayId: 'day-2'}),
  ],
});

const getRow = (app: AppDriver, name: RegExp) =>
  app.screen.getByRole('button', {name});
const getRows = (app: AppDriver) => getRow(app, /, C\d{3}/);

test.beforeEach(async ({app}) => {
  await app.signIn();
  await app.pushScreen('Takes', {projectId: await app.seedRows(rows)});
});

test('takes are searched by note and filtered by day and circle', async ({
  app,
}) => {
  await app.screen.getByRole('searchbox').fill('boom');
  await expect(getRows(app)).toHaveCount(1);
  await expect(getRows(app)).toHaveAccessibleName(/^24 take 1/);
  await app.screen.getByRole('button', {name: 'Clear search'}).click();
  await app.pressButton(/^Day filter/);
  await app.sheet.getByRole('radio', {name: /^Day 1/}).click();
  await expect(getRows(app)).toHaveCount(2);
  await app.screen.getByRole('checkbox', {name: 'Circled'}).click();
  await expect(getRows(app)).toHaveCount(1);
  await expect(getRows(app)).toHaveAccessibleName(/^24 take 2/);
});

test('a wrong lens is corrected on the whole setup', async ({app}) => {
  await getRow(app, /^24 take 1/).click();
  await app.pressButton(/^Lens,/);
  await app.sheet.getByRole('radio', {name: '50 mm, Set 2, #1187'}).click();
  await app.screen.getByRole('switch', {name: /whole setup/}).click();
  await app.pressButton('Save');
  await app.expectRoute('Takes');
  await expect(getRow(app, /50 mm Set 2/)).toHaveCount(2);
});

test('a deleted take comes back with Undo', async ({app}) => {
  await getRow(app, /^24 take 1/).click();
  await app.screen.getByRole('button', {name: 'Delete take'}).click();
  await expect(getRows(app)).toHaveCount(2);
  await app.notice.getByRole('button', {name: 'Undo'}).click();
  await expect(getRow(app, /^24 take 1, C001.*Boom/)).toBeVisible();
});

test('a missed clip renumbers the rest of the roll', async ({app}) => {
  await getRow(app, /^24 take 1/).click();
  await app.pressButton(/^Insert a missed/);
  await expect(app.sheet).toContainText('C002 to C003 become C003 to C004.');
  await app.sheet.getByRole('button', {name: 'Insert C002'}).click();
  await expect(getRow(app, /^24 false clip, C002/)).toBeVisible();
  await expect(getRow(app, /^31 take 1, C004/)).toBeVisible();
});

test('leaving Take Editor with an edit asks first', async ({app}) => {
  await getRow(app, /^24 take 1/).click();
  await app.screen.getByRole('checkbox', {name: /^MOS/}).click();
  await app.goBack();
  await app.sheet.getByRole('button', {name: 'Discard changes'}).click();
  await expect(getRow(app, /^24 take 1/)).not.toHaveAccessibleName(/MOS/);
});
