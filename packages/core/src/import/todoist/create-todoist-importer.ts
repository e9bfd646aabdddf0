import { UserError } from '../../user-error.ts';
import type { CollectorOptions, ImportCollector } from '../create-import-collector.ts';
import { createImportKeySequence } from '../create-import-key.ts';
import { getDirectoryPath, getFileStem } from '../files/file-path.ts';
import { foldSubtasks, type TaskNode } from '../fold-subtasks.ts';
import type { Importer } from '../importer.ts';
import { createTaskDraft, keepUnparsedValue, type TaskDraft } from '../task-draft.ts';
import { detectDateOrder } from '../values/parse-timestamp.ts';
import { readCsvTable, type CsvRow } from '../values/read-csv-table.ts';
import type { DateContext } from '../values/resolve-timestamp.ts';
import { parseNumber } from '../values/text.ts';
import { addTodoistComment } from './add-todoist-comment.ts';
import { applyTodoistSchedule } from './apply-todoist-schedule.ts';

/** The CSV's priority values, indexed by the priority that each becomes. The API numbers them in reverse. */
const PRIORITY_VALUES = [4, 3, 2, 1];
const PROJECT_ID_PATTERN = / ?\[[a-z\d]+\]$/i;

interface Project {
  listName: string;
  rows: CsvRow[];
  createNextImportKey: (values: string[]) => string;
}

function isHeader(columns: string[]): boolean {
  return columns.includes('type') && columns.includes('content');
}

function formatDetails(row: CsvRow, sectionName: string): string {
  const duration = row.getCell('duration');
  const details = {
    Section: sectionName,
    Deadline: row.getCell('deadline'),
    Duration: duration === '' ? '' : `${duration} ${row.getCell('durationunit')}`,
  };
  return Object.entries(details)
    .filter(([, value]) => value !== '')
    .map(([label, value]) => `${label}: ${value}`)
    .join('\n');
}

function convertTaskRow(
  row: CsvRow,
  { listName, createNextImportKey, sectionName }: Project & { sectionName: string },
  context: CollectorOptions & DateContext,
): TaskDraft {
  const content = row.getCell('content');
  const priorityText = row.getCell('priority');
  const priority = priorityText === '' ? 0 : PRIORITY_VALUES.indexOf(parseNumber(priorityText));
  const draft = createTaskDraft({
    // DATE is not part of the key, because it changes between exports.
    importKey: createNextImportKey([listName, content]),
    // A leading asterisk marks a task without a checkbox.
    title: content.replace(/^\* /, ''),
    listName,
    priority: Math.max(priority, 0),
    paragraphs: [row.getCell('description'), formatDetails(row, sectionName)],
  });
  if (priority < 0) {
    keepUnparsedValue(draft, 'priority', priorityText);
  }
  applyTodoistSchedule(draft, { text: row.getCell('date'), language: row.getCell('datelang') }, context);
  return draft;
}

async function addProject(project: Project, collector: ImportCollector): Promise<void> {
  const dateOrder = detectDateOrder(project.rows.map((row) => row.getCell('date')));
  const context = { now: collector.now, timeZone: collector.timeZone, dateOrder };
  const nodes: TaskNode[] = [];
  let sectionName = '';
  let topLevelId: string | null = null;

  for (const row of project.rows) {
    const rowType = row.getCell('type').toLowerCase();
    const previousDraft = nodes.at(-1)?.draft;
    if (rowType === 'task') {
      const sourceId = String(row.rowNumber);
      const parentId: string | null = parseNumber(row.getCell('indent')) > 1 ? topLevelId : null;
      const draft = convertTaskRow(row, { ...project, sectionName: parentId ? '' : sectionName }, context);
      nodes.push({ sourceId, parentId, draft });
      topLevelId = parentId ?? sourceId;
    } else if (rowType === 'section') {
      sectionName = row.getCell('content');
      topLevelId = null;
    } else if (rowType === 'note' && previousDraft !== undefined) {
      addTodoistComment(previousDraft, row.getCell('content'));
    } else if (rowType !== 'meta') {
      const reason = `Row ${row.rowNumber} of ${project.listName} isn’t a task or a task’s comment`;
      collector.result.skipped.push({ title: row.getCell('content') || row.getCell('type'), reason });
    }
    await collector.yieldToEventLoop();
  }
  await collector.addTaskDrafts(foldSubtasks(nodes));
}

export function createTodoistImporter(collector: ImportCollector): Importer {
  // Two projects of one backup can share a name. One project in two backups must get the same keys.
  const keySequencesByDirectory = new Map<string, Project['createNextImportKey']>();

  return {
    pathPattern: /\.(csv|tsv)$/i,
    noFilesMessage: 'No Todoist projects were found. Choose a backup .zip or a project’s .csv file.',
    async readFile(file) {
      const table = await readCsvTable(file, isHeader, collector);
      if (table === null) {
        throw new UserError('This isn’t a Todoist export: it has no “TYPE” and “CONTENT” columns.');
      }
      const directoryPath = getDirectoryPath(file.path);
      const createNextImportKey =
        keySequencesByDirectory.get(directoryPath) ?? createImportKeySequence('todoist');
      keySequencesByDirectory.set(directoryPath, createNextImportKey);
      const listName = getFileStem(file.path).replace(PROJECT_ID_PATTERN, '');
      await addProject({ listName, rows: table.rows, createNextImportKey }, collector);
      return true;
    },
  };
}
