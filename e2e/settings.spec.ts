import { generateTypicalSample } from '../apps/mobile/dev/sample-data/sample-data';
import { EXPORT_FILE_NAMES, parseExportArchive } from '../apps/mobile/test/support/export-parser';
import { DEFAULT_NOW, DEFAULT_TIME_ZONE } from '../apps/mobile/test/support/record-builders';
import { expect, test } from './support/fixtures';
import { exportArchive } from './support/progress-actions';

const route = '/settings';

test('check 12: the export shares files whose row counts match the records', async ({ app }) => {
  const now = Date.parse(DEFAULT_NOW);
  const records = generateTypicalSample({ now, timeZone: DEFAULT_TIME_ZONE, dayCount: 91 });
  await app.launchApp({ route, records });
  const rowsByFileName = parseExportArchive(await exportArchive(app));
  for (const [kind, fileName] of Object.entries(EXPORT_FILE_NAMES)) {
    const expectedCount = records.flatMap((recordSet) => recordSet[kind] ?? []).length;
    expect(rowsByFileName[fileName], fileName).toHaveLength(expectedCount);
  }
});

test('the free plan row opens the Paywall', async ({ app }) => {
  await app.launchApp({ route });
  await app.pressButton(/^Free plan/);
  await expect(app.getHeading('Drawline Premium')).toBeVisible();
});

test('the subscription row shows when the trial ends', async ({ app }) => {
  await app.launchApp({ route, plan: 'annual' });
  await expect(app.getText(/Free trial ends: Mon,? 8 Feb/)).toBeVisible();
});

test('restoring a purchase updates the subscription row', async ({ app }) => {
  await app.launchApp({ route });
  await app.getButton(/^Free plan/).waitFor();
  await app.callApi('setDevState', {
    storeEntitlement: { plan: 'lifetime', isTrial: false, expiresAt: null, trialEndsAt: null },
  });
  await app.pressButton('Restore purchases');
  await expect(app.getText('Premium · Lifetime')).toBeVisible();
});

for (const startRoute of ['/settings', '/paywall']) {
  test(`${startRoute} links to the privacy and terms pages`, async ({ app }) => {
    await app.launchApp({ route: startRoute });
    await app.pressButton(/^Privacy/);
    await expect(app.getHeading('What leaves this phone')).toBeVisible();
    await app.pressButton('Back');
    await app.pressButton('Terms');
    await expect(app.getHeading('Renewal')).toBeVisible();
  });
}
