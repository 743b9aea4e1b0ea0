import { test as base, expect } from '@playwright/test';
import { startWebServer } from '../../scripts/lib/web-server';
import { AppDriver } from './app-driver';

export { expect };

/** Any test that uses `app` fails on a console error or on a request to an external host. */
export const test = base.extend<{ app: AppDriver }, { webServerUrl: string }>({
  webServerUrl: [
    async ({}, provide) => {
      const server = await startWebServer();
      await provide(server.url);
      server.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ webServerUrl }, provide) => provide(webServerUrl),
  app: async ({ page }, provide) => {
    const app = new AppDriver(page);
    await provide(app);
    expect(app.errors).toEqual([]);
  },
});
