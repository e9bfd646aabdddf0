import {
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  ValueNode,
  type CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  type LimitNode,
} from 'kysely';
import { decodeRows, encodeParameter } from './column-codec.ts';
import type { TableName } from './local-tables.ts';
import type { SqliteConnection } from './sqlite-connection.ts';

export type ChangeListener = (tables: TableName[]) => void;

const WRITTEN_TABLE_PATTERN =
  /(?:^|\) )\s*(?:insert (?:or \w+ )?into|replace into|update|delete from) "?(\w+)/i;

// Random ids spread a bulk write over whole indexes, which outgrow SQLite's default cache of 2 MB.
const PAGE_CACHE_KIB = 16 * 1024;
// For the same reason, the default of 1,000 would cause a checkpoint for nearly every page of a large pull.
const CHECKPOINT_PAGE_COUNT = 4000;

/** SQLite prepares a statement again for each run when its limit is a parameter. */
class LiteralLimitCompiler extends SqliteQueryCompiler {
  protected override visitLimit(node: LimitNode): void {
    const limit = ValueNode.is(node.limit) ? ValueNode.createImmediate(node.limit.value) : node.limit;
    super.visitLimit({ ...node, limit });
  }
}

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
      await sqlite.execute(`pragma wal_autocheckpoint = ${CHECKPOINT_PAGE_COUNT}`, []);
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
    createQueryCompiler: () => new LiteralLimitCompiler(),
    createIntrospector: (database) => new SqliteIntrospector(database),
  };
}
