import { toNameKey } from '../to-name-key.ts';
import { listProseLines } from './code-blocks.ts';

// The first two alternatives consume inline code, so that a link inside it does not match.
const WIKI_LINK_PATTERN = /``.*?``|`[^`]*`|\[\[([^[\]|]+)(?:\|([^[\]]+))?\]\]/g;

/** A `[[title]]` or `[[title|label]]`. `from` and `to` include the brackets. */
export interface WikiLink {
  title: string;
  label: string;
  from: number;
  to: number;
}

export function findWikiLinks(line: string): WikiLink[] {
  if (!line.includes('[[')) {
    return [];
  }
  return Array.from(line.matchAll(WIKI_LINK_PATTERN), (match) => {
    const [text, title = '', label = title] = match;
    return { title, label, from: match.index, to: match.index + text.length };
  }).filter(({ title }) => title.trim() !== '');
}

/** Imported links can name a section, as in [[Plan#Goals]]. The # of "C# notes" or "Issue #12" starts none. */
export function removeSection(title: string): string {
  return title.replace(/(?<=\S)#\S.*/, '');
}

/** Returns each title that a link in `markdown` can refer to. */
export function extractLinkedTitles(markdown: string): string[] {
  const links = markdown.includes('[[') ? listProseLines(markdown).flatMap(findWikiLinks) : [];
  return [...new Set(links.flatMap(({ title }) => [title, removeSection(title)]))];
}

/** Returns `title` without the characters that a link cannot contain. */
export function toLinkTitle(title: string): string {
  return title.replace(/[\s[\]|]+/g, ' ').trim();
}

/** Returns the value that is equal for a note's title and for the title in every link to that note. */
export function toLinkKey(title: string): string {
  return toNameKey(toLinkTitle(title));
}

function replaceLinkTitle(line: string, link: WikiLink, title: string): string {
  const titleStart = link.from + '[['.length;
  return line.slice(0, titleStart) + toLinkTitle(title) + line.slice(titleStart + link.title.length);
}

/** Returns `markdown` with each link to `previousTitle` pointing to `title`. */
export function renameWikiLinks(markdown: string, previousTitle: string, title: string): string {
  const proseLines = listProseLines(markdown);
  const previousKey = toLinkKey(previousTitle);
  const lines = markdown.split('\n').map((line, index) =>
    findWikiLinks(proseLines[index] ?? '')
      .map((link) =>
        toLinkKey(link.title) === previousKey ? link : { ...link, title: removeSection(link.title) },
      )
      .filter((link) => toLinkKey(link.title) === previousKey)
      .reduceRight((text, link) => replaceLinkTitle(text, link, title), line),
  );
  return lines.join('\n');
}
