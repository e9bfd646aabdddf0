import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    globals: true,
    include: ['{packages,apps/server,dev/server,test}/**/*.test.ts'],
    exclude: ['**/node_modules/**', 'test/native/**'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 20_000 } },
    // Each worker's servers hold up to about 20 of PostgreSQL's default 100 connections.
    maxWorkers: 4,
    // The test server prints each unexpected error, and some tests cause one on purpose.
    silent: 'passed-only',
  },
});
