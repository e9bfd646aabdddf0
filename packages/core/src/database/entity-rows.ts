import { splitIntoBatches } from '../collections/split-into-batches.ts';
import type { CoreContext } from '../core-context.ts';
import { indexEntities } from '../search/index-entities.ts';
import { listEntityColumns, type Entity, type EntityName } from '../sync/entities.ts';
import { executeSql, formatPlaceholders } from './execute-sql.ts';

// Preparing a statement takes as long as running it, so a bulk write repeats a small one.
const ROWS_PER_STATEMENT = 100;

/** Returns the rows with the given ids, deleted ones included, in no particular order. */
export async function readEntityRows<Name extends EntityName>(
  context: CoreContext,
  entity: Name,
  ids: string[],
): Promise<Entity<Name>[]> {
  if (ids.length === 0) {
    return [];
  }
  const sql = `select * from ${entity} where id in (select value from json_each(?))`;
  return executeSql(context, sql, [JSON.stringify(ids)]);
}

async function upsertRows<Name extends EntityName>(
  transaction: CoreContext,
  entity: Name,
  rows: Entity<Name>[],
): Promise<void> {
  const columns = listEntityColumns(entity);
  const columnNames = columns.map((column) => `"${column}"`);
  const assignments = columnNames
    .filter((name) => name !== '"id"')
    .map((name) => `${name} = excluded.${name}`);
  const parameters: unknown[] = [];
  for (const row of rows) {
    for (const column of columns) {
      parameters.push(row[column]);
    }
  }
  await executeSql(
    transaction,
    `insert into ${entity} (${columnNames.join()}) values ${formatPlaceholders(rows.length, columns.length)}
     on conflict (id) do update set ${assignments.join()}`,
    parameters,
  );
}

/**
 * Inserts or replaces whole rows and updates the indexes derived from them. It queues no SyncOp:
 * a change made by the user goes through write-entities.ts.
 */
export async function storeEntityRows<Name extends EntityName>(
  transaction: CoreContext,
  entity: Name,
  rows: Entity<Name>[],
): Promise<void> {
  for (const batch of splitIntoBatches(rows, ROWS_PER_STATEMENT)) {
    await upsertRows(transaction, entity, batch);
  }
  await indexEntities(transaction, entity, rows);
}
