import { defineScreenTest } from '../support/screen-test';

defineScreenTest('onboarding-welcome', async (app) => {
  await app.launchApp({ isOnboarded: false });
  await app.getButton('Get started').waitFor();
});

defineScreenTest('onboarding-disclaimer', async (app) => {
  await app.launchApp({ isOnboarded: false });
  await app.pressButton('Get started');
  await app.getHeading('Not medical advice').waitFor();
});

defineScreenTest('onboarding-setup', async (app) => {
  await app.launchApp({ isOnboarded: false });
  await app.pressButton('Get started');
  await app.pressButton('I understand and accept');
  await app.getHeading('Set up your stack').waitFor();
});
