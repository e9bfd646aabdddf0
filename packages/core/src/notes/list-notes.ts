import { sql } from 'kysely';
import type { CoreContext } from '../core-context.ts';
import { createPreview, PREVIEW_SOURCE_LENGTH } from '../search/create-snippet.ts';
import { compareRanks, findTopMatches } from '../search/find-top-matches.ts';
import { parseSearchQuery } from '../search/parse-search-query.ts';
import { readNoteResults } from '../search/read-results.ts';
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

/** Selects the `id` of the notes that pass the filter. Either query reads one index, in the order of editedAt. */
function selectNoteIds({ tag, isArchived }: NoteFilter) {
  return tag === null
    ? sql`select id from notes where ${isListedCondition} and archived = ${isArchived}`
    : sql`select noteId as id from noteTags where tag = ${tag} and archived = ${isArchived}`;
}

/** Returns the first `limit` notes: by rank when there is search text, otherwise the last edited first. */
export async function listNotes(
  context: CoreContext,
  { searchText, limit, ...filter }: NoteFilter & { searchText: string; limit: number },
): Promise<NoteSummary[]> {
  const noteIds = selectNoteIds(filter);
  const query = parseSearchQuery(searchText);
  if (query !== null) {
    const matches = await findTopMatches(
      context,
      [{ kind: 'note', entityIds: sql`(${noteIds})` }],
      query,
      limit,
    );
    return (await readNoteResults(context, query, matches)).sort(compareRanks);
  }
  const rows = await context.database
    .selectFrom('notes')
    .select(['id', 'title', 'editedAt', bodyStartColumn])
    .where(sql<boolean>`id in (${noteIds} order by editedAt desc, id desc limit ${sql.lit(limit)})`)
    .orderBy('editedAt', 'desc')
    .orderBy('id', 'desc')
    .execute();
  return rows.map(({ id, title, editedAt, bodyStart }) => ({
    id,
    editedAt,
    title: { text: title, matches: [] },
    snippet: { text: createPreview(bodyStart), matches: [] },
  }));
}

export async function countNotes({ database }: CoreContext, filter: NoteFilter): Promise<number> {
  const { noteCount } = await database
    .selectFrom(sql`(${selectNoteIds(filter)})`.as('noteIds'))
    .select((eb) => eb.fn.countAll<number>().as('noteCount'))
    .executeTakeFirstOrThrow();
  return noteCount;
}

/** Returns every tag in use, the most used first. */
export async function listTags({ database }: CoreContext): Promise<string[]> {
  const rows = await database
    .selectFrom('tagCounts')
    .select('tag')
    .orderBy('noteCount', 'desc')
    .orderBy('tag')
    .execute();
  return rows.map(({ tag }) => tag);
}
