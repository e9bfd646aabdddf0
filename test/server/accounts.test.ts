import { getDevDatabaseUrl } from '@planner/dev-server/dev-data';
import { AccountNotFoundError } from '@planner/server/database/database-errors';
import { loadMigrations } from '@planner/server/database/migrate-database';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { startTestServer } from '../support/start-test-server.ts';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

async function queryAccount({ context }, accountId, query) {
  const { rows } = await context.accountDatabases.withDatabase(accountId, (database) =>
    query.execute(database),
  );
  return rows;
}

async function getEmail(accountId) {
  const identities = server.context.controlDatabase.selectFrom('identities');
  const { email } = await identities.select('email').where('accountId', '=', accountId).executeTakeFirst();
  return email;
}

test("the first sign-in creates the account's own database", async () => {
  const { accountId } = await server.signIn();

  const [{ name }] = await queryAccount(server, accountId, sql`select current_database() as name`);

  expect(name).toContain(accountId.replaceAll('-', ''));
});

test('the same subject and email at two providers are two accounts', async () => {
  const appleUser = await server.signIn({ provider: 'apple', accountName: 'shared' });

  const googleUser = await server.signIn({ provider: 'google', accountName: 'shared' });

  expect(googleUser.accountId).not.toBe(appleUser.accountId);
});

test('concurrent first sign-ins create one account', async () => {
  const users = await Promise.all(
    Array.from({ length: 5 }, () => server.signIn({ accountName: 'concurrent' })),
  );

  expect(new Set(users.map((user) => user.accountId)).size).toBe(1);
});

test('a sign-in creates the database that an interrupted sign-in left missing', async () => {
  const { accountId } = await server.signIn({ accountName: 'interrupted' });
  await server.context.accountDatabases.dropDatabase({ accountId, clusterId: 'primary' });

  await server.signIn({ accountName: 'interrupted' });

  expect(await queryAccount(server, accountId, sql`select 1 as value`)).toEqual([{ value: 1 }]);
});

test('a later token without an email keeps the stored email', async () => {
  await server.signIn({ accountName: 'mail' });
  server.dependencies.fakeIssuers.google.overrideNextToken({ claims: { email: undefined } });

  const { accountId } = await server.signIn({ accountName: 'mail' });

  expect(await getEmail(accountId)).toBe('mail@example.com');
});

test('an unverified email is not stored', async () => {
  server.dependencies.fakeIssuers.google.overrideNextToken({ claims: { email_verified: 'false' } });

  const { accountId } = await server.signIn();

  expect(await getEmail(accountId)).toBeNull();
});

test('two servers migrate one new account database concurrently', async () => {
  const servers = [server, await server.startSecondServer()];
  const { accountId } = await server.signIn();
  const migrationCount = Object.keys(await loadMigrations('account')).length;

  const results = await Promise.all(
    servers.map((instance) => queryAccount(instance, accountId, sql`select name from kysely_migration`)),
  );

  expect(results.map((rows) => rows.length)).toEqual([migrationCount, migrationCount]);
});

test('withDatabase refuses an unknown account', async () => {
  await expect(queryAccount(server, randomUUID(), sql`select 1`)).rejects.toThrow(AccountNotFoundError);
});

test('new accounts are spread over the cluster addresses', async () => {
  const clusterUrls = {
    east: new URL('?application_name=east', getDevDatabaseUrl()).href,
    west: new URL('?application_name=west', getDevDatabaseUrl()).href,
  };
  const clusteredServer = await startTestServer({ postgres: { clusterUrls } });
  onTestFinished(() => clusteredServer.close());

  const users = [await clusteredServer.signIn(), await clusteredServer.signIn()];

  const results = await Promise.all(
    users.map(({ accountId }) => queryAccount(clusteredServer, accountId, sql`show application_name`)),
  );
  expect(results.flat()).toEqual([{ application_name: 'east' }, { application_name: 'west' }]);
});
