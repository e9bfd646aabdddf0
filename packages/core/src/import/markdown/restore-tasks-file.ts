import { type } from 'arktype';
import {
  exportedTaskSchema,
  TASKS_FILE_FORMAT,
  tasksFileSchema,
  type ExportedTask,
} from '../../export/tasks-file.ts';
import { parseRepeatRule } from '../../tasks/recurrence/parse-repeat-rule.ts';
import type { ImportCollector } from '../create-import-collector.ts';
import type { ByteReader } from '../files/byte-reader.ts';
import { readTableText } from '../files/read-text.ts';
import { assertItemCount } from '../import-limits.ts';
import { describeUnparsedValue } from '../import-warnings.ts';
import type { ImportedTask } from '../parsed-import.ts';
import { parseJson, requireValid } from '../values/parse-json.ts';

const tasksFileMarkerSchema = type({ format: type.unit(TASKS_FILE_FORMAT) });

/**
 * An export has one task per line, so the tasks can be parsed one at a time without blocking the UI.
 * In a file that was reformatted, they stay in `remainingJson`.
 */
function splitTaskLines(text: string): { taskLines: string[]; remainingJson: string } {
  const lines = text.split('\n');
  const isTaskLine = (line: string) => line.startsWith('{"id":');
  return {
    taskLines: lines.filter(isTaskLine),
    remainingJson: lines.filter((line) => !isTaskLine(line)).join('\n'),
  };
}

function restoreTask(task: ExportedTask): ImportedTask {
  const { repeatRule } = task;
  return repeatRule === null || parseRepeatRule(repeatRule) !== null
    ? { ...task, warnings: [] }
    : { ...task, repeatRule: null, warnings: [describeUnparsedValue('repeat', repeatRule)] };
}

/** Adds the lists and tasks of an export's tasks file. Returns false when `file` is another JSON file. */
export async function restoreTasksFile(file: ByteReader, collector: ImportCollector): Promise<boolean> {
  const { taskLines, remainingJson } = splitTaskLines(await readTableText(file, collector.yieldToEventLoop));
  const json = parseJson(remainingJson);
  if (!tasksFileMarkerSchema.allows(json)) {
    return false;
  }
  const { lists, tasks } = requireValid(tasksFileSchema(json));
  assertItemCount(lists.length + tasks.length + taskLines.length);
  for (const line of taskLines) {
    tasks.push(parseJson(line.endsWith(',') ? line.slice(0, -1) : line));
    await collector.yieldToEventLoop();
  }
  // An invalid file adds nothing, so every task is validated before the first is added.
  const validTasks: ExportedTask[] = [];
  for (const task of tasks) {
    validTasks.push(requireValid(exportedTaskSchema(task)));
    await collector.yieldToEventLoop();
  }
  lists.forEach((list) => collector.result.lists.push(list));
  for (const task of validTasks) {
    await collector.addTask(restoreTask(task));
  }
  return true;
}
