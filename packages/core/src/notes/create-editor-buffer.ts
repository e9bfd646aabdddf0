import { applyTextChanges, diffText, type TextChange } from './text-changes.ts';

const MIN_SAVE_DELAY_MS = 500;
const MAX_SAVE_DELAY_MS = 1000;
const CHARACTERS_PER_DELAY_MS = 100;

/** A save rewrites and reindexes the whole note, so it covers several keystrokes, and more in a long note. */
function getSaveDelayMs(text: string): number {
  return Math.min(MIN_SAVE_DELAY_MS + text.length / CHARACTERS_PER_DELAY_MS, MAX_SAVE_DELAY_MS);
}

/** `revision` increases by one with each edit that the editor reports. */
export type EditorText = { text: string; revision: number };
/** The editor applies `changes` only while it is still at `revision`. */
export type ExternalEdit = { changes: TextChange[]; revision: number };
/** `isExternal` is true when the editor reports that it applied an ExternalEdit. */
export type EditorEdit = { changes: TextChange[]; isExternal: boolean };

interface EditorBufferOptions {
  readBody: () => Promise<string>;
  /** Merges the edit from `baseText` to `text` into the stored body, and returns the result. */
  saveBody: (baseText: string, text: string) => Promise<string>;
  sendExternalEdit: (edit: ExternalEdit) => void;
  onSuccess: () => void;
  onError: (error: unknown) => void;
}

/**
 * Keeps a copy of the editor's text outside the WebView, and reconciles it with the stored body.
 *
 * Only the editor changes the text, and it reports every change in order. A change to the stored body is
 * sent to it for one revision. When a keystroke comes first, the editor ignores that change; the keystroke's
 * save then merges with the stored body, and the difference is sent again.
 */
export function createEditorBuffer(options: EditorBufferOptions) {
  let text = '';
  let revision = 0;
  // The editor's text when the stored body last had all of its edits.
  let baseText = '';
  let queue = Promise.resolve();
  let timer: ReturnType<typeof setTimeout> | undefined;

  const hasUnsavedText = () => text !== baseText;

  async function saveText(sentText: string): Promise<string> {
    const storedText = await options.saveBody(baseText, sentText);
    baseText = sentText;
    return storedText;
  }

  async function reconcileText(): Promise<void> {
    const startRevision = revision;
    const storedText = await (hasUnsavedText() ? saveText(text) : options.readBody());
    if (revision === startRevision && storedText !== text) {
      options.sendExternalEdit({ revision, changes: diffText(text, storedText) });
    }
  }

  /** Saves now. After a failure the text stays in the buffer, and the next call tries again. */
  function flushText(): Promise<void> {
    clearTimeout(timer);
    timer = undefined;
    queue = queue.then(reconcileText).then(options.onSuccess, options.onError);
    return queue;
  }

  function scheduleFlush(): void {
    timer ??= setTimeout(() => void flushText(), getSaveDelayMs(text));
  }

  /** Returns the text for an editor that has just started, or restarted after its process was terminated. */
  async function loadText(): Promise<EditorText> {
    await queue;
    if (!hasUnsavedText()) {
      baseText = await options.readBody();
      text = baseText;
    }
    revision++;
    return { text, revision };
  }

  function applyEdit({ changes, isExternal }: EditorEdit): void {
    text = applyTextChanges(text, changes);
    revision++;
    if (isExternal) {
      baseText = text;
    }
    scheduleFlush();
  }

  return { loadText, applyEdit, hasUnsavedText, flushText, scheduleFlush };
}
