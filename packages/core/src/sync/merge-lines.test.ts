import * as fc from 'fast-check';
import { mergeLines, uniteLines } from './merge-lines.ts';

const createLines = (count, prefix) => Array.from({ length: count }, (_, index) => `${prefix}${index}`);

test.each([
  ['edits of different lines', 'a\nb\nc', 'A\nb\nc', 'a\nb\nC', 'A\nb\nC'],
  ['edits of adjacent lines', 'a\nb', 'a\nB', 'A\nb', 'A\nB'],
  ['two edits of one line', 'pay 100', 'pay 150', 'pay 200', 'pay 150\npay 200'],
  ['two appended lines', 'a\n', 'a\nb\n', 'a\nc\n', 'a\nb\nc\n'],
  ['two appended lines without a final newline', 'a', 'a\nb', 'a\nc', 'a\nb\nc'],
  ['two first lines', '', 'a', 'b', 'a\nb'],
  ['a deletion and an insertion', 'a\nb\nc', 'a\nc', 'a\nb\nc\nd', 'a\nc\nd'],
  ['a deletion and an edit of one line', 'a\nb\nc', 'a\nc', 'a\nb!\nc', 'a\nb!\nc'],
  ['overlapping identical edits', 'a\nb\nc', 'A\nB\nc', 'a\nB\nC', 'A\nB\nC'],
  ['an insertion that extends the other', 'a', 'a\nb', 'a\nb\nc', 'a\nb\nc'],
  ['blocks that share a line', 'a', 'a\nMon\n- gym', 'a\nTue\n- gym', 'a\nMon\n- gym\nTue\n- gym'],
])('mergeLines merges %s', (_name, baseText, leftText, rightText, expectedText) => {
  expect(mergeLines(baseText, leftText, rightText)).toBe(expectedText);
});

test('mergeLines merges a paste that is longer than the diff limit', () => {
  const pastedText = createLines(5000, 'line ').join('\n');

  expect(mergeLines('a\nb', `a\n${pastedText}\nb`, 'a\nB')).toBe(`a\n${pastedText}\nB`);
});

test('mergeLines returns null past the diff limit', () => {
  const baseLines = createLines(4000, 'line ');
  const editedLines = baseLines.map((line, index) => (index % 2 === 0 ? `${line}!` : line));

  expect(mergeLines(baseLines.join('\n'), editedLines.join('\n'), 'other')).toBeNull();
});

const linesArbitrary = fc.array(fc.constantFrom('', ...'abcdefgh'), { minLength: 1 });

test('mergeLines keeps every line that either side added', () => {
  fc.assert(
    fc.property(linesArbitrary, linesArbitrary, linesArbitrary, (base, left, right) => {
      const mergedLines = mergeLines(base.join('\n'), left.join('\n'), right.join('\n')).split('\n');

      const addedLines = [...left, ...right].filter((line) => !base.includes(line));
      expect(mergedLines).toEqual(expect.arrayContaining(addedLines));
    }),
    { numRuns: 2000 },
  );
});

test('uniteLines keeps common lines once', () => {
  expect(uniteLines('a\nb\nd', 'a\nc\nd')).toBe('a\nb\nc\nd');
});

test('uniteLines keeps every line of both texts', () => {
  fc.assert(
    fc.property(linesArbitrary, linesArbitrary, (left, right) => {
      const unitedLines = uniteLines(left.join('\n'), right.join('\n')).split('\n');

      expect(unitedLines).toEqual(expect.arrayContaining([...left, ...right].filter((line) => line !== '')));
    }),
    { numRuns: 2000 },
  );
});
