import { NOTE_ID_KEY } from '../../export/format-note-file.ts';
import { noteFieldsSchema } from '../../notes/note.ts';
import type { ImportedNote } from '../parsed-import.ts';
import { requireValid } from '../values/parse-json.ts';
import { parseBoolean } from '../values/text.ts';
import type { MarkdownParts } from './split-front-matter.ts';

const exportedNoteSchema = noteFieldsSchema.omit('deleted', 'deletedAt').merge({ id: 'string.uuid' });

export function isExportedNote({ properties }: MarkdownParts): boolean {
  return properties.has(NOTE_ID_KEY.toLowerCase());
}

/** The inverse of formatNoteFile. The note keeps its id, which its links and the duplicate match rely on. */
export function restoreNote({ properties, body }: MarkdownParts): ImportedNote {
  const getValue = (key: string) => properties.get(key.toLowerCase()) ?? null;
  const fields = exportedNoteSchema({
    id: getValue(NOTE_ID_KEY),
    title: getValue('title'),
    bodyMarkdown: body,
    tags: getValue('tags') || [],
    kind: getValue('kind') ?? 'plain',
    eventKey: getValue('eventKey'),
    eventTitle: getValue('eventTitle'),
    eventStart: getValue('eventStart'),
    logDate: getValue('logDate'),
    archived: parseBoolean(String(getValue('archived'))),
    importKey: getValue('importKey'),
    createdAt: getValue('created'),
    editedAt: getValue('updated'),
  });
  return { ...requireValid(fields), bodyTags: [], warnings: [] };
}
