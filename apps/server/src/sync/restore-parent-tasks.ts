import type { Instant } from '@planner/core/time/time-zone';
import type { AccountDatabase } from '../database/account-tables.ts';
import { getRowKey, selectSyncRowsById } from './sync-rows.ts';
import type { SyncRow } from './sync-tables.ts';

/** Returns the purged tasks that have a step in `rows`, moved back to Trash so that the step is reachable. */
export async function restoreParentTasks(
  database: AccountDatabase,
  rows: Map<string, SyncRow>,
  now: Instant,
): Promise<SyncRow[]> {
  const taskIds = [...rows.values()]
    .filter(({ entity, fields }) => entity === 'steps' && fields.deleted === false)
    .map(({ fields }) => String(fields.taskId));
  if (taskIds.length === 0) {
    return [];
  }
  const { rows: storedTasks } = await selectSyncRowsById(taskIds).execute(database);
  return storedTasks
    .filter((task) => task.entity === 'tasks' && (rows.get(getRowKey(task)) ?? task).isPurged)
    .map((task) => ({ ...task, fields: { ...task.fields, deletedAt: now }, isPurged: false }));
}
