import { getDevDatabaseUrl } from '@planner/dev-server/dev-data';
import { openDatabase } from '@planner/server/database/open-database';
import { registerEndpoint } from '@planner/server/http/register-endpoint';
import { type } from 'arktype';
import { sql } from 'kysely';
import { startTestServer } from '../support/start-test-server.ts';

const queryEndpoint = { method: 'GET', path: '/api/query', input: type({}), output: type('unknown') };
const adminDatabase = openDatabase(getDevDatabaseUrl(), { max: 1 });

let server;
let user;
beforeEach(async () => {
  server = await startTestServer({
    postgres: { maxAccountConnections: 1, acquireTimeoutMs: 200 },
    extendServer: ({ app, context }) =>
      registerEndpoint(app, queryEndpoint, ({ session }) =>
        context.accountDatabases.withDatabase(session.accountId, (database) =>
          sql`select 1 as value`.execute(database),
        ),
      ),
  });
  user = await server.signIn();
});
afterEach(() => server.close());
afterAll(() => adminDatabase.destroy());

/** Ends the server's connections as a PostgreSQL restart does. */
async function terminateConnections() {
  await sql`
    select pg_terminate_backend(pid, 10000) from pg_stat_activity
    where starts_with(datname, ${server.dependencies.postgres.databaseName}) and usename = current_user
  `.execute(adminDatabase);
}

async function setConnectionsAllowed(isAllowed) {
  const name = sql.id(server.dependencies.postgres.databaseName);
  await sql`alter database ${name} allow_connections ${sql.lit(isAllowed)}`.execute(adminDatabase);
}

test('a request gets 503 with Retry-After while every account connection is in use', async () => {
  const otherUser = await server.signIn();

  const response = server.context.accountDatabases.withDatabase(otherUser.accountId, () =>
    user.api.call(queryEndpoint, {}),
  );

  await expect(response).rejects.toMatchObject({ status: 503, code: 'unavailable', retryAfterMs: 2000 });
});

test('a request succeeds after every connection was terminated', async () => {
  await user.api.call(queryEndpoint, {});

  await terminateConnections();

  expect(await user.api.call(queryEndpoint, {})).toEqual({ rows: [{ value: 1 }] });
});

test('an account is usable after its connection was terminated inside a transaction', async () => {
  const interruptedWork = server.context.accountDatabases.withDatabase(user.accountId, (database) =>
    database.transaction().execute(terminateConnections),
  );
  await expect(interruptedWork).rejects.toThrow();

  expect(await user.api.call(queryEndpoint, {})).toEqual({ rows: [{ value: 1 }] });
});

test('signal subscribers are called when PostgreSQL accepts connections again', async () => {
  const listener = vi.fn();
  server.context.signals.subscribe(user.accountId, 'changes', listener);
  await setConnectionsAllowed(false);
  await terminateConnections();

  await setConnectionsAllowed(true);

  await expect.poll(() => listener).toHaveBeenCalledOnce();
});

test('a signal published after a reconnection is delivered', async () => {
  const listener = vi.fn();
  server.context.signals.subscribe(user.accountId, 'changes', listener);
  await terminateConnections();
  await expect.poll(() => listener).toHaveBeenCalledOnce();

  await server.context.signals.publish(user.accountId, 'changes');

  await expect.poll(() => listener).toHaveBeenCalledTimes(2);
});
