import { getStartOfDay, isTimeZone, toInstant, toLocalDateTime } from './time-zone.ts';

test.each([
  ['2027-03-08T14:05:59Z', 'America/New_York', '2027-03-08', '09:05'],
  ['2027-03-08T05:00:00Z', 'America/New_York', '2027-03-08', '00:00'],
  ['2027-03-14T06:59:00Z', 'America/New_York', '2027-03-14', '01:59'],
  ['2027-03-14T07:00:00Z', 'America/New_York', '2027-03-14', '03:00'],
  ['2027-03-08T18:30:00Z', 'Asia/Kathmandu', '2027-03-09', '00:15'],
])('toLocalDateTime converts %s to %s', (instant, timeZone, date, time) => {
  expect(toLocalDateTime(new Date(instant), timeZone)).toEqual({ date, time });
});

test.each([
  ['a time in standard time', '2027-03-08', '09:00', '2027-03-08T14:00:00.000Z'],
  ['a time just after the spring transition', '2027-03-14', '03:30', '2027-03-14T07:30:00.000Z'],
  ['a skipped time to one hour later', '2027-03-14', '02:30', '2027-03-14T07:30:00.000Z'],
  ['a repeated time to its first occurrence', '2027-11-07', '01:30', '2027-11-07T05:30:00.000Z'],
])('toInstant resolves %s', (_title, date, time, expected) => {
  expect(toInstant({ date, time }, 'America/New_York').toISOString()).toBe(expected);
});

test('getStartOfDay returns 01:00 where a DST change skips midnight', () => {
  expect(getStartOfDay('2027-09-05', 'America/Santiago')).toBe('2027-09-05T04:00:00.000Z');
});

test('isTimeZone rejects an unknown name', () => {
  expect(isTimeZone('Europe/Atlantis')).toBe(false);
});
