import { randomUUID } from 'node:crypto';
import type { AppDriver } from './support/app-driver';
import { expect, test } from './support/fixtures';

const WEIGHED_AT = Date.parse('2027-02-01T07:00:00-05:00');

function getSyncSwitch(app: AppDriver) {
  return app.page.getByRole('switch', { name: 'Sync with Health' });
}

test("turning health sync on shows the store's weights", async ({ app }) => {
  await app.launchApp({
    route: '/progress',
    devState: { healthSamples: [{ at: WEIGHED_AT, kg: 81.4 }] },
  });
  await getSyncSwitch(app).click();
  await expect(app.getButton(/81\.4 kg/)).toBeVisible();
});

test('a weight saved while health sync is on reaches the store', async ({ app }) => {
  await app.launchApp({ route: '/progress' });
  await getSyncSwitch(app).click();
  await expect(getSyncSwitch(app)).toBeChecked();

  await app.callApi('saveRecordSets', [
    { weightEntry: [{ id: randomUUID(), at: WEIGHED_AT, kg: 80, source: 'manual' }] },
  ]);

  await expect
    .poll(async () => (await app.callApi('getDevState')).healthSamples)
    .toMatchObject([{ at: WEIGHED_AT, kg: 80 }]);
});

for (const [healthAccess, message] of [
  ['denied', 'was not allowed to read and write weight'],
  ['unavailable', 'is not available on this phone'],
] as const) {
  test(`health sync stays off with a message when access is ${healthAccess}`, async ({ app }) => {
    await app.launchApp({ route: '/progress', devState: { healthAccess } });
    await getSyncSwitch(app).click();
    await expect(app.getText(message)).toBeVisible();
    await app.pressButton('OK');
    await expect(getSyncSwitch(app)).not.toBeChecked();
  });
}

test('health sync turns off with a message after access is revoked', async ({ app }) => {
  await app.launchApp({
    route: '/progress',
    devState: { healthSamples: [{ at: WEIGHED_AT, kg: 80 }] },
  });
  await getSyncSwitch(app).click();
  await app.getButton(/80 kg/).waitFor();

  await app.callApi('setDevState', { healthAccess: 'denied' });
  await app.loadUrl('/progress');

  await expect(app.getText('no longer has access')).toBeVisible();
  await app.pressButton('OK');
  await expect(getSyncSwitch(app)).not.toBeChecked();
});
