import {
  createCachingConnection,
  type PreparedStatement,
} from '@planner/core/database/create-caching-connection';
import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { DatabaseStorage } from './database-storage';

const BUSY_TIMEOUT_MS = 5000;

async function prepareStatement(database: SQLiteDatabase, sql: string): Promise<PreparedStatement> {
  const statement = await database.prepareAsync(sql);
  return {
    async execute(parameters) {
      const cursor = await statement.executeAsync<Record<string, unknown>>(parameters);
      return { rows: await cursor.getAllAsync() };
    },
    finalize: () => statement.finalizeAsync(),
  };
}

export function createDatabaseStorage(): DatabaseStorage {
  return {
    async openDatabase(fileName) {
      const database = await openDatabaseAsync(fileName, {
        // A background task must not share the screens' connection, or it would join their transactions.
        useNewConnection: true,
        // FTS5 finalizes its own statements on close; finalizing them first frees them twice.
        finalizeUnusedStatementsBeforeClosing: false,
      });
      await database.execAsync(`pragma busy_timeout = ${BUSY_TIMEOUT_MS}; pragma journal_mode = wal`);
      return createCachingConnection({
        prepare: (sql) => prepareStatement(database, sql),
        close: () => database.closeAsync(),
      });
    },
    async deleteDatabase(fileName) {
      // deleteDatabaseAsync throws for a missing file, which opening creates.
      const database = await openDatabaseAsync(fileName, { useNewConnection: true });
      await database.closeAsync();
      await deleteDatabaseAsync(fileName);
    },
  };
}
