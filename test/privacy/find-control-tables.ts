import { sql } from 'kysely';

/** Returns the control tables, of every schema, that have a row whose text contains `searchText`. */
export async function findControlTables({ context: { controlDatabase } }, searchText) {
  const { rows: tables } = await sql`
    select schemaname, tablename from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')
  `.execute(controlDatabase);
  const tableNames = [];
  for (const { schemaname, tablename } of tables) {
    const { rows } = await sql`
      select 1 from ${sql.id(schemaname, tablename)} as record
      where strpos(lower(record::text), lower(${searchText})) > 0 limit 1
    `.execute(controlDatabase);
    if (rows.length > 0) {
      tableNames.push(`${schemaname}.${tablename}`);
    }
  }
  return tableNames;
}
