import type { CalendarEvent } from '../calendar/calendar-event.ts';
import type { Note } from '../notes/note.ts';
import type { Task } from '../tasks/task.ts';
import type { HighlightedText } from './highlight-matches.ts';

/** About three screens of rows on a phone. */
export const RESULT_PAGE_SIZE = 25;

interface ResultFields {
  id: string;
  title: HighlightedText;
  snippet: HighlightedText;
  /** The index in the results. */
  rank: number;
}

export type NoteResult = ResultFields & { kind: 'note' } & Pick<Note, 'editedAt' | 'archived' | 'logDate'>;
export type TaskResult = ResultFields & { kind: 'task' } & Pick<Task, 'status' | 'dueDate'>;
export type EventResult = ResultFields & { kind: 'event' } & Pick<CalendarEvent, 'start' | 'allDay'>;
export type SearchResult = NoteResult | TaskResult | EventResult;
