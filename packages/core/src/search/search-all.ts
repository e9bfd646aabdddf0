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

async function searchTasks(
  { database }: CoreContext,
  query: SearchQuery,
  limit: number,
): Promise<TaskResult[]> {
  const rows = await database
    .selectFrom(selectTopMatches('task', query, { limit }))
    .innerJoin('tasks', 'tasks.id', 'entityId')
    .select(['id', 'title', taskSearchBodyColumn, 'status', 'dueDate', 'score'])
    .orderBy('status', 'desc')
    .orderBy('dueDate', 'desc')
    .execute();
  return rows.map(({ title, body, ...fields }) => ({
    ...fields,
    kind: 'task',
    title: highlightMatches(title, query),
    snippet: createSnippet(body, query),
  }));
}

/** A recurring event is one result: its next occurrence or, when none remains, its last. */
async function searchEvents(context: CoreContext, query: SearchQuery, limit: number): Promise<EventResult[]> {
  const now = context.clock.getNow().toISOString();
  // Upcoming occurrences have negative values that rise with `start`; past ones have their age in days.
  const distance = sql`iif("end" > ${now}, -1 / julianday(start), julianday(${now}) - julianday(start))`;
  const rows = await context.database
    .selectFrom(selectTopMatches('event', query, {}))
    .innerJoin('events', 'events.id', 'entityId')
    .innerJoin('calendars', 'calendars.id', 'calendarId')
    .select(['events.id', 'title', 'location', 'description', 'start', 'allDay', 'score'])
    // SQLite takes the other columns of a group from the row that has the minimum.
    .select(sql`min(${distance})`.as('distance'))
    .where('visible', '=', true)
    .groupBy(sql`coalesce(seriesKey, events.id)`)
    .orderBy('score')
    .orderBy('distance')
    .limit(limit)
    .execute();
  return rows.map(({ title, location, description, distance, ...fields }) => ({
    ...fields,
    kind: 'event',
    title: highlightMatches(title, query),
    snippet: createSnippet([location, description].join('\n'), query),
  }));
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
