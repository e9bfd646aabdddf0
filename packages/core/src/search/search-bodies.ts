import { sql } from 'kysely';
import type { CalendarEvent } from '../calendar/calendar-event.ts';
import type { CoreContext } from '../core-context.ts';
import { removeLineIds } from '../notes/markdown/line-id.ts';
import type { Note } from '../notes/note.ts';
import type { Task } from '../tasks/task.ts';

/** Returns, by task id, the titles of a task's steps, one on each line. */
export async function readStepTitles(
  { database }: CoreContext,
  tasks: Pick<Task, 'id'>[],
): Promise<Map<string, string>> {
  const ids = tasks.map(({ id }) => id);
  const { rows } = await sql<{ taskId: string; titles: string }>`
    select taskId, group_concat(title, char(10)) as titles
    from json_each(${JSON.stringify(ids)}) cross join steps on taskId = value
    where not deleted group by taskId`.execute(database);
  return new Map(rows.map(({ taskId, titles }) => [taskId, titles]));
}

/** Returns the searchable text of a task below its title: its notes and its steps. */
export function getTaskSearchBody(
  { id, notes }: Pick<Task, 'id' | 'notes'>,
  stepTitles: Map<string, string>,
): string {
  return stepTitles.has(id) ? `${notes}\n${stepTitles.get(id)}` : notes;
}

export function getEventSearchBody({
  location,
  description,
}: Pick<CalendarEvent, 'location' | 'description'>): string {
  return [location, description].join('\n');
}

/** Returns the searchable text of a note below its title: its body and the tags that are not written in it. */
export function getNoteSearchBody({ bodyMarkdown, tags }: Pick<Note, 'bodyMarkdown' | 'tags'>): string {
  const body = removeLineIds(bodyMarkdown);
  return tags.length === 0 ? body : `${body}\n#${tags.join(' #')}`;
}
