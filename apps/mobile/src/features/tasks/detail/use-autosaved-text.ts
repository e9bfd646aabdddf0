import { useEffect, useEffectEvent, useRef, useState } from 'react';

/** Stores an edit. `data` is the text to show, which includes synced changes, and is absent on failure. */
type SaveText = (edit: { baseText: string; text: string }) => Promise<{ data?: string }>;

/**
 * Holds a field's text and saves every change. Saves run one at a time and continue after an unmount.
 * `storedText` can lag behind typing, so it is never shown directly: it only triggers another `saveText`.
 */
export function useAutosavedText(storedText: string, saveText: SaveText) {
  const [text, setRenderedText] = useState(storedText);
  const editRef = useRef({ baseText: storedText, text: storedText });
  const queueRef = useRef(Promise.resolve());
  const isSaveQueuedRef = useRef(false);

  async function saveLatestText(): Promise<void> {
    isSaveQueuedRef.current = false;
    const edit = editRef.current;
    const { data: savedText } = await saveText(edit);
    if (savedText === undefined) {
      return;
    }
    if (editRef.current === edit) {
      editRef.current = { baseText: savedText, text: savedText };
      setRenderedText(savedText);
    } else {
      editRef.current = { baseText: edit.text, text: editRef.current.text };
    }
  }

  function queueSave(): void {
    if (!isSaveQueuedRef.current) {
      isSaveQueuedRef.current = true;
      queueRef.current = queueRef.current.then(saveLatestText);
    }
  }

  function setText(nextText: string): void {
    editRef.current = { ...editRef.current, text: nextText };
    setRenderedText(nextText);
    queueSave();
  }

  const reconcileText = useEffectEvent(() => {
    if (storedText !== editRef.current.text) {
      queueSave();
    }
  });
  useEffect(() => reconcileText(), [storedText]);

  return { text, setText };
}
