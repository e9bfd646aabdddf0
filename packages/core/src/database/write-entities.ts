import type { CoreContext } from '../core-context.ts';
import { assertCanEdit } from '../subscriptions/read-only.ts';
import type { Entity, EntityFields, EntityName } from '../sync/entities.ts';
import { queueSyncOps, type EntityChange } from '../sync/queue-sync-ops.ts';
import { validateFields } from '../sync/validate-fields.ts';
import { readEntityRows, storeEntityRows } from './entity-rows.ts';
import { runTransaction } from './run-transaction.ts';

export type NewEntity<Name extends EntityName> = EntityFields<Name> & { id: string };

export interface EntityUpdate<Name extends EntityName> {
  id: string;
  fields: Partial<EntityFields<Name>>;
}

/**
 * Every change that the user makes to a synced entity is committed here: row, indexes and SyncOp.
 * A read-only account can change only its settings.
 */
async function applyChanges<Name extends EntityName>(
  transaction: CoreContext,
  entity: Name,
  changes: EntityChange<Name>[],
): Promise<void> {
  if (entity !== 'settings' && changes.length > 0) {
    await assertCanEdit(transaction);
  }
  const rows = changes.map((change) => change.row);
  await storeEntityRows(transaction, entity, rows);
  await queueSyncOps(transaction, entity, changes);
}

function isSameValue(left: unknown, right: unknown): boolean {
  return Array.isArray(left) ? JSON.stringify(left) === JSON.stringify(right) : left === right;
}

function createUpdateChange<Name extends EntityName>(
  entity: Name,
  previousRow: Entity<Name>,
  requestedFields: Partial<EntityFields<Name>>,
  now: Date,
): EntityChange<Name> {
  const previousValues: Record<string, unknown> = previousRow;
  const changedEntries = Object.entries(requestedFields).filter(
    ([name, value]) => value !== undefined && !isSameValue(value, previousValues[name]),
  );
  const fields = validateFields(entity, Object.fromEntries(changedEntries));
  // An edit is newer than the version it edits, even when this device's clock is behind.
  const updatedAt = new Date(Math.max(now.getTime(), Date.parse(previousRow.updatedAt) + 1)).toISOString();
  return { previousRow, fields, row: { ...previousRow, ...fields, updatedAt } };
}

/** Creates `entities` and queues their SyncOps in one transaction. Throws when an id already exists. */
export function insertEntities<Name extends EntityName>(
  context: CoreContext,
  entity: Name,
  entities: NewEntity<Name>[],
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const ids = entities.map(({ id }) => id);
    const [existingRow] = await readEntityRows(transaction, entity, ids);
    if (existingRow !== undefined) {
      throw new Error(`${entity} already has a row with id ${existingRow.id}`);
    }
    const updatedAt = context.clock.getNow().toISOString();
    const changes = entities.map((newEntity) => {
      const { id, ...requestedFields } = newEntity;
      const fields = validateFields(entity, requestedFields);
      return { previousRow: null, fields, row: { ...newEntity, ...fields, id, updatedAt } };
    });
    await applyChanges(transaction, entity, changes);
  });
}

/**
 * Applies `updates` and queues their SyncOps in one transaction. Fields that already have the requested
 * value are left out, so they never overwrite another device's edit. Throws when an id does not exist.
 */
export function updateEntities<Name extends EntityName>(
  context: CoreContext,
  entity: Name,
  updates: EntityUpdate<Name>[],
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const ids = updates.map(({ id }) => id);
    const rows = await readEntityRows(transaction, entity, ids);
    const rowsById = new Map(rows.map((row) => [row.id, row]));
    const now = context.clock.getNow();
    const changes = updates.map(({ id, fields }) => {
      const previousRow = rowsById.get(id);
      if (previousRow === undefined) {
        throw new Error(`${entity} has no row with id ${id}`);
      }
      return createUpdateChange(entity, previousRow, fields, now);
    });
    const effectiveChanges = changes.filter(({ fields }) => Object.keys(fields).length > 0);
    await applyChanges(transaction, entity, effectiveChanges);
  });
}

export function updateEntity<Name extends EntityName>(
  context: CoreContext,
  entity: Name,
  id: string,
  fields: Partial<EntityFields<Name>>,
): Promise<void> {
  return updateEntities(context, entity, [{ id, fields }]);
}
