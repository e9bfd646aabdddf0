import { createApiClient } from '@planner/core/api/create-api-client';
import { startTrialEndpoint } from '@planner/core/api/subscription-endpoints';
import { ENTITY_NAMES } from '@planner/core/sync/entities';
import { syncChanges } from '@planner/core/sync/sync-changes';
import { createTestContext } from '../support/create-test-context.ts';

/** Signs in to an account that may edit. Without `accountName`, the account is new. */
export async function signInWithTrial(server, options = {}) {
  const user = await server.signIn(options);
  await user.api.call(startTrialEndpoint, {});
  return user;
}

/** Returns one device's SyncContext. A test replaces `client.fetch` to inject network faults. */
export async function createSyncClient(server, { token }, contextOptions = {}) {
  const client = {
    ...(await createTestContext(contextOptions)),
    fetch,
    api: createApiClient({ baseUrl: server.url, token, fetch: (url, init) => client.fetch(url, init) }),
  };
  return client;
}

/** Syncs the clients in order, twice, so that each has every other's changes. */
export async function syncClients(...clients) {
  for (const client of [...clients, ...clients]) {
    await syncChanges(client);
  }
}

/** Passes the client's next request to `path` to `handleRequest`, which calls its argument to send it. */
export function interceptRequest(client, path, handleRequest) {
  client.fetch = (url, init) => {
    if (!url.includes(path)) {
      return fetch(url, init);
    }
    client.fetch = fetch;
    return handleRequest(() => fetch(url, init));
  };
}

export async function dropResponse(sendRequest) {
  await (await sendRequest()).text();
  throw new TypeError('Network request failed');
}

export function listRows({ database }, table) {
  return database.selectFrom(table).selectAll().orderBy('id').execute();
}

export async function readSyncedTables(client) {
  return Object.fromEntries(
    await Promise.all(ENTITY_NAMES.map(async (entity) => [entity, await listRows(client, entity)])),
  );
}
