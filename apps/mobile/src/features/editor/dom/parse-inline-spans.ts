import type { SyntaxNode } from '@lezer/common';
import { Autolink, parser, Strikethrough } from '@lezer/markdown';
import { findLineTags } from '@planner/core/notes/extract-tags';
import { findWikiLinks } from '@planner/core/notes/markdown/wiki-links';
import type { LinkKind } from '../editor-protocol';
import { toOpenableUrl } from '../to-openable-url';

// A longer line is pasted data, and parsing it on each keystroke would drop frames.
const MAX_PARSED_LENGTH = 20_000;
const INLINE_MARKUP_PATTERN = /[[*_~`\\<@]|:\/\/|www\./;

const BLOCK_PARSERS = [
  'LinkReference',
  'IndentedCode',
  'FencedCode',
  'Blockquote',
  'HorizontalRule',
  'BulletList',
  'OrderedList',
  'ATXHeading',
  'HTMLBlock',
  'SetextHeading',
];
const inlineParser = parser.configure([Strikethrough, Autolink, { remove: BLOCK_PARSERS }]);

interface Range {
  from: number;
  to: number;
}

export interface InlineSpan extends Range {
  style: 'bold' | 'italic' | 'strikethrough' | 'code' | 'link' | 'tag' | 'escape';
  /** The markup that is hidden while the cursor is elsewhere. */
  marks: Range[];
  link?: { kind: LinkKind; target: string };
}

const DELIMITED_STYLES: Record<string, InlineSpan['style']> = {
  StrongEmphasis: 'bold',
  Emphasis: 'italic',
  Strikethrough: 'strikethrough',
  InlineCode: 'code',
};

/** A link that cannot be opened, such as a `javascript:` one, has no span and stays plain text. */
function toLinkSpan(node: SyntaxNode, text: string): InlineSpan | null {
  const destination = node.name === 'URL' ? node : node.getChildren('URL').at(-1);
  const target = destination && toOpenableUrl(text.slice(destination.from, destination.to));
  if (!target) {
    return null;
  }
  const { from, to } = node;
  const [labelStart, labelEnd, destinationStart] = node.getChildren('LinkMark');
  const hasLabel = labelStart && labelEnd && destinationStart && labelStart.to < labelEnd.from;
  const marks = hasLabel ? [labelStart, { from: labelEnd.from, to }] : [];
  return { style: 'link', from, to, marks, link: { kind: 'url', target } };
}

function isLinkNode(node: SyntaxNode | null): boolean {
  return node?.name === 'Link' || node?.name === 'Image';
}

function toSpan(node: SyntaxNode, text: string): InlineSpan | null {
  const { name, from, to, firstChild, lastChild } = node;
  const style = DELIMITED_STYLES[name];
  if (style !== undefined && firstChild !== null && lastChild !== null) {
    return { style, from, to, marks: [firstChild, lastChild] };
  }
  if (name === 'Escape') {
    return { style: 'escape', from, to, marks: [{ from, to: from + 1 }] };
  }
  return isLinkNode(node) || (name === 'URL' && !isLinkNode(node.parent)) ? toLinkSpan(node, text) : null;
}

function listMarkdownSpans(text: string): InlineSpan[] {
  const spans: (InlineSpan | null)[] = [];
  if (INLINE_MARKUP_PATTERN.test(text)) {
    inlineParser.parse(text).iterate({ enter: ({ node }) => void spans.push(toSpan(node, text)) });
  }
  return spans.filter((span) => span !== null);
}

function listWikiLinkSpans(text: string): InlineSpan[] {
  return findWikiLinks(text).map(({ from, to, title, label }) => {
    const labelTo = to - ']]'.length;
    const marks = [
      { from, to: labelTo - label.length },
      { from: labelTo, to },
    ];
    return { style: 'link', from, to, marks, link: { kind: 'note', target: title } };
  });
}

/** Returns the styled spans of one line's content, which starts at `offset` in the document. */
export function parseInlineSpans(text: string, offset: number): InlineSpan[] {
  if (text.length > MAX_PARSED_LENGTH) {
    return [];
  }
  const tagSpans = findLineTags(text).map(({ from, to }): InlineSpan => ({
    style: 'tag',
    from,
    to,
    marks: [],
  }));
  const shiftRange = ({ from, to }: Range) => ({ from: from + offset, to: to + offset });
  return [...listMarkdownSpans(text), ...listWikiLinkSpans(text), ...tagSpans].map((span) => ({
    ...span,
    ...shiftRange(span),
    marks: span.marks.map(shiftRange),
  }));
}
