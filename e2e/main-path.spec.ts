import { chromium } from '@playwright/test';
import { AppDriver } from './support/app-driver';
import { fillCalculator } from './support/calculator';
import { expect, test } from './support/fixtures';
import { getHomeCard } from './support/home-steps';
import { fillVialForm } from './support/vial-steps';

/** Runs `useApp` in a new browser process, on a profile that persists for the current test. */
async function runBrowserSession(baseURL: string, useApp: (app: AppDriver) => Promise<void>) {
  const testInfo = test.info();
  const context = await chromium.launchPersistentContext(testInfo.outputPath('profile'), {
    ...testInfo.project.use.launchOptions,
    baseURL,
  });
  try {
    const app = new AppDriver(await context.newPage());
    await useApp(app);
    expect(app.errors).toEqual([]);
  } finally {
    await context.close();
  }
}

test('a new user’s vial and first dose are still there after a browser restart', async ({
  baseURL,
}) => {
  await runBrowserSession(baseURL, async (app) => {
    await app.launchApp({ isOnboarded: false });
    await app.pressButton('Get started');
    await app.pressButton('I understand and accept');
    await app.pressButton('Skip for now');
    await expect(app.getButton('Add your first vial')).toBeVisible();

    await app.openTab('Calculator');
    await fillCalculator(app, { vial: '5', water: '2,5', dose: '250' });
    await expect(app.getText('12.5 units is 250 mcg')).toBeVisible();
    await app.pressButton('Save as vial');
    await fillVialForm(app, { compound: 'Peptide A', scheduleType: 'Daily' });
    await app.pressButton('Save vial');
    await app.pressButton('Allow');

    await expect(getHomeCard(app)).toContainText(/12\.5 units.*2\.5 mL · 20 doses left/);
    await app.pressButton('Log now');
    await expect(getHomeCard(app)).toContainText('2.375 mL · 19 doses left');
  });

  await runBrowserSession(baseURL, async (app) => {
    await app.loadUrl('/');
    await expect(getHomeCard(app)).toContainText(/12\.5 units.*08:00 taken.*2\.375 mL/);
  });
});
