import type { CoreContext } from '../core-context.ts';
import { runTransaction } from '../database/run-transaction.ts';
import { updateEntities } from '../database/write-entities.ts';
import { selectMatches } from '../search/find-top-matches.ts';
import { listMatchesByDate } from '../search/list-matches.ts';
import { parseSearchQuery } from '../search/parse-search-query.ts';
import { createNote } from './create-note.ts';
import { isListedCondition } from './list-notes.ts';
import { removeSection, renameWikiLinks, toLinkKey, toLinkTitle } from './markdown/wiki-links.ts';
import type { Note } from './note.ts';

const MAX_SUGGESTION_COUNT = 20;
const MAX_BACKLINK_COUNT = 200;
const NO_LIMIT = -1;

type NoteName = Pick<Note, 'id' | 'title'>;

function selectTitledNotes({ database }: CoreContext) {
  return database
    .selectFrom('notes')
    .select(['id', 'title'])
    .where('title', '!=', '')
    .where(isListedCondition);
}

/** Returns the latest notes whose title matches `text`, or any titled notes when `text` has no word. */
async function listTitleMatches(context: CoreContext, text: string, limit: number): Promise<NoteName[]> {
  const query = parseSearchQuery(text);
  if (query === null) {
    return selectTitledNotes(context).orderBy('editedAt', 'desc').limit(limit).execute();
  }
  const entryIds = await listMatchesByDate(context, {
    kind: 'note',
    matchExpression: query.titleMatchExpression,
    limit,
  });
  // With an inner join, SQLite scans all notes once for each match.
  return context.database
    .selectFrom(selectMatches(entryIds.map((entryId, rank) => ({ entryId, rank }))))
    .crossJoin('notes')
    .select(['id', 'title'])
    .whereRef('entityId', '=', 'notes.id')
    .orderBy('editedAt', 'desc')
    .execute();
}

async function findNoteIdByTitle(context: CoreContext, title: string): Promise<string | null> {
  const key = toLinkKey(title);
  const candidates = await listTitleMatches(context, title, NO_LIMIT);
  return candidates.find((note) => toLinkKey(note.title) === key)?.id ?? null;
}

/** Returns the titles that complete a `[[` followed by `text`: the one equal to it, and then the latest. */
export async function suggestLinkTitles(context: CoreContext, text: string): Promise<string[]> {
  // The column's collation ignores the case of ASCII letters.
  const exactMatches = await selectTitledNotes(context).where('title', '=', text).limit(1).execute();
  const wordMatches = await listTitleMatches(context, text, MAX_SUGGESTION_COUNT);
  const titles = [...exactMatches, ...wordMatches].map(({ title }) => toLinkTitle(title));
  return [...new Set(titles)].slice(0, MAX_SUGGESTION_COUNT);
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
