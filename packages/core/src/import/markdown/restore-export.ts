import { type } from 'arktype';
import { NOTE_ID_KEY } from '../../export/format-note-file.ts';
import { TASKS_FILE_FORMAT, tasksFileSchema } from '../../export/tasks-file.ts';
import { noteFieldsSchema } from '../../notes/note.ts';
import { parseRepeatRule } from '../../tasks/recurrence/parse-repeat-rule.ts';
import type { ImportCollector } from '../create-import-collector.ts';
import { assertItemCount } from '../import-limits.ts';
import { describeUnparsedValue } from '../import-warnings.ts';
import type { ImportedNote } from '../parsed-import.ts';
import { parseJson, requireValid } from '../values/parse-json.ts';
import { parseBoolean } from '../values/text.ts';
import type { MarkdownParts } from './split-front-matter.ts';

const exportedNoteSchema = noteFieldsSchema.omit('deleted', 'deletedAt').merge({ id: 'string.uuid' });
const tasksFileMarkerSchema = type({ format: type.unit(TASKS_FILE_FORMAT) });

export function isExportedNote({ properties }: MarkdownParts): boolean {
  return properties.has(NOTE_ID_KEY.toLowerCase());
}

/** The inverse of formatNoteFile. The note keeps its id, which its links and the duplicate match rely on. */
export function restoreNote({ properties, body }: MarkdownParts): ImportedNote {
  const getValue = (key: string) => properties.get(key.toLowerCase()) ?? null;
  const fields = exportedNoteSchema({
    id: getValue(NOTE_ID_KEY),
    title: getValue('title'),
    bodyMarkdown: body,
    tags: getValue('tags') || [],
    kind: getValue('kind') ?? 'plain',
    eventKey: getValue('eventKey'),
    eventTitle: getValue('eventTitle'),
    eventStart: getValue('eventStart'),
    logDate: getValue('logDate'),
    archived: parseBoolean(String(getValue('archived'))),
    importKey: getValue('importKey'),
    createdAt: getValue('created'),
    editedAt: getValue('updated'),
  });
  return { ...requireValid(fields), bodyTags: [], warnings: [] };
}

/** Adds the lists and tasks of an export's tasks file. Returns false when `text` is another JSON file. */
export async function restoreTasksFile(text: string, collector: ImportCollector): Promise<boolean> {
  const json = parseJson(text);
  if (!tasksFileMarkerSchema.allows(json)) {
    return false;
  }
  const { lists, tasks } = requireValid(tasksFileSchema(json));
  assertItemCount(lists.length + tasks.length);
  lists.forEach((list) => collector.result.lists.push(list));
  for (const task of tasks) {
    const { repeatRule } = task;
    await collector.addTask(
      repeatRule === null || parseRepeatRule(repeatRule) !== null
        ? { ...task, warnings: [] }
        : { ...task, repeatRule: null, warnings: [describeUnparsedValue('repeat', repeatRule)] },
    );
  }
  return true;
}
