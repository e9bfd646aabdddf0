import { updateEntity } from '@planner/core/database/write-entities';
import { createNote } from '@planner/core/notes/create-note';
import { getNote } from '@planner/core/notes/get-note';
import { syncChanges } from '@planner/core/sync/sync-changes';
import { getAccountDatabaseName } from '@planner/server/database/account-databases';
import { getDatabaseUrl, openDatabase } from '@planner/server/database/open-database';
import { sql } from 'kysely';
import { createSyncClient, syncClients } from './create-sync-client.ts';
import { test } from './fixtures.ts';

const WAITING_LOCKS = sql`select from pg_locks join pg_database on pg_database.oid = database
  where datname = current_database() and not granted`;

/** Syncs `clients` so that every push has read the stored rows before any push commits. */
async function syncSimultaneously({ dependencies: { postgres } }, { accountId }, clients) {
  const url = getDatabaseUrl(postgres.url, getAccountDatabaseName(postgres, accountId));
  const database = openDatabase(url, { max: 1 });
  onTestFinished(() => database.destroy());
  const transaction = await database.startTransaction().execute();
  await sql`lock table "syncRows" in exclusive mode`.execute(transaction);
  const syncs = Promise.all(clients.map((client) => syncChanges(client)));
  await vi.waitUntil(
    async () => (await WAITING_LOCKS.execute(transaction)).rows.length === clients.length,
    20_000,
  );
  await transaction.commit().execute();
  await syncs;
}

test('simultaneous pushes to two servers are merged', async ({ server, user, phone }) => {
  const secondServer = await server.startSecondServer();
  onTestFinished(secondServer.stop);
  const laptop = await createSyncClient(secondServer, user);
  const { id } = await createNote(phone, { bodyMarkdown: 'first\nlast' });
  await syncClients(phone, laptop);
  await updateEntity(phone, 'notes', id, { bodyMarkdown: 'FIRST\nlast' });
  await updateEntity(laptop, 'notes', id, { bodyMarkdown: 'first\nLAST' });

  await syncSimultaneously(server, user, [phone, laptop]);
  await syncClients(phone, laptop);

  expect(await getNote(phone, id)).toMatchObject({ bodyMarkdown: 'FIRST\nLAST' });
  expect(await getNote(laptop, id)).toEqual(await getNote(phone, id));
});
