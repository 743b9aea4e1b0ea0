import { defineScreenTest } from '../support/screen-test';

for (const title of ['Settings', 'Privacy', 'Terms']) {
  const name = title.toLowerCase();
  defineScreenTest(name, async (app) => {
    await app.launchApp({ route: `/${name}` });
    await app.getHeading(title).waitFor();
  });
}

defineScreenTest('settings-delete-all-data', async (app) => {
  await app.launchApp({ route: '/settings', plan: 'annual' });
  await app.pressButton('Delete all data');
  await app.getButton('Continue').waitFor();
});
