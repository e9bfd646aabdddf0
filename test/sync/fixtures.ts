import { test as baseTest } from 'vitest';
import { startTestServer } from '../support/start-test-server.ts';
import { createSyncClient, signInWithTrial } from './create-sync-client.ts';

export const SERVER_NOW = '2027-03-08T20:00:00Z';

/** `phone` and `laptop` share a new account. Their clocks start at 14:00, six hours before the server's. */
export const test = baseTest.extend({
  server: [
    async ({}, use) => {
      const server = await startTestServer();
      await use(server);
      await server.close();
    },
    { scope: 'file' },
  ],
  user: async ({ server }, use) => {
    server.clock.setNow(SERVER_NOW);
    await use(await signInWithTrial(server));
  },
  phone: async ({ server, user }, use) => use(await createSyncClient(server, user)),
  laptop: async ({ server, user }, use) => use(await createSyncClient(server, user)),
});
