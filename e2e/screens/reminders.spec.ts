import { buildCourse } from '../../apps/mobile/test/support/record-builders';
import { defineScreenTest } from '../support/screen-test';

defineScreenTest('home-notifications-denied', async (app) => {
  await app.launchApp({
    records: [buildCourse().records],
    devState: { notificationPermission: 'blocked' },
  });
  await app.getButton('Open system settings').waitFor();
});

defineScreenTest('settings-reminders', async (app) => {
  await app.launchApp({ route: '/settings', records: [buildCourse().records] });
  await app.getText(/^Set through/).waitFor();
});
