import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '../../time/local-date.ts';
import { addMonths } from './date-parts.ts';
import { getNextOccurrence } from './get-next-occurrence.ts';

test.each([
  ['FREQ=DAILY', '2027-03-01', '2027-03-01', '2027-03-02'],
  ['FREQ=DAILY', '2027-03-01', '2020-01-01', '2027-03-01'],
  ['RRULE:FREQ=DAILY;INTERVAL=3', '2027-03-01', '2027-03-05', '2027-03-07'],
  ['FREQ=DAILY', '1950-01-01', '2027-03-01', '2027-03-02'],
  ['FREQ=DAILY;COUNT=30000', '1970-01-01', '2027-03-01', '2027-03-02'],
  ['FREQ=DAILY;COUNT=3', '2027-03-01', '2027-03-02', '2027-03-03'],
  ['FREQ=DAILY;COUNT=3', '2027-03-01', '2027-03-03', null],
  ['FREQ=DAILY;UNTIL=20270303', '2027-03-01', '2027-03-02', '2027-03-03'],
  ['FREQ=DAILY;UNTIL=20270303T235959Z', '2027-03-01', '2027-03-03', null],
  ['FREQ=WEEKLY;INTERVAL=2;BYDAY=TU,SU', '2027-01-05', '2027-01-05', '2027-01-10'],
  ['FREQ=WEEKLY;INTERVAL=2;BYDAY=TU,SU;WKST=SU', '2027-01-05', '2027-01-05', '2027-01-17'],
  ['FREQ=MONTHLY;BYDAY=-1FR', '2027-01-29', '2027-01-29', '2027-02-26'],
  ['FREQ=MONTHLY;BYDAY=5FR', '2027-01-29', '2027-01-29', '2027-04-30'],
  ['FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-1', '2027-01-29', '2027-06-30', '2027-07-30'],
  ['FREQ=MONTHLY;BYDAY=FR;BYMONTHDAY=13', '2027-01-01', '2027-01-01', '2027-08-13'],
  ['FREQ=MONTHLY', '2027-01-30', '2027-01-30', '2027-02-28'],
  ['FREQ=MONTHLY', '2027-01-30', '2027-02-28', '2027-03-30'],
  ['FREQ=MONTHLY', '1970-01-31', '2028-01-31', '2028-02-29'],
  ['FREQ=MONTHLY;BYMONTHDAY=31', '2027-01-07', '2027-03-31', '2027-04-30'],
  ['FREQ=MONTHLY;BYMONTHDAY=31', '2027-02-28', '2027-02-27', '2027-02-28'],
  ['FREQ=MONTHLY;BYMONTHDAY=15,30', '2027-01-15', '2027-02-15', '2027-02-28'],
  ['FREQ=MONTHLY;COUNT=3', '2027-01-31', '2027-02-28', '2027-03-31'],
  ['FREQ=MONTHLY;COUNT=3', '2027-01-31', '2027-03-31', null],
  ['FREQ=MONTHLY;UNTIL=20270228', '2027-01-31', '2027-01-31', '2027-02-28'],
  ['FREQ=YEARLY', '2028-02-29', '2028-02-29', '2029-02-28'],
  ['FREQ=YEARLY', '2028-02-29', '2031-02-28', '2032-02-29'],
  ['FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=29', '2027-01-07', '2027-01-07', '2027-02-28'],
  ['FREQ=YEARLY;BYMONTH=11;BYDAY=4TH', '2026-11-26', '2026-11-26', '2027-11-25'],
  ['FREQ=YEARLY;INTERVAL=100', '2027-01-07', '2027-01-07', '2127-01-07'],
  ['FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30', '2027-01-07', '2027-01-07', null],
])('%s from %s, after %s, gives %s', (repeatRule, startDate, afterDate, expected) => {
  expect(getNextOccurrence({ repeatRule, startDate, afterDate })).toBe(expected);
});

test('getNextOccurrence throws for a malformed rule', () => {
  expect(() =>
    getNextOccurrence({ repeatRule: 'weekly', startDate: '2027-01-07', afterDate: '2027-01-07' }),
  ).toThrow('repeatRule must be a date-only RRULE, received "weekly"');
});

test('monthly and yearly series near the end of a month equal month arithmetic from startDate', () => {
  const seriesArbitrary = fc.record({
    frequency: fc.constantFrom('MONTHLY', 'YEARLY'),
    interval: fc.integer({ min: 1, max: 14 }),
    count: fc.option(fc.integer({ min: 1, max: 30 })),
    startMonthIndex: fc.nat(60),
    day: fc.integer({ min: 27, max: 31 }),
    elapsedDays: fc.integer({ min: -40, max: 4000 }),
  });
  fc.assert(
    fc.property(seriesArbitrary, ({ frequency, interval, count, startMonthIndex, day, elapsedDays }) => {
      const startDate = addMonths('2020-01-01', startMonthIndex, day);
      const afterDate = addDays(startDate, elapsedDays);
      const periodMonths = interval * (frequency === 'YEARLY' ? 12 : 1);
      const dates = Array.from({ length: count ?? 140 }, (_, index) =>
        addMonths(startDate, index * periodMonths),
      );
      const repeatRule = `FREQ=${frequency};INTERVAL=${interval}${count ? `;COUNT=${count}` : ''}`;

      expect(getNextOccurrence({ repeatRule, startDate, afterDate })).toBe(
        dates.find((date) => date > afterDate) ?? null,
      );
    }),
    { numRuns: 1000 },
  );
});
