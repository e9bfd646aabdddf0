import { sql } from 'kysely';
import { hasErrorCode } from '../error-code.ts';
import { DUPLICATE_DATABASE, UNIQUE_VIOLATION } from './database-errors.ts';
import { openDatabase } from './open-database.ts';

const MAX_CONNECTIONS = 3;

/** Creates and drops the databases of one PostgreSQL cluster. Both operations are idempotent. */
export interface Cluster {
  url: string;
  createDatabase: (databaseName: string) => Promise<void>;
  dropDatabase: (databaseName: string) => Promise<void>;
  close: () => Promise<void>;
}

export function openCluster(url: string): Cluster {
  const database = openDatabase(url, { max: MAX_CONNECTIONS });
  return {
    url,
    async createDatabase(databaseName) {
      const { rows } = await sql`select 1 from pg_database where datname = ${databaseName}`.execute(database);
      if (rows.length > 0) {
        return;
      }
      try {
        // Any connection to the template blocks creation, and template0 accepts none.
        await sql`create database ${sql.id(databaseName)} template template0 encoding 'UTF8'`.execute(
          database,
        );
      } catch (error) {
        // A concurrent creation raises either code.
        if (!hasErrorCode(error, DUPLICATE_DATABASE, UNIQUE_VIOLATION)) {
          throw error;
        }
      }
    },
    async dropDatabase(databaseName) {
      await sql`drop database if exists ${sql.id(databaseName)} with (force)`.execute(database);
    },
    close: () => database.destroy(),
  };
}
