import { formatRelativeDate, formatTime } from './format-date-time.ts';

test.each([
  ['00:05', true, /^00:05$/],
  ['00:05', false, /^12:05\sAM$/],
  ['14:05', false, /^2:05\sPM$/],
])('formatTime formats %s with uses24HourClock %s', (time, uses24HourClock, expected) => {
  expect(formatTime(time, 'en-US', uses24HourClock)).toMatch(expected);
});

test.each([
  ['2027-01-06', 'Yesterday'],
  ['2027-01-15', 'Fri, Jan 15'],
  ['2026-12-15', 'Dec 15, 2026'],
])('formatRelativeDate formats %s on 2027-01-07 as %s', (date, expected) => {
  expect(formatRelativeDate(date, '2027-01-07', 'en-US')).toBe(expected);
});
