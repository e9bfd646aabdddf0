/** Returns a VCALENDAR with one VEVENT for each array of content lines. */
export function formatIcs(...events) {
  const lines = events.flatMap((eventLines) => ['BEGIN:VEVENT', ...eventLines, 'END:VEVENT']);
  return ['BEGIN:VCALENDAR', 'VERSION:2.0', ...lines, 'END:VCALENDAR', ''].join('\r\n');
}

export function formatEventIcs(title, start = '20270308T100000Z', uid = title) {
  return formatIcs([`UID:${uid}`, `SUMMARY:${title}`, `DTSTART:${start}`, 'DURATION:PT1H']);
}

export function formatDeclinedIcs(email) {
  return formatIcs([
    'UID:declined',
    'DTSTART:20270310T100000Z',
    `ATTENDEE;PARTSTAT=DECLINED;EMAIL=${email}:/1/principal/`,
  ]);
}

const SERIES_LINES = [
  'UID:weekly',
  'SUMMARY:Weekly sync',
  'DURATION:PT30M',
  'ATTENDEE:mailto:guest@example.com',
  'URL:https://meet.google.com/abc',
  ...['BEGIN:VALARM', 'ACTION:DISPLAY', 'DESCRIPTION:Reminder', 'TRIGGER:-PT17M', 'END:VALARM'],
];

const NEW_YORK_ZONE = [
  ...['BEGIN:VTIMEZONE', 'TZID:America/New_York'],
  ...['BEGIN:DAYLIGHT', 'DTSTART:20070311T020000', 'TZOFFSETFROM:-0500', 'TZOFFSETTO:-0400'],
  ...['RRULE:FREQ=YEARLY;BYMONTH=3;BYDAY=2SU', 'END:DAYLIGHT'],
  ...['BEGIN:STANDARD', 'DTSTART:20071104T020000', 'TZOFFSETFROM:-0400', 'TZOFFSETTO:-0500'],
  ...['RRULE:FREQ=YEARLY;BYMONTH=11;BYDAY=1SU', 'END:STANDARD', 'END:VTIMEZONE'],
].join('\r\n');

/** The contract's SERIES_OCCURRENCES. */
export const SERIES_ICS = formatIcs(
  [
    'DTSTART;TZID=America/New_York:20270301T090000',
    'RRULE:FREQ=WEEKLY;COUNT=4',
    'EXDATE;TZID=America/New_York:20270315T090000',
    ...SERIES_LINES,
  ],
  [
    'RECURRENCE-ID;TZID=America/New_York:20270308T090000',
    'DTSTART;TZID=America/New_York:20270309T090000',
    ...SERIES_LINES,
  ],
).replace('BEGIN:VEVENT', `${NEW_YORK_ZONE}\r\nBEGIN:VEVENT`);
