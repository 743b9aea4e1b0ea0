import { buildCourse } from '../apps/mobile/test/support/record-builders';
import type { AppDriver } from './support/app-driver';
import { expect, test } from './support/fixtures';
import { deleteAllData, drawPhoto, exportArchive, pickPhoto } from './support/progress-actions';

/** With two doses left, this vial causes a low-supply notification and its flag. */
const { records } = buildCourse({ vial: { doseMcg: 2500 } });

const EMPTY_COUNTS = { rows: 0, files: 0, storageKeys: 0, pending: 0, delivered: 0 };

test.beforeEach(({ app }) =>
  app.launchApp({ records: [records], devState: { notificationPermission: 'granted' } }),
);

async function countStoredItems(app: AppDriver) {
  const tables = await app.callApi(
    'readRows',
    "select name from sqlite_master where type = 'table'",
  );
  const allRowsQuery = tables.map(([name]) => `select 1 from ${name}`).join(' union all ');
  const { pendingNotifications, deliveredNotifications } = await app.callApi('getDevState');
  return {
    rows: (await app.callApi('readRows', allRowsQuery)).length,
    files: (await app.callApi('listFileNames')).length,
    storageKeys: (await app.callApi('listStorageKeys')).length,
    pending: pendingNotifications.length,
    delivered: deliveredNotifications.length,
  };
}

async function enableSync(app: AppDriver) {
  await app.pressButton('Settings');
  const syncSwitch = app.page.getByRole('switch', { name: 'Cloud sync' });
  await syncSwitch.click();
  await expect(syncSwitch).toBeChecked();
}

test('deleting all data opens Onboarding and leaves no row, file, key, flag or notification', async ({
  app,
}) => {
  await app.openTab('Progress');
  await app.page.getByRole('switch', { name: /^Sync with/ }).click();
  await app.selectOption('Photos');
  await pickPhoto(app, await drawPhoto(app));
  await enableSync(app);
  await exportArchive(app);
  await expect.poll(async () => Object.values(await countStoredItems(app))).not.toContain(0);

  await deleteAllData(app);

  await expect(app.page).toHaveURL(/\/onboarding$/);
  expect(await countStoredItems(app)).toEqual(EMPTY_COUNTS);
});

test('deleting all data clears what was typed in the calculator', async ({ app }) => {
  await app.openTab('Calculator');
  await app.getField('Vial (mg)').fill('5');
  await app.pressButton('Settings');
  await deleteAllData(app);
  await expect(app.page).toHaveURL(/\/onboarding$/);
  await app.callApi('updateSettings', { disclaimerAcceptedAt: 1, onboardingCompleted: true });
  await app.openTab('Calculator');
  await expect(app.getField('Vial (mg)')).toHaveValue('');
});

test('a purchase survives deleting all data', async ({ app }) => {
  await app.callApi('grantPlan', 'lifetime');
  await app.pressButton('Settings');
  await deleteAllData(app);
  await expect(app.page).toHaveURL(/\/onboarding$/);
  await expect
    .poll(() => app.callApi('readSettings'))
    .toMatchObject({ onboardingCompleted: false, entitlement: { plan: 'lifetime' } });
});

test('cancelling the second confirmation deletes nothing', async ({ app }) => {
  await app.callApi('openRoute', '/delete-data');
  await app.pressButton('Continue');
  await app.pressButton('Cancel');
  await expect(app.getButton('Continue')).toBeEnabled();
  expect(await app.callApi('readRecords', 'vial')).toHaveLength(1);
});

test.describe('when the server’s copy cannot be erased', () => {
  test.beforeEach(async ({ app }) => {
    await enableSync(app);
    await app.callApi('setDevState', { syncMode: 'fail' });
    await deleteAllData(app);
    await app.getHeading('Could not erase the server’s copy').waitFor();
  });

  test('cancelling keeps the records and sync', async ({ app }) => {
    await app.pressButton('Cancel');
    await expect(app.getButton('Continue')).toBeEnabled();
    expect(await app.callApi('readRecords', 'vial')).toHaveLength(1);
    expect(await app.callApi('readSettings')).toMatchObject({ cloudSync: true });
  });

  test('the phone can be erased alone', async ({ app }) => {
    await app.pressButton('Delete from this phone only');
    await expect(app.page).toHaveURL(/\/onboarding$/);
    expect(await countStoredItems(app)).toEqual(EMPTY_COUNTS);
  });
});
