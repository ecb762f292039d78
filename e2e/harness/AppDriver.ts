import {buffer} from 'node:stream/consumers';
import {expect} from '@playwright/test';
import type {Download, Locator, Page} from '@playwright/test';
import type {LogState} from '../../domain/logState';
import type {BillingStatus} from '../../domain/subscription';
import type {SeededProject} from '../../dev/preview/previewControls';
import type {PreviewServices} from '../../dev/preview/services/createPreviewServices';
import type {NetworkMode} from '../../dev/preview/services/network';
import type {GeneratedProject} from '../../dev/sample/generateProject';
import {buildSampleProject} from '../../dev/sample/sampleProject';
import type {SampleOptions} from '../../dev/sample/sampleProject';
import type {RowSet} from '../../dev/testing/rowSet';
import {getTestBackend} from '../../dev/testing/testBackend';
import type {AuthUser} from '../../services/AuthService';
import type {RouteName, RouteParams, TabName} from '../../services/RouteParams';
import type {MailDraft} from '../../services/ShareService';
import {assignProject} from './assignProject';
import {createEmailAddress} from './inbox';

const SYNC_TIMEOUT_MS = 60_000;

interface SignInOptions {
  email?: string;
  billing?: Partial<BillingStatus>;
}

export interface SavedFile {
  name: string;
  bytes: Buffer;
}

/** Drives one phone: the preview's `app.html` in its own browser context. */
export class AppDriver {
  /** The visible screen with its top bar. Covered screens stay in the DOM. */
  readonly screen: Locator;
  /** The open bottom sheet, which is outside `screen`. */
  readonly sheet: Locator;
  readonly notice: Locator;
  private readonly downloads: Download[] = [];

  constructor(readonly page: Page) {
    this.screen = page.locator('[data-route]:not([inert])');
    this.sheet = page.locator('[aria-modal=true]');
    this.notice = page.locator('.notice').getByRole('alert');
    page.on('download', download => this.downloads.push(download));
  }

  /** Loads the page. Storage and the network mode survive; memory does not. */
  async restart(): Promise<void> {
    await this.page.goto('/app.html');
    await this.page.waitForFunction(() => 'previewControls' in window);
  }

  /** Signs in without the mailed code, as a new user unless `email` is given. */
  async signIn({
    email = createEmailAddress(),
    billing,
  }: SignInOptions = {}): Promise<AuthUser> {
    const {devApi} = getTestBackend();
    const {id, customToken} = await devApi.createLogin({email});
    if (billing) {
      await devApi.setBillingStatus({userId: id, ...billing});
    }
    await this.page.evaluate(
      token => window.previewControls.signIn(token),
      customToken,
    );
    return {id, email};
  }

  async getUser(): Promise<AuthUser> {
    const user = await this.page.evaluate(() =>
      window.previewControls.getUser(),
    );
    if (!user) {
      throw new Error('No user is signed in: call signIn first');
    }
    return user;
  }

  /** Sets the status on the server, and has the app read it. */
  async setBilling(status: Partial<BillingStatus>): Promise<void> {
    const {id} = await this.getUser();
    await getTestBackend().devApi.setBillingStatus({userId: id, ...status});
    await this.page.evaluate(() =>
      window.previewControls.refreshSubscription(),
    );
  }

  /** Adds and opens the project of `rows`, under a new id that it returns. */
  async seedRows(
    rows: RowSet,
    {logState}: {logState?: LogState} = {},
  ): Promise<string> {
    const project = assignProject(rows, (await this.getUser()).id);
    await this.addProject({...project, logState});
    return project.projectId;
  }

  async seedSample(options?: SampleOptions): Promise<GeneratedProject> {
    const {id} = await this.getUser();
    const sample = buildSampleProject({...options, userId: id});
    await this.addProject(sample);
    return sample;
  }

  /** Waits until the server has every change. */
  async waitForSync(): Promise<void> {
    await this.page.waitForFunction(
      () => window.previewControls.getPendingChangeCount() === 0,
      null,
      {polling: 100, timeout: SYNC_TIMEOUT_MS},
    );
  }

  async selectTab(tab: TabName): Promise<void> {
    await this.page.evaluate(
      name => window.previewControls.services.navigation.selectTab(name),
      tab,
    );
  }

  /** Pushes `route` onto the visible stack, skipping the taps that lead to it. */
  async pushScreen<Route extends RouteName>(
    route: Route,
    params: RouteParams[Route],
  ): Promise<void> {
    await this.page.evaluate<void, [RouteName, RouteParams[RouteName]]>(
      args => window.previewControls.pushScreen(...args),
      [route, params],
    );
    await this.expectRoute(route);
  }

  /** The visible screen's button. A string `name` is the whole accessible name. */
  getButton(name: string | RegExp): Locator {
    return this.screen.getByRole('button', {name, exact: true});
  }

  async pressButton(name: string | RegExp): Promise<void> {
    await this.getButton(name).click();
  }

  async pressSheetButton(name: string | RegExp): Promise<void> {
    await this.sheet.getByRole('button', {name, exact: true}).click();
  }

  /** A sheet with unsaved text responds with a question, and stays open. */
  async pressBackdrop(): Promise<void> {
    await this.sheet
      .getByRole('button', {name: 'Close', exact: true})
      .click({position: {x: 9, y: 9}});
  }

  async closeSheet(): Promise<void> {
    await this.pressBackdrop();
    await expect(this.sheet).toBeHidden();
  }

  /** Presses the top bar's back or close button. */
  async goBack(): Promise<void> {
    await this.dismissNotice();
    await this.screen.locator('.top-bar button').first().click();
  }

  /** A notice covers the top bar until it times out. */
  async dismissNotice(): Promise<void> {
    await this.useServices(({currentNotice}) => currentNotice.setValue(null));
  }

  async expectRoute(route: RouteName): Promise<void> {
    await expect(this.screen).toHaveAttribute('data-route', route);
  }

  async openLink(url: string): Promise<void> {
    await this.page.evaluate(
      link => window.previewControls.handleLink(link),
      url,
    );
  }

  async setNetworkMode(mode: NetworkMode): Promise<void> {
    await this.page.evaluate(
      value => window.previewControls.services.networkMode.setValue(value),
      mode,
    );
  }

  async setOffline(isOffline = true): Promise<void> {
    await this.setNetworkMode(isOffline ? 'airplane' : 'online');
  }

  /**
   * Runs `callback` in the page, where it cannot read the test's variables.
   * Example: `useServices(({storage}) => storage.faults.failCalls('setMany'))`.
   */
  async useServices<Result>(
    callback: (services: PreviewServices) => Result,
  ): Promise<Result> {
    const services = await this.page.evaluateHandle(
      () => window.previewControls.services,
    );
    return services.evaluate(callback);
  }

  /** Waits for `count` saved files, and removes them from the record. */
  async waitForSavedFiles(count = 1): Promise<SavedFile[]> {
    await expect.poll(() => this.downloads.length).toBe(count);
    return Promise.all(
      this.downloads.splice(0).map(async download => ({
        name: download.suggestedFilename(),
        bytes: await buffer(await download.createReadStream()),
      })),
    );
  }

  /** Waits for the mail composer, and returns what the app handed to it. */
  async waitForMailDraft(): Promise<MailDraft | undefined> {
    await this.page.getByRole('dialog', {name: 'Mail composer'}).waitFor();
    return this.useServices(({share}) => share.mailDrafts.at(-1));
  }

  private async addProject(project: SeededProject): Promise<void> {
    // Playwright's own serialisation is slow on thousands of rows.
    await this.page.evaluate(
      json => window.previewControls.addProject(JSON.parse(json)),
      JSON.stringify(project),
    );
  }
}
