import { StateEffect, StateField, type EditorState, type Line, type Transaction } from '@codemirror/state';
import { findCodeBlocks, isCodeFence, type CodeBlock } from '@planner/core/notes/markdown/code-blocks';
import { formatLineId, getLineId } from '@planner/core/notes/markdown/line-id';
import { parseLinePrefix, type LinePrefix } from '@planner/core/notes/markdown/line-prefix';

function canChangeCodeBlocks({ changes, startState, newDoc }: Transaction): boolean {
  let canChange = false;
  changes.iterChangedRanges((from, to, newFrom, newTo) => {
    const oldLine = startState.doc.lineAt(from);
    const newLine = newDoc.lineAt(newFrom);
    canChange ||=
      to > oldLine.to || newTo > newLine.to || isCodeFence(oldLine.text) || isCodeFence(newLine.text);
  });
  return canChange;
}

/** Code blocks are the only markup that spans lines, so typing within any other line never scans the note. */
export const codeBlocksField = StateField.define<CodeBlock[]>({
  create: (state) => findCodeBlocks(state.doc.toJSON()),
  update: (blocks, transaction) =>
    canChangeCodeBlocks(transaction) ? findCodeBlocks(transaction.newDoc.toJSON()) : blocks,
});

export const addTaskLineIds = StateEffect.define<string[]>();

/** Only these ids are drawn as a link glyph, so that typed text such as "2 ^100000" stays text. */
export const taskLineIdsField = StateField.define<Set<string>>({
  create: () => new Set(),
  update(lineIds, { effects }) {
    const addedIds = effects.flatMap((effect) => (effect.is(addTaskLineIds) ? effect.value : []));
    return addedIds.length === 0 ? lineIds : new Set([...lineIds, ...addedIds]);
  },
});

/** A line is its prefix, its content and, when it is linked to a task, its line id. */
export interface EditorLine {
  from: number;
  to: number;
  contentFrom: number;
  contentTo: number;
  content: string;
  prefix: LinePrefix;
  lineId: string | null;
  isCode: boolean;
  isFence: boolean;
  isListItem: boolean;
}

function parseEditorLine(state: EditorState, { from, to, text, number }: Line): EditorLine {
  const index = number - 1;
  const block = state
    .field(codeBlocksField)
    .find(({ firstIndex, lastIndex }) => firstIndex <= index && index <= lastIndex);
  const isCode = block !== undefined;
  const writtenId = getLineId(text);
  const lineId = writtenId !== null && state.field(taskLineIdsField).has(writtenId) ? writtenId : null;
  const textWithoutId = lineId === null ? text : text.slice(0, text.lastIndexOf(formatLineId(lineId)));
  const prefix = parseLinePrefix(isCode ? '' : textWithoutId);
  return {
    from,
    to,
    contentFrom: from + prefix.length,
    contentTo: from + textWithoutId.length,
    content: textWithoutId.slice(prefix.length),
    prefix,
    lineId,
    isCode,
    isFence: (index === block?.firstIndex || index === block?.lastIndex) && isCodeFence(text),
    isListItem: prefix.kind !== 'text' && prefix.kind !== 'heading',
  };
}

export function getEditorLineAt(state: EditorState, offset: number): EditorLine {
  return parseEditorLine(state, state.doc.lineAt(offset));
}

export function listEditorLines(state: EditorState, from: number, to: number): EditorLine[] {
  const lines = [];
  const lastNumber = state.doc.lineAt(to).number;
  for (let number = state.doc.lineAt(from).number; number <= lastNumber; number++) {
    lines.push(parseEditorLine(state, state.doc.line(number)));
  }
  return lines;
}
