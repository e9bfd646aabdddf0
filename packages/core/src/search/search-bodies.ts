import { sql } from 'kysely';
import { removeLineIds } from '../notes/markdown/line-id.ts';
import type { Note } from '../notes/note.ts';

/** The searchable text of a task below its title: its notes and its steps. */
export const taskSearchBodyColumn = sql<string>`concat_ws(char(10), tasks.notes, (
  select group_concat(steps.title, char(10)) from steps where taskId = tasks.id and not steps.deleted
))`.as('body');

/** Returns the searchable text of a note below its title: its body and the tags that are not written in it. */
export function getNoteSearchBody({ bodyMarkdown, tags }: Pick<Note, 'bodyMarkdown' | 'tags'>): string {
  const body = removeLineIds(bodyMarkdown);
  return tags.length === 0 ? body : `${body}\n#${tags.join(' #')}`;
}
