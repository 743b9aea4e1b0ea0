import { DAY_MS } from '@drawline/core/time';
import { buildWeightEntry } from '../apps/mobile/test/support/progress-builders';
import { DEFAULT_NOW } from '../apps/mobile/test/support/record-builders';
import type { AppDriver } from './support/app-driver';
import { expect, test } from './support/fixtures';

const route = '/progress';
const recentEntry = buildWeightEntry('2027-01-31T07:00:00-05:00', 80);
const oldEntry = buildWeightEntry('2026-10-01T07:00:00-04:00', 90);

function getChart(app: AppDriver) {
  return app.page.getByRole('img', { name: /^Weight chart/ });
}

async function typeNewWeight(app: AppDriver, text: string) {
  await app.pressButton('Add weight');
  await app.getField(/^Weight/).fill(text);
}

test('a weight typed in lb is stored in kg and reads back unchanged', async ({ app }) => {
  await app.launchApp({ route });
  await typeNewWeight(app, '180,4');
  await app.selectOption('lb');
  await app.pressButton('Save');
  await app.pressButton(/180\.4 lb$/);
  await expect(app.getField('Weight (lb)')).toHaveValue('180.4');
  expect(await app.callApi('readRecords', 'weightEntry')).toMatchObject([{ kg: 81.828063548 }]);
});

test('the unit in Settings converts the displayed weights', async ({ app }) => {
  await app.launchApp({ route, records: [{ weightEntry: [recentEntry] }] });
  await app.pressButton('Settings');
  await app.selectOption('lb');
  await app.pressButton('Back');
  await expect(app.getButton(/176\.37 lb$/)).toBeVisible();
});

test('an edit updates the list and the chart', async ({ app }) => {
  await app.launchApp({ route, records: [{ weightEntry: [recentEntry] }] });
  await app.pressButton(/80 kg$/);
  await app.getField('Weight (kg)').fill('79.25');
  await app.pressButton('Save');
  await expect(app.getButton(/^Yesterday.*79\.25 kg$/)).toBeVisible();
  await expect(getChart(app)).toHaveAccessibleName(/to 79\.25 kg on 31 Jan 2027$/);
});

test('deleting the last weight shows the empty state', async ({ app }) => {
  await app.launchApp({ route, records: [{ weightEntry: [recentEntry] }] });
  await app.pressButton(/80 kg$/);
  await app.pressButton('Delete weight');
  await app.pressButton('Delete');
  await expect(app.getHeading('No weights to show')).toBeVisible();
});

test('the chart spaces its points by date', async ({ app }) => {
  const weightEntry = [11, 12, 21].map((day) => buildWeightEntry(`2027-01-${day}T12:00:00Z`, 80));
  await app.launchApp({ route, records: [{ weightEntry }] });
  const markers = getChart(app).locator('circle');
  await expect(markers).toHaveCount(3);
  const [firstX, secondX, lastX] = await markers.evaluateAll((circles) =>
    circles.map((circle) => circle.getBoundingClientRect().x),
  );
  expect((secondX - firstX) / (lastX - firstX)).toBeCloseTo(0.1);
});

test('the free plan hides a weight older than 30 days until a purchase', async ({ app }) => {
  await app.launchApp({ route, records: [{ weightEntry: [recentEntry, oldEntry] }] });
  await expect(app.getButton(/ kg$/)).toHaveCount(1);
  await expect(app.getButton('See your whole history')).toBeVisible();
  await app.selectOption('All, Premium');
  await app.pressButton('Get Premium');
  await expect(app.getButton(/ kg$/)).toHaveCount(2);
  await expect(getChart(app)).toHaveAccessibleName(/from 90 kg on 1 Oct 2026/);
});

test('scrolling loads weights beyond the first page', async ({ app }) => {
  const weightEntry = Array.from({ length: 60 }, (_, index) =>
    buildWeightEntry(new Date(Date.parse(DEFAULT_NOW) - index * DAY_MS).toISOString(), 100 + index),
  );
  await app.launchApp({ route, plan: 'lifetime', records: [{ weightEntry }] });
  await app.getButton('Add weight').hover();
  await expect(async () => {
    await app.page.mouse.wheel(0, 5000);
    await expect(app.getButton(/159 kg$/)).toBeVisible({ timeout: 200 });
  }).toPass();
});

test('a time in the future is refused', async ({ app }) => {
  await app.launchApp({ route });
  await typeNewWeight(app, '80');
  await app.selectTime('Time', '21:00');
  await app.pressButton('Save');
  await expect(app.getText('This time is in the future.')).toBeVisible();
});

test('closing the sheet asks before discarding a typed weight', async ({ app }) => {
  await app.launchApp({ route });
  await typeNewWeight(app, '80');
  await app.pressButton('Close');
  await app.pressButton('Keep editing');
  await expect(app.getField('Weight (kg)')).toHaveValue('80');
});

test('a failed save keeps the typed weight', async ({ app }) => {
  await app.launchApp({ route });
  await typeNewWeight(app, '80');
  await app.callApi('setDevState', { failsDatabaseWrites: true });
  await app.pressButton('Save');
  await expect(app.getHeading('Could not save')).toBeVisible();
  await app.pressButton('OK');
  await expect(app.getField('Weight (kg)')).toHaveValue('80');
});
