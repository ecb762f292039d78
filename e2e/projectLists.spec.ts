import {
  buildCrewMember,
  buildProjectRows,
  buildTake,
} from '../dev/testing/builders';
import type {RowSet} from '../dev/testing/rowSet';
import type {AppDriver} from './harness/AppDriver';
import {expect, test} from './harness/test';

/** Opens a list from the Project Home of a project with A, A001 and Day 1. */
const openList = async (app: AppDriver, title: string, rows: RowSet = {}) => {
  await app.signIn();
  await app.seedRows(buildProjectRows(rows));
  await app.pressButton(/^Proj Day 1/);
  await app.pressButton(new RegExp(`^${title},`));
};

test('a new camera gets the next letter', async ({app}) => {
  await openList(app, 'Cameras');

  await app.pressButton('Add camera');
  await app.screen.getByLabel('Body').fill('ALEXA 35');
  await app.pressButton('Save');

  await expect(app.getButton('Camera B, ALEXA 35, No takes')).toBeVisible();
});

for (const [answer, expectedSerial] of [
  ['Correct earlier rolls', '62051'],
  ['New body from now on', ''],
] as const) {
  test(`"${answer}" leaves a shot roll with the serial "${expectedSerial}"`, async ({
    app,
  }) => {
    await openList(app, 'Cameras', {takes: [buildTake()]});
    await app.pressButton(/^Camera A/);
    await app.screen.getByLabel('Serial').fill('62051');
    await app.pressButton('Save');

    await app.sheet.getByRole('button', {name: answer}).click();

    await app.expectRoute('Cameras');
    await app.goBack();
    await app.pressButton(/^Rolls,/);
    await app.pressButton(/^A001/);
    await expect(app.screen.getByLabel('Serial')).toHaveValue(expectedSerial);
  });
}

test('a roll’s crew comes from the library and carries to the next roll', async ({
  app,
}) => {
  await openList(app, 'Rolls', {
    crew: [buildCrewMember({name: 'Loader name'})],
  });
  await app.pressButton(/^A001/);
  await app.pressButton('Choose crew');
  await app.sheet.getByRole('checkbox', {name: 'Loader name'}).click();
  await app.sheet.getByRole('button', {name: 'Done'}).click();
  await app.pressButton('Save');

  await app.pressButton('Add roll');

  await expect(app.screen.getByLabel('Roll code')).toHaveValue('A002');
  await expect(app.screen.getByText('Loader name')).toBeVisible();
});

test('a roll is closed in the list and reopened in its editor', async ({
  app,
}) => {
  await openList(app, 'Rolls');

  await app.pressButton('Close roll A001');
  await app.notice.waitFor();
  await app.dismissNotice();
  await app.pressButton('A001, No takes, Closed');
  await app.pressButton('Reopen roll A001');

  await expect(app.getButton('Close roll A001')).toBeVisible();
});

test('Undo brings a deleted roll back with its takes', async ({app}) => {
  await openList(app, 'Rolls', {takes: [buildTake(), buildTake()]});
  await app.pressButton(/^A001/);
  await app.pressButton('Delete roll');
  await expect(app.screen.getByText('No rolls yet')).toBeVisible();

  await app.notice.getByRole('button', {name: 'Undo'}).click();

  await expect(app.getButton('A001, 2 takes')).toBeVisible();
});

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Auckland']) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({timezoneId});

    test('a second unit’s day keeps the chosen date', async ({app}) => {
      await openList(app, 'Days');

      await app.pressButton('Add day');
      await app.screen.getByRole('checkbox', {name: '2nd Unit'}).click();
      await app.screen.getByLabel('Date').fill('2027-01-14');
      await app.pressButton('Save');

      await expect(
        app.getButton(/^Day 1 · 2nd Unit, Thu 14 Jan 2027/),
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
  await app.pressButton('Add');
  await app.pressButton('Remove dit@example.com');
  await expect(app.notice).toContainText('removed');
  await app.dismissNotice();
  await app.pressButton('Reorder');
  await app.pressButton('Move vfx@example.com up');
  await app.screen
    .getByRole('textbox', {name: 'Subject'})
    .fill('{project} D{day}');
  await app.pressButton('Save subject and message');
  await expect(app.notice).toContainText('saved');
  await app.waitForSync();

  const secondDevice = await launchApp();
  await secondDevice.signIn({email: (await app.getUser()).email});
  await secondDevice.getButton(/^Proj Day 1/).click();
  await secondDevice.getButton('Distribution, 2 recipients').click();

  await expect(secondDevice.screen.getByText(/@example\.com$/)).toHaveText([
    'vfx@example.com',
    'post@example.com',
  ]);
  await expect(secondDevice.screen.getByText('Proj D1')).toBeVisible();
});
