import {
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type Driver,
} from 'kysely';
import { decodeRows, encodeParameter } from './column-codec.ts';
import type { TableName } from './local-tables.ts';
import type { SqliteConnection } from './sqlite-connection.ts';

export type ChangeListener = (tables: TableName[]) => void;

const WRITTEN_TABLE_PATTERN =
  /(?:^|\) )\s*(?:insert (?:or \w+ )?into|replace into|update|delete from) "?(\w+)/i;

// Random ids spread a bulk write over whole indexes, which outgrow SQLite's default cache of 2 MB.
const PAGE_CACHE_KIB = 16 * 1024;

function createDriver(sqlite: SqliteConnection, onChange: ChangeListener): Driver {
  const writtenTables = new Set<TableName>();

  const connection: DatabaseConnection = {
    async executeQuery<Row>({ sql, parameters }: CompiledQuery) {
      const { rows } = await sqlite.execute(sql, parameters.map(encodeParameter));
      const writtenTable = WRITTEN_TABLE_PATTERN.exec(sql)?.[1];
      if (writtenTable !== undefined) {
        writtenTables.add(writtenTable as TableName);
      }
      decodeRows(rows);
      return { rows: rows as Row[] };
    },
    streamQuery() {
      throw new Error('The local database does not support streamQuery');
    },
  };

  return {
    async init() {
      await sqlite.execute('pragma foreign_keys = on', []);
      await sqlite.execute(`pragma cache_size = -${PAGE_CACHE_KIB}`, []);
    },
    // Kysely serializes connection use for SQLite, so no query joins another caller's transaction.
    acquireConnection: () => Promise.resolve(connection),
    async beginTransaction() {
      await sqlite.execute('begin immediate', []);
    },
    async commitTransaction() {
      await sqlite.execute('commit', []);
    },
    async rollbackTransaction() {
      writtenTables.clear();
      await sqlite.execute('rollback', []);
    },
    releaseConnection() {
      const tables = [...writtenTables];
      writtenTables.clear();
      if (tables.length > 0) {
        // A listener that throws must not prevent Kysely from releasing its connection mutex.
        void Promise.resolve(tables).then(onChange);
      }
      return Promise.resolve();
    },
    destroy: () => sqlite.close(),
  };
}

/** Creates a Kysely dialect over `sqlite` that passes the tables of each committed write to `onChange`. */
export function createSqliteDialect(sqlite: SqliteConnection, onChange: ChangeListener): Dialect {
  return {
    createDriver: () => createDriver(sqlite, onChange),
    createAdapter: () => new SqliteAdapter(),
    createQueryCompiler: () => new SqliteQueryCompiler(),
    createIntrospector: (database) => new SqliteIntrospector(database),
  };
}
