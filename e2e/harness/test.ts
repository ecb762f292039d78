import {test as baseTest, expect} from '@playwright/test';
import type {BrowserContext} from '@playwright/test';
import {AppDriver} from './AppDriver';
import {captureScreen} from './captureScreen';

interface Fixtures {
  /** A started phone with empty storage, on the sign-in screen. */
  app: AppDriver;
  /** Starts another such phone. */
  launchApp: () => Promise<AppDriver>;
  /** Takes the screenshots of `app`, or of `driver`, in its current state. */
  capture: (name: string, driver?: AppDriver) => Promise<void>;
  /** Opens a phone in `context`. The test fails if its page has an uncaught error. */
  startApp: (context: BrowserContext) => Promise<AppDriver>;
}

export const test = baseTest.extend<Fixtures>({
  async startApp({}, provide, testInfo) {
    const uncaughtErrors: string[] = [];
    const consoleErrors: string[] = [];
    await provide(async context => {
      const page = context.pages()[0] ?? (await context.newPage());
      page.on('pageerror', error =>
        uncaughtErrors.push(error.stack || error.message),
      );
      page.on('console', message => {
        if (message.type() === 'error') {
          consoleErrors.push(message.text());
        }
      });
      const driver = new AppDriver(page);
      await driver.restart();
      return driver;
    });
    if (testInfo.status !== testInfo.expectedStatus) {
      console.log([...new Set(consoleErrors)].join('\n'));
    }
    expect(uncaughtErrors, 'uncaught page errors').toEqual([]);
  },
  app: async ({page, startApp}, provide) =>
    provide(await startApp(page.context())),
  async launchApp({browser, startApp}, provide) {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      return startApp(context);
    });
    await Promise.all(contexts.map(context => context.close()));
  },
  capture: ({app}, provide) =>
    provide((name, driver = app) => captureScreen(driver.page, name)),
});

export {expect};
