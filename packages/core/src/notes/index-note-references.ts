import { sql } from 'kysely';
import type { CoreContext } from '../core-context.ts';
import { matchValues } from '../database/match-values.ts';
import { extractTags } from './extract-tags.ts';
import { extractLinkedTitles, toLinkKey } from './markdown/wiki-links.ts';
import type { Note } from './note.ts';
import { toNameKey } from './to-name-key.ts';

const MAX_TAG_DEPTH = 50;
// An imported label can be any text, such as a URL.
const PARENT_TAG_PATTERN = /[^/:]$/;

/** Templates and notes in Trash are absent from lists, search, tags and backlinks. */
export function isNoteListed(note: Note): boolean {
  return !note.deleted && note.kind !== 'template';
}

/** A nested tag implies its parents: "home/garden" also gives "home". */
function listTagKeys(note: Note): string[] {
  return [...note.tags, ...extractTags(note.bodyMarkdown)].flatMap((tag) => {
    const key = toNameKey(tag);
    const segments = key.split('/', MAX_TAG_DEPTH);
    const parentKeys = segments.map((_segment, index) => segments.slice(0, index).join('/').trim());
    return [...parentKeys.filter((parentKey) => PARENT_TAG_PATTERN.test(parentKey)), key];
  });
}

/** Replaces the noteTags and noteLinks rows of `notes`. */
export async function indexNoteReferences({ database }: CoreContext, notes: Note[]): Promise<void> {
  const ids = notes.map(({ id }) => id);
  const isReplaced = matchValues('noteId', ids);
  await sql`delete from noteTags where ${isReplaced}`.execute(database);
  await sql`delete from noteLinks where ${isReplaced}`.execute(database);

  const listedNotes = notes.filter(isNoteListed);
  const tags = listedNotes.flatMap((note) =>
    listTagKeys(note).map((tag) => [note.id, tag, note.archived, note.editedAt]),
  );
  const links = listedNotes.flatMap((note) =>
    extractLinkedTitles(note.bodyMarkdown).map((title) => [note.id, toLinkKey(title)]),
  );
  if (tags.length > 0) {
    await sql`insert or ignore into noteTags (noteId, tag, archived, editedAt)
      select value ->> 0, value ->> 1, value ->> 2, value ->> 3 from json_each(${JSON.stringify(tags)})`.execute(
      database,
    );
  }
  if (links.length > 0) {
    await sql`insert or ignore into noteLinks (noteId, targetTitle)
      select value ->> 0, value ->> 1 from json_each(${JSON.stringify(links)})`.execute(database);
  }
}
