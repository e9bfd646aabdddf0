import { splitIntoBatches } from '../collections/split-into-batches.ts';
import type { CoreContext } from '../core-context.ts';
import { findDuplicateIds } from './find-duplicate-ids.ts';
import { listMissingLists } from './import-lists.ts';
import type { ImportedNote, ImportedTask, ParsedImport } from './parsed-import.ts';
import { separateCollidingNotes } from './separate-colliding-notes.ts';

const IDS_PER_QUERY = 2000;

export type ImportItem = { id: string; isDuplicate: boolean } & (
  { type: 'note'; content: ImportedNote } | { type: 'task'; content: ImportedTask }
);

export interface ImportPreview extends Pick<ParsedImport, 'skipped' | 'errors'> {
  items: ImportItem[];
  /** The lists of this app's own export that the account does not have. */
  lists: ParsedImport['lists'];
}

/** Compares `parsed` with the account's data. It writes nothing. */
export async function previewImport(context: CoreContext, parsed: ParsedImport): Promise<ImportPreview> {
  const { notes, tasks, lists, skipped, errors } = await separateCollidingNotes(context, parsed);
  const items = [
    ...notes.map((content): ImportItem => ({ id: content.id, isDuplicate: false, type: 'note', content })),
    ...tasks.map((content): ImportItem => ({ id: content.id, isDuplicate: false, type: 'task', content })),
  ];
  for (const batch of splitIntoBatches(items, IDS_PER_QUERY)) {
    const ids = batch.map(({ id }) => id);
    const duplicateIds = await findDuplicateIds(context, ids);
    for (const item of batch) {
      item.isDuplicate = duplicateIds.has(item.id);
    }
  }
  return { items, lists: await listMissingLists(context, lists), skipped, errors };
}
