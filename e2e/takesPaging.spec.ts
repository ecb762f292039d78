import {generateProject} from '../dev/sample/generateProject';
import {expect, test} from './harness/test';

test.beforeEach(async ({app}) => {
  await app.signIn();
  await app.setOffline();
  const {rows} = generateProject({takeCount: 900, dayCount: 9});
  rows.takes[0].notes = 'Helicopter';
  await app.pushScreen('Takes', {projectId: await app.seedRows(rows)});
  await expect(app.screen.getByText(/^900 clips/)).toBeVisible();
});

test('all takes scrolls to the first day of a long project', async ({app}) => {
  await app.page.mouse.move(200, 500);
  await expect(async () => {
    await app.page.mouse.wheel(0, 50_000);
    expect(await app.screen.getByText(/Day 1 ·/).count()).toBeGreaterThan(0);
  }).toPass({intervals: [200], timeout: 30_000});
});

test('the search covers days that were not scrolled to', async ({app}) => {
  await app.screen.getByRole('searchbox').fill('helicopter');
  await expect(
    app.screen.getByRole('button', {name: /Helicopter/}),
  ).toBeVisible();
});
