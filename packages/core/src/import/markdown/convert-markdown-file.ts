import { extractTags } from '../../notes/extract-tags.ts';
import { createImportKey, getImportedItemId } from '../create-import-key.ts';
import type { NoteDraft } from '../note-draft.ts';
import { createTaskDraft, type TaskDraft } from '../task-draft.ts';
import { detectDateOrder, parseTimestamp } from '../values/parse-timestamp.ts';
import {
  convertToDue,
  convertToInstant,
  keepUnparsedDueDate,
  readInstant,
  type DateContext,
} from '../values/resolve-timestamp.ts';
import { joinParagraphs, parseBoolean } from '../values/text.ts';
import { listAttachmentWarnings } from './list-attachment-warnings.ts';
import type { Properties } from './parse-properties.ts';
import type { MarkdownParts } from './split-front-matter.ts';
import { splitLeadingHeading } from './split-leading-heading.ts';

const TAG_KEYS = ['tags', 'tag'];
const CREATED_KEYS = ['created', 'created_at', 'date'];
const EDITED_KEYS = ['updated', 'updated_at', 'modified'];
const NOTE_KEYS = ['title', 'archived', ...TAG_KEYS];
const JOPLIN_TASK_KEYS = ['completed?', 'due'];
// Joplin writes these on most notes without the user asking for them.
const JOPLIN_METADATA_KEYS = ['source', 'author', 'latitude', 'longitude', 'altitude'];

export interface MarkdownFile extends MarkdownParts {
  /** The file name without its extension. */
  name: string;
  modifiedAt: Date | null;
}

function findScalarKey(properties: Properties, keys: string[]): string {
  return keys.find((key) => typeof properties.get(key) === 'string') ?? '';
}

function getScalar(properties: Properties, key: string): string {
  const value = properties.get(key);
  return typeof value === 'string' ? value.trim() : '';
}

function listLabels(properties: Properties): string[] {
  return TAG_KEYS.flatMap((key) => {
    const value = properties.get(key) ?? [];
    return typeof value === 'string' ? value.split(value.includes(',') ? ',' : ' ') : value;
  })
    .map((label) => label.trim().replace(/^#/, ''))
    .filter((label) => label !== 'null' && label !== '~');
}

/** Returns the keys with a value that no field of the note or its task holds. */
function listUnmappedKeys(properties: Properties, mappedKeys: string[]): string[] {
  return [...properties]
    .filter(([key, value]) => value === null || (value.length > 0 && !mappedKeys.includes(key)))
    .map(([key]) => key);
}

function convertJoplinTask(note: NoteDraft, properties: Properties, context: DateContext): TaskDraft {
  const task = createTaskDraft({
    importKey: createImportKey('markdown', [note.importKey, 'task']),
    title: note.title,
    status: parseBoolean(getScalar(properties, 'completed?')) ? 'done' : 'open',
    sourceNoteId: getImportedItemId(note.importKey),
    createdAt: note.createdAt,
    completedAt: note.editedAt,
  });
  const dueText = getScalar(properties, 'due');
  const timestamp = parseTimestamp(dueText, context.dateOrder);
  if (timestamp === null) {
    keepUnparsedDueDate(task, dueText);
    return task;
  }
  const { dueDate, dueTime } = convertToDue(timestamp, context.timeZone);
  return { ...task, dueDate, dueTime: dueTime === '00:00' ? null : dueTime };
}

/** Returns the note of a Markdown file and, for a Joplin to-do, the task that links to it. */
export function convertMarkdownFile(
  { name, properties, yaml, body, modifiedAt }: MarkdownFile,
  timeZone: string,
): { note: NoteDraft; tasks: TaskDraft[] } {
  const isTask = properties.has('completed?');
  const createdKey = findScalarKey(properties, CREATED_KEYS);
  const editedKey = findScalarKey(properties, EDITED_KEYS);
  const dateOrder = detectDateOrder([createdKey, editedKey, 'due'].map((key) => getScalar(properties, key)));
  const dateContext = { timeZone, dateOrder };
  const warnings: string[] = [];
  const createdAt = readInstant(getScalar(properties, createdKey), dateContext, warnings);
  const editedAt = readInstant(getScalar(properties, editedKey), dateContext, warnings);

  const mappedKeys = [...NOTE_KEYS, createdKey, editedKey, ...(isTask ? JOPLIN_TASK_KEYS : [])];
  const unmappedKeys = listUnmappedKeys(properties, mappedKeys);
  const keepsFrontMatter =
    warnings.length > 0 || unmappedKeys.some((key) => !JOPLIN_METADATA_KEYS.includes(key));
  if (!keepsFrontMatter && unmappedKeys.length > 0) {
    warnings.push(`Properties not imported: ${unmappedKeys.join(', ')}`);
  }

  const leadingHeading = splitLeadingHeading(body);
  const title = getScalar(properties, 'title') || leadingHeading.heading || name;
  if (title === name && name.includes('\uFFFD')) {
    warnings.push('The zip doesn’t store this file’s name as UTF-8, so the title lost some letters.');
  }
  const content = title === leadingHeading.heading ? leadingHeading.body : body;
  const note = {
    importKey: createImportKey('markdown', [name, yaml, body.trim()]),
    title,
    bodyMarkdown: joinParagraphs([content, keepsFrontMatter ? `\`\`\`yaml\n${yaml}\`\`\`` : '']),
    labels: [...listLabels(properties), ...extractTags(title)],
    bodyTags: extractTags(content),
    archived: parseBoolean(getScalar(properties, 'archived')),
    createdAt,
    editedAt: editedAt ?? convertToInstant(modifiedAt),
    warnings: [...warnings, ...listAttachmentWarnings(content)],
  };
  return { note, tasks: isTask ? [convertJoplinTask(note, properties, dateContext)] : [] };
}
