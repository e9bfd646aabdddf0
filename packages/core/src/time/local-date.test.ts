import { addDays, countDays, isLocalDate } from './local-date.ts';

test.each([
  ['2028-02-29', true],
  ['2027-02-29', false],
  ['2027-13-01', false],
  ['2027-3-1', false],
])('isLocalDate(%s) is %s', (text, expected) => {
  expect(isLocalDate(text)).toBe(expected);
});

test('addDays crosses a year boundary', () => {
  expect(addDays('2027-01-01', -1)).toBe('2026-12-31');
});

test('countDays is negative when endDate is earlier', () => {
  expect(countDays('2027-03-15', '2027-03-13')).toBe(-2);
});
