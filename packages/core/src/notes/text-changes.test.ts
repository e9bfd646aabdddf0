import * as fc from 'fast-check';
import { applyTextChanges, diffText } from './text-changes.ts';

test('applying the result of diffText gives the new text', async () => {
  const texts = fc.string({ unit: fc.constantFrom('a', 'b', '\n', '\r', '😀', '😁'), maxLength: 30 });

  await fc.assert(
    fc.asyncProperty(texts, texts, async (oldText, newText) => {
      expect(applyTextChanges(oldText, diffText(oldText, newText))).toBe(newText);
    }),
    { numRuns: 1000 },
  );
});

test('diffText leaves the text between two edits alone', () => {
  expect(diffText('- [ ] a\nmiddle\nend', '- [x] a\nmiddle\nend\nnew')).toEqual([
    { from: 3, to: 4, insert: 'x' },
    { from: 18, to: 18, insert: '\nnew' },
  ]);
});
