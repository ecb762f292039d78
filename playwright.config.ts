import {defineConfig} from '@playwright/test';
import {findChromium} from './dev/server/prerequisites';

/** `dev/server/runTests.ts` starts the backend and the preview, then Playwright. */
export default defineConfig({
  outputDir: 'build/test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // The first call of each function starts its worker process.
  timeout: 120_000,
  expect: {timeout: 20_000},
  reporter: 'list',
  use: {
    baseURL: process.env.ROLLSHEET_PREVIEW_URL,
    viewport: {width: 390, height: 844},
    locale: 'en-US',
    colorScheme: 'dark',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-gpu',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
      ],
    },
  },
  projects: [
    {name: 'e2e', testDir: 'e2e', testIgnore: '**/e2e/screenshots/**'},
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      use: {deviceScaleFactor: 2},
    },
  ],
});
