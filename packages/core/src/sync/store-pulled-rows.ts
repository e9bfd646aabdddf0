import { sql } from 'kysely';
import type { PulledRow } from '../api/sync-endpoints.ts';
import type { CoreContext } from '../core-context.ts';
import { readEntityRows, storeEntityRows } from '../database/entity-rows.ts';
import { ENTITY_NAMES, listEntityColumns, type Entity, type EntityName } from './entities.ts';

const NULL_ROWS = new Map(
  ENTITY_NAMES.map((entity) => [
    entity,
    Object.fromEntries(listEntityColumns(entity).map((name) => [name, null])),
  ]),
);

/** Returns, by row id, the names of the fields that queued ops have edited. */
async function getQueuedFieldNames({ database }: CoreContext, ids: string[]): Promise<Map<string, string[]>> {
  const { rows } = await sql<{ entityId: string; fieldNames: string }>`
    select entityId, group_concat(distinct field.key) as fieldNames
    from json_each(${JSON.stringify(ids)}) as ids
    cross join syncOps on entityId = ids.value
    cross join json_each(payload, '$.fields') as field
    group by entityId
  `.execute(database);
  return new Map(rows.map(({ entityId, fieldNames }) => [entityId, fieldNames.split(',')]));
}

function toEntity({ entity, id, updatedAt, fields }: PulledRow): Entity<EntityName> {
  return { ...NULL_ROWS.get(entity), ...fields, id, updatedAt } as Entity<EntityName>;
}

function keepQueuedEdits(
  pulledRow: PulledRow,
  localRow: Entity<EntityName>,
  fieldNames: string[],
): Entity<EntityName> {
  if (pulledRow.isPurged) {
    // The server will ask for the whole row when the queued edit arrives.
    return localRow;
  }
  const editedEntries = Object.entries(localRow).filter(([name]) => fieldNames.includes(name));
  const updatedAt = localRow.updatedAt > pulledRow.updatedAt ? localRow.updatedAt : pulledRow.updatedAt;
  return { ...toEntity(pulledRow), ...Object.fromEntries(editedEntries), updatedAt };
}

async function storeRowsOfEntity(
  transaction: CoreContext,
  entity: EntityName,
  pulledRows: PulledRow[],
): Promise<void> {
  const queuedFieldNames = await getQueuedFieldNames(
    transaction,
    pulledRows.map(({ id }) => id),
  );
  const editedRows = await readEntityRows(transaction, entity, [...queuedFieldNames.keys()]);
  const editedRowsById = new Map(editedRows.map((row) => [row.id, row]));
  const rows = pulledRows.map((pulledRow) => {
    const localRow = editedRowsById.get(pulledRow.id);
    const fieldNames = queuedFieldNames.get(pulledRow.id);
    return localRow && fieldNames ? keepQueuedEdits(pulledRow, localRow, fieldNames) : toEntity(pulledRow);
  });
  await storeEntityRows(transaction, entity, rows);
}

/** Stores the server's rows. A field with a queued edit keeps its local value until that edit is pushed. */
export async function storePulledRows(transaction: CoreContext, pulledRows: PulledRow[]): Promise<void> {
  for (const entity of ENTITY_NAMES) {
    const rows = pulledRows.filter((row) => row.entity === entity);
    if (rows.length > 0) {
      await storeRowsOfEntity(transaction, entity, rows);
    }
  }
  const purgedIds = pulledRows.filter((row) => row.isPurged).map(({ id }) => id);
  if (purgedIds.length > 0) {
    await transaction.database.deleteFrom('noteVersions').where('noteId', 'in', purgedIds).execute();
  }
}
