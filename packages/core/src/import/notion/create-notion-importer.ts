import type { ImportCollector } from '../create-import-collector.ts';
import type { Importer } from '../importer.ts';
import { listAttachmentWarnings } from '../markdown/list-attachment-warnings.ts';
import type { CsvRow } from '../values/read-csv-table.ts';
import { convertTaskDatabase } from './convert-task-database.ts';
import { convertNotionLinks, readNotionPage, type NotionPage } from './notion-page.ts';
import { readPageDates } from './page-properties.ts';
import { matchRowPages, readTaskDatabase, type TaskDatabase } from './task-database.ts';

export function createNotionImporter(collector: ImportCollector): Importer {
  const { timeZone, yieldToEventLoop } = collector;
  const pagesByDirectory = new Map<string, NotionPage[]>();
  const databases: TaskDatabase[] = [];

  function listRowPages({ rowDirectoryPaths }: TaskDatabase): NotionPage[] {
    return rowDirectoryPaths.map((path) => pagesByDirectory.get(path)).find(Boolean) ?? [];
  }

  async function addAssembledItems(): Promise<void> {
    const pagesByRow = new Map<CsvRow, NotionPage>();
    for (const database of databases) {
      const matches = await matchRowPages(database, listRowPages(database), yieldToEventLoop);
      matches.forEach((page, row) => pagesByRow.set(row, page));
    }
    const taskPages = new Set(pagesByRow.values());
    const notePages = [...pagesByDirectory.values()].flat().filter((page) => !taskPages.has(page));
    const noteTitlesById = new Map(notePages.map(({ id, title }) => [id, title]));

    for (const database of databases) {
      const context = { pagesByRow, noteTitlesById, timeZone, yieldToEventLoop };
      await collector.addTaskDrafts(await convertTaskDatabase(database, context));
    }
    for (const { importKey, title, body, exportedAt } of notePages) {
      const bodyMarkdown = convertNotionLinks(body, noteTitlesById);
      const { createdAt, editedAt } = readPageDates(body, { timeZone });
      await collector.addNoteDraft({
        importKey,
        title,
        bodyMarkdown,
        createdAt,
        editedAt: editedAt ?? createdAt ?? exportedAt,
        warnings: listAttachmentWarnings(bodyMarkdown),
      });
    }
  }

  return {
    // A database's other CSV files are views that repeat its rows.
    pathPattern: /(\.md|_all\.csv)$/i,
    noFilesMessage: 'No Notion pages were found. Export again with the format “Markdown & CSV”.',
    async readFile(file) {
      if (/\.md$/i.test(file.path)) {
        const page = await readNotionPage(file);
        const siblings = pagesByDirectory.get(page.directoryPath) ?? [];
        siblings.push(page);
        pagesByDirectory.set(page.directoryPath, siblings);
        return true;
      }
      const database = await readTaskDatabase(file, collector);
      if (database !== null) {
        databases.push(database);
      }
      return database !== null;
    },
    addAssembledItems,
  };
}
