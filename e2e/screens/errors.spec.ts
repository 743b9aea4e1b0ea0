import { defineScreenTest } from '../support/screen-test';

defineScreenTest('database-from-newer-release', async (app) => {
  await app.launchApp();
  await app.callApi('readRows', 'PRAGMA user_version = 999');
  await app.page.reload();
  await app.getHeading('Update Drawline to continue').waitFor();
});
