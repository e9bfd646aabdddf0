import type { ImportCollector } from '../create-import-collector.ts';
import { createImportKey } from '../create-import-key.ts';
import { describeOmittedAttachment } from '../import-warnings.ts';
import type { Importer } from '../importer.ts';
import type { NoteDraft } from '../note-draft.ts';
import { joinParagraphs, normalizeLineBreaks } from '../values/text.ts';
import { convertEnexTask, readEnexInstant } from './convert-enex-task.ts';
import { convertEnml, ENCRYPTED_TEXT_NOTICE } from './convert-enml.ts';
import { getChildText, listChildren, streamEnexNotes, type EnexElement } from './stream-enex-notes.ts';

function getAttachmentName(resource: EnexElement): string {
  const [attributes] = listChildren(resource, 'resource-attributes');
  const fileName = attributes === undefined ? '' : getChildText(attributes, 'file-name');
  return fileName || getChildText(resource, 'mime') || 'unnamed file';
}

function hasOpenReminder(note: EnexElement): boolean {
  return listChildren(note, 'note-attributes').some(
    (attributes) =>
      getChildText(attributes, 'reminder-time') !== '' &&
      getChildText(attributes, 'reminder-done-time') === '',
  );
}

/** A web clip has the address of its page only as an attribute. */
function listSourceLines(note: EnexElement, markdown: string): string[] {
  return listChildren(note, 'note-attributes')
    .map((attributes) => getChildText(attributes, 'source-url'))
    .filter((url) => /^https?:/i.test(url) && !markdown.includes(url))
    .map((url) => `Source: ${url}`);
}

function convertEnexNote(note: EnexElement): NoteDraft {
  const title = getChildText(note, 'title');
  const enml = normalizeLineBreaks(getChildText(note, 'content'));
  const markdown = convertEnml(enml);
  const attachmentLines = listChildren(note, 'resource')
    .map(getAttachmentName)
    .map(describeOmittedAttachment);
  const warnings = [...attachmentLines];
  if (enml.includes('<en-crypt')) {
    warnings.push(ENCRYPTED_TEXT_NOTICE);
  }
  if (hasOpenReminder(note)) {
    warnings.push('Reminder not imported: only tasks have reminders here.');
  }
  return {
    importKey: createImportKey('evernote', [getChildText(note, 'created'), title, enml]),
    title,
    bodyMarkdown: joinParagraphs([markdown, ...listSourceLines(note, markdown), attachmentLines.join('\n')]),
    labels: listChildren(note, 'tag').map(({ text }) => text),
    createdAt: readEnexInstant(note, 'created', warnings),
    editedAt: readEnexInstant(note, 'updated', warnings),
    warnings,
  };
}

export function createEvernoteImporter(collector: ImportCollector): Importer {
  async function addEnexNote(note: EnexElement): Promise<void> {
    let draft: NoteDraft;
    try {
      draft = convertEnexNote(note);
    } catch (error) {
      // The conversion recurses, so thousands of nested elements overflow the stack.
      if (!(error instanceof RangeError)) {
        throw error;
      }
      const title = getChildText(note, 'title');
      collector.result.skipped.push({ title, reason: 'Its formatting is too complex to convert' });
      return;
    }
    await collector.addNoteDraft(draft);
    await collector.addTaskDrafts(
      listChildren(note, 'task').map((task, index) =>
        convertEnexTask(task, { noteImportKey: draft.importKey, index }, collector),
      ),
    );
  }

  return {
    pathPattern: /\.(enex|xml)$/i,
    noFilesMessage: 'No Evernote export was found. Choose one or more .enex files.',
    readFile: (file) => streamEnexNotes(file, addEnexNote, collector.yieldToEventLoop),
  };
}
