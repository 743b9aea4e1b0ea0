import type { TestBackend } from '../apps/backend/test/support/backend';
import { createHttpSyncClient } from '../apps/mobile/src/services/http-sync-client';
import sealedFixture from '../apps/mobile/test/fixtures/sealed-records-1.json';
import { buildCourse, buildDoseLog } from '../apps/mobile/test/support/record-builders';
import type { AppDriver } from './support/app-driver';
import { expect } from './support/fixtures';
import { getHomeCard, readDoseLogs } from './support/home-steps';
import { test } from './support/sync-fixtures';
import {
  enableSync,
  enterSyncCode,
  getSyncSwitch,
  readSyncCode,
  waitForSync,
} from './support/sync-steps';
import { editVial } from './support/vial-steps';

const { records, vial } = buildCourse({ schedule: { times: ['08:00', '20:00'] } });

/** Leaves both apps on Settings, with the same vial. */
async function pairApps(firstApp: AppDriver, secondApp: AppDriver, { url }: TestBackend) {
  const options = { route: '/settings', devState: { backendUrl: url } };
  await Promise.all([
    firstApp.launchApp({ ...options, records: [records] }),
    secondApp.launchApp(options),
  ]);
  await enableSync(firstApp);
  await enterSyncCode(secondApp, (await readSyncCode(firstApp)).toLowerCase());
  await waitForSync(secondApp);
}

test('two phones that log offline end with both logs, the new dose and the same level', async ({
  app,
  secondApp,
  backend,
}) => {
  await pairApps(app, secondApp, backend);
  for (const phone of [app, secondApp]) {
    await phone.pressButton('Back');
    await phone.page.context().setOffline(true);
  }

  await app.pressButton('Log now');
  await expect(getHomeCard(app)).toContainText('1.9 mL');
  await secondApp.setTime('2027-02-01T20:05:00-05:00');
  await editVial(secondApp, 'Peptide A', { dose: '500' });
  await secondApp.pressButton('Log now');
  await expect(getHomeCard(secondApp)).toContainText('1.8 mL');

  // The first phone syncs on reconnect and again on its next start, the second only on reconnect.
  for (const phone of [app, secondApp]) {
    await phone.page.context().setOffline(false);
    await expect.poll(() => phone.callApi('readRows', 'SELECT * FROM sync_queue')).toEqual([]);
  }
  await app.setTime('2027-02-01T20:10:00-05:00');
  await app.loadUrl('/');

  for (const phone of [app, secondApp]) {
    await expect(getHomeCard(phone)).toContainText(/500 mcg.*08:00 taken.*20:00 taken.*1\.7 mL/);
  }
  expect(await readDoseLogs(app)).toMatchObject([{ doseMcg: 250 }, { doseMcg: 500 }]);
  expect(await readDoseLogs(secondApp)).toEqual(await readDoseLogs(app));
});

test('a change is pushed at once, and "Sync now" pulls it', async ({ app, secondApp, backend }) => {
  await pairApps(app, secondApp, backend);
  const log = buildDoseLog(vial, '2027-02-01T08:00:00-05:00');
  const pushReply = app.page.waitForResponse('**/sync/push');
  await app.callApi('saveRecordSets', [{ doseLog: [log] }]);
  await pushReply;
  await secondApp.pressButton('Sync now');
  await expect.poll(() => readDoseLogs(secondApp)).toMatchObject([log]);
});

test('"Delete all data" turns sync off on the other phone, which keeps its records', async ({
  app,
  secondApp,
  backend,
}) => {
  await pairApps(app, secondApp, backend);
  for (const label of [/^Delete all data/, 'Continue', 'Delete everything'])
    await app.pressButton(label);
  await app.getButton('Get started').waitFor();

  await secondApp.pressButton('Sync now');

  await expect(secondApp.getText('Sync was turned off')).toBeVisible();
  await expect(getSyncSwitch(secondApp)).not.toBeChecked();
  expect(await secondApp.callApi('readRecords', 'vial')).toMatchObject([vial]);
});

test('expo-crypto opens the sealed records of format 1', async ({ app, backend }) => {
  const { token, pullReply, states, syncCode } = sealedFixture;
  await createHttpSyncClient(backend.url).pushRecords(token, pullReply.records);
  await app.launchApp({ route: '/settings', devState: { backendUrl: backend.url } });
  await enterSyncCode(app, syncCode);
  await waitForSync(app);
  const expectedLogs = states
    .filter(({ kind }) => kind === 'doseLog')
    .flatMap(({ record }) => record ?? []);
  expect(new Set(await readDoseLogs(app))).toEqual(new Set(expectedLogs));
});
