import { createEmitter } from '@planner/core/collections/create-emitter';
import { createCoalescingRunner } from '@planner/core/concurrency/create-coalescing-runner';
import { getDeviceState, setDeviceState } from '@planner/core/database/device-state';
import type { Account } from '../../account/open-account';

const DRAFT_KEY_PREFIX = 'draft:';

/** Returns the stored text of every field that has any. */
export async function listDrafts({ database }: Account): Promise<string[]> {
  const rows = await database
    .selectFrom('deviceState')
    .select('value')
    .where('key', 'like', `${DRAFT_KEY_PREFIX}%`)
    .execute();
  return rows.map(({ value }) => value.trim()).filter((text) => text !== '');
}

function joinTexts(texts: string[]): string {
  return texts.filter((text) => text !== '').join(' ');
}

/** Holds a field's text and keeps a copy on the device until that text has been saved. */
export function createDraftStore(account: Account, name: string) {
  const key = DRAFT_KEY_PREFIX + name;
  const changes = createEmitter<void>();
  const unsavedSubmissions: string[] = [];
  let text = '';

  // On slow storage, a write per keystroke would delay the save that follows the typing.
  const { requestRun: requestWrite } = createCoalescingRunner(
    () => setDeviceState(account, key, joinTexts([...unsavedSubmissions, text]) || null),
    account.services.reportError,
  );

  function showText(nextText: string): void {
    text = nextText;
    changes.publish();
  }

  function setText(nextText: string): void {
    showText(nextText);
    requestWrite();
  }

  async function restoreText(): Promise<void> {
    const storedText = await getDeviceState(account, key);
    if (storedText !== null && storedText !== text) {
      showText(joinTexts([storedText, text]));
    }
  }

  /** Empties the field for the next entry and calls `saveText`. When that returns false, the text comes back. */
  async function submitText(saveText: (text: string) => Promise<boolean>): Promise<void> {
    const submittedText = text;
    if (submittedText.trim() === '') {
      return;
    }
    unsavedSubmissions.push(submittedText);
    showText('');
    const isSaved = await saveText(submittedText);
    unsavedSubmissions.splice(unsavedSubmissions.indexOf(submittedText), 1);
    setText(isSaved ? text : joinTexts([submittedText, text]));
  }

  return { getText: () => text, subscribe: changes.subscribe, restoreText, setText, submitText };
}
