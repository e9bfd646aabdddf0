import { rm } from 'node:fs/promises';
import path from 'node:path';
import { escapeIdentifier, Pool } from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/postgres';
const MAX_CONCURRENT_DROPS = 20;

export const DEV_DATABASE_NAME = 'planner_dev';

export interface DevDataLocation {
  databaseUrl: string;
  databaseName: string;
}

export function getDevDatabaseUrl(): string {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

export function getDataDirectory(databaseName: string): string {
  return path.join(import.meta.dirname, '.data', databaseName);
}

/** Drops the control database and its account databases on one cluster, and removes the fakes' files. */
export async function deleteDevData({ databaseUrl, databaseName }: DevDataLocation): Promise<void> {
  if (!/^\w+$/.test(databaseName)) {
    throw new Error(
      `databaseName must contain only letters, digits and underscores, received "${databaseName}"`,
    );
  }
  const pool = new Pool({ connectionString: databaseUrl, max: MAX_CONCURRENT_DROPS });
  try {
    const { rows } = await pool.query<{ datname: string }>(
      'select datname from pg_database where datname ~ $1',
      [`^${databaseName}(_[0-9a-f]{32})?$`],
    );
    // Each DROP DATABASE waits for a checkpoint, and concurrent ones share it.
    await Promise.all(
      rows.map(({ datname }) =>
        pool.query(`drop database if exists ${escapeIdentifier(datname)} with (force)`),
      ),
    );
  } finally {
    await pool.end();
  }
  await rm(getDataDirectory(databaseName), { recursive: true, force: true });
}
