import type { Expression } from 'kysely';
import type { CoreContext } from '../core-context.ts';
import { createSnippet } from './create-snippet.ts';
import { highlightMatches } from './highlight-matches.ts';
import type { SearchQuery } from './parse-search-query.ts';
import { getNoteSearchBody } from './search-bodies.ts';
import type { NoteResult } from './search-result.ts';
import { selectTopMatches } from './select-top-matches.ts';

/** Returns the best `limit` notes, archived ones included. The subquery `noteIds` restricts the candidates. */
export async function searchNotes(
  { database }: CoreContext,
  query: SearchQuery,
  limit: number,
  noteIds?: Expression<unknown>,
): Promise<NoteResult[]> {
  const rows = await database
    .selectFrom(selectTopMatches('note', query, { limit, entityIds: noteIds }))
    .innerJoin('notes', 'notes.id', 'entityId')
    .select(['id', 'title', 'tags', 'bodyMarkdown', 'editedAt', 'archived', 'logDate', 'score'])
    .execute();
  // Sorting in SQL would copy every body into the sorter.
  return rows
    .sort((left, right) => left.score - right.score)
    .map(({ title, tags, bodyMarkdown, ...fields }) => ({
      ...fields,
      kind: 'note',
      title: highlightMatches(title, query),
      snippet: createSnippet(getNoteSearchBody({ bodyMarkdown, tags }), query),
    }));
}
