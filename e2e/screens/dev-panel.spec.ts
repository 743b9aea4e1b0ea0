import { defineScreenTest } from '../support/screen-test';

defineScreenTest('dev-panel', async (app) => {
  await app.launchApp({ devState: { showsPanelButton: true } });
  await app.pressButton('Open dev panel');
  await app.getHeading('Dev panel').waitFor();
});
