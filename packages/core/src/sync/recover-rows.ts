import { sql } from 'kysely';
import { splitIntoBatches } from '../collections/split-into-batches.ts';
import type { CoreContext } from '../core-context.ts';
import { readEntityRows } from '../database/entity-rows.ts';
import { matchValues } from '../database/match-values.ts';
import { runTransaction } from '../database/run-transaction.ts';
import { ENTITY_NAMES, type EntityName } from './entities.ts';
import { insertSyncOps } from './queue-sync-ops.ts';
import type { SyncOp } from './sync-op.ts';
import { getSyncState } from './sync-state.ts';

const ROWS_PER_READ = 100;

async function queueSnapshots(transaction: CoreContext, entity: EntityName, ids: string[]): Promise<void> {
  for (const batch of splitIntoBatches([...new Set(ids)], ROWS_PER_READ)) {
    const rows = await readEntityRows(transaction, entity, batch);
    const ops = rows.map(({ id, updatedAt, ...fields }): SyncOp => ({
      id: transaction.createId(),
      entity,
      entityId: id,
      op: 'upsert',
      payload: { fields, snapshot: 'recover' },
      createdAt: updatedAt,
    }));
    await insertSyncOps(transaction, ops);
  }
}

/** Queues this device's whole version of each row that `ops` name, and of each such task's steps. */
export async function recoverRows(transaction: CoreContext, ops: Pick<SyncOp, 'entityId'>[]): Promise<void> {
  const ids = ops.map(({ entityId }) => entityId);
  const steps = await transaction.database
    .selectFrom('steps')
    .select('id')
    .where(matchValues('taskId', ids))
    .execute();
  for (const entity of ENTITY_NAMES) {
    await queueSnapshots(transaction, entity, [...ids, ...steps.map(({ id }) => id)]);
  }
}

/** Queues every row and restarts the pull, after the server has lost the commit `checkpointId`. */
export function recoverAllRows(context: CoreContext, checkpointId: string): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const state = await getSyncState(transaction);
    if (state.checkpointId !== checkpointId) {
      // Another tab has already recovered.
      return;
    }
    for (const entity of ENTITY_NAMES) {
      // The queue already holds everything about a row whose snapshot is in it.
      const { rows } = await sql<{ id: string }>`
        select id from ${sql.table(entity)}
        except select entityId from syncOps where payload ->> 'snapshot' is not null
      `.execute(transaction.database);
      await queueSnapshots(
        transaction,
        entity,
        rows.map(({ id }) => id),
      );
    }
    await transaction.database
      .updateTable('syncState')
      .set({ cursor: 0, checkpointId: null, checkpointSequence: 0, revision: state.revision + 1 })
      .execute();
  });
}
