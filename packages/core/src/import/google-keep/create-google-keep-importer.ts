import { type } from 'arktype';
import { collapseWhitespace } from '../../text/collapse-whitespace.ts';
import type { Instant } from '../../time/time-zone.ts';
import type { ImportCollector } from '../create-import-collector.ts';
import { createImportKey } from '../create-import-key.ts';
import { readText } from '../files/read-text.ts';
import { describeOmittedAttachment } from '../import-warnings.ts';
import type { Importer } from '../importer.ts';
import type { NoteDraft } from '../note-draft.ts';
import { parseJson, requireValid } from '../values/parse-json.ts';
import { convertToInstant } from '../values/resolve-timestamp.ts';
import { joinParagraphs, normalizeLineBreaks, truncateText } from '../values/text.ts';

const MAX_DERIVED_TITLE_LENGTH = 100;

// The directory name is localized, so a note is recognized by its fields.
const noteMarkerSchema = type({ userEditedTimestampUsec: 'unknown' })
  .or({ textContent: 'unknown' })
  .or({ listContent: 'unknown' });

const keepNoteSchema = type({
  'title?': 'string | null',
  'textContent?': 'string | null',
  'listContent?': type({ 'text?': 'string', 'isChecked?': 'boolean' }).array().or('null'),
  'labels?': type({ name: 'string' }).array().or('null'),
  'annotations?': type({ 'title?': 'string', 'url?': 'string' }).array().or('null'),
  'attachments?': type({ filePath: 'string' }).array().or('null'),
  'isArchived?': 'boolean',
  'isTrashed?': 'boolean',
  'createdTimestampUsec?': 'number | string.digits | null',
  'userEditedTimestampUsec?': 'number | string.digits | null',
});

type KeepNote = typeof keepNoteSchema.infer;

/** Keep writes 0 for a time that it does not have. */
function convertMicroseconds(value: KeepNote['createdTimestampUsec']): Instant | null {
  return Number(value) > 0 ? convertToInstant(new Date(Number(value) / 1000)) : null;
}

function getTitle({ title, textContent, listContent, annotations }: KeepNote): string {
  const contents = [textContent, listContent?.[0]?.text, annotations?.[0]?.title];
  const [firstLine = ''] = contents.join('\n').trim().split('\n', 1);
  return collapseWhitespace(title ?? '') || truncateText(firstLine, MAX_DERIVED_TITLE_LENGTH) || 'Untitled';
}

function formatContent({ textContent, listContent, annotations }: KeepNote): string {
  const checklistLines = (listContent ?? []).map(
    ({ text = '', isChecked }) => `- [${isChecked ? 'x' : ' '}] ${collapseWhitespace(text)}`,
  );
  const content = joinParagraphs([normalizeLineBreaks(textContent ?? ''), checklistLines.join('\n')]);
  const linkLines = (annotations ?? []).flatMap(({ title = '', url }) =>
    url === undefined || content.includes(url) ? [] : [`- [${collapseWhitespace(title) || url}](${url})`],
  );
  return joinParagraphs([content, linkLines.join('\n')]);
}

function convertKeepNote(note: KeepNote): NoteDraft {
  const content = formatContent(note);
  const createdAt = convertMicroseconds(note.createdTimestampUsec);
  const warnings = (note.attachments ?? []).map(({ filePath }) => describeOmittedAttachment(filePath));
  const identity = createdAt === null ? content : Number(note.createdTimestampUsec);
  return {
    importKey: createImportKey('googleKeep', [note.title ?? '', identity]),
    title: getTitle(note),
    bodyMarkdown: joinParagraphs([content, warnings.join('\n')]),
    labels: note.labels?.map(({ name }) => name),
    archived: note.isArchived,
    createdAt,
    editedAt: convertMicroseconds(note.userEditedTimestampUsec),
    warnings,
  };
}

export function createGoogleKeepImporter(collector: ImportCollector): Importer {
  return {
    pathPattern: /\.json$/i,
    noFilesMessage: 'No Google Keep notes were found. Choose the Takeout archive or its .json files.',
    async readFile(file) {
      const json = parseJson(await readText(file));
      if (!noteMarkerSchema.allows(json)) {
        return false;
      }
      const note = requireValid(keepNoteSchema(json));
      if (note.isTrashed) {
        collector.result.skipped.push({ title: getTitle(note), reason: 'In Google Keep’s trash' });
      } else {
        await collector.addNoteDraft(convertKeepNote(note));
      }
      return true;
    },
  };
}
