import { SECOND_MS } from '@planner/core/time/durations';
import { Kysely, PostgresDialect } from 'kysely';
import { Pool, type PoolConfig } from 'pg';

export const CONNECTION_TIMEOUT_MS = 10 * SECOND_MS;

/** Returns the address of `databaseName` on the cluster at `clusterUrl`. */
export function getDatabaseUrl(clusterUrl: string, databaseName: string): string {
  const url = new URL(clusterUrl);
  url.pathname = databaseName;
  return url.href;
}

/**
 * An 'error' event without a listener ends the process. Nothing else is needed: a query on the lost
 * connection rejects with its own error, and the pool opens a new connection for the next one.
 */
function ignoreConnectionError(): void {}

/** Connects on the first query. `destroy()` closes the connections. */
export function openDatabase<Tables>(connectionString: string, poolConfig: PoolConfig): Kysely<Tables> {
  const pool = new Pool({
    connectionString,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    ...poolConfig,
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
}
