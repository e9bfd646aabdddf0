import { collapseWhitespace } from '../text/collapse-whitespace.ts';

/** Returns the form in which titles and tags are compared: case and spacing are ignored, accents are not. */
export function toNameKey(name: string): string {
  return collapseWhitespace(name).normalize('NFC').toLowerCase();
}
