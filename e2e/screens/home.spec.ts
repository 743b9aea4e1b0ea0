import {
  buildCourse,
  buildDoseLog,
  DEFAULT_NOW,
} from '../../apps/mobile/test/support/record-builders';
import { buildMixedStack } from '../support/mixed-stack';
import { defineScreenTest } from '../support/screen-test';

defineScreenTest('home-empty', async (app) => {
  await app.launchApp();
  await app.getButton('Add your first vial').waitFor();
});

defineScreenTest('home-first-dose', async (app) => {
  await app.launchApp({ records: [buildCourse({ setUpAt: DEFAULT_NOW }).records] });
  await app.getButton('Log now').waitFor();
});

defineScreenTest('home', async (app) => {
  await app.launchApp({
    plan: 'lifetime',
    records: buildMixedStack(),
  });
  await app.getButton(/^Adherence\. /).waitFor();
});

defineScreenTest('home-warnings', async (app) => {
  const overflowing = buildCourse({
    vial: {
      customName: 'A compound with a long name, from the second batch',
      doseMcg: 755,
      syringeMl: 0.3,
    },
    schedule: { times: ['22:00'] },
  });
  const expired = buildCourse({
    vial: {
      customName: 'Peptide B',
      doseMcg: 40,
      shelfLifeDays: 0,
      blend: [{ name: 'Peptide C', vialMg: 5 }],
    },
  });
  const log = buildDoseLog(overflowing.vial, '2027-01-31T22:00:00-05:00', { doseMcg: 500 });
  await app.launchApp({
    now: '2027-02-02T00:30:00-05:00',
    devState: { notificationPermission: 'blocked' },
    records: [overflowing.records, expired.records, { doseLog: [log] }],
  });
  await app.getText('Does not fit').waitFor();
});

defineScreenTest('home-locked', async (app) => {
  await app.launchApp({
    records: buildMixedStack(),
  });
  await app.getButton('Choose which vial stays').waitFor();
});

defineScreenTest('home-time-zone', async (app) => {
  const { vial, records } = buildCourse();
  await app.launchApp({
    records: [records, { doseLog: [buildDoseLog(vial, DEFAULT_NOW)] }],
    devState: { timeZone: 'Asia/Tokyo' },
  });
  await app.getButton('Move to local time').waitFor();
});
