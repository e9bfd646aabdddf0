import { listProseLines } from './markdown/code-blocks.ts';

const MAX_TAG_LENGTH = 100;

// Inline code, [[links]], link destinations and HTML tags.
const LITERAL_SPAN_PATTERN = /``.*?``|`[^`]*`|\[\[[^[\]]*\]\]|\]\([^()]*\)|<[a-z][^<>]*>/gi;

const TAG_WORD = String.raw`[\p{L}\p{M}\p{N}_/-]+`;
// The first alternative is Bear's form for a tag with spaces: #two words#.
// Its lookbehind makes "#todo learn C#" one tag followed by text.
const TAG_PATTERN = new RegExp(
  String.raw`(^|\s)#(?:(${TAG_WORD}(?: ${TAG_WORD}){1,4})(?<! [A-Ga-g])#(?=$|[\s.,;:!?])|(${TAG_WORD}))`,
  'gu',
);
const LETTER_PATTERN = /\p{L}/u;

/** Returns the tags of one line outside a code block. `from` and `to` include the `#`. */
export function findLineTags(line: string): { tag: string; from: number; to: number }[] {
  if (!line.includes('#')) {
    return [];
  }
  const maskedLine = line.replace(LITERAL_SPAN_PATTERN, (span) => '.'.repeat(span.length));
  return Array.from(maskedLine.matchAll(TAG_PATTERN), (match) => {
    const [text, leadingSpace = '', spacedTag, tag = ''] = match;
    return { tag: spacedTag ?? tag, from: match.index + leadingSpace.length, to: match.index + text.length };
  }).filter(({ tag }) => tag.length <= MAX_TAG_LENGTH && LETTER_PATTERN.test(tag));
}

/**
 * Returns the distinct `#tags` of `markdown`, as written and without the `#`. A tag starts a line or
 * follows whitespace, contains a letter, and is outside code and links.
 */
export function extractTags(markdown: string): string[] {
  if (!markdown.includes('#')) {
    return [];
  }
  const matches = listProseLines(markdown).flatMap(findLineTags);
  return [...new Set(matches.map(({ tag }) => tag))];
}
