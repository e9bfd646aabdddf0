import { detectDateOrder, parseTimestamp } from './parse-timestamp.ts';

test.each([
  ['2027-03-08', '2027-03-08', null, null],
  ['2027/3/8 9:05', '2027-03-08', '09:05', null],
  ['20270308T140500Z', '2027-03-08', '14:05', 0],
  ['2027-03-08T14:05:00.250-0330', '2027-03-08', '14:05', -210],
  ['March 8, 2027 12:05 AM (GMT+2)', '2027-03-08', '00:05', 120],
  ['Monday, March 8, 2027 at 2:05\u202FPM (CST)', '2027-03-08', '14:05', null],
  ['8-Mar-27', '2027-03-08', null, null],
  ['08.03.2027', '2027-03-08', null, null],
  ['28/03/2027 20:57', '2027-03-28', '20:57', null],
  ['3/28/27', '2027-03-28', null, null],
])('parseTimestamp reads %s', (text, date, time, offsetMinutes) => {
  expect(parseTimestamp(text)).toMatchObject({ date, time, offsetMinutes });
});

test.each([
  '03/04/2027',
  '2027-02-30',
  '2027-03-08 25:00',
  '2027-03-08 14:00 weekly',
  '0001-01-01',
  '46454',
  'soon',
])('parseTimestamp returns null for %s', (text) => {
  expect(parseTimestamp(text)).toBeNull();
});

test.each([
  [['03/04/2027', '28/04/2027'], 'dayFirst'],
  [['03/04/2027', '04/28/2027'], 'monthFirst'],
  [['03/04/2027', '2027-04-28'], null],
  [['28/04/2027', '04/28/2027'], null],
])('detectDateOrder(%j) is %s', (texts, expected) => {
  expect(detectDateOrder(texts)).toBe(expected);
});
