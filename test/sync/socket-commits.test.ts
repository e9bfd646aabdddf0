import { signOutEndpoint } from '@planner/core/api/auth-endpoints';
import { createNote } from '@planner/core/notes/create-note';
import { createSyncScheduler } from '@planner/core/sync/create-sync-scheduler';
import { syncChanges } from '@planner/core/sync/sync-changes';
import { createSession, SESSION_LIFETIME_MS } from '@planner/server/auth/sessions';
import { CONTROL_CACHE_TTL_MS } from '@planner/server/signals/create-control-cache';
import { connectSocket, getHeaders } from './connect-socket.ts';
import { createSyncClient, listRows, syncClients } from './create-sync-client.ts';
import { test as syncTest } from './fixtures.ts';

/** `tablet` is in sync with `phone`, and has its own session and a WebSocket. */
const test = syncTest.extend({
  tablet: async ({ server, user, phone }, use) => {
    const token = await createSession(server.context, user.accountId);
    const client = await createSyncClient(server, { token });
    await syncClients(phone, client);
    const scheduler = createSyncScheduler(client, { onStatus() {}, onError() {} });
    await use(Object.assign(client, { scheduler }, await connectSocket(server, getHeaders({ token }))));
    scheduler.stop();
  },
});

/** Returns the WebSocket message that the push causes. */
async function pushNote(phone, { messages }, fields) {
  await createNote(phone, fields);
  await syncChanges(phone);
  await expect.poll(() => messages).toHaveLength(1);
  return messages.pop();
}

test('a small push reaches another session without a request', async ({ phone, tablet }) => {
  const message = await pushNote(phone, tablet, { title: 'Plan' });
  tablet.fetch = vi.fn(fetch);

  tablet.scheduler.handleSignal(JSON.parse(message));

  await expect.poll(() => listRows(tablet, 'notes')).toEqual(await listRows(phone, 'notes'));
  expect(tablet.fetch).not.toHaveBeenCalled();
});

test('a commit that follows a missed one causes a pull', async ({ phone, tablet }) => {
  await pushNote(phone, tablet, { title: 'Missed' });
  const message = await pushNote(phone, tablet, { title: 'Delivered' });

  tablet.scheduler.handleSignal(JSON.parse(message));

  await expect.poll(() => listRows(tablet, 'notes')).toHaveLength(2);
});

test('a large push is announced without its content', async ({ phone, tablet }) => {
  expect(await pushNote(phone, tablet, { bodyMarkdown: 'a'.repeat(100_000) })).toBe('sync');
});

test('a signed-out session receives no content', async ({ phone, tablet }) => {
  await tablet.api.call(signOutEndpoint, {});

  expect(await pushNote(phone, tablet, { title: 'Confidential' })).toBe('sync');
});

test('a session that was revoked without a signal receives no content after the cache TTL', async ({
  server,
  user,
  phone,
  tablet,
}) => {
  await pushNote(phone, tablet, { title: 'Plan' });
  await server.context.controlDatabase
    .deleteFrom('sessions')
    .where('accountId', '=', user.accountId)
    .execute();
  vi.setSystemTime(Date.now() + CONTROL_CACHE_TTL_MS);
  onTestFinished(() => vi.useRealTimers());

  await server.context.signals.publish(user.accountId, 'sync', { message: 'Confidential' });

  await expect.poll(() => tablet.messages).toEqual(['sync']);
});

test('an expired session receives no content', async ({ server, user, tablet }) => {
  server.clock.advanceTime(SESSION_LIFETIME_MS);

  await server.context.signals.publish(user.accountId, 'sync', { message: 'Confidential' });

  await expect.poll(() => tablet.messages).toEqual(['sync']);
});
