import { splitIntoBatches } from '../collections/split-into-batches.ts';
import type { CoreContext } from '../core-context.ts';
import type { Entity, EntityFields, EntityName } from './entities.ts';

const OPS_PER_STATEMENT = 500;

export interface EntityChange<Name extends EntityName> {
  /** Null when the change creates the row. */
  previousRow: Entity<Name> | null;
  row: Entity<Name>;
  /** The fields that differ from `previousRow`. */
  fields: Partial<EntityFields<Name>>;
}

/** Returns the previous value of the line-merged field when the change edits that field. */
function getBaseText({ previousRow, fields }: EntityChange<EntityName>): string | undefined {
  if ('bodyMarkdown' in fields) {
    return previousRow !== null && 'bodyMarkdown' in previousRow ? previousRow.bodyMarkdown : '';
  }
  if ('notes' in fields) {
    return previousRow !== null && 'notes' in previousRow ? previousRow.notes : '';
  }
  return undefined;
}

export async function queueSyncOps(
  { database, createId }: CoreContext,
  entity: EntityName,
  changes: EntityChange<EntityName>[],
): Promise<void> {
  const syncOps = changes.map((change) => ({
    id: createId(),
    entity,
    entityId: change.row.id,
    op: change.fields.deleted === true ? ('delete' as const) : ('upsert' as const),
    payload: { fields: change.fields, baseText: getBaseText(change) },
    createdAt: change.row.updatedAt,
  }));
  for (const batch of splitIntoBatches(syncOps, OPS_PER_STATEMENT)) {
    await database.insertInto('syncOps').values(batch).execute();
  }
}
