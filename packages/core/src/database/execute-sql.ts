import { CompiledQuery } from 'kysely';
import type { CoreContext } from '../core-context.ts';

/**
 * Runs `sql`, which has one `?` for each of `parameters`. It is for the statements of every write and sync,
 * which the query builder takes longer to compile than SQLite takes to run.
 */
export async function executeSql<Row>(
  { database }: CoreContext,
  sql: string,
  parameters: unknown[] = [],
): Promise<Row[]> {
  return (await database.executeQuery<Row>(CompiledQuery.raw(sql, parameters))).rows;
}

/** Returns the placeholders of a `values` clause. */
export function formatPlaceholders(rowCount: number, columnCount: number): string {
  return Array<string>(rowCount)
    .fill(`(${Array<string>(columnCount).fill('?').join()})`)
    .join();
}
