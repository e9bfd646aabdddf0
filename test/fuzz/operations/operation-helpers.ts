import { listRows } from '../../sync/create-sync-client.ts';

/** Returns an operation that runs on one row of `table`, and does nothing when no row matches. */
export function defineRowOperation(table, operation, isCandidate = (row) => !row.deleted) {
  return async (client, input) => {
    const rows = (await listRows(client, table)).filter(isCandidate);
    if (rows.length > 0) {
      await operation(client, rows[input.rowIndex % rows.length], input);
    }
  };
}

/** Inserts, extends, replaces or deletes one line of `text`, and records that in the model. */
export function editText(text, { model, lineIndex, lineEdit }) {
  const lines = text.split('\n');
  if (lineEdit === 'insert') {
    return lines.toSpliced(lineIndex % (lines.length + 1), 0, model.createWord()).join('\n');
  }
  const index = lineIndex % lines.length;
  model.removedLines.add(lines[index]);
  if (lineEdit === 'extend') {
    return lines.with(index, `${lines[index]} ${model.createWord()}`).join('\n');
  }
  model.deleteWords(lines[index]);
  return (lineEdit === 'replace' ? lines.with(index, model.createWord()) : lines.toSpliced(index, 1)).join(
    '\n',
  );
}
