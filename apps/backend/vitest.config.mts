import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,test}/**/*.test.ts'],
    globalSetup: ['test/support/global-setup.ts'],
    setupFiles: ['../../packages/core/test/seed-property-tests.ts'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
