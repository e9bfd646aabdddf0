import { sql } from 'kysely';
import type { CoreContext } from '../core-context.ts';
import { createPreview, PREVIEW_SOURCE_LENGTH } from '../search/create-snippet.ts';
import { parseSearchQuery } from '../search/parse-search-query.ts';
import { searchNotes } from '../search/search-notes.ts';
import type { NoteResult } from '../search/search-result.ts';

export type NoteSummary = Pick<NoteResult, 'id' | 'title' | 'snippet' | 'editedAt'>;

export interface NoteFilter {
  /** Also selects its nested tags: "home" includes "home/garden". */
  tag: string | null;
  isArchived: boolean;
}

// Written as in the partial index listedNotes, so that SQLite uses it.
export const isListedCondition = sql<boolean>`not deleted and kind != 'template'`;

export const bodyStartColumn = sql<string>`substr(bodyMarkdown, 1, ${PREVIEW_SOURCE_LENGTH})`.as('bodyStart');

function selectFilteredNotes({ database }: CoreContext, { tag, isArchived }: NoteFilter) {
  const notes = database.selectFrom('notes').where(isListedCondition).where('archived', '=', isArchived);
  if (tag === null) {
    return notes;
  }
  const taggedNoteIds = database
    .selectFrom('noteTags')
    .select('noteId')
    // "0" is the character after "/".
    .where((eb) => eb('tag', '=', tag).or(eb('tag', '>', `${tag}/`).and('tag', '<', `${tag}0`)));
  return notes.where('id', 'in', taggedNoteIds);
}

/** Returns the first `limit` notes: by rank when there is search text, otherwise the last edited first. */
export async function listNotes(
  context: CoreContext,
  { searchText, limit, ...filter }: NoteFilter & { searchText: string; limit: number },
): Promise<NoteSummary[]> {
  const notes = selectFilteredNotes(context, filter);
  const query = parseSearchQuery(searchText);
  if (query !== null) {
    return searchNotes(context, query, limit, notes.select('id'));
  }
  const rows = await notes
    .select(['id', 'title', 'editedAt', bodyStartColumn])
    .orderBy('editedAt', 'desc')
    .limit(limit)
    .execute();
  return rows.map(({ id, title, editedAt, bodyStart }) => ({
    id,
    editedAt,
    title: { text: title, matches: [] },
    snippet: { text: createPreview(bodyStart), matches: [] },
  }));
}

export async function countNotes(context: CoreContext, filter: NoteFilter): Promise<number> {
  const { noteCount } = await selectFilteredNotes(context, filter)
    .select((eb) => eb.fn.countAll<number>().as('noteCount'))
    .executeTakeFirstOrThrow();
  return noteCount;
}

/** Returns every tag in use, the most used first. */
export async function listTags({ database }: CoreContext): Promise<string[]> {
  const rows = await database
    .selectFrom('noteTags')
    .select('tag')
    .groupBy('tag')
    .orderBy((eb) => eb.fn.countAll(), 'desc')
    .orderBy('tag')
    .execute();
  return rows.map(({ tag }) => tag);
}
