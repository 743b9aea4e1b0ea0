import { type BrowserContext, chromium } from '@playwright/test';
import { buildCourse } from '../apps/mobile/test/support/record-builders';
import { AppDriver } from './support/app-driver';
import { expect, test } from './support/fixtures';

/** Sends SIGKILL to every process of the browser, so that none of them flushes on exit. */
async function killBrowser(context: BrowserContext) {
  const session = await context.browser().newBrowserCDPSession();
  const { processInfo } = await session.send('SystemInfo.getProcessInfo');
  const browserProcess = processInfo.find(({ type }) => type === 'browser');
  const closed = context.waitForEvent('close');
  // Playwright starts the browser as the leader of its own process group.
  process.kill(-browserProcess.id, 'SIGKILL');
  await closed;
}

test('a confirmed dose survives when the browser is killed at once', async ({}, testInfo) => {
  const profileDirectory = testInfo.outputPath('profile');
  const firstContext = await chromium.launchPersistentContext(profileDirectory);
  const firstApp = new AppDriver(await firstContext.newPage());
  await firstApp.launchApp({ records: [buildCourse().records] });
  await firstApp.pressButton('Log now');
  await firstApp.getButton('Undo').waitFor();
  await killBrowser(firstContext);

  const secondContext = await chromium.launchPersistentContext(profileDirectory);
  const secondApp = new AppDriver(await secondContext.newPage());
  await secondApp.loadUrl('/');

  expect(await secondApp.callApi('readRecords', 'doseLog')).toMatchObject([{ doseMcg: 250 }]);
  expect(await secondApp.callApi('readRows', 'PRAGMA integrity_check')).toEqual([['ok']]);
  await secondContext.close();
});

test('a second tab reports that the database could not be opened', async ({ app, context }) => {
  await app.launchApp();
  const secondPage = await context.newPage();
  await secondPage.goto('/');
  await expect(secondPage.getByText('Your records could not be opened')).toBeVisible();
});
