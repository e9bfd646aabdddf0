import { sql } from 'kysely';
import type { CoreContext } from '../core-context.ts';
import { extractTags } from './extract-tags.ts';
import { extractLinkedTitles, toLinkKey } from './markdown/wiki-links.ts';
import type { Note } from './note.ts';
import { toNameKey } from './to-name-key.ts';

/** Templates and notes in Trash are absent from lists, search, tags and backlinks. */
export function isNoteListed(note: Note): boolean {
  return !note.deleted && note.kind !== 'template';
}

async function replaceRows(
  { database }: CoreContext,
  table: 'noteTags' | 'noteLinks',
  notes: Note[],
  listKeys: (note: Note) => string[],
): Promise<void> {
  const ids = notes.map(({ id }) => id);
  const rows = notes.filter(isNoteListed).flatMap((note) => listKeys(note).map((key) => [note.id, key]));
  await sql`delete from ${sql.table(table)}
    where noteId in (select value from json_each(${JSON.stringify(ids)}))`.execute(database);
  if (rows.length > 0) {
    await sql`insert or ignore into ${sql.table(table)}
      select value ->> 0, value ->> 1 from json_each(${JSON.stringify(rows)})`.execute(database);
  }
}

/** Replaces the noteTags and noteLinks rows of `notes`. */
export async function indexNoteReferences(transaction: CoreContext, notes: Note[]): Promise<void> {
  await replaceRows(transaction, 'noteTags', notes, (note) =>
    [...note.tags, ...extractTags(note.bodyMarkdown)].map(toNameKey),
  );
  await replaceRows(transaction, 'noteLinks', notes, (note) =>
    extractLinkedTitles(note.bodyMarkdown).map(toLinkKey),
  );
}
