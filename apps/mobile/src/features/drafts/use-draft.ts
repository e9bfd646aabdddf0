import { getDeviceState, setDeviceState } from '@planner/core/database/device-state';
import { useEffect, useRef, useState } from 'react';
import { useAccount } from '../../account/use-account';

export interface Draft {
  text: string;
  setText: (text: string) => void;
  /** Empties the field for the next entry and calls `saveText`. When that returns false, the text comes back. */
  submitText: (saveText: (text: string) => Promise<boolean>) => Promise<void>;
}

/** Holds a field's text and stores each change on the device, so it survives termination of the app. */
export function useDraft(name: string): Draft {
  const account = useAccount();
  const key = `draft:${name}`;
  const [text, setRenderedText] = useState('');
  // Asynchronous steps read the ref, because the user can keep typing while they run.
  const textRef = useRef('');

  useEffect(() => {
    getDeviceState(account, key).then((storedText) => {
      if (storedText !== null) {
        textRef.current = storedText + textRef.current;
        setRenderedText(textRef.current);
      }
    }, account.services.reportError);
  }, [account, key]);

  function showText(nextText: string): void {
    textRef.current = nextText;
    setRenderedText(nextText);
  }

  function setText(nextText: string): void {
    showText(nextText);
    setDeviceState(account, key, nextText === '' ? null : nextText).catch(account.services.reportError);
  }

  async function submitText(saveText: (text: string) => Promise<boolean>): Promise<void> {
    const submittedText = textRef.current;
    if (submittedText.trim() === '') {
      return;
    }
    showText('');
    const isSaved = await saveText(submittedText);
    setText(isSaved ? textRef.current : submittedText + textRef.current);
  }

  return { text, setText, submitText };
}
