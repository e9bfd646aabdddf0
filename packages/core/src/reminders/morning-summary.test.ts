import { formatMorningSummary, getNextSummary } from './morning-summary.ts';

const FORMAT = { locale: 'en-US', uses24HourClock: true, timeZone: 'Europe/Berlin' };
const HOLIDAY = { title: 'Holiday', start: '2027-03-08', allDay: true };
const NIGHT_TRAIN = { title: 'Night train', start: '2027-03-07T21:00:00.000Z', allDay: false };
const DENTIST = { title: 'Dentist', start: '2027-03-08T08:00:00.000Z', allDay: false };

test.each([
  [[], 'Nothing scheduled.'],
  [[HOLIDAY], 'First up: Holiday'],
  [[HOLIDAY, NIGHT_TRAIN, DENTIST], 'First up: Dentist at 09:00'],
  [[{ ...HOLIDAY, title: '🎉'.repeat(5000) }], `First up: ${'🎉'.repeat(120)}…`],
])('the summary names the first event, case %#', (events, expectedBody) => {
  const day = { date: '2027-03-08', events, dueTaskCount: 0, overdueTaskCount: 0 };

  expect(formatMorningSummary(day, FORMAT).body).toBe(expectedBody);
});

test.each([
  ['07:30', '2027-03-08T06:29:00Z', '2027-03-08', '2027-03-08T06:30:00Z'],
  ['07:30', '2027-03-08T06:30:00Z', '2027-03-09', '2027-03-09T06:30:00Z'],
  ['02:30', '2027-03-27T12:00:00Z', '2027-03-28', '2027-03-28T01:30:00Z'],
  ['02:30', '2027-10-31T00:45:00Z', '2027-11-01', '2027-11-01T01:30:00Z'],
])('the next %s summary in Berlin after %s is on %s', (morningSummaryTime, after, date, sendAt) => {
  const summary = getNextSummary({ morningSummaryTime, timeZone: 'Europe/Berlin' }, new Date(after));

  expect(summary).toEqual({ date, sendAt: new Date(sendAt) });
});
