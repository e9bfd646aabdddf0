import { sql } from 'kysely';
import type { VerifiedIdentity } from '../auth/identity-provider.ts';
import type { AccountLocation } from '../database/account-databases.ts';
import type { ControlDatabase } from '../database/control-tables.ts';
import type { ServerContext } from '../server-context.ts';
import { hasAccount } from './has-account.ts';
import { lockIdentity } from './lock-identity.ts';
import { saveIdentity } from './save-identity.ts';

function findAccount(
  database: ControlDatabase,
  { provider, subject }: VerifiedIdentity,
): Promise<AccountLocation | undefined> {
  return database
    .selectFrom('identities')
    .innerJoin('accounts', 'accounts.id', 'identities.accountId')
    .select(['identities.accountId', 'accounts.clusterId'])
    .where('provider', '=', provider)
    .where('subject', '=', subject)
    .forKeyShare('accounts')
    .executeTakeFirst();
}

/** Places the account on the cluster that has the fewest. */
function insertAccount(
  database: ControlDatabase,
  { postgres, clock }: ServerContext,
): Promise<AccountLocation> {
  const clusterId = sql<string>`(
    select clusters.id from unnest(${Object.keys(postgres.clusterUrls)}::text[]) as clusters (id)
    order by (select count(*) from accounts where "clusterId" = clusters.id), clusters.id
    limit 1
  )`;
  return database
    .insertInto('accounts')
    .values({ clusterId, createdAt: clock.getNow() })
    .returning(['id as accountId', 'clusterId'])
    .executeTakeFirstOrThrow();
}

/** Returns the id of the identity's account, whose database then exists. */
export async function findOrCreateAccount(
  context: ServerContext,
  identity: VerifiedIdentity,
): Promise<string> {
  const location = await context.controlDatabase.transaction().execute(async (transaction) => {
    await lockIdentity(transaction, identity);
    const account = (await findAccount(transaction, identity)) ?? (await insertAccount(transaction, context));
    await saveIdentity({ ...context, controlDatabase: transaction }, account.accountId, identity);
    return account;
  });
  // CREATE DATABASE cannot join the transaction. Repeating it at every sign-in completes an interrupted one.
  await context.accountDatabases.createDatabase(location);
  if (await hasAccount(context.controlDatabase, location.accountId)) {
    return location.accountId;
  }
  // The account was deleted after the transaction, so createDatabase may have followed the drop.
  await context.accountDatabases.dropDatabase(location);
  return findOrCreateAccount(context, identity);
}
