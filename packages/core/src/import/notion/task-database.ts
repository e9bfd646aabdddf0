import { collapseWhitespace } from '../../text/collapse-whitespace.ts';
import type { EventLoopYielder } from '../create-event-loop-yielder.ts';
import type { ImportCollector } from '../create-import-collector.ts';
import type { SourceFile } from '../files/byte-reader.ts';
import { getFileStem } from '../files/file-path.ts';
import { normalizeName, readCsvTable, type CsvRow, type CsvTable } from '../values/read-csv-table.ts';
import { getExportDirectoryPath, splitNotionName, type NotionPage } from './notion-page.ts';
import { getPageProperty } from './page-properties.ts';

const TITLE_COLUMNS = ['name', 'taskname', 'task', 'title'];
const STATUS_COLUMNS = ['status', 'done'];
const DUE_COLUMNS = ['due', 'duedate', 'deadline'];

/** A Notion database with a status and a due date, which becomes a task list. */
export interface TaskDatabase extends CsvTable {
  id: string;
  name: string;
  titleColumn: string;
  dueColumn: string;
  /** The directories that can hold its row pages, the most specific first. */
  rowDirectoryPaths: string[];
}

function isTaskHeader(columns: string[]): boolean {
  return [STATUS_COLUMNS, DUE_COLUMNS].every((names) => names.some((name) => columns.includes(name)));
}

/** The title is the first column, unless a spreadsheet has moved a status or a date there. */
function findTitleColumn([firstColumn = '', ...otherColumns]: string[]): string {
  const isMoved = [...STATUS_COLUMNS, ...DUE_COLUMNS].includes(firstColumn);
  return otherColumns.find((column) => isMoved && TITLE_COLUMNS.includes(column)) ?? firstColumn;
}

/** Reads an `_all.csv` file. Returns null when it is not a task database. */
export async function readTaskDatabase(
  file: SourceFile,
  collector: ImportCollector,
): Promise<TaskDatabase | null> {
  const table = await readCsvTable(file, isTaskHeader, collector);
  if (table === null) {
    return null;
  }
  const columns = table.headers.map(normalizeName);
  const stem = getFileStem(file.path).replace(/_all$/i, '');
  const { title, id } = splitNotionName(stem);
  const parentPath = getExportDirectoryPath(file.path);
  // Newer exports omit the id from a directory name, or abbreviate it when two names collide.
  const directoryNames = id === null ? [title] : [stem, `${title} ${id.slice(0, 4)}-${id.slice(-4)}`, title];
  return {
    ...table,
    id: id ?? title,
    name: title || 'Untitled',
    titleColumn: findTitleColumn(columns),
    dueColumn: columns.find((column) => DUE_COLUMNS.includes(column)) ?? '',
    rowDirectoryPaths: directoryNames.map((name) => (parentPath === '' ? name : `${parentPath}/${name}`)),
  };
}

export function getRowTitle({ titleColumn }: TaskDatabase, row: CsvRow): string {
  return collapseWhitespace(row.getCell(titleColumn)) || 'Untitled';
}

/** Pairs rows with their pages. A row has no id and titles repeat, so equal due dates and statuses go first. */
export async function matchRowPages(
  database: TaskDatabase,
  rowPages: NotionPage[],
  yieldToEventLoop: EventLoopYielder,
): Promise<Map<CsvRow, NotionPage>> {
  const pagesByRow = new Map<CsvRow, NotionPage>();
  const unmatchedPages = new Set(rowPages);
  for (const columns of [[database.dueColumn, ...STATUS_COLUMNS], []]) {
    const pagesByKey = new Map<string, NotionPage[]>();
    for (const page of unmatchedPages) {
      const key = JSON.stringify([
        page.title,
        ...columns.map((column) => getPageProperty(page.body, [column])),
      ]);
      const pages = pagesByKey.get(key) ?? [];
      pages.push(page);
      pagesByKey.set(key, pages);
      await yieldToEventLoop();
    }
    for (const row of database.rows.filter((candidate) => !pagesByRow.has(candidate))) {
      const key = JSON.stringify([getRowTitle(database, row), ...columns.map(row.getCell)]);
      const page = pagesByKey.get(key)?.shift();
      if (page !== undefined) {
        pagesByRow.set(row, page);
        unmatchedPages.delete(page);
      }
      await yieldToEventLoop();
    }
  }
  return pagesByRow;
}
