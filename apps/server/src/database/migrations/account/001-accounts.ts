import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  // By default, every role on the cluster can connect to a new database.
  await sql`
    do $$ begin
      execute format('revoke all on database %I from public', current_database());
    end $$
  `.execute(database);
}
