import {
  buildCrewMember,
  buildProjectRows,
  buildTake,
} from '../dev/testing/builders';
import type {RowSet} from '../dev/testing/rowSet';
import type {AppDriver} from './harness/AppDriver';
import {expect, test} from './harness/test';

const getButton = (app: AppDriver, name: string | RegExp) =>
  app.screen.getByRole('button', {name, exact: true});

/** Opens a list from the Project Home of a project with A, A001 and Day 1. */
const openList = async (app: AppDriver, title: string, rows: RowSet = {}) => {
  await app.signIn();
  await app.seedRows(buildProjectRows(rows));
  await getButton(app, /^Proj Day 1/).click();
  await getButton(app, new RegExp(`^${title},`)).click();
};

test('a new camera gets the next letter', async ({app}) => {
  await openList(app, 'Cameras');

  await getButton(app, 'Add camera').click();
  await app.screen.getByLabel('Body').fill('ALEXA 35');
  await getButton(app, 'Save').click();

  await expect(getButton(app, 'Camera B, ALEXA 35, No takes')).toBeVisible();
});

for (const [answer, expectedSerial] of [
  ['Correct earlier rolls', '62051'],
  ['New body from now on', ''],
] as const) {
  test(`"${answer}" leaves a shot roll with the serial "${expectedSerial}"`, async ({
    app,
  }) => {
    await openList(app, 'Cameras', {takes: [buildTake()]});
    await getButton(app, /^Camera A/).click();
    await app.screen.getByLabel('Serial').fill('62051');
    await getButton(app, 'Save').click();

    await app.sheet.getByRole('button', {name: answer}).click();

    await app.expectRoute('Cameras');
    await app.goBack();
    await getButton(app, /^Rolls,/).click();
    await getButton(app, /^A001/).click();
    await expect(app.screen.getByLabel('Serial')).toHaveValue(expectedSerial);
  });
}

test('a roll’s crew comes from the library and carries to the next roll', async ({
  app,
}) => {
  await openList(app, 'Rolls', {
    crew: [buildCrewMember({name: 'Loader name'})],
  });
  await getButton(app, /^A001/).click();
  await getButton(app, 'Choose crew').click();
  await app.sheet.getByRole('checkbox', {name: 'Loader name'}).click();
  await app.sheet.getByRole('button', {name: 'Done'}).click();
  await getButton(app, 'Save').click();

  await getButton(app, 'Add roll').click();

  await expect(app.screen.getByLabel('Roll code')).toHaveValue('A002');
  await expect(app.screen.getByText('Loader name')).toBeVisible();
});

test('a roll is closed in the list and reopened in its editor', async ({
  app,
}) => {
  await openList(app, 'Rolls');

  await getButton(app, 'Close roll A001').click();
  await app.notice.waitFor();
  await app.dismissNotice();
  await getButton(app, 'A001, No takes, Closed').click();
  await getButton(app, 'Reopen roll A001').click();

  await expect(getButton(app, 'Close roll A001')).toBeVisible();
});

test('Undo brings a deleted roll back with its takes', async ({app}) => {
  await openList(app, 'Rolls', {takes: [buildTake(), buildTake()]});
  await getButton(app, /^A001/).click();
  await getButton(app, 'Delete roll').click();
  await expect(app.screen.getByText('No rolls yet')).toBeVisible();

  await app.notice.getByRole('button', {name: 'Undo'}).click();

  await expect(getButton(app, 'A001, 2 takes')).toBeVisible();
});

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Auckland']) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({timezoneId});

    test('a second unit’s day keeps the chosen date', async ({app}) => {
      await openList(app, 'Days');

      await getButton(app, 'Add day').click();
      await app.screen.getByRole('checkbox', {name: '2nd Unit'}).click();
      await app.screen.getByLabel('Date').fill('2027-01-14');
      await getButton(app, 'Save').click();

      await expect(
        getButton(app, /^Day 1 · 2nd Unit, Thu 14 Jan 2027/),
      ).toBeVisible();
    });
  });
}

test('a pasted, pruned and reordered distribution list reaches a second device', async ({
  app,
  launchApp,
}) => {
  await openList(app, 'Distribution');
  await app.screen
    .getByLabel('Add recipients')
    .fill('House, Post <Post@Example.com>; dit@example.com\nvfx@example.com');
  await getButton(app, 'Add').click();
  await getButton(app, 'Remove dit@example.com').click();
  await expect(app.notice).toContainText('removed');
  await app.dismissNotice();
  await getButton(app, 'Reorder').click();
  await getButton(app, 'Move vfx@example.com up').click();
  await app.screen
    .getByRole('textbox', {name: 'Subject'})
    .fill('{project} D{day}');
  await getButton(app, 'Save subject and message').click();
  await expect(app.notice).toContainText('saved');
  await app.waitForSync();

  const secondDevice = await launchApp();
  await secondDevice.signIn({email: (await app.getUser()).email});
  await getButton(secondDevice, /^Proj Day 1/).click();
  await getButton(secondDevice, 'Distribution, 2 recipients').click();

  await expect(secondDevice.screen.getByText(/@example\.com$/)).toHaveText([
    'vfx@example.com',
    'post@example.com',
  ]);
  await expect(secondDevice.screen.getByText('Proj D1')).toBeVisible();
});
