import type { AppDriver } from './support/app-driver';
import { expect, test } from './support/fixtures';

async function readEntitlement(app: AppDriver) {
  return (await app.callApi('readSettings')).entitlement;
}

test('the Paywall lists four plans with their prices and the trial', async ({ app, page }) => {
  await app.launchApp({ route: '/paywall' });
  await expect(page.getByRole('radio')).toHaveText([
    /Weekly.*\$2\.99/,
    /Monthly.*\$6\.99/,
    /Annual.*7-day free trial.*\$39\.99/,
    /Lifetime.*\$89\.99/,
  ]);
});

test('the renewal terms follow the selected plan', async ({ app }) => {
  await app.launchApp({ route: '/paywall' });
  await app.selectOption(/^Monthly/);
  await expect(app.getText(/^\$6\.99 every month\. Renews automatically/)).toBeVisible();
});

test('the annual plan starts with a trial', async ({ app }) => {
  await app.launchApp({ route: '/paywall' });
  await app.pressButton('Get Premium');
  await expect.poll(() => readEntitlement(app)).toMatchObject({ plan: 'annual', isTrial: true });
});

test('a cancelled purchase keeps the free plan', async ({ app }) => {
  await app.launchApp({ route: '/paywall', devState: { billingMode: 'cancel' } });
  await app.pressButton('Get Premium');
  await app.pressButton('Close');
  expect(await readEntitlement(app)).toMatchObject({ plan: 'none' });
});

test('a failed purchase shows a message', async ({ app }) => {
  await app.launchApp({ route: '/paywall' });
  await app.getButton('Get Premium').waitFor();
  await app.callApi('setDevState', { billingMode: 'fail' });
  await app.pressButton('Get Premium');
  await expect(app.getHeading('The purchase did not finish')).toBeVisible();
});

test('restore applies a purchase that the store holds', async ({ app }) => {
  await app.launchApp({ route: '/paywall' });
  await app.getButton('Get Premium').waitFor();
  const storeEntitlement = {
    plan: 'lifetime',
    isTrial: false,
    expiresAt: null,
    trialEndsAt: null,
  } as const;
  await app.callApi('setDevState', { storeEntitlement });
  await app.pressButton('Restore purchases');
  await expect.poll(() => readEntitlement(app)).toEqual(storeEntitlement);
});

test('a subscription lapses when the store reports that it ended', async ({ app }) => {
  await app.launchApp({ plan: 'weekly' });
  await app.setTime('2027-02-09T08:00:00-05:00');
  await expect.poll(() => readEntitlement(app)).toMatchObject({ plan: 'none' });
});

test('an unreachable store is not a lapse', async ({ app }) => {
  await app.launchApp({ plan: 'weekly', devState: { billingMode: 'fail' } });
  await app.setTime('2027-02-09T08:00:00-05:00');
  await app.loadUrl('/paywall');
  await expect(app.getText('You have Premium.')).toBeVisible();
});
