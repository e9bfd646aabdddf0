import { expect, test } from 'vitest';
import { validateRepeatRule } from './validate-repeat-rule.ts';

const startDate = '2027-01-31';

test.each([
  'FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30',
  'FREQ=YEARLY;BYMONTH=4;BYMONTHDAY=31;COUNT=5',
  'FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30',
  'FREQ=DAILY;INTERVAL=7;BYDAY=MO',
  'FREQ=WEEKLY;BYDAY=MO;BYSETPOS=2',
  'FREQ=MONTHLY;BYDAY=6MO',
  'FREQ=MONTHLY;BYDAY=1MO;BYMONTHDAY=20',
  'FREQ=MONTHLY;INTERVAL=12;BYMONTH=3',
  'FREQ=DAILY;UNTIL=20270130',
])('validateRepeatRule refuses the unsatisfiable rule %s', (repeatRule) => {
  expect(() => validateRepeatRule({ repeatRule, startDate })).toThrow('No date matches this repeat.');
});

test('validateRepeatRule refuses an unsupported rule', () => {
  expect(() => validateRepeatRule({ repeatRule: 'FREQ=HOURLY', startDate })).toThrow('isn’t supported');
});

test('validateRepeatRule accepts a rule whose first occurrence is 17 years ahead', () => {
  const repeatRule = 'FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=29;BYDAY=MO';

  expect(() => validateRepeatRule({ repeatRule, startDate })).not.toThrow();
});
