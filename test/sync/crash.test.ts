import { syncChanges } from '@planner/core/sync/sync-changes';
import { createTask } from '@planner/core/tasks/create-task';
import { addLogEntry } from '@planner/core/today/daily-log';
import { getDevDatabaseUrl } from '@planner/dev-server/dev-data';
import { getAccountDatabaseName } from '@planner/server/database/account-databases';
import { getDatabaseUrl, openDatabase } from '@planner/server/database/open-database';
import { sql } from 'kysely';
import { startServerProcess } from '../support/start-server-process.ts';
import {
  createSyncClient,
  dropResponse,
  interceptRequest,
  listRows,
  signInWithTrial,
  syncClients,
} from './create-sync-client.ts';

const BLOCKED_CONNECTIONS = sql`pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;

let server;
beforeAll(async () => {
  server = await startServerProcess();
});
afterAll(() => server.close());

async function killAndRestartServer() {
  await server.stop('SIGKILL');
  server = await startServerProcess({ port: server.port, databaseName: server.databaseName });
}

function terminateConnection(database) {
  return sql`select pg_terminate_backend(pid, 10000) from ${BLOCKED_CONNECTIONS}`.execute(database);
}

/** Calls `interrupt` while a push waits to write its rows. */
async function interruptTransaction(user, sendRequest, interrupt) {
  const url = getDatabaseUrl(getDevDatabaseUrl(), getAccountDatabaseName(server, user.accountId));
  const database = openDatabase(url, { max: 2 });
  onTestFinished(() => database.destroy());
  return database.transaction().execute(async (transaction) => {
    await sql`lock table "syncRows" in exclusive mode`.execute(transaction);
    const isBlocked = async () =>
      (await sql`select pid from ${BLOCKED_CONNECTIONS}`.execute(database)).rows.length > 0;
    const response = sendRequest();
    await Promise.all([
      Promise.allSettled([response]),
      vi.waitUntil(isBlocked, 20_000).then(() => interrupt(database)),
    ]);
    return response;
  });
}

test.each([
  [
    'the server is killed before the commit',
    (user, send) => interruptTransaction(user, send, killAndRestartServer),
    { name: 'NetworkError' },
  ],
  [
    'the server is killed after the commit',
    (_user, send) => dropResponse(send).finally(killAndRestartServer),
    { name: 'NetworkError' },
  ],
  [
    'PostgreSQL ends the connection',
    (user, send) => interruptTransaction(user, send, terminateConnection),
    { status: 503 },
  ],
])('a push loses and duplicates nothing when %s', async (_name, failPush, expectedError) => {
  const user = await signInWithTrial(server);
  const phone = await createSyncClient(server, user);
  const laptop = await createSyncClient(server, user);
  await syncChanges(phone);
  await createTask(phone, { title: 'Pay rent' });
  await addLogEntry(phone, 'first');
  await addLogEntry(phone, 'second');
  interceptRequest(phone, '/push', (sendRequest) => failPush(user, sendRequest));
  await expect(syncChanges(phone)).rejects.toMatchObject(expectedError);

  await syncClients(phone, laptop);

  expect(await listRows(laptop, 'tasks')).toMatchObject([{ title: 'Pay rent' }]);
  expect(await listRows(laptop, 'notes')).toMatchObject([
    { bodyMarkdown: '- 14:00 first\n- 14:00 second\n' },
  ]);
  expect(await listRows(phone, 'syncOps')).toEqual([]);
});
