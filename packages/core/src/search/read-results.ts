import { sql } from 'kysely';
import type { CalendarEvent } from '../calendar/calendar-event.ts';
import type { CoreContext } from '../core-context.ts';
import type { Note } from '../notes/note.ts';
import type { Task } from '../tasks/task.ts';
import { createSnippet } from './create-snippet.ts';
import { selectMatches, type SearchMatch } from './find-top-matches.ts';
import { highlightMatches } from './highlight-matches.ts';
import type { SearchQuery } from './parse-search-query.ts';
import { getEventSearchBody, getNoteSearchBody, getTaskSearchBody, readStepTitles } from './search-bodies.ts';
import type { EventResult, NoteResult, TaskResult } from './search-result.ts';

// The queries are SQL text, because building them with the query builder takes longer than running them.
// They do not sort by rank, which would copy every body into SQLite's sorter.

type ResultRow<Result> = Omit<Result, 'kind' | 'title' | 'snippet'> & { title: string };

export async function readNoteResults(
  context: CoreContext,
  query: SearchQuery,
  matches: SearchMatch[],
): Promise<NoteResult[]> {
  const { rows } = await sql<ResultRow<NoteResult> & Pick<Note, 'tags' | 'bodyMarkdown'>>`
    select rank, id, title, tags, bodyMarkdown, editedAt, archived, logDate
    from ${selectMatches(matches)} cross join notes on notes.id = entityId`.execute(context.database);
  return rows.map((row) => {
    const { rank, id, editedAt, archived, logDate } = row;
    const title = highlightMatches(row.title, query);
    const snippet = createSnippet(getNoteSearchBody(row), query);
    return { kind: 'note', rank, id, editedAt, archived, logDate, title, snippet };
  });
}

export async function readTaskResults(
  context: CoreContext,
  query: SearchQuery,
  matches: SearchMatch[],
): Promise<TaskResult[]> {
  const { rows } = await sql<ResultRow<TaskResult> & Pick<Task, 'notes'>>`
    select rank, id, title, notes, status, dueDate
    from ${selectMatches(matches)} cross join tasks on tasks.id = entityId`.execute(context.database);
  const stepTitles = await readStepTitles(context, rows);
  return rows.map((row) => {
    const { rank, id, status, dueDate } = row;
    const title = highlightMatches(row.title, query);
    const snippet = createSnippet(getTaskSearchBody(row, stepTitles), query);
    return { kind: 'task', rank, id, status, dueDate, title, snippet };
  });
}

/** Of the occurrences that share a search document, the result is the next or, when none remains, the last. */
export async function readEventResults(
  context: CoreContext,
  query: SearchQuery,
  matches: SearchMatch[],
): Promise<EventResult[]> {
  const now = context.clock.getNow().toISOString();
  const { rows } = await sql<ResultRow<EventResult> & Pick<CalendarEvent, 'location' | 'description'>>`
    select rank, id, title, location, description, start, allDay
    from ${selectMatches(matches)} cross join events on events.rowid = coalesce(
      (select rowid from events where searchId = entityId and "end" > ${now} order by "end" limit 1),
      (select rowid from events where searchId = entityId order by "end" desc limit 1)
    )`.execute(context.database);
  return rows.map((row) => {
    const { rank, id, start, allDay } = row;
    const title = highlightMatches(row.title, query);
    const snippet = createSnippet(getEventSearchBody(row), query);
    return { kind: 'event', rank, id, start, allDay, title, snippet };
  });
}
