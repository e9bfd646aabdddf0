import { collapseWhitespace } from '../text/collapse-whitespace.ts';
import { UserError } from '../user-error.ts';
import { MAX_TITLE_LENGTH } from './task.ts';

/** Returns `text` on one line. Throws a UserError when it is empty or too long. */
export function normalizeTitle(text: string, noun: 'task' | 'step'): string {
  const title = collapseWhitespace(text);
  if (title === '') {
    throw new UserError(`Give the ${noun} a title.`);
  }
  if (title.length > MAX_TITLE_LENGTH) {
    throw new UserError(`A ${noun} title can have up to ${MAX_TITLE_LENGTH} characters.`);
  }
  return title;
}
