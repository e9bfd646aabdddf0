import type { CoreContext } from '../core-context.ts';
import { runTransaction } from '../database/run-transaction.ts';
import { updateEntity } from '../database/write-entities.ts';
import { mergeLines } from '../sync/merge-lines.ts';
import { collapseWhitespace } from '../text/collapse-whitespace.ts';
import { getTask } from './get-task.ts';
import { normalizeTitle } from './normalize-title.ts';

export interface TextEdit {
  id: string;
  /** The field's text at its previous save. The stored value differs from it after an incoming sync. */
  baseText: string;
  text: string;
}

/** Merges the edit into the stored notes by line. Returns the text that the field should show. */
export function saveTaskNotes(context: CoreContext, { id, baseText, text }: TextEdit): Promise<string> {
  return runTransaction(context, async (transaction) => {
    const { notes: storedText } = await getTask(transaction, id);
    if (text === baseText) {
      return storedText;
    }
    const notes = mergeLines(baseText, storedText, text) ?? `${storedText}\n${text}`;
    await updateEntity(transaction, 'tasks', id, { notes });
    return notes;
  });
}

interface TitleEdit extends TextEdit {
  entity: 'tasks' | 'steps';
  /** Replaces a blank `text`. Erasing a title key by key would otherwise leave its first letter stored. */
  fallbackTitle: string;
}

/** Stores an edited title. Returns the text that the field should show. */
export function saveTitle(
  context: CoreContext,
  { entity, id, baseText, text, fallbackTitle }: TitleEdit,
): Promise<string> {
  return runTransaction(context, async (transaction) => {
    if (text.trim() === '') {
      if (baseText.trim() !== '') {
        await updateEntity(transaction, entity, id, { title: fallbackTitle });
      }
      return text;
    }
    const title = normalizeTitle(text, entity === 'tasks' ? 'task' : 'step');
    if (title !== collapseWhitespace(baseText)) {
      await updateEntity(transaction, entity, id, { title });
      return text;
    }
    const row = await transaction.database
      .selectFrom(entity)
      .select('title')
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
    return row.title === title ? text : row.title;
  });
}
