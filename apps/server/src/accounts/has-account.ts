import type { ControlDatabase } from '../database/control-tables.ts';

export async function hasAccount(database: ControlDatabase, accountId: string): Promise<boolean> {
  const row = await database
    .selectFrom('accounts')
    .select('id')
    .where('id', '=', accountId)
    .executeTakeFirst();
  return row !== undefined;
}
