import type { CoreContext } from '../core-context.ts';
import { runTransaction } from '../database/run-transaction.ts';
import { updateEntities } from '../database/write-entities.ts';
import { parseSearchQuery } from '../search/parse-search-query.ts';
import { selectTopMatches } from '../search/select-top-matches.ts';
import { createNote } from './create-note.ts';
import { isListedCondition } from './list-notes.ts';
import { removeSection, renameWikiLinks, toLinkKey, toLinkTitle } from './markdown/wiki-links.ts';
import type { Note } from './note.ts';

const MAX_SUGGESTION_COUNT = 20;
const MAX_BACKLINK_COUNT = 200;

type NoteName = Pick<Note, 'id' | 'title'>;

/** Selects the notes whose title matches `text`, best first, or all notes when `text` has no word. */
function selectTitleMatches({ database }: CoreContext, text: string) {
  const query = parseSearchQuery(text);
  if (query === null) {
    return database
      .selectFrom('notes')
      .select(['id', 'title'])
      .where('title', '!=', '')
      .where(isListedCondition)
      .orderBy('editedAt', 'desc');
  }
  const titleQuery = { ...query, matchExpression: `title : (${query.matchExpression})` };
  // With an inner join, SQLite scans all notes once for each match.
  return database
    .selectFrom(selectTopMatches('note', titleQuery, {}))
    .crossJoin('notes')
    .select(['id', 'title'])
    .whereRef('entityId', '=', 'notes.id')
    .orderBy((eb) => eb.fn('length', ['title']))
    .orderBy('editedAt', 'desc');
}

async function findNoteIdByTitle(context: CoreContext, title: string): Promise<string | null> {
  const key = toLinkKey(title);
  const candidates = await selectTitleMatches(context, title).execute();
  return candidates.find((note) => toLinkKey(note.title) === key)?.id ?? null;
}

/** Returns the titles that complete a `[[` followed by `text`. */
export async function suggestLinkTitles(context: CoreContext, text: string): Promise<string[]> {
  const notes = await selectTitleMatches(context, text).limit(MAX_SUGGESTION_COUNT).execute();
  return [...new Set(notes.map(({ title }) => toLinkTitle(title)))];
}

/** Returns the id of the note that `[[title]]` refers to, and creates that note when there is none. */
export function resolveNoteLink(context: CoreContext, title: string): Promise<string> {
  return runTransaction(
    context,
    async (transaction) =>
      (await findNoteIdByTitle(transaction, title)) ??
      (await findNoteIdByTitle(transaction, removeSection(title))) ??
      (await createNote(transaction, { title: toLinkTitle(title) })).id,
  );
}

function selectLinkingNotes({ database }: CoreContext, title: string) {
  return database
    .selectFrom('noteLinks')
    .innerJoin('notes', 'notes.id', 'noteId')
    .where('targetTitle', '=', toLinkKey(title));
}

export function listBacklinks(context: CoreContext, { id, title }: NoteName): Promise<NoteName[]> {
  return selectLinkingNotes(context, title)
    .select(['id', 'title'])
    .where('id', '!=', id)
    .orderBy('editedAt', 'desc')
    .limit(MAX_BACKLINK_COUNT)
    .execute();
}

/** After a rename, points the links to `previousTitle` at `title`, unless another note still has it. */
export function renameNoteLinks(
  context: CoreContext,
  { previousTitle, title }: { previousTitle: string; title: string },
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const notes = await selectLinkingNotes(transaction, previousTitle)
      .select(['id', 'bodyMarkdown'])
      .execute();
    if (
      notes.length === 0 ||
      toLinkKey(title) === '' ||
      (await findNoteIdByTitle(transaction, previousTitle))
    ) {
      return;
    }
    const updates = notes.map(({ id, bodyMarkdown }) => ({
      id,
      fields: { bodyMarkdown: renameWikiLinks(bodyMarkdown, previousTitle, title) },
    }));
    await updateEntities(transaction, 'notes', updates);
  });
}
