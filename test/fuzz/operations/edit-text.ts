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
