import { expect, test } from 'vitest';
import { listDateShortcuts } from './list-date-shortcuts.ts';

test.each([
  ['2027-03-08', 'This weekend', '2027-03-13'],
  ['2027-03-13', 'Next weekend', '2027-03-20'],
  ['2027-03-08', 'Next week', '2027-03-15'],
  ['2027-03-14', 'Next week', '2027-03-15'],
])('on %s, %s is %s', (today, name, date) => {
  expect(listDateShortcuts(today)).toContainEqual({ name, date });
});
