import { SECOND_MS } from '@planner/core/time/durations';
import { type } from 'arktype';
import { positiveIntegerSchema } from '../config/config-schemas.ts';

// An account database's name appends 33 characters, and PostgreSQL truncates names to 63.
const databaseNameSchema = type(/^[a-z][a-z0-9_]{0,29}$/).describe(
  'at most 30 lowercase letters, digits or underscores',
);

export const databaseConfigSchema = type({
  DATABASE_URL: 'string.url',
  DATABASE_NAME: databaseNameSchema.default('planner'),
  'ACCOUNT_CLUSTER_URLS?': type('string.json.parse').to({ '[string]': 'string.url' }),
  MAX_ACCOUNT_CONNECTIONS: positiveIntegerSchema.default('50'),
});

export interface PostgresOptions {
  /** An existing database on the cluster that holds the control database. */
  url: string;
  /** The control database's name, and the prefix of each account database's name. */
  databaseName: string;
  /** For each `clusterId`, an existing database on that cluster. */
  clusterUrls: Record<string, string>;
  /** The cap on this process's connections to account databases. */
  maxAccountConnections: number;
  acquireTimeoutMs: number;
  idleTimeoutMs: number;
}

export interface DatabaseDependencies {
  postgres: PostgresOptions;
}

export function createDatabaseDependencies(config: typeof databaseConfigSchema.infer): DatabaseDependencies {
  return {
    postgres: {
      url: config.DATABASE_URL,
      databaseName: config.DATABASE_NAME,
      clusterUrls: { primary: config.DATABASE_URL, ...config.ACCOUNT_CLUSTER_URLS },
      maxAccountConnections: config.MAX_ACCOUNT_CONNECTIONS,
      // Long enough to queue the devices that reconnect after a restart, and below the app's request timeout.
      acquireTimeoutMs: 20 * SECOND_MS,
      idleTimeoutMs: 60 * SECOND_MS,
    },
  };
}
