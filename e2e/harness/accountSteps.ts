import type {AppDriver} from './AppDriver';

export const requestCode = async (
  app: AppDriver,
  email: string,
): Promise<void> => {
  await app.screen.getByRole('textbox', {name: 'Email address'}).fill(email);
  await app.pressButton('Email me a code');
  await app.screen.getByText('Check your email').waitFor();
};

export const enterCode = (app: AppDriver, code: string): Promise<void> =>
  app.screen.getByRole('textbox', {name: 'Six-digit code'}).fill(code);

/** Presses the screen's button `name`, then the same button in its sheet. */
export const pressAndConfirm = async (
  app: AppDriver,
  name: string,
): Promise<void> => {
  await app.pressButton(name);
  await app.pressSheetButton(name);
};

export const openSettingsRow = async (
  app: AppDriver,
  name: string,
): Promise<void> => {
  await app.selectTab('Settings');
  await app.pressButton(new RegExp(`^${name}`));
};

export const submitInvite = async (
  app: AppDriver,
  email: string,
  permission = 'Read',
): Promise<void> => {
  await app.screen.getByRole('textbox', {name: 'Email address'}).fill(email);
  await app.screen.getByRole('radio', {name: permission}).click();
  await app.pressButton('Invite');
};

/** Makes the callable `name` fail as the server does for `reason`. */
export const refuseCallable = (
  app: AppDriver,
  name: string,
  reason: string,
): Promise<unknown> =>
  app.page.route(`**/${name}`, route =>
    route.fulfill({
      status: 400,
      headers: {'access-control-allow-origin': '*'},
      json: {
        error: {
          status: 'FAILED_PRECONDITION',
          message: reason,
          details: {reason},
        },
      },
    }),
  );

/** Leaves every request to the callable `name` unanswered. */
export const stallCallable = (app: AppDriver, name: string): Promise<unknown> =>
  app.page.route(`**/${name}`, () => undefined);
