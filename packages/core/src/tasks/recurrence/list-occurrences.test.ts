import { expect, test } from 'vitest';
import { listOccurrences } from './list-occurrences.ts';

test('listOccurrences returns limit dates after afterDate', () => {
  expect(
    listOccurrences({
      repeatRule: 'FREQ=MONTHLY',
      startDate: '2027-01-30',
      afterDate: '2027-01-30',
      limit: 2,
    }),
  ).toEqual(['2027-02-28', '2027-03-30']);
});

test('listOccurrences returns a whole series that is shorter than limit', () => {
  expect(listOccurrences({ repeatRule: 'FREQ=DAILY;COUNT=2', startDate: '2027-01-07', limit: 5 })).toEqual([
    '2027-01-07',
    '2027-01-08',
  ]);
});
