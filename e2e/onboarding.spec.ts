import type { AppDriver } from './support/app-driver';
import { expect, test } from './support/fixtures';
import { saveNewVial } from './support/vial-steps';

const GUARDED_ROUTES = ['/calculator', '/vial/new', '/dose/new', '/onboarding/vial', '/unknown'];

async function acceptDisclaimer(app: AppDriver) {
  await app.pressButton('Get started');
  await app.pressButton('I understand and accept');
  await app.getHeading('Set up your stack').waitFor();
}

test.beforeEach(({ app }) => app.launchApp({ isOnboarded: false }));

test('check 1: the disclaimer comes before Home, which asks for the first vial', async ({
  app,
}) => {
  await app.pressButton('Get started');
  await expect(app.getHeading('Not medical advice')).toBeVisible();
  await expect(app.page.getByRole('tab')).toHaveCount(0);

  await app.pressButton('I understand and accept');
  await app.pressButton('Skip for now');

  await expect(app.getText('Add your first vial').first()).toBeVisible();
  expect((await app.callApi('readSettings')).disclaimerAcceptedAt).not.toBeNull();
});

test('a link that starts the app does not pass an unaccepted disclaimer', async ({ app }) => {
  for (const route of GUARDED_ROUTES) {
    await app.loadUrl(route);
    await expect(app.getButton('Get started'), route).toBeVisible();
  }
});

test('a link into the running app does not pass an unaccepted disclaimer', async ({ app }) => {
  await app.getButton('Get started').waitFor();
  for (const route of GUARDED_ROUTES) {
    await app.callApi('openRoute', route);
    await app.pressButton('Get started');
    await expect(app.getHeading('Not medical advice'), route).toBeVisible();
    await app.pressButton('Back');
  }
});

test('a restart after the disclaimer resumes at the setup card', async ({ app }) => {
  await acceptDisclaimer(app);
  await app.loadUrl('/');
  await expect(app.getHeading('Set up your stack')).toBeVisible();
});

test('setup leads to the permission prompt and then to the vial on Home', async ({ app }) => {
  await acceptDisclaimer(app);
  await app.pressButton('Set up a vial');
  await saveNewVial(app);
  await app.pressButton('Allow');
  await expect(app.getText('2 mL · 20 doses left')).toBeVisible();
});

test('discarding the setup form returns to the setup card', async ({ app }) => {
  await acceptDisclaimer(app);
  await app.pressButton('Set up a vial');
  await app.getField('Compound').fill('Peptide A');
  await app.pressButton('Close');
  await app.pressButton('Discard');
  await expect(app.getButton('Skip for now')).toBeVisible();
});
