import {createEmailAddress} from './harness/inbox';
import {expect, test} from './harness/test';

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
