import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import {expect} from '@playwright/test';
import type {Page} from '@playwright/test';
import {BUILD_DIRECTORY} from '../../dev/server/paths';

const VARIANTS = [
  {name: '390x844', width: 390, height: 844, textScale: 1},
  {name: '360x640', width: 360, height: 640, textScale: 1},
  {name: 'large-text', width: 360, height: 640, textScale: 1.3},
  {name: 'tablet', width: 820, height: 1180, textScale: 1},
] as const;
type Variant = (typeof VARIANTS)[number];

/** Longer than a sheet's entrance and a list's relayout. */
const SETTLE_MS = 400;

const selectedNames = process.env.SCREENSHOT_VARIANTS?.split(',');
const selectedVariants = VARIANTS.filter(
  ({name}) => selectedNames?.includes(name) ?? true,
);

const applyVariant = async (
  page: Page,
  {width, height, textScale}: Variant,
): Promise<void> => {
  await page.setViewportSize({width, height});
  await page.evaluate(
    scale => window.previewControls.setTextScale(scale),
    textScale,
  );
};

const listAccessibilityViolations = async (page: Page): Promise<string[]> => {
  const {violations} = await new AxeBuilder({page})
    .setLegacyMode()
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    // About keyboard focus in a browser; a phone's screen reader scrolls any view.
    .disableRules(['scrollable-region-focusable'])
    .analyze();
  return violations.flatMap(({id, nodes}) =>
    nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
  );
};

/** Writes `build/screenshots/<variant>/<name>.png` and checks accessibility. */
export const captureScreen = async (
  page: Page,
  name: string,
): Promise<void> => {
  // Removes the hover state that the last click left.
  await page.mouse.move(0, 0);
  for (const variant of selectedVariants) {
    await applyVariant(page, variant);
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({
      path: path.join(
        BUILD_DIRECTORY,
        'screenshots',
        variant.name,
        `${name}.png`,
      ),
    });
  }
  await applyVariant(page, VARIANTS[0]);
  expect
    .soft(await listAccessibilityViolations(page), `accessibility of ${name}`)
    .toEqual([]);
};
