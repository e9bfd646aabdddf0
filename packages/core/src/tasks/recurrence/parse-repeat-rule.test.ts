import { expect, test } from 'vitest';
import { formatRepeatRule } from './format-repeat-rule.ts';
import { parseRepeatRule } from './parse-repeat-rule.ts';

test('parseRepeatRule returns the fields of a rule', () => {
  expect(parseRepeatRule('rrule:freq=monthly;interval=2;byday=-1FR;until=20271231T000000Z;')).toMatchObject({
    frequency: 'MONTHLY',
    interval: 2,
    weekdays: [{ weekday: 'FR', ordinal: -1 }],
    untilDate: '2027-12-31',
  });
});

test.each([
  'FREQ=DAILY',
  'FREQ=WEEKLY;INTERVAL=2;BYDAY=MO,SU;WKST=SU;COUNT=4',
  'FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-1',
  'FREQ=YEARLY;BYMONTH=6;BYMONTHDAY=12;UNTIL=20300101',
  'FREQ=YEARLY;BYWEEKNO=20;BYDAY=MO',
  'FREQ=YEARLY;BYYEARDAY=100',
])('formatRepeatRule reverses parseRepeatRule for %s', (repeatRule) => {
  expect(formatRepeatRule(parseRepeatRule(repeatRule))).toBe(repeatRule);
});

test.each([
  '',
  'INTERVAL=2',
  'FREQ=HOURLY',
  'FREQ=DAILY;BYHOUR=9',
  'FREQ=DAILY;INTERVAL=0',
  'FREQ=DAILY;INTERVAL=1.5',
  'FREQ=DAILY;COUNT=-1',
  'FREQ=DAILY;UNTIL=20270230',
  'FREQ=WEEKLY;BYDAY=XX',
  'FREQ=MONTHLY;BYDAY=0MO',
  'FREQ=MONTHLY;BYMONTHDAY=32',
  'FREQ=YEARLY;BYMONTH=13',
])('parseRepeatRule returns null for "%s"', (repeatRule) => {
  expect(parseRepeatRule(repeatRule)).toBeNull();
});
