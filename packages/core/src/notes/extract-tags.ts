const MAX_TAG_LENGTH = 100;

const CODE_FENCE_PATTERN = /^[ \t>]*(`{3,}(?=[^`]*$)|~{3,})/;
// Inline code, [[links]], link destinations and HTML tags.
const LITERAL_SPAN_PATTERN = /``.*?``|`[^`]*`|\[\[[^[\]]*\]\]|\]\([^()]*\)|<[a-z][^<>]*>/gi;

const TAG_WORD = String.raw`[\p{L}\p{M}\p{N}_/-]+`;
// The first alternative is Bear's form for a tag with spaces: #two words#.
const TAG_PATTERN = new RegExp(
  String.raw`(?:^|\s)#(?:(${TAG_WORD}(?: ${TAG_WORD}){1,4})#(?=$|[\s.,;:!?])|(${TAG_WORD}))`,
  'gu',
);
const LETTER_PATTERN = /\p{L}/u;
// "#todo learn C#" is one tag followed by text.
const SHARP_NAME_PATTERN = / [A-G]$/i;

function listLinesOutsideCodeBlocks(markdown: string): string[] {
  const lines = [];
  let openFence: string | null = null;
  for (const line of markdown.split('\n')) {
    const fence = CODE_FENCE_PATTERN.exec(line)?.[1];
    if (openFence !== null) {
      openFence = fence?.startsWith(openFence) ? null : openFence;
    } else if (fence !== undefined) {
      openFence = fence;
    } else {
      lines.push(line);
    }
  }
  return lines;
}

function extractLineTags(line: string): string[] {
  const matches = line.replace(LITERAL_SPAN_PATTERN, '.').matchAll(TAG_PATTERN);
  return Array.from(matches, ([, spacedTag, tag = '']) => {
    if (spacedTag === undefined) {
      return tag;
    }
    return SHARP_NAME_PATTERN.test(spacedTag) ? spacedTag.slice(0, spacedTag.indexOf(' ')) : spacedTag;
  });
}

/**
 * Returns the distinct `#tags` of `markdown`, as written and without the `#`. A tag starts a line or
 * follows whitespace, contains a letter, and is outside code and links.
 */
export function extractTags(markdown: string): string[] {
  if (!markdown.includes('#')) {
    return [];
  }
  const tags = listLinesOutsideCodeBlocks(markdown)
    .filter((line) => line.includes('#'))
    .flatMap(extractLineTags)
    .filter((tag) => tag.length <= MAX_TAG_LENGTH && LETTER_PATTERN.test(tag));
  return [...new Set(tags)];
}
