import { Parser } from 'htmlparser2';
import { UserError } from '../../user-error.ts';
import type { EventLoopYielder } from '../create-event-loop-yielder.ts';
import type { ByteReader } from '../files/byte-reader.ts';
import { streamText } from '../files/read-text.ts';

// Attachment bytes in base64, and the text recognized in images.
const DISCARDED_ELEMENT_NAMES = new Set(['data', 'alternate-data', 'recognition']);
// Evernote limits a note's content to 5 MB. More than this means that an element or CDATA never ends.
const MAX_NOTE_XML_LENGTH = 64 * 1024 * 1024;

export interface EnexElement {
  name: string;
  text: string;
  children: EnexElement[];
}

export function listChildren(element: EnexElement, name: string): EnexElement[] {
  return element.children.filter((child) => child.name === name);
}

/** Returns the trimmed text of the first child named `name`, or '' when there is none. */
export function getChildText(element: EnexElement, name: string): string {
  return element.children.find((child) => child.name === name)?.text.trim() ?? '';
}

/**
 * Passes each `note` element of an .enex file to `onNote`, holding one note in memory at a time.
 * Returns false when the file is not an Evernote export.
 */
export async function streamEnexNotes(
  file: ByteReader,
  onNote: (note: EnexElement) => Promise<void>,
  yieldToEventLoop: EventLoopYielder,
): Promise<boolean> {
  const openElements: EnexElement[] = [];
  const completedNotes: EnexElement[] = [];
  const root = { isOpened: false, isClosed: false };
  let retainedLength = 0;

  const parser = new Parser(
    {
      onopentagname(name) {
        root.isOpened ||= name === 'en-export';
        if (name === 'note' || openElements.length > 0) {
          const element = { name, text: '', children: [] };
          openElements.at(-1)?.children.push(element);
          openElements.push(element);
        }
      },
      ontext(text) {
        const element = openElements.at(-1);
        if (element === undefined || DISCARDED_ELEMENT_NAMES.has(element.name)) {
          retainedLength -= text.length;
        } else {
          element.text += text;
        }
      },
      onclosetag(name) {
        root.isClosed ||= name === 'en-export';
        const element = openElements.pop();
        if (element !== undefined && openElements.length === 0) {
          // In V8 a substring keeps its whole input chunk alive, so the text is copied out of it.
          completedNotes.push(structuredClone(element));
          retainedLength = 0;
        }
      },
    },
    { xmlMode: true },
  );

  // parser.end is never called, because it would close a truncated note as if it were complete.
  await streamText(file, async (text) => {
    retainedLength += text.length;
    parser.write(text);
    if (retainedLength > MAX_NOTE_XML_LENGTH) {
      throw new UserError('A note in this file is damaged or too large, so the rest couldn’t be read.');
    }
    for (const note of completedNotes.splice(0)) {
      await onNote(note);
    }
    await yieldToEventLoop();
  });
  if (root.isOpened && !root.isClosed) {
    throw new UserError('This file ends early, so some notes may be missing. Export it again.');
  }
  return root.isOpened;
}
