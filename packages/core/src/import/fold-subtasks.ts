import { describeRepeatRule } from '../tasks/recurrence/describe-repeat-rule.ts';
import { collapseWhitespace } from '../text/collapse-whitespace.ts';
import type { TaskDraft } from './task-draft.ts';

export interface TaskNode {
  /** The id by which the source's other rows refer to this one. */
  sourceId: string | null;
  parentId: string | null;
  draft: TaskDraft;
}

/** A Step has only a title and a done flag, so the rest of `subtask` goes to the notes of `task`. */
function addSubtask(task: TaskDraft, subtask: TaskDraft): void {
  task.steps.push({ title: subtask.title, done: subtask.status === 'done' });
  subtask.steps.forEach((step) => task.steps.push(step));
  subtask.warnings.forEach((warning) => task.warnings.push(warning));
  const details = [
    subtask.dueDate === null ? '' : `Due: ${subtask.dueDate} ${subtask.dueTime ?? ''}`,
    subtask.repeatRule === null ? '' : `Repeat: ${describeRepeatRule(subtask.repeatRule)}`,
    ...subtask.paragraphs,
  ]
    .map((detail) => detail.trim())
    .filter((detail) => detail !== '');
  if (details.length > 0) {
    task.paragraphs.push([`${collapseWhitespace(subtask.title)}:`, ...details].join('\n'));
  }
}

/**
 * Turns subtasks of any depth into steps of their top-level task, and returns the top-level tasks.
 * A node whose parent is missing, and the first node of a cycle, stay at the top level.
 */
export function foldSubtasks(nodes: TaskNode[]): TaskDraft[] {
  const nodesById = new Map(nodes.map((node) => [node.sourceId, node]));
  const childrenByParent = new Map<TaskNode, TaskNode[]>(nodes.map((node) => [node, []]));
  const roots: TaskNode[] = [];
  for (const node of nodes) {
    const parent = node.parentId === null ? undefined : nodesById.get(node.parentId);
    (parent === undefined ? roots : childrenByParent.get(parent))?.push(node);
  }

  const visitedNodes = new Set<TaskNode>();
  const tasks: TaskDraft[] = [];
  // No root reaches a cycle, so every node is tried as a root after the real ones.
  for (const root of [...roots, ...nodes]) {
    const stack = [root];
    for (let node = stack.pop(); node !== undefined; node = stack.pop()) {
      if (visitedNodes.has(node)) {
        continue;
      }
      visitedNodes.add(node);
      if (node === root) {
        tasks.push(root.draft);
      } else {
        addSubtask(root.draft, node.draft);
      }
      for (const child of childrenByParent.get(node)?.reverse() ?? []) {
        stack.push(child);
      }
    }
  }
  return tasks;
}
