import { EditorState, StateField, type Extension, type Transaction } from '@codemirror/state';

function countBytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

function countAddedBytes({ changes, startState }: Transaction): number {
  let byteCount = 0;
  changes.iterChanges((from, to, _newFrom, _newTo, text) => {
    byteCount += countBytes(text.toString()) - countBytes(startState.sliceDoc(from, to));
  });
  return byteCount;
}

const byteCountField = StateField.define<number>({
  create: (state) => countBytes(state.doc.toString()),
  update: (byteCount, transaction) => byteCount + countAddedBytes(transaction),
});

/** Refuses an edit that would grow the text beyond `maxBytes` of UTF-8. The text stays as it was. */
export function limitSize(maxBytes: number, onRefusal: () => void): Extension {
  const filter = EditorState.transactionFilter.of((transaction) => {
    const addedByteCount = countAddedBytes(transaction);
    if (addedByteCount <= 0 || transaction.startState.field(byteCountField) + addedByteCount <= maxBytes) {
      return transaction;
    }
    onRefusal();
    return [];
  });
  return [byteCountField, filter];
}
