import { buildCourse, buildDoseLog } from '../../apps/mobile/test/support/record-builders';
import { defineScreenTest } from '../support/screen-test';

const { vial, records } = buildCourse({ schedule: { startDate: '2027-01-20' } });
const doseLog = [
  buildDoseLog(vial, '2027-02-01T08:00:00-05:00', { siteId: 'abd-left-upper' }),
  buildDoseLog(vial, '2027-01-29T08:00:00-05:00', { siteId: 'abd-right-upper' }),
  buildDoseLog(vial, '2027-01-22T08:00:00-05:00', { siteId: 'abd-left-upper' }),
];

defineScreenTest('body-map-front', async (app) => {
  await app.launchApp({ route: '/body-map', records: [records, { doseLog }] });
  await app.selectOption(/^Abdomen, upper left/);
  await app.getText('Today, 08:00').waitFor();
});

defineScreenTest('body-map-back', async (app) => {
  await app.launchApp({ route: '/body-map' });
  await app.selectOption('Back');
});
