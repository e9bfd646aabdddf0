import assert from 'node:assert/strict';
import { listRows, readSyncedTables } from '../sync/create-sync-client.ts';
import { extractWords } from './create-text-model.ts';

/** Returns the words that the user can open, Trash included. */
function listReachableWords({ notes, tasks, steps }) {
  const items = [...notes, ...tasks].filter((item) => !item.deleted || item.deletedAt !== null);
  const itemIds = new Set(items.map(({ id }) => id));
  const reachableSteps = steps.filter((step) => !step.deleted && itemIds.has(step.taskId));
  return extractWords([...items, ...reachableSteps].flatMap(Object.values).join(' '));
}

function assertFieldGroupsIntact({ notes, tasks }) {
  for (const task of tasks) {
    assert.equal(task.status === 'done', task.completedAt !== null, 'status and completedAt disagree');
    assert.ok(task.dueTime === null || task.dueDate !== null, 'A task has a dueTime and no dueDate');
  }
  for (const item of [...notes, ...tasks]) {
    assert.ok(item.deleted || item.deletedAt === null, 'An item has a deletedAt and is not deleted');
  }
}

export async function assertConvergence(clients, model) {
  const tables = await readSyncedTables(clients[0]);
  for (const client of clients) {
    assert.deepEqual(await listRows(client, 'syncOps'), []);
    assert.deepEqual(await readSyncedTables(client), tables);
  }
  const lostWords = [...model.expectedWords.difference(new Set(listReachableWords(tables)))];
  assert.deepEqual({ lostWords }, { lostWords: [] });
  assertFieldGroupsIntact(tables);
}

export async function assertEditsAppliedOnce(client, model) {
  for (const note of await listRows(client, 'notes')) {
    const lines = note.bodyMarkdown.split('\n').filter((line) => extractWords(line).length > 0);
    const repeatedLines = lines.filter((line, index) => lines.indexOf(line) !== index);
    // Sorting a log moves lines, and a moved line outlives a concurrent deletion.
    const restoredLines =
      note.kind === 'dailyLog' ? [] : lines.filter((line) => model.removedLines.has(line));
    assert.deepEqual({ repeatedLines, restoredLines }, { repeatedLines: [], restoredLines: [] });
  }
}
