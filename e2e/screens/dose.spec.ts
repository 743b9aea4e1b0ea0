import {
  buildCourse,
  buildDoseLog,
  DEFAULT_NOW,
} from '../../apps/mobile/test/support/record-builders';
import { buildMixedStack } from '../support/mixed-stack';
import { defineScreenTest } from '../support/screen-test';

defineScreenTest('log-dose', async (app) => {
  const { course, records } = buildCourse();
  await app.launchApp({ records: [records], route: `/dose/new?courseId=${course.id}` });
  await app.getField('Dose (mcg)').waitFor();
});

defineScreenTest('log-dose-confirmation', async (app) => {
  const { course, vial, records } = buildCourse({ vial: { reconstitutedAt: '2027-01-03' } });
  await app.launchApp({
    records: [records, { doseLog: [buildDoseLog(vial, DEFAULT_NOW)] }],
    now: '2027-02-01T10:00:00-05:00',
    route: `/dose/new?courseId=${course.id}`,
  });
  await app.pressButton('Save dose');
  await app.getButton('Log another').waitFor();
});

defineScreenTest('log-dose-vial-choice', async (app) => {
  await app.launchApp({ plan: 'lifetime', records: buildMixedStack(), route: '/dose/new' });
  await app.getHeading('Which vial?').waitFor();
});

defineScreenTest('edit-dose', async (app) => {
  const { vial, records } = buildCourse();
  const log = buildDoseLog(vial, DEFAULT_NOW, { siteId: 'thigh-left', note: 'After breakfast' });
  await app.launchApp({ records: [records, { doseLog: [log] }], route: `/dose/${log.id}` });
  await app.getField('Dose (mcg)').waitFor();
});

defineScreenTest('dose-history', async (app) => {
  await app.launchApp({ records: buildMixedStack(), route: '/history' });
  await app.getText('on time').first().waitFor();
});

defineScreenTest('dose-history-empty', async (app) => {
  await app.launchApp({ plan: 'lifetime', route: '/history' });
  await app.getHeading('No doses to show').waitFor();
});
