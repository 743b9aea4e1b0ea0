import { defineScreenTest } from '../support/screen-test';

defineScreenTest('paywall', async (app) => {
  await app.launchApp({ route: '/paywall?reason=syringe' });
  await app.getButton('Get Premium').waitFor();
});

defineScreenTest('paywall-store-unreachable', async (app) => {
  await app.launchApp({ route: '/paywall', devState: { billingMode: 'fail' } });
  await app.pressButton('Restore purchases');
  await app.getHeading('Could not reach the store').waitFor();
});
