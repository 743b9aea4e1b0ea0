import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['packages/*/{src,test}/**/*.test.ts', 'apps/mobile/{src,dev,test}/**/*.test.ts'],
    // Jest runs `test/native` under the jest-expo presets.
    exclude: ['**/node_modules/**', 'apps/mobile/test/native/**'],
    setupFiles: ['packages/core/test/seed-property-tests.ts'],
    testTimeout: 60_000,
  },
});
