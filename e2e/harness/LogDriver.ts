import {expect} from '@playwright/test';
import type {Locator} from '@playwright/test';
import type {RowSet} from '../../dev/testing/rowSet';
import type {LogState} from '../../domain/logState';
import type {AppDriver} from './AppDriver';

/** Drives the Log tab through the controls that a user sees. */
export class LogDriver {
  /** The buttons of the recent takes, newest first. */
  readonly takeRows: Locator;

  constructor(private readonly app: AppDriver) {
    this.takeRows = this.getButton(/ (take \d+|false clip), C\d+/);
  }

  /** Signs in, adds the project of `rows` and selects Log. */
  static async open(
    app: AppDriver,
    rows: RowSet,
    logState?: LogState,
  ): Promise<LogDriver> {
    await app.signIn();
    await app.seedRows(rows, {logState});
    await app.selectTab('Log');
    return new LogDriver(app);
  }

  getButton(name: string | RegExp): Locator {
    return this.app.getButton(name);
  }

  async pressSheetButton(name: string): Promise<void> {
    await this.app.pressSheetButton(name);
  }

  async fillField(name: string, text: string): Promise<void> {
    await this.app.sheet.getByRole('textbox', {name, exact: true}).fill(text);
  }

  async pressNextTake(clickCount = 1): Promise<void> {
    await this.getButton(/^Next Take/).click({clickCount});
  }

  async startScene(scene: string): Promise<void> {
    await this.getButton('New Scene').click();
    await this.fillField('Scene', scene);
    await this.app.sheet.getByRole('button', {name: /^Start/}).click();
    await expect(this.app.sheet).toBeHidden();
  }

  async toggleRollingCamera(letter: string): Promise<void> {
    await this.getButton(/^Rolling/).click();
    await this.app.sheet
      .getByRole('checkbox', {name: `Camera ${letter}`})
      .click();
    await this.pressSheetButton('Done');
  }

  async selectCamera(letter: string): Promise<void> {
    const segment = this.app.screen.getByRole('radio', {
      name: `Camera ${letter}`,
    });
    await segment.click();
    await expect(segment).toBeChecked();
  }

  async expectNextTake(detail: string): Promise<void> {
    await expect(this.getButton(/^Next Take/)).toHaveAccessibleName(
      `Next Take, ${detail}`,
    );
  }

  /** `expected` lists the newest takes first, each as `24 take 3, C003`. */
  async expectNewestTakes(expected: string[]): Promise<void> {
    const readLabels = async (): Promise<string[]> => {
      const labels = await this.takeRows.evaluateAll(rows =>
        rows.map(row => row.getAttribute('aria-label') ?? ''),
      );
      return labels
        .slice(0, expected.length)
        .map(label => label.split(', ', 2).join(', '));
    };
    await expect.poll(readLabels).toEqual(expected);
  }
}
