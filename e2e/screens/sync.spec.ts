import { buildCourse } from '../../apps/mobile/test/support/record-builders';
import { defineScreenTest } from '../support/screen-test';
import {
  enableSync,
  enterSyncCode,
  eraseGroupFromOtherPhone,
  getSyncSwitch,
} from '../support/sync-steps';

defineScreenTest('sync-failed', async (app) => {
  await app.launchApp({
    route: '/settings',
    records: [buildCourse().records],
    devState: { syncMode: 'fail' },
  });
  await getSyncSwitch(app).click();
  await app.getText('The last sync did not finish').waitFor();
});

defineScreenTest('sync-stopped', async (app) => {
  await app.launchApp({ route: '/settings', devState: { showsPanelButton: true } });
  await enableSync(app);
  await eraseGroupFromOtherPhone(app);
  await app.getText('Sync was turned off').waitFor();
});

defineScreenTest('sync-show-code', async (app) => {
  await app.launchApp({ route: '/settings' });
  await enableSync(app);
  await app.pressButton('Show sync code');
  await app.getButton('Copy code').waitFor();
});

defineScreenTest('sync-enter-code', async (app) => {
  await app.launchApp({ route: '/settings' });
  await enterSyncCode(app, 'D1QQQ SYQCY Q5RQW ZQFPG 9SCRG WPUGP ZYSNZ S23V9 CCRYD PK8QA');
  await app.getText('This one has 50').waitFor();
});
