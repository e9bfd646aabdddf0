import { sql } from 'kysely';
import type { CoreContext } from '../core-context.ts';
import { createSnippet } from './create-snippet.ts';
import { highlightMatches } from './highlight-matches.ts';
import { parseSearchQuery, type SearchQuery } from './parse-search-query.ts';
import { taskSearchBodyColumn } from './search-bodies.ts';
import { searchNotes } from './search-notes.ts';
import type { EventResult, SearchResult, TaskResult } from './search-result.ts';
import type { SearchKind } from './search-tables.ts';
import { selectTopMatches } from './select-top-matches.ts';

const DEFAULT_LIMIT = 50;

// The queries are SQL text, because building them with the query builder takes longer than running them.

type ResultRow<Result> = Omit<Result, 'title' | 'snippet'> & { title: string; body: string };

function highlightRow<Row extends { title: string; body: string }>(
  { title, body, ...fields }: Row,
  query: SearchQuery,
) {
  return { ...fields, title: highlightMatches(title, query), snippet: createSnippet(body, query) };
}

async function searchTasks(context: CoreContext, query: SearchQuery, limit: number): Promise<TaskResult[]> {
  const { rows } = await sql<ResultRow<TaskResult>>`
    select 'task' as kind, id, title, ${taskSearchBodyColumn}, status, dueDate, score
    from ${selectTopMatches('task', query, { limit })} join tasks on tasks.id = entityId
    order by status desc, dueDate desc`.execute(context.database);
  return rows.map((row) => highlightRow(row, query));
}

/** A recurring event is one result: its next occurrence or, when none remains, its last. */
async function searchEvents(context: CoreContext, query: SearchQuery, limit: number): Promise<EventResult[]> {
  const now = context.clock.getNow().toISOString();
  // Upcoming occurrences have a negative distance that rises with start; past ones have their age in days.
  // SQLite takes the other columns of a group from the row that has the minimum.
  const { rows } = await sql<ResultRow<EventResult>>`
    select 'event' as kind, id, title, concat_ws(char(10), location, description) as body, start, allDay, score,
      min(iif("end" > ${now}, -1 / julianday(start), julianday(${now}) - julianday(start))) as distance
    from ${selectTopMatches('event', query, {})} join events on events.id = entityId
    where (select visible from calendars where calendars.id = calendarId)
    group by coalesce(seriesKey, id)
    order by score, distance limit ${limit}`.execute(context.database);
  return rows.map((row) => highlightRow(row, query));
}

const SEARCH_FUNCTIONS = { note: searchNotes, task: searchTasks, event: searchEvents };

// Each kind has its own index statistics, so scores alone would rank a small index below a large one.
function compareResults(left: SearchResult, right: SearchResult): number {
  const hasTitleMatch = (result: SearchResult) => Number(result.title.matches.length > 0);
  return hasTitleMatch(right) - hasTitleMatch(left) || left.score - right.score;
}

export interface SearchRequest {
  text: string;
  /** Every kind when absent. */
  kind?: SearchKind;
  /** The maximum number of results of each kind. */
  limit?: number;
}

/** Searches notes, logs, tasks and events. Results with a match in the title come first. */
export async function searchAll(
  context: CoreContext,
  { text, kind, limit = DEFAULT_LIMIT }: SearchRequest,
): Promise<SearchResult[]> {
  const query = parseSearchQuery(text);
  if (query === null) {
    return [];
  }
  const searchFunctions = kind === undefined ? Object.values(SEARCH_FUNCTIONS) : [SEARCH_FUNCTIONS[kind]];
  const results = await Promise.all(searchFunctions.map((search) => search(context, query, limit)));
  return results.flat().sort(compareResults);
}
