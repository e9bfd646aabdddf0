import { buildTask } from '@planner/core/tasks/create-task';
import { systemClock } from '@planner/core/time/clock';
import { randomUUID } from 'node:crypto';

/** Returns the op that a device queues for a new task. */
export function createTaskOp({ notes = 'Confirm the price.' } = {}) {
  const { id, ...fields } = buildTask(
    { clock: systemClock, createId: randomUUID },
    { title: 'Call the supplier about the order', notes, dueDate: '2027-03-08' },
  );
  return {
    id: randomUUID(),
    entity: 'tasks',
    entityId: id,
    op: 'upsert',
    payload: { fields, snapshot: 'create' },
    createdAt: fields.createdAt,
  };
}
