import {
  generateTypicalSample,
  THREE_MONTHS_DAYS,
} from '../../apps/mobile/dev/sample-data/sample-data';
import { DEFAULT_TIME_ZONE } from '../../apps/mobile/test/support/record-builders';
import type { LaunchOptions } from '../support/app-driver';
import { defineScreenTest } from '../support/screen-test';

const NOW = '2027-02-24T20:10-05:00';
const PREMIUM_SAMPLE: LaunchOptions = {
  now: NOW,
  route: '/adherence',
  plan: 'lifetime',
  records: generateTypicalSample({
    now: Date.parse(NOW),
    timeZone: DEFAULT_TIME_ZONE,
    dayCount: THREE_MONTHS_DAYS,
  }),
};

defineScreenTest('adherence', async (app) => {
  await app.launchApp(PREMIUM_SAMPLE);
  await app.getHeading('Week by week').waitFor();
});

defineScreenTest('adherence-dose', async (app) => {
  await app.launchApp(PREMIUM_SAMPLE);
  await app.pressButton(/^BPC-157 08:00/);
  await app.getButton('Edit dose').waitFor();
});

defineScreenTest('adherence-courses', async (app) => {
  await app.launchApp(PREMIUM_SAMPLE);
  await app.pressButton('Showing: Whole stack');
  await app.getHeading('Showing').waitFor();
});

defineScreenTest('adherence-free-tier', async (app) => {
  await app.launchApp({ ...PREMIUM_SAMPLE, plan: undefined });
  await app.pressButton('Previous month');
  await app.getButton('Back to today').waitFor();
});

defineScreenTest('adherence-empty', async (app) => {
  await app.launchApp({ route: '/adherence' });
  await app.getHeading('No schedule yet').waitFor();
});
