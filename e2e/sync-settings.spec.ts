import { formatSyncCode } from '@drawline/core/sync';
import { buildCourse } from '../apps/mobile/test/support/record-builders';
import { expect, test } from './support/fixtures';
import {
  enableSync,
  enterSyncCode,
  eraseGroupFromOtherPhone,
  getStatusLine,
  getSyncSwitch,
  readSyncCode,
  waitForSync,
} from './support/sync-steps';

const UNUSED_KEY = 'ab'.repeat(32);
const UNUSED_CODE = formatSyncCode(UNUSED_KEY);

test.beforeEach(({ app }) =>
  app.launchApp({
    route: '/settings',
    records: [buildCourse().records],
    devState: { showsPanelButton: true },
  }),
);

test('a mistyped sync code is reported beside its field', async ({ app, page }) => {
  await enterSyncCode(app, `${UNUSED_CODE.slice(0, -2)}QQ`);
  await expect(page.getByRole('alert')).toContainText('This code has a typing mistake.');
});

test('a sync code that the server does not know leaves sync off', async ({ app, page }) => {
  await enterSyncCode(app, UNUSED_CODE);
  await expect(page.getByRole('alert')).toContainText('Nothing has been synced with this code.');
  expect(await app.callApi('readSettings')).toMatchObject({ cloudSync: false });
});

test('changes wait while the server fails, and are sent by a retry', async ({ app, page }) => {
  await app.callApi('setDevState', { syncMode: 'fail' });
  await getSyncSwitch(app).click();
  await expect(page.getByRole('alert')).toContainText('The last sync did not finish.');
  await expect(getStatusLine(app, 'Changes waiting')).toContainText('3');
  await app.callApi('setDevState', { syncMode: 'succeed' });
  await waitForSync(app);
  await expect(page.getByRole('alert')).toBeHidden();
});

test('the sync code can be copied', async ({ app, page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await enableSync(app);
  const syncCode = await readSyncCode(app);
  await app.pressButton('Show sync code');
  await app.pressButton('Copy code');
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(syncCode);
});

test('turning sync on asks before it uses a key from an earlier install', async ({ app, page }) => {
  await page.evaluate((key) => localStorage.setItem('sync-key', key), UNUSED_KEY);
  await getSyncSwitch(app).click();
  await app.pressButton('Start with a new code');
  expect(await readSyncCode(app)).not.toBe(UNUSED_CODE);
});

test('Home says that sync was turned off, until the notice is dismissed', async ({ app }) => {
  await enableSync(app);
  await app.pressButton('Back');
  await eraseGroupFromOtherPhone(app);
  await expect(app.getText('Sync was turned off')).toBeVisible();
  await app.pressButton('Dismiss sync notice');
  await expect(app.getText('Sync was turned off')).toBeHidden();
});

test('Home warns that doses may be missing until the phone is online again', async ({ app }) => {
  await enableSync(app);
  await app.pressButton('Back');
  await app.callApi('setDevState', { isAirplaneMode: true });
  await expect(app.getText('Cannot sync right now')).toBeVisible();
  await app.callApi('setDevState', { isAirplaneMode: false });
  await expect(app.getText('Cannot sync right now')).toBeHidden();
});

test('Log dose warns that doses may be missing while the server fails', async ({ app }) => {
  await app.callApi('setDevState', { syncMode: 'fail' });
  await getSyncSwitch(app).click();
  await app.pressButton('Back');
  await app.pressButton('Log a dose');
  await app.getHeading('Log dose').waitFor();
  await expect(app.getText('Cannot sync right now')).toBeVisible();
});

test('erasing the server’s copy turns sync off and keeps the records', async ({ app }) => {
  await enableSync(app);
  await app.pressButton('Erase the server’s copy');
  await app.pressButton('Erase');
  await expect(getSyncSwitch(app)).not.toBeChecked();
  expect(await app.callApi('readRecords', 'vial')).toHaveLength(1);
});
