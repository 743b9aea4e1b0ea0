import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import type { AppDriver } from './app-driver';
import { expect, test } from './fixtures';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
];
const MAX_SCREENSHOT_HEIGHT = 2000;
const LAYOUT_DELAY_MS = 250;

/** Audits one screen state with axe in both color schemes. `SCREENSHOTS=1` also saves its screenshots. */
export function defineScreenTest(name: string, arrangeScreen: (app: AppDriver) => Promise<void>) {
  test(`screen ${name} has no serious accessibility violation`, async ({ app, page }) => {
    await arrangeScreen(app);
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      await waitForTransitions(page);
      if (process.env.SCREENSHOTS === '1') await saveScreenshots(page, `${name}-${colorScheme}`);
      expect.soft(await listSeriousViolations(page)).toEqual([]);
    }
  });
}

function waitForTransitions(page: Page) {
  return page.waitForFunction(() =>
    document
      .getAnimations()
      .every(
        (animation) =>
          animation.playState !== 'running' || animation.effect.getTiming().iterations === Infinity,
      ),
  );
}

async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
}

/** Extends the viewport by the scrollable overflow, so that one image shows the whole screen. */
async function saveScreenshots(page: Page, name: string) {
  for (const { width, height } of VIEWPORTS) {
    await page.setViewportSize({ width, height });
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    const overflowHeight = await page.evaluate(() => {
      const scrollers = [...document.querySelectorAll('div:not([aria-hidden="true"] *)')].filter(
        (element) => getComputedStyle(element).overflowY === 'auto',
      );
      return Math.max(
        0,
        ...scrollers.map((element) => element.scrollHeight - element.clientHeight),
      );
    });
    await page.setViewportSize({
      width,
      height: Math.min(height + overflowHeight, MAX_SCREENSHOT_HEIGHT),
    });
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await page.screenshot({ path: `screenshots/${name}-${width}.png` });
  }
}
