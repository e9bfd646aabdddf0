import { expandCalendarEvents } from '@planner/server/calendars/expand-calendar-events';
import { formatEventIcs, formatIcs, SERIES_ICS } from './format-ics.ts';

const MARCH = { startDate: '2027-03-01', endDate: '2027-04-01', timeZone: 'Europe/Berlin' };

/** Returns each start without its year and seconds. */
function listStarts(icsText, range = {}) {
  return expandCalendarEvents(icsText, { ...MARCH, ...range }).map((event) => event.start.slice(5, 16));
}

function addZone(icsText, tzid, offset) {
  const observance = [
    'BEGIN:STANDARD',
    'DTSTART:16010101T000000',
    `TZOFFSETFROM:${offset}`,
    `TZOFFSETTO:${offset}`,
    'END:STANDARD',
  ];
  return icsText.replace(
    'BEGIN:VEVENT',
    ['BEGIN:VTIMEZONE', `TZID:${tzid}`, ...observance, 'END:VTIMEZONE', '$&'].join('\r\n'),
  );
}

test('a series keeps its local time across a DST change and applies its exceptions', () => {
  expect(listStarts(SERIES_ICS)).toEqual(['03-01T14:00', '03-09T14:00', '03-22T13:00']);
});

test.each([
  ['America/New_York', '13:00'],
  ['US/Pacific', '16:00'],
  ['/mozilla.org/20050126_1/America/Chicago', '14:00'],
  ['Eastern Standard Time', '13:00'],
  ['GMT Standard Time', '08:00'],
  ['Pacific Daylight Time', '16:00'],
  ['(UTC-06:00) Central Time (US & Canada)', '14:00'],
  ['(UTC-06:00) Central America', '15:00'],
  ['(UTC+00:00) Dublin, Edinburgh, Lisbon, London', '08:00'],
  ['(GMT+10:00) Canberra, Melbourne, Sydney', '22:00'],
  ['(UTC+05:30) Chennai, Kolkata, Mumbai, New Delhi', '03:30'],
  ['GMT-0300', '12:00'],
  ['tzone://Microsoft/Utc', '09:00'],
  ['Customized Time Zone', '07:00'],
])('09:00 on 03-30 in the undefined zone %s is %s UTC', (tzid, expected) => {
  const [start] = listStarts(formatIcs([`DTSTART;TZID="${tzid}":20270330T090000`]));

  expect(start.slice(-5)).toBe(expected);
});

test.each(['Customized Time Zone', 'BST'])('a VTIMEZONE defines the zone %s', (tzid) => {
  expect(listStarts(addZone(formatIcs([`DTSTART;TZID=${tzid}:20270310T090000`]), tzid, '+0400'))).toEqual([
    '03-10T05:00',
  ]);
});

test.each([
  ['starts after the event', 'DTSTART:20280101T000000'],
  ['is malformed', 'DTSTART:1601'],
])('a zone keeps its offset when its VTIMEZONE %s', (_name, startLine) => {
  const tzid = 'Arabian Standard Time';
  const icsText = addZone(formatIcs([`DTSTART;TZID=${tzid}:20270310T090000`]), tzid, '+0400');

  expect(listStarts(icsText.replace('DTSTART:16010101T000000', startLine))).toEqual(['03-10T05:00']);
});

test('an unquoted TZID can contain a colon', () => {
  const icsText = formatIcs(['DTSTART;TZID=(UTC+09:00) Osaka, Sapporo, Tokyo:20270310T100000']);

  expect(listStarts(icsText)).toEqual(['03-10T01:00']);
});

test.each([
  'DTSTART;VALUE=DATETIME:20270310T010000Z',
  'DTSTART;VALUE=DATETIME;TZID=Asia/Tokyo:20270310T100000',
  'DTSTART;TZID="(UTC+09:00) Osaka, Sapporo, Tokyo";VALUE=DATETIME:20270310T100000',
])('%s is read as a DATE-TIME', (line) => {
  expect(listStarts(formatIcs([line]))).toEqual(['03-10T01:00']);
});

test('the UNTIL of an all-day series is read in the defined zone where it is midnight', () => {
  const icsText = formatIcs(['DTSTART;VALUE=DATE:20270301', 'RRULE:FREQ=DAILY;UNTIL=20270301T200000Z']);

  expect(listStarts(addZone(addZone(icsText, 'West', '-0500'), 'East', '+0400'))).toEqual(['03-01', '03-02']);
});

test('a yearly series can follow the Chinese calendar', () => {
  const icsText = formatIcs(['DTSTART;VALUE=DATE:20250129', 'RRULE:RSCALE=CHINESE;FREQ=YEARLY']);

  expect(listStarts(icsText, { startDate: '2026-01-01', endDate: '2027-01-01' })).toEqual(['02-17']);
});

test.each([
  ['a UTC UNTIL', ['RRULE:FREQ=DAILY;UNTIL=20270302T140000Z'], ['03-01T14:00', '03-02T14:00']],
  ['a date UNTIL', ['RRULE:FREQ=DAILY;UNTIL=20270302'], ['03-01T14:00', '03-02T14:00']],
  ['an UNTIL before DTSTART', ['RRULE:FREQ=DAILY;UNTIL=20270228T000000Z'], []],
  ['a trailing semicolon', ['RRULE:FREQ=DAILY;COUNT=2;'], ['03-01T14:00', '03-02T14:00']],
  [
    'a UTC EXDATE list',
    ['RRULE:FREQ=DAILY;COUNT=3', 'EXDATE:20270301T140000Z,20270303T140000Z'],
    ['03-02T14:00'],
  ],
  ['a date EXDATE', ['RRULE:FREQ=DAILY;COUNT=2', 'EXDATE;VALUE=DATE:20270301'], ['03-02T14:00']],
  ['a floating EXDATE', ['RRULE:FREQ=DAILY;COUNT=2', 'EXDATE:20270301T090000'], ['03-02T14:00']],
  ['an RDATE', ['RDATE:20270305T100000Z'], ['03-01T14:00', '03-05T10:00']],
  ['an RDATE period', ['RDATE;VALUE=PERIOD:20270305T100000Z/PT1H'], ['03-01T14:00', '03-05T10:00']],
  ['BYSETPOS', ['RRULE:FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=1,-1'], ['03-01T14:00', '03-31T13:00']],
  ['COUNT=-1', ['RRULE:FREQ=DAILY;UNTIL=20270302;COUNT=-1'], ['03-01T14:00', '03-02T14:00']],
  ['a lowercase rule', ['RRULE:freq=daily;count=2'], ['03-01T14:00', '03-02T14:00']],
  ['a space in BYDAY', ['RRULE:FREQ=WEEKLY;COUNT=2;BYDAY=MO, TU'], ['03-01T14:00', '03-02T14:00']],
  ['an empty UNTIL', ['RRULE:FREQ=DAILY;COUNT=2;UNTIL='], ['03-01T14:00', '03-02T14:00']],
  ['WKST', ['RRULE:FREQ=WEEKLY;INTERVAL=2;COUNT=2;BYDAY=MO,SU;WKST=SU'], ['03-01T14:00', '03-14T13:00']],
  ['an EXRULE', ['RRULE:FREQ=DAILY;COUNT=2', 'EXRULE:FREQ=WEEKLY;BYDAY=TU'], ['03-01T14:00']],
  ['an empty rule', ['RRULE:'], ['03-01T14:00']],
  ['an invalid rule', ['RRULE:FREQ=WEEKLY;BYDAY=XX'], ['03-01T14:00']],
  ['an unsatisfiable rule', ['RRULE:FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30'], ['03-01T14:00']],
  ['a rule for every second', ['RRULE:FREQ=SECONDLY'], ['03-01T14:00']],
  ['a rule for every minute', ['RRULE:FREQ=MINUTELY'], ['03-01T14:00']],
])('a timed series with %s', (_name, lines, expected) => {
  expect(listStarts(formatIcs(['DTSTART;TZID=America/New_York:20270301T090000', ...lines]))).toEqual(
    expected,
  );
});

test.each([
  ['an UNTIL at local midnight in UTC', ['RRULE:FREQ=DAILY;UNTIL=20270301T230000Z'], ['03-01', '03-02']],
  ['an UNTIL at the end of a UTC day', ['RRULE:FREQ=DAILY;UNTIL=20270302T235959Z'], ['03-01', '03-02']],
  ['an UNTIL at the end of a day in California', ['RRULE:FREQ=DAILY;UNTIL=20270302T075959Z'], ['03-01']],
  ['an EXDATE at midnight in Sydney', ['RRULE:FREQ=DAILY;COUNT=2', 'EXDATE:20270301T130000Z'], ['03-01']],
  [
    'a date-time EXDATE',
    ['RRULE:FREQ=DAILY;COUNT=2', 'EXDATE;TZID=Tokyo Standard Time:20270302T000000'],
    ['03-01'],
  ],
])('an all-day series with %s', (_name, lines, expected) => {
  expect(listStarts(formatIcs(['DTSTART;VALUE=DATE:20270301', ...lines]))).toEqual(expected);
});

test.each([
  ['DTSTART:19500310T090000Z', 'FREQ=DAILY', 31],
  ['DTSTART;VALUE=DATE:16040310', 'FREQ=YEARLY', 1],
  ['DTSTART:20260101T000000Z', 'FREQ=HOURLY;INTERVAL=12', 62],
])('a series from %s with %s has %i occurrences in a month', (start, rule, expected) => {
  expect(listStarts(formatIcs([start, `RRULE:${rule}`]))).toHaveLength(expected);
});

test.each([
  [['DTSTART;VALUE=DATE:20270310'], { allDay: true, start: '2027-03-10', end: '2027-03-11' }],
  [['DTSTART:20270310', 'DTEND:20270310'], { allDay: true, end: '2027-03-11' }],
  [['DTSTART;VALUE=DATE:20270220', 'DURATION:P2W'], { start: '2027-02-20', end: '2027-03-06' }],
  [['DTSTART:20270310T090000Z', 'DURATION:P999999999D'], { end: '2027-03-10T09:00:00.000Z' }],
  [['DTSTART:20270310T090000Z'], { end: '2027-03-10T09:00:00.000Z' }],
  [['DTSTART:20270310T090000Z', 'DTEND:20270310T080000Z'], { end: '2027-03-10T09:00:00.000Z' }],
  [
    ['DTSTART:20270327T120000', 'DURATION:P1D'],
    { start: '2027-03-27T11:00:00.000Z', end: '2027-03-28T10:00:00.000Z' },
  ],
  [
    ['DTSTART:20270310T000000', 'DTEND:20270311T000000', 'X-MICROSOFT-CDO-ALLDAYEVENT:TRUE'],
    { start: '2027-03-10', end: '2027-03-11' },
  ],
])('%j has the bounds %j', (lines, expected) => {
  expect(expandCalendarEvents(formatIcs(lines), MARCH)).toMatchObject([expected]);
});

test.each([
  [0, ['03-01T09:00', '03-02T09:00']],
  [1, ['03-01T09:00']],
])('two events with one UID and the sequences %i and 0 yield %j', (sequence, expected) => {
  const icsText = formatIcs(
    ['UID:1', 'DTSTART:20270301T090000Z', `SEQUENCE:${sequence}`],
    ['UID:1', 'DTSTART:20270302T090000Z'],
  );

  expect(listStarts(icsText)).toEqual(expected);
});

test.each([
  [':20270305T100000Z/PT3H', '2027-03-05T13:00:00.000Z'],
  [':20270305T100000Z/20270305T101500Z', '2027-03-05T10:15:00.000Z'],
  [';TZID=Asia/Tokyo:20270305T100000/20270305T120000', '2027-03-05T03:00:00.000Z'],
  [':20270105T100000Z/PT2H,20270201T100000Z/P30D', '2027-03-03T10:00:00.000Z'],
])('RDATE;VALUE=PERIOD%s ends at %s', (period, end) => {
  const icsText = formatIcs(['DTSTART:20270101T090000Z', 'DURATION:PT1H', `RDATE;VALUE=PERIOD${period}`]);

  expect(expandCalendarEvents(icsText, MARCH)).toMatchObject([{ end }]);
});

test.each([
  ['Asia/Tokyo', { start: '0001-01-01T00:00:00.000Z' }],
  ['America/New_York', { end: '9999-12-31T23:59:59.000Z' }],
])('an event from year 1 to year 9999 in %s is clamped to %j', (tzid, expected) => {
  const icsText = formatIcs([`DTSTART;TZID=${tzid}:00010101T000000`, `DTEND;TZID=${tzid}:99991231T235959`]);

  expect(expandCalendarEvents(icsText, MARCH)).toMatchObject([expected]);
});

test('an event that ends after year 9999 does not hide the others', () => {
  const icsText = formatIcs(['DTSTART:99991231T235959', 'DURATION:P2D'], ['DTSTART:20270310T090000Z']);

  expect(listStarts(icsText)).toEqual(['03-10T09:00']);
});

describe('an override', () => {
  const master = ['UID:1', 'DTSTART:20270301T090000Z', 'RRULE:FREQ=DAILY;COUNT=3'];
  const override = ['UID:1', 'RECURRENCE-ID:20270302T090000Z', 'DTSTART:20270302T110000Z'];

  test.each([
    ['precedes its master', [override, master], ['03-01T09:00', '03-02T11:00', '03-03T09:00']],
    ['has no master', [override], ['03-02T11:00']],
    [
      'has an RRULE',
      [master, [...override, 'RRULE:FREQ=DAILY']],
      ['03-01T09:00', '03-02T11:00', '03-03T09:00'],
    ],
    ['is cancelled', [master, [...override, 'STATUS:CANCELLED']], ['03-01T09:00', '03-03T09:00']],
    [
      'moves out of the range',
      [master, override.with(2, 'DTSTART:20270601T110000Z')],
      ['03-01T09:00', '03-03T09:00'],
    ],
    [
      'has a later version',
      [[...override, 'SEQUENCE:2'], override.with(2, 'DTSTART:20270302T120000Z')],
      ['03-02T11:00'],
    ],
    [
      'applies to future occurrences',
      [master, override.with(1, 'RECURRENCE-ID;RANGE=THISANDFUTURE:20270302T090000Z')],
      ['03-01T09:00', '03-02T11:00', '03-03T11:00'],
    ],
  ])('%s', (_name, events, expected) => {
    expect(listStarts(formatIcs(...events))).toEqual(expected);
  });
});

describe('an override without a UID', () => {
  const daily = ['DTSTART:20270301T090000Z', 'RRULE:FREQ=DAILY;COUNT=2'];
  const weekly = ['DTSTART:20270301T090000Z', 'RRULE:FREQ=WEEKLY'];
  const override = ['RECURRENCE-ID:20270302T090000Z', 'DTSTART:20270302T110000Z'];

  test.each([
    ['replaces the occurrence that has its title', daily, 'Gym', ['Class', 'Gym']],
    ['replaces the only occurrence at its RECURRENCE-ID', weekly, 'Swim', ['Swim']],
    ['replaces neither of two occurrences that have other titles', daily, 'Swim', ['Gym', 'Class', 'Swim']],
  ])('%s', (_name, classSeries, title, expected) => {
    const icsText = formatIcs(
      ['SUMMARY:Gym', ...daily],
      ['SUMMARY:Class', ...classSeries],
      [`SUMMARY:${title}`, ...override],
    );

    const events = expandCalendarEvents(icsText, {
      ...MARCH,
      startDate: '2027-03-02',
      endDate: '2027-03-03',
    });

    expect(events.map((event) => event.title)).toEqual(expected);
  });
});

test.each([
  ['a byte order mark', (text) => `\uFEFF${text}`],
  ['LF line ends', (text) => text.replaceAll('\r\n', '\n')],
  ['CR line ends', (text) => text.replaceAll('\r\n', '\r')],
  ['trailing spaces', (text) => text.replaceAll('\r\n', ' \r\n')],
  ['blank lines', (text) => text.replaceAll('\r\n', '\r\n\r\n')],
  ['a folded line', (text) => text.replace('SUMMARY:Den', 'SUMMARY:Den\r\n ')],
])('a file with %s equals the clean file', (_name, transformText) => {
  const icsText = formatEventIcs('Dentist');

  expect(expandCalendarEvents(transformText(icsText), MARCH)).toEqual(expandCalendarEvents(icsText, MARCH));
});

test.each(['', '<html>Not found</html>', SERIES_ICS.slice(0, 200)])(
  'invalid text %# throws SyntaxError',
  (icsText) => {
    expect(() => expandCalendarEvents(icsText, MARCH)).toThrow(SyntaxError);
  },
);
