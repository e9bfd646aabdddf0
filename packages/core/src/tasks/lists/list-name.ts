import { collapseWhitespace } from '../../text/collapse-whitespace.ts';
import { sanitizeText } from '../../text/sanitize-text.ts';
import { MAX_LIST_NAME_LENGTH, type TaskList } from '../task-list.ts';

export const INBOX_NAME = 'Inbox';

/** Names with equal keys name the same list. */
export function getListKey(name: string): string {
  return sanitizeText(collapseWhitespace(name)).normalize('NFC').toLowerCase();
}

export function isInboxName(name: string): boolean {
  return getListKey(name) === getListKey(INBOX_NAME);
}

export function findListByName(lists: TaskList[], name: string): TaskList | null {
  const key = getListKey(name);
  return lists.find((list) => getListKey(list.name) === key) ?? null;
}

/** Returns the message for the user when `name` cannot name a list beside `otherLists`, or else null. */
export function getListNameError(name: string, otherLists: TaskList[]): string | null {
  const { length } = collapseWhitespace(name);
  if (length === 0) {
    return 'Give the list a name.';
  }
  if (length > MAX_LIST_NAME_LENGTH) {
    return `A list name can have up to ${MAX_LIST_NAME_LENGTH} characters.`;
  }
  return isInboxName(name) || findListByName(otherLists, name)
    ? 'You already have a list with this name.'
    : null;
}
