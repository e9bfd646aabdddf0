import { countColumn, type Range } from '@codemirror/state';
import { Decoration } from '@codemirror/view';
import { toPlainText } from '@planner/core/notes/markdown/to-plain-text';
import type { EditorLine } from './editor-line';
import { getLinkAttributes } from './handle-taps';
import { parseInlineSpans } from './parse-inline-spans';
import { SpanWidget } from './span-widget';

const TAB_SIZE = 4;
const RULE_PATTERN = /^(-{3,}|\*{3,}|_{3,})\s*$/;

const hiddenMarkup = Decoration.replace({});
const visibleMarkup = Decoration.mark({ class: 'md-markup' });

/** Returns true when the cursor or the selection touches the range. */
export type IsRangeActive = (range: { from: number; to: number }) => boolean;

function createMarkerWidget({ prefix, content }: EditorLine): SpanWidget {
  if (prefix.kind !== 'checklist') {
    return new SpanWidget(prefix.kind === 'bullet' ? '•' : prefix.marker, { class: 'md-list-marker' });
  }
  return new SpanWidget('', {
    class: 'md-checkbox',
    role: 'checkbox',
    'aria-checked': String(prefix.isChecked),
    'aria-label': toPlainText(content) || 'Empty item',
  });
}

/** Returns the list marker and the link glyph. They are drawn at the cursor too, and are edited as units. */
export function listLineWidgets(line: EditorLine): Range<Decoration>[] {
  const widgets = [];
  if (line.isListItem) {
    const from = line.from + line.prefix.quote.length;
    widgets.push(Decoration.replace({ widget: createMarkerWidget(line) }).range(from, line.contentFrom));
  }
  if (line.lineId !== null) {
    const attributes = {
      class: 'md-task-link',
      'aria-label': 'Open task',
      ...getLinkAttributes('task', line.lineId),
    };
    widgets.push(
      Decoration.replace({ widget: new SpanWidget('', attributes) }).range(line.contentTo, line.to),
    );
  }
  return widgets;
}

function decorateBlock(line: EditorLine, isActive: boolean): Range<Decoration>[] {
  const { from, contentFrom, contentTo, prefix } = line;
  const isRule = !line.isCode && !isActive && prefix.length === 0 && RULE_PATTERN.test(line.content);
  const classNames = [
    `md-${prefix.kind}`,
    prefix.kind === 'heading' && `md-heading-${prefix.marker.trim().length}`,
    prefix.quote !== '' && 'md-quote',
    prefix.isChecked && 'md-checked',
    line.isCode && 'md-code-block',
    line.content.startsWith('|') && 'md-table-row',
    isRule && 'md-rule',
  ];
  const attributes = {
    class: classNames.filter(Boolean).join(' '),
    dir: 'auto',
    ...(line.isListItem && { style: `--indent-columns: ${countColumn(prefix.indent, TAB_SIZE)}` }),
  };
  const decorations = [Decoration.line({ attributes }).range(from)];
  const markupTo = prefix.kind === 'heading' ? contentFrom : from + prefix.quote.length;
  if (isRule || (line.isFence && !isActive)) {
    decorations.push(hiddenMarkup.range(from, contentTo));
  } else if (markupTo > from) {
    decorations.push((isActive && !line.isListItem ? visibleMarkup : hiddenMarkup).range(from, markupTo));
  }
  return decorations;
}

function decorateContent(line: EditorLine, isRangeActive: IsRangeActive): Range<Decoration>[] {
  return parseInlineSpans(line.content, line.contentFrom).flatMap((span) => {
    const isActive = isRangeActive(span);
    // A tap on a link that has the cursor moves the cursor, so that the link can be edited.
    const attributes =
      span.link && !isActive ? getLinkAttributes(span.link.kind, span.link.target) : undefined;
    return [
      Decoration.mark({ class: `md-${span.style}`, attributes }).range(span.from, span.to),
      ...span.marks.map(({ from, to }) => (isActive ? visibleMarkup : hiddenMarkup).range(from, to)),
    ];
  });
}

export function decorateLine(line: EditorLine, isRangeActive: IsRangeActive): Range<Decoration>[] {
  return [
    ...decorateBlock(line, isRangeActive(line)),
    ...listLineWidgets(line),
    ...(line.isCode ? [] : decorateContent(line, isRangeActive)),
  ];
}
