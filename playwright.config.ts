import { defineConfig } from '@playwright/test';
import { DEFAULT_TIME_ZONE } from './apps/mobile/test/support/record-builders';
import { getChromiumLaunchOptions } from './scripts/lib/chromium';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/global-setup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: getChromiumLaunchOptions(),
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: DEFAULT_TIME_ZONE,
  },
});
