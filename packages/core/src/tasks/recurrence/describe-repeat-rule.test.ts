import { expect, test } from 'vitest';
import { describeRepeatRule } from './describe-repeat-rule.ts';

test.each([
  ['FREQ=DAILY', 'Every day'],
  ['FREQ=DAILY;INTERVAL=3;COUNT=5', 'Every 3 days, 5 times'],
  ['FREQ=WEEKLY;BYDAY=TH', 'Every Thursday'],
  ['FREQ=WEEKLY;BYDAY=MO,WE,FR', 'Every Monday, Wednesday and Friday'],
  ['FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR', 'Every weekday'],
  ['FREQ=WEEKLY;INTERVAL=2;BYDAY=TU', 'Every 2 weeks on Tuesday'],
  ['FREQ=MONTHLY;BYMONTHDAY=1,12,22', 'Every month on the 1st, 12th and 22nd'],
  ['FREQ=MONTHLY;BYMONTHDAY=-1', 'Last day of every month'],
  ['FREQ=MONTHLY;BYDAY=2TU', 'Second Tuesday of every month'],
  ['FREQ=MONTHLY;INTERVAL=3;BYDAY=-2FR', 'Every 3 months on the second-to-last Friday'],
  ['FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-1', 'Last weekday of every month'],
  ['FREQ=MONTHLY;BYDAY=FR;BYMONTHDAY=13', 'Every month on Friday the 13th'],
  ['FREQ=YEARLY;BYMONTH=6;BYMONTHDAY=12', 'Every year on June 12'],
  ['FREQ=YEARLY;BYMONTH=11;BYDAY=4TH', 'Every year on the fourth Thursday of November'],
  ['FREQ=YEARLY;BYWEEKNO=20', 'Custom repeat'],
  ['not a rule', 'Custom repeat'],
])('%s reads "%s"', (repeatRule, expected) => {
  expect(describeRepeatRule(repeatRule)).toBe(expected);
});

test('the end date follows the locale', () => {
  expect(describeRepeatRule('FREQ=DAILY;UNTIL=20270120', 'en-GB')).toBe('Every day until 20 Jan 2027');
});
