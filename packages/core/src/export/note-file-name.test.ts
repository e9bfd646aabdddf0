import { createFileNameAllocator, createFileStem } from './note-file-name.ts';

test.each([
  ['Q1: plan/budget?', 'Q1 plan budget'],
  ['../../etc/passwd', 'etc passwd'],
  ['.hidden. ', 'hidden'],
  ['CON', '_CON'],
  ['nul.txt', '_nul.txt'],
  ['a\u0007\u202Eb', 'a b'],
  ['', 'Untitled'],
  ['😀'.repeat(100), '😀'.repeat(30)],
])('createFileStem(%j) is %j', (title, expected) => {
  expect(createFileStem(title)).toBe(expected);
});

test('allocated names differ on a case-insensitive file system', () => {
  const titles = ['Plan', 'plan', 'Plan (3)', 'Plan', 'Café', 'Cafe\u0301'];

  expect(titles.map(createFileNameAllocator())).toEqual([
    'Plan.md',
    'plan (2).md',
    'Plan (3).md',
    'Plan (4).md',
    'Café.md',
    'Café (2).md',
  ]);
});

test('names that the directory already holds are not allocated', () => {
  expect(createFileNameAllocator(['PLAN.md'])('Plan')).toBe('Plan (2).md');
});
