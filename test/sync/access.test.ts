import { pullEndpoint, pushEndpoint } from '@planner/core/api/sync-endpoints';
import { signOutEndpoint } from '@planner/core/api/auth-endpoints';
import { createNote } from '@planner/core/notes/create-note';
import { createSession } from '@planner/server/auth/sessions';
import { once } from 'node:events';
import { WebSocket } from 'ws';
import { connectSocket, getHeaders } from './connect-socket.ts';
import { createSyncClient, listRows, signInWithTrial, syncClients } from './create-sync-client.ts';
import { test } from './fixtures.ts';

test.for([pushEndpoint, pullEndpoint])('$path requires a session', async (endpoint, { server }) => {
  await expect(server.publicApi.call(endpoint, {})).rejects.toMatchObject({ status: 401 });
});

test.for([{}, { authorization: 'Bearer unknown' }])(
  'the WebSocket refuses the headers %j',
  async (headers, { server }) => {
    await expect(connectSocket(server, headers)).rejects.toThrow('401');
  },
);

test('two accounts that use one id keep separate rows', async ({ server, phone }) => {
  const otherClient = await createSyncClient(server, await signInWithTrial(server));
  const { id } = await createNote(phone, { bodyMarkdown: 'mine' });
  await createNote(otherClient, { id, bodyMarkdown: 'theirs' });

  await syncClients(phone, otherClient);

  expect(await listRows(phone, 'notes')).toMatchObject([{ bodyMarkdown: 'mine' }]);
  expect(await listRows(otherClient, 'notes')).toMatchObject([{ bodyMarkdown: 'theirs' }]);
});

test("the WebSocket omits another account's signals", async ({ server, phone }) => {
  const otherUser = await server.signIn();
  const { messages } = await connectSocket(server, getHeaders(otherUser));

  await syncClients(phone);
  await server.context.signals.publish(otherUser.accountId, 'calendars');

  await expect.poll(() => messages).toEqual(['calendars']);
});

test("a push signals another session's WebSocket on another server", async ({ server, user, phone }) => {
  const secondServer = await server.startSecondServer();
  onTestFinished(secondServer.stop);
  const token = await createSession(server.context, user.accountId);
  const { messages } = await connectSocket(secondServer, getHeaders({ token }));

  await syncClients(phone);

  await expect.poll(() => messages).toEqual(['sync']);
});

test('a push does not signal its own session', async ({ server, user, phone }) => {
  const { messages } = await connectSocket(server, getHeaders(user));

  await syncClients(phone);
  await server.context.signals.publish(user.accountId, 'calendars');

  await expect.poll(() => messages).toEqual(['calendars']);
});

test("signing out closes the session's WebSocket", async ({ server, user }) => {
  const { socket } = await connectSocket(server, getHeaders(user));

  await user.api.call(signOutEndpoint, {});

  await expect.poll(() => socket.readyState).toBe(WebSocket.CLOSED);
});

test('signing out ends a session that another server has cached', async ({ server, user }) => {
  const secondServer = await server.startSecondServer();
  onTestFinished(secondServer.stop);
  const { api } = await createSyncClient(secondServer, user);
  const { socket } = await connectSocket(secondServer, getHeaders(user));

  await Promise.all([user.api.call(signOutEndpoint, {}), once(socket, 'close')]);

  await expect(api.call(pullEndpoint, { cursor: '0' })).rejects.toMatchObject({ status: 401 });
});

test('logs contain no content or token', async ({ server, user, phone }) => {
  await connectSocket(server, getHeaders(user));
  await createNote(phone, { bodyMarkdown: 'Confidential' });
  await syncClients(phone);
  await user.api.call(pushEndpoint, {
    ops: [{ id: phone.createId(), entity: 'Confidential', createdAt: '' }],
  });

  const log = server.logLines.join('');
  expect(log).toContain(pushEndpoint.path);
  expect(log).not.toContain('Confidential');
  expect(log).not.toContain(user.token);
});
