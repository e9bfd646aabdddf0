import { UserError } from '../../user-error.ts';
import type { ImportCollector } from '../create-import-collector.ts';
import { createImportKeySequence } from '../create-import-key.ts';
import { foldSubtasks, type TaskNode } from '../fold-subtasks.ts';
import type { Importer } from '../importer.ts';
import { listAttachmentWarnings } from '../markdown/list-attachment-warnings.ts';
import type { NoteDraft } from '../note-draft.ts';
import { createTaskDraft, keepUnparsedValue, type TaskDraft } from '../task-draft.ts';
import { detectDateOrder } from '../values/parse-timestamp.ts';
import { readCsvTable, type CsvRow } from '../values/read-csv-table.ts';
import { readInstant } from '../values/resolve-timestamp.ts';
import { parseNumber } from '../values/text.ts';
import { applyTickTickSchedule, type TickTickContext } from './apply-ticktick-schedule.ts';

const DATE_COLUMNS = ['startdate', 'duedate', 'createdtime', 'completedtime'];
/** TickTick's priority values, indexed by the priority that each becomes. */
const PRIORITY_VALUES = [0, 1, 3, 5];
const OPEN_STATUS = 0;
const DONE_STATUSES = [1, 2];
const ABANDONED_STATUS = -1;
const CHECKLIST_LINE_PATTERN = /^([▫▪])\uFE0F?(.*)\n?/gm;

type CommonFields = Pick<TaskDraft, 'importKey' | 'title' | 'createdAt' | 'warnings'>;

function isHeader(columns: string[]): boolean {
  return columns.includes('listname') && columns.includes('title');
}

function convertNoteRow(row: CsvRow, fields: CommonFields): NoteDraft {
  const labels = row.getCell('tags').split(',');
  return { ...fields, bodyMarkdown: row.getCell('content'), labels, editedAt: null };
}

function convertTaskRow(row: CsvRow, fields: CommonFields, context: TickTickContext): TaskDraft {
  const content = row.getCell('content');
  const tags = row.getCell('tags');
  const status = parseNumber(row.getCell('status'));
  const isDone = DONE_STATUSES.includes(status);
  const priority = PRIORITY_VALUES.indexOf(parseNumber(row.getCell('priority')));
  const draft = createTaskDraft({
    ...fields,
    listName: row.getCell('listname'),
    priority: Math.max(priority, 0),
    status: isDone ? 'done' : 'open',
    completedAt: isDone ? readInstant(row.getCell('completedtime'), context, fields.warnings) : null,
    paragraphs: [content.replace(CHECKLIST_LINE_PATTERN, ''), tags === '' ? '' : `Tags: ${tags}`],
    steps: Array.from(content.matchAll(CHECKLIST_LINE_PATTERN), ([, marker, title = '']) => ({
      title,
      done: marker === '▪',
    })),
  });
  if (priority < 0) {
    keepUnparsedValue(draft, 'priority', row.getCell('priority'));
  }
  if (!isDone && status !== OPEN_STATUS) {
    keepUnparsedValue(draft, 'status', row.getCell('status'));
  }
  applyTickTickSchedule(draft, row, context);
  return draft;
}

async function addRows(rows: CsvRow[], collector: ImportCollector): Promise<void> {
  const dateOrder = detectDateOrder(rows.flatMap((row) => DATE_COLUMNS.map(row.getCell)));
  const context = { now: collector.now, timeZone: collector.timeZone, dateOrder };
  // taskId is a sequence number of one export, and completed repeats share their title and creation time.
  const createNextImportKey = createImportKeySequence('ticktick');
  const nodes: TaskNode[] = [];
  for (const row of rows) {
    const title = row.getCell('title');
    const createdText = row.getCell('createdtime');
    const warnings = listAttachmentWarnings(row.getCell('content'));
    const createdAt = readInstant(createdText, { timeZone: 'UTC', dateOrder }, warnings);
    const fields = {
      importKey: createNextImportKey([createdAt ?? createdText, title]),
      title,
      createdAt,
      warnings,
    };
    if (row.getCell('listname') === '' && (title === '' || createdText === '')) {
      collector.result.skipped.push({ title, reason: `Row ${row.rowNumber} isn’t a task or a note` });
    } else if (parseNumber(row.getCell('status')) === ABANDONED_STATUS) {
      collector.result.skipped.push({ title, reason: 'Marked “Won’t do” in TickTick' });
    } else if (row.getCell('kind').toUpperCase() === 'NOTE') {
      await collector.addNoteDraft(convertNoteRow(row, fields));
    } else {
      const draft = convertTaskRow(row, fields, context);
      nodes.push({
        sourceId: row.getCell('taskid') || null,
        parentId: row.getCell('parentid') || null,
        draft,
      });
    }
    await collector.yieldToEventLoop();
  }
  await collector.addTaskDrafts(foldSubtasks(nodes));
}

export function createTickTickImporter(collector: ImportCollector): Importer {
  return {
    pathPattern: /\.(csv|tsv)$/i,
    noFilesMessage: 'No TickTick backup was found. Choose the backup’s .csv file.',
    async readFile(file) {
      const table = await readCsvTable(file, isHeader, collector);
      if (table === null) {
        throw new UserError('This isn’t a TickTick backup: it has no “List Name” and “Title” columns.');
      }
      await addRows(table.rows, collector);
      return true;
    },
  };
}
