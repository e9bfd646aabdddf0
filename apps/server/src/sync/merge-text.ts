import { getText } from '@planner/core/sync/entities';
import { mergeLines, uniteLines } from '@planner/core/sync/merge-lines';
import { isTextOversized } from '@planner/core/sync/validate-fields';
import { hash } from 'node:crypto';
import type { ValidOp } from './parse-op.ts';
import { sortLogEntries } from './sort-log-entries.ts';
import type { SyncRow } from './sync-tables.ts';

const LINE_HASH_LENGTH = 12;

function hashLine(line: string): string {
  return hash('sha256', line, 'base64').slice(0, LINE_HASH_LENGTH);
}

export function getInitialLineHashes({ entity, fields, initialLineHashes }: SyncRow): string[] {
  return initialLineHashes ?? getText(entity, fields)?.split('\n').map(hashLine) ?? [];
}

/** A second creation adds only the lines that the first lacked, so edited and deleted lines do not return. */
function appendNewLines(row: SyncRow, storedText: string, createdText: string): string {
  const knownHashes = new Set([...getInitialLineHashes(row), ...storedText.split('\n').map(hashLine)]);
  const newLines = createdText.split('\n').filter((line) => line === '' || !knownHashes.has(hashLine(line)));
  if (newLines.every((line) => line === '')) {
    return storedText;
  }
  const separator = storedText === '' || storedText.endsWith('\n') ? '' : '\n';
  return storedText + separator + newLines.join('\n');
}

function combineTexts(
  row: SyncRow,
  storedText: string,
  text: string,
  payload: ValidOp['payload'],
): string | null {
  switch (payload.snapshot) {
    case 'create':
      return appendNewLines(row, storedText, text);
    case 'recover':
      return uniteLines(storedText, text);
    case undefined:
      return mergeLines(payload.baseText ?? '', storedText, text);
  }
}

/** Merges an op's `text` with the row's. Returns null when the diff or the result exceeds its limit. */
export function mergeText(row: SyncRow, text: string, payload: ValidOp['payload']): string | null {
  const storedText = getText(row.entity, row.fields) ?? '';
  const mergedText = combineTexts(row, storedText, text, payload);
  if (mergedText === null || isTextOversized(mergedText)) {
    return null;
  }
  const hasBothSides = mergedText !== text && mergedText !== storedText;
  return hasBothSides && row.fields.kind === 'dailyLog' ? sortLogEntries(mergedText) : mergedText;
}
