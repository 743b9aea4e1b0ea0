import { expect } from '@playwright/test';
import type { AppDriver } from './app-driver';

export function getSyncSwitch(app: AppDriver) {
  return app.page.getByRole('switch', { name: /^Cloud sync/ });
}

export function getStatusLine(app: AppDriver, label: 'Last synced' | 'Changes waiting') {
  return app.getText(label, { exact: true }).locator('..');
}

export async function waitForSync(app: AppDriver) {
  await expect(getStatusLine(app, 'Last synced')).toContainText('Today');
  await expect(getStatusLine(app, 'Changes waiting')).toHaveText('Changes waiting0');
}

/** This step and those below start on Settings. */
export async function enableSync(app: AppDriver) {
  await getSyncSwitch(app).click();
  await waitForSync(app);
}

export async function readSyncCode(app: AppDriver) {
  await app.pressButton('Show sync code');
  const syncCode = await app.getText(/^\w{5}( \w{5}){11}$/).innerText();
  await app.pressButton('Close');
  return syncCode;
}

export async function enterSyncCode(app: AppDriver, syncCode: string) {
  await app.pressButton('Enter sync code');
  await app.getField('Sync code').fill(syncCode);
  await app.pressButton('Join and merge');
}

/** Needs the dev panel's button. */
export async function eraseGroupFromOtherPhone(app: AppDriver) {
  await app.pressButton('Open dev panel');
  await app.pressButton('Erase the sync group as another phone');
  await app.pressButton('Close');
}
