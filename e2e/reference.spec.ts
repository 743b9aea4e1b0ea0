import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app, context }) => {
  await app.launchApp();
  await context.setOffline(true);
  await app.openTab('Reference');
});

test('a free user finds and reads a free entry offline', async ({ app }) => {
  await app.getField('Search').fill('bpc157');
  await app.pressButton(/^BPC-157/);
  await expect(app.getHeading('Doses in labels and studies')).toBeVisible();
  await expect(app.getText(/no clinician has reviewed it/)).toBeVisible();
});

test('a locked entry shows its regulatory status and no doses', async ({ app }) => {
  await app.getField('Search').fill('humanin');
  await app.pressButton(/^Humanin/);
  await expect(app.getText('Research use only', { exact: true })).toBeVisible();
  await expect(app.getHeading('Doses in labels and studies')).toBeHidden();
});

test('a purchase returns to the locked entry and shows it in full', async ({ app }) => {
  await app.getField('Search').fill('humanin');
  await app.pressButton(/^Humanin/);
  await app.pressButton('Unlock with Premium');
  await expect(app.getText('This reference entry is part of Premium.')).toBeVisible();
  await app.pressButton('Get Premium');
  await expect(app.getHeading('Doses in labels and studies')).toBeVisible();
});

test('a search without a match says so', async ({ app }) => {
  await app.getField('Search').fill('zzzzzz');
  await expect(app.getHeading('No compound found')).toBeVisible();
});
