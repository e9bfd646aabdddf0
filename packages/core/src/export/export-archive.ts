import type { CoreContext } from '../core-context.ts';
import { createEventLoopYielder } from '../import/create-event-loop-yielder.ts';
import { createZipWriter, type ByteSink, type ZipWriter } from './create-zip-writer.ts';
import { formatNoteFile } from './format-note-file.ts';
import { createFileNameAllocator } from './note-file-name.ts';
import { readEntityPage, readExportedLists, readTaskPage } from './read-export-pages.ts';
import { TASKS_FILE_FORMAT, TASKS_FILE_NAME, TASKS_FILE_VERSION } from './tasks-file.ts';

/** Passes every row to `writeRow`, and flushes `zip` after each page so that memory use stays constant. */
async function writePages<Row extends { id: string }>(
  zip: ZipWriter,
  readPage: (afterId: string) => Promise<Row[]>,
  writeRow: (row: Row) => void,
): Promise<void> {
  const yieldToEventLoop = createEventLoopYielder();
  let lastId = '';
  for (let rows = await readPage(lastId); rows.length > 0; rows = await readPage(lastId)) {
    for (const row of rows) {
      writeRow(row);
      lastId = row.id;
      await yieldToEventLoop();
    }
    await zip.flush();
  }
}

function writeNoteFiles(context: CoreContext, zip: ZipWriter): Promise<void> {
  const allocateFileName = createFileNameAllocator();
  return writePages(
    zip,
    (afterId) => readEntityPage(context, 'notes', afterId),
    (note) =>
      zip.addFile(`notes/${allocateFileName(note.title)}`, new Date(note.editedAt), formatNoteFile(note)),
  );
}

/** Writes one JSON document with one task per line, starting with its id, which restoreTasksFile relies on. */
async function writeTasksFile(context: CoreContext, zip: ZipWriter): Promise<void> {
  const lists = await readExportedLists(context);
  const listNamesById = new Map(lists.map(({ id, name }) => [id, name]));
  const entry = zip.openFile(TASKS_FILE_NAME, context.clock.getNow());
  entry.write(`{"format":"${TASKS_FILE_FORMAT}","version":${TASKS_FILE_VERSION},\n`);
  entry.write(`"lists":${JSON.stringify(lists)},\n"tasks":[`);
  let separator = '\n';
  await writePages(
    zip,
    (afterId) => readTaskPage(context, afterId, listNamesById),
    (task) => {
      entry.write(separator + JSON.stringify(task));
      separator = ',\n';
    },
  );
  entry.end('\n]}\n');
}

/** Streams a zip of every note, list and task outside Trash to `sink`. It only reads the local database. */
export async function exportArchive(context: CoreContext, sink: ByteSink): Promise<void> {
  const zip = createZipWriter(sink);
  await writeNoteFiles(context, zip);
  await writeTasksFile(context, zip);
  await zip.end();
}
