import { sql } from 'kysely';

const SYNC_TABLES = ['syncRows', 'processedOps', 'syncCheckpoints'];

/** Copies the account's sync tables. Returns the function that restores them. */
export async function saveAccountBackup(server, { accountId }) {
  const runQuery = (query) =>
    server.context.accountDatabases.withDatabase(accountId, (database) => query.execute(database));
  const rowsByTable = new Map();
  for (const name of SYNC_TABLES) {
    const { rows } = await runQuery(sql`select * from ${sql.table(name)}`);
    rowsByTable.set(sql.table(name), JSON.stringify(rows));
  }
  return async function restoreBackup() {
    for (const [table, rows] of rowsByTable) {
      await runQuery(sql`delete from ${table}`);
      await runQuery(
        sql`insert into ${table} select * from json_populate_recordset(null::${table}, ${rows})`,
      );
    }
  };
}
