import type { EventLoopYielder } from '../create-event-loop-yielder.ts';
import { createImportKeySequence } from '../create-import-key.ts';
import { foldSubtasks, type TaskNode } from '../fold-subtasks.ts';
import { listAttachmentWarnings } from '../markdown/list-attachment-warnings.ts';
import { createTaskDraft, type TaskDraft } from '../task-draft.ts';
import { detectDateOrder, parseTimestamp } from '../values/parse-timestamp.ts';
import { normalizeName, type CsvRow } from '../values/read-csv-table.ts';
import { convertToDue, keepUnparsedDueDate, type DateContext } from '../values/resolve-timestamp.ts';
import { parseBoolean } from '../values/text.ts';
import { convertNotionLinks, type NotionPage } from './notion-page.ts';
import { readPageDates, removePageProperties } from './page-properties.ts';
import { getRowTitle, type TaskDatabase } from './task-database.ts';

const PARENT_COLUMNS = ['parenttask', 'parentitem'];
const CHILD_COLUMNS = ['subtasks', 'subitem', 'subitems'];
const DONE_STATUSES = ['done', 'completed', 'complete'];
/** Indexed by the priority that each name becomes. */
const PRIORITY_NAMES = ['', 'low', 'medium', 'high'];

interface ConversionContext {
  pagesByRow: Map<CsvRow, NotionPage>;
  noteTitlesById: Map<string | null, string>;
  timeZone: string;
  yieldToEventLoop: EventLoopYielder;
}

function isRowDone(row: CsvRow): boolean {
  const status = normalizeName(row.getCell('status'));
  return DONE_STATUSES.includes(status) || status === 'yes' || parseBoolean(row.getCell('done'));
}

/** Returns the cells of a row that has no page, in the form that its page would have. */
function formatProperties({ headers }: TaskDatabase, row: CsvRow): string {
  return headers
    .slice(1)
    .map((header) => ({ header, value: row.getCell(normalizeName(header)) }))
    .filter(({ value }) => value !== '')
    .map(({ header, value }) => `${header}: ${value}`)
    .join('\n');
}

/** A range is due at its end. When the end is only a time of day, the task is due at the start. */
function applyDueDate(draft: TaskDraft, text: string, { timeZone, dateOrder }: DateContext): void {
  const [start, end] = text.split('→').map((part) => parseTimestamp(part.trim(), dateOrder));
  const timestamp = end ?? start;
  if (!timestamp) {
    keepUnparsedDueDate(draft, text);
    return;
  }
  Object.assign(draft, convertToDue(timestamp, timeZone));
  if (end !== undefined) {
    draft.paragraphs.unshift(`Dates: ${text}`);
  }
}

export async function convertTaskDatabase(
  database: TaskDatabase,
  { pagesByRow, noteTitlesById, timeZone, yieldToEventLoop }: ConversionContext,
): Promise<TaskDraft[]> {
  const { rows, dueColumn } = database;
  const dateContext = { timeZone, dateOrder: detectDateOrder(rows.map((row) => row.getCell(dueColumn))) };
  const createNextImportKey = createImportKeySequence('notion');
  const nodes: TaskNode[] = [];
  for (const row of rows) {
    const page = pagesByRow.get(row);
    const title = getRowTitle(database, row);
    const body = page?.body ?? formatProperties(database, row);
    const priority = PRIORITY_NAMES.indexOf(normalizeName(row.getCell('priority')));
    const mappedColumns = [
      dueColumn,
      ...PARENT_COLUMNS,
      ...CHILD_COLUMNS,
      ...(priority > 0 ? ['priority'] : []),
    ];
    const notes = convertNotionLinks(removePageProperties(body, mappedColumns), noteTitlesById);
    const { createdAt, completedAt } = readPageDates(body, dateContext);
    const draft = createTaskDraft({
      importKey: page?.importKey ?? createNextImportKey([database.id, title]),
      title,
      listName: database.name,
      priority: Math.max(priority, 0),
      status: isRowDone(row) ? 'done' : 'open',
      paragraphs: [notes],
      createdAt,
      completedAt: completedAt ?? createdAt ?? page?.exportedAt ?? null,
      warnings: listAttachmentWarnings(notes),
    });
    applyDueDate(draft, row.getCell(dueColumn), dateContext);
    // The path of the parent's page ends with its id, after the ids of the directories.
    const parentId = /([0-9a-f]{32})(?:\.md|[?)]|$)/.exec(PARENT_COLUMNS.map(row.getCell).join(''))?.[1];
    nodes.push({ sourceId: page?.id ?? null, parentId: parentId ?? null, draft });
    await yieldToEventLoop();
  }
  return foldSubtasks(nodes);
}
