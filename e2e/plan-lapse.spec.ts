import { RECORD_KINDS } from '@drawline/core/records';
import { generateHeavySample } from '../apps/mobile/dev/sample-data/sample-data';
import { DEFAULT_NOW, DEFAULT_TIME_ZONE } from '../apps/mobile/test/support/record-builders';
import type { AppDriver } from './support/app-driver';
import { expect, test } from './support/fixtures';
import { getHomeCard, scrollUntilVisible } from './support/home-steps';

function readAllRecords(app: AppDriver) {
  return Promise.all(RECORD_KINDS.map((kind) => app.callApi('readRecords', kind)));
}

test('a lapse with four vials and a year of history loses nothing, and a purchase shows it all', async ({
  app,
  page,
}) => {
  const vialCards = page.getByRole('group');
  const records = generateHeavySample({
    now: Date.parse(DEFAULT_NOW),
    timeZone: DEFAULT_TIME_ZONE,
    dayCount: 365,
  });
  await app.launchApp({ plan: 'monthly', records });
  await expect(vialCards).toHaveCount(4);
  const summaryBefore = await app.getButton(/^Adherence\. /).getAttribute('aria-label');
  const cardTextsBefore = await vialCards.allTextContents();
  const recordsBefore = await readAllRecords(app);

  await test.step('the lapse locks all but the selected vial', async () => {
    await app.callApi('grantPlan', 'none');
    await app.pressButton('Choose which vial stays');
    await app.selectOption('GHK-Cu');
    await expect(getHomeCard(app, 'GHK-Cu')).toBeVisible();
    await expect(vialCards).toHaveCount(1);
    await expect(app.getButton(/Locked, reminders off$/)).toHaveCount(3);
  });

  await test.step('the purchase restores Home', async () => {
    await app.pressButton(/^KPV Locked/);
    await app.pressButton('Get Premium');
    await expect(vialCards).toHaveText(cardTextsBefore);
    await expect(app.getButton(summaryBefore)).toBeVisible();
  });

  await test.step('the history reaches its first day', async () => {
    await app.pressButton('Dose history');
    await scrollUntilVisible(app, app.getHeading('1 Feb 2026'));
  });

  expect(await readAllRecords(app)).toEqual(recordsBefore);
});
