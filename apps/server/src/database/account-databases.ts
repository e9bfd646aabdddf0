import type { AccountDatabase, AccountTables } from './account-tables.ts';
import { openCluster, type Cluster } from './cluster.ts';
import type { ControlDatabase } from './control-tables.ts';
import type { PostgresOptions } from './database-dependencies.ts';
import { AccountNotFoundError } from './database-errors.ts';
import { createKeyedPool } from './keyed-pool.ts';
import { loadMigrations, migrateDatabase, type Migrations } from './migrate-database.ts';
import { getDatabaseUrl, openDatabase } from './open-database.ts';

export interface AccountLocation {
  accountId: string;
  clusterId: string;
}

export interface AccountDatabases {
  /**
   * Runs `work` on the account's migrated database. Calls for one account queue within this process, so
   * `work` must not call `withDatabase` or wait for another service. Other processes still run concurrently.
   * Throws AcquireTimeoutError or AccountNotFoundError.
   */
  withDatabase: <Result>(
    accountId: string,
    work: (database: AccountDatabase) => Promise<Result>,
  ) => Promise<Result>;
  /** Idempotent. */
  createDatabase: (location: AccountLocation) => Promise<void>;
  /** Idempotent. Disconnects every process, and can take seconds, so call it from a job. */
  dropDatabase: (location: AccountLocation) => Promise<void>;
  close: () => Promise<void>;
}

export function getAccountDatabaseName({ databaseName }: PostgresOptions, accountId: string): string {
  return `${databaseName}_${accountId.replaceAll('-', '')}`;
}

export function createAccountDatabases(
  options: PostgresOptions,
  controlDatabase: ControlDatabase,
): AccountDatabases {
  const clusters = new Map(Object.entries(options.clusterUrls).map(([id, url]) => [id, openCluster(url)]));
  let migrations: Migrations | undefined;

  function getCluster(clusterId: string): Cluster {
    const cluster = clusters.get(clusterId);
    if (cluster === undefined) {
      throw new Error(`clusterId ${clusterId} has no address in ACCOUNT_CLUSTER_URLS`);
    }
    return cluster;
  }

  async function getAccountUrl(accountId: string): Promise<string> {
    const { clusterId } = await controlDatabase
      .selectFrom('accounts')
      .select('clusterId')
      .where('id', '=', accountId)
      .executeTakeFirstOrThrow(() => new AccountNotFoundError(`Account ${accountId} does not exist`));
    return getDatabaseUrl(getCluster(clusterId).url, getAccountDatabaseName(options, accountId));
  }

  async function openConnection(accountId: string): Promise<AccountDatabase> {
    migrations ??= await loadMigrations('account');
    // A pg.Pool of one client replaces that client after a PostgreSQL restart.
    const database = openDatabase<AccountTables>(await getAccountUrl(accountId), {
      max: 1,
      idleTimeoutMillis: 0,
    });
    try {
      await migrateDatabase(database, migrations);
    } catch (error) {
      await database.destroy();
      throw error;
    }
    return database;
  }

  const pool = createKeyedPool({
    openConnection,
    closeConnection: (database) => database.destroy(),
    maxConnections: options.maxAccountConnections,
    acquireTimeoutMs: options.acquireTimeoutMs,
    idleTimeoutMs: options.idleTimeoutMs,
  });

  return {
    withDatabase: pool.withConnection,
    createDatabase: ({ accountId, clusterId }) =>
      getCluster(clusterId).createDatabase(getAccountDatabaseName(options, accountId)),
    dropDatabase: ({ accountId, clusterId }) =>
      getCluster(clusterId).dropDatabase(getAccountDatabaseName(options, accountId)),
    async close() {
      await pool.close();
      await Promise.all(Array.from(clusters.values(), (cluster) => cluster.close()));
    },
  };
}
