import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    globals: true,
    include: ['{packages,apps/server,dev/server,test}/**/*.test.ts'],
    exclude: ['**/node_modules/**', 'test/native/**'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
