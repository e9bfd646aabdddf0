import { removeLineIds } from './line-id.ts';
import { parseLinePrefix } from './line-prefix.ts';

const INLINE_MARKUP_PATTERN = /[[*_~`\\]/;

// Each pattern captures the text to keep. None can scan past its own delimiter, so matching is linear.
const INLINE_PATTERNS = [
  /\[\[(?:[^[\]|]+\|)?([^[\]]+)\]\]/g,
  /!?\[([^[\]]*)\]\([^()]*\)/g,
  /`([^`]+)`/g,
  /~~([^~]+)~~/g,
  /\*\*([^*]+)\*\*/g,
  /(?<![\w\\])\*([^\s*][^*]*)\*(?!\w)/g,
  /(?<![\w\\])__?([^\s_][^_]*)__?(?!\w)/g,
  /\\([!-/:-@[-`{-~])/g,
];

/** Returns one Markdown line without its markup, for previews, snippets and task titles. */
export function toPlainText(line: string): string {
  const text = removeLineIds(line).slice(parseLinePrefix(line).length).trim();
  if (!INLINE_MARKUP_PATTERN.test(text)) {
    return text;
  }
  return INLINE_PATTERNS.reduce((result, pattern) => result.replace(pattern, '$1'), text);
}
