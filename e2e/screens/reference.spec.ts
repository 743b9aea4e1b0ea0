import { defineScreenTest } from '../support/screen-test';

defineScreenTest('reference', async (app) => {
  await app.launchApp({ route: '/reference' });
  await app.getButton(/^Abaloparatide/).waitFor();
});

defineScreenTest('compound', async (app) => {
  await app.launchApp({ route: '/compound/semaglutide' });
  await app.getHeading('Sources').waitFor();
});

defineScreenTest('compound-locked', async (app) => {
  await app.launchApp({ route: '/compound/humanin' });
  await app.getButton('Unlock with Premium').waitFor();
});
