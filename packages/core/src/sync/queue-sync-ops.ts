import { splitIntoBatches } from '../collections/split-into-batches.ts';
import type { CoreContext } from '../core-context.ts';
import { executeSql, formatPlaceholders } from '../database/execute-sql.ts';
import { getCachedSubscription } from '../subscriptions/cached-subscription.ts';
import { completeFieldGroups } from './complete-field-groups.ts';
import { getText, type Entity, type EntityFields, type EntityName } from './entities.ts';
import type { QueuedOp, SyncOp } from './sync-op.ts';

const OPS_PER_STATEMENT = 500;

export interface EntityChange<Name extends EntityName> {
  /** Null when the change creates the row. */
  previousRow: Entity<Name> | null;
  row: Entity<Name>;
  /** The fields that differ from `previousRow`. */
  fields: Partial<EntityFields<Name>>;
}

function createPayload(
  entity: EntityName,
  { previousRow, row, fields }: EntityChange<EntityName>,
): SyncOp['payload'] {
  if (previousRow === null) {
    return { fields, snapshot: 'create' };
  }
  return {
    fields: completeFieldGroups(fields, row),
    baseText: getText(entity, fields) === undefined ? undefined : getText(entity, previousRow),
  };
}

/** Removes the row's last op when it is unsent and `op` overwrites all of it. Returns the op to queue. */
async function coalesceWithLastOp(transaction: CoreContext, op: SyncOp): Promise<SyncOp> {
  const [lastOp] = await executeSql<QueuedOp>(
    transaction,
    `select * from syncOps where entityId = ? and entity = ? and sequence > (select sentSequence from syncState)
     order by sequence desc limit 1`,
    [op.entityId, op.entity],
  );
  if (lastOp === undefined) {
    return op;
  }
  const { fields, baseText = op.payload.baseText, snapshot } = lastOp.payload;
  if (snapshot !== undefined || !Object.keys(fields).every((name) => name in op.payload.fields)) {
    return op;
  }
  // An edit made before the expiry must still upload if the subscription turns out to have ended.
  const expiresAt = (await getCachedSubscription(transaction))?.expiresAt ?? null;
  if (expiresAt !== null && lastOp.createdAt < expiresAt && expiresAt <= op.createdAt) {
    return op;
  }
  await transaction.database.deleteFrom('syncOps').where('sequence', '=', lastOp.sequence).execute();
  return { ...op, payload: { fields: op.payload.fields, baseText } };
}

export async function insertSyncOps(transaction: CoreContext, ops: SyncOp[]): Promise<void> {
  for (const batch of splitIntoBatches(ops, OPS_PER_STATEMENT)) {
    await executeSql(
      transaction,
      `insert into syncOps (id, entity, entityId, op, payload, createdAt) values ${formatPlaceholders(batch.length, 6)}`,
      batch.flatMap((op) => [op.id, op.entity, op.entityId, op.op, op.payload, op.createdAt]),
    );
  }
}

export async function queueSyncOps(
  transaction: CoreContext,
  entity: EntityName,
  changes: EntityChange<EntityName>[],
): Promise<void> {
  const ops = changes.map((change): SyncOp => ({
    id: transaction.createId(),
    entity,
    entityId: change.row.id,
    op: change.fields.deleted === true ? 'delete' : 'upsert',
    payload: createPayload(entity, change),
    createdAt: change.row.updatedAt,
  }));
  // Typing changes one row at a time, so bulk writes skip the lookup.
  const singleOp = ops.length === 1 ? ops[0] : undefined;
  await insertSyncOps(transaction, singleOp ? [await coalesceWithLastOp(transaction, singleOp)] : ops);
}
