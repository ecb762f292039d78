import {createEmailAddress} from './harness/inbox';
import {expect, test} from './harness/test';

const HOME_BAR_HEIGHT = 34;

test.use({viewport: {width: 1280, height: 900}});

test('one click signs a test login in and adds the sample project', async ({
  page,
}) => {
  await page.goto('/');

  await page.getByRole('button', {name: 'Add the sample project'}).click();

  await expect(
    page
      .frameLocator('iframe[title=Rollsheet]')
      .getByRole('button', {name: /Night Ferry/})
      .first(),
  ).toBeVisible();
});

test('the inbox shows a mailed sign-in code', async ({page}) => {
  const email = createEmailAddress();
  await page.goto('/');
  const phone = page.frameLocator('iframe[title=Rollsheet]');

  await phone.getByRole('textbox').fill(email);
  await phone.getByRole('textbox').press('Enter');

  await expect(
    page.getByRole('article').filter({hasText: email}),
  ).toContainText(/\d{6} is your Rollsheet sign-in code/);
});

test('a sheet stays clear of the home bar', async ({app}) => {
  await app.signIn();
  await app.selectTab('Settings');

  await app.pressButton('Sign out');

  const lastButton = app.sheet.getByRole('button').last();
  await expect(lastButton).toBeInViewport({ratio: 1});
  await expect
    .poll(() =>
      lastButton.evaluate(
        button => innerHeight - button.getBoundingClientRect().bottom,
      ),
    )
    .toBeGreaterThan(HOME_BAR_HEIGHT);
});
