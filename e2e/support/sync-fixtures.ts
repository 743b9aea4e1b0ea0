import { startTestBackend, type TestBackend } from '../../apps/backend/test/support/backend';
import { AppDriver } from './app-driver';
import { expect, test as base } from './fixtures';

/** Adds a real backend, and a second app with its own browser profile. */
export const test = base.extend<{ secondApp: AppDriver }, { backend: TestBackend }>({
  backend: [
    async ({}, provide) => {
      const backend = await startTestBackend();
      await provide(backend);
      await backend.close();
    },
    { scope: 'worker' },
  ],
  secondApp: async ({ browser }, provide) => {
    const context = await browser.newContext();
    const app = new AppDriver(await context.newPage());
    await provide(app);
    await context.close();
    // Chromium logs the reply for an erased group as a console error.
    expect(app.errors.filter((error) => !error.includes('status of 410'))).toEqual([]);
  },
});
