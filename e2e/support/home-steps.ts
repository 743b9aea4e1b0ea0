import type { DoseLog } from '@drawline/core/records';
import { expect, type Locator } from '@playwright/test';
import { sortBy } from 'es-toolkit/array';
import type { AppDriver } from './app-driver';

/** `name` is a vial's name, or "First dose". */
export function getHomeCard(app: AppDriver, name = 'Peptide A') {
  return app.page.getByRole('group', { name, exact: true });
}

/** Returns the stored logs, oldest first. */
export async function readDoseLogs(app: AppDriver) {
  return sortBy((await app.callApi('readRecords', 'doseLog')) as DoseLog[], ['takenAt']);
}

/** Scrolls a paged list to its end repeatedly, until `locator` is rendered. */
export async function scrollUntilVisible({ page }: AppDriver, locator: Locator) {
  await page.mouse.move(150, 300);
  await expect(async () => {
    await page.mouse.wheel(0, 1_000_000);
    await expect(locator).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [0], timeout: 60_000 });
}
