import { sql, type Expression } from 'kysely';
import type { CoreContext } from '../core-context.ts';
import type { Note } from '../notes/note.ts';
import { createSnippet } from './create-snippet.ts';
import { highlightMatches } from './highlight-matches.ts';
import type { SearchQuery } from './parse-search-query.ts';
import { getNoteSearchBody } from './search-bodies.ts';
import type { NoteResult } from './search-result.ts';
import { selectTopMatches } from './select-top-matches.ts';

type NoteRow = Pick<Note, 'title' | 'tags' | 'bodyMarkdown'> & Omit<NoteResult, 'kind' | 'title' | 'snippet'>;

/** Returns the best `limit` notes, archived ones included. The subquery `noteIds` restricts the candidates. */
export async function searchNotes(
  { database }: CoreContext,
  query: SearchQuery,
  limit: number,
  noteIds?: Expression<unknown>,
): Promise<NoteResult[]> {
  const { rows } = await sql<NoteRow>`
    select id, title, tags, bodyMarkdown, editedAt, archived, logDate, score
    from ${selectTopMatches('note', query, { limit, entityIds: noteIds })}
    join notes on notes.id = entityId`.execute(database);
  // Sorting in SQL would copy every body into the sorter.
  return rows
    .sort((left, right) => left.score - right.score)
    .map((row) => ({
      kind: 'note',
      id: row.id,
      editedAt: row.editedAt,
      archived: row.archived,
      logDate: row.logDate,
      score: row.score,
      title: highlightMatches(row.title, query),
      snippet: createSnippet(getNoteSearchBody(row), query),
    }));
}
