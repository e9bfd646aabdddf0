import { describe, expect, test } from 'vitest';
import { toEventItem } from './calendar-items.ts';
import { getPeriodRange } from './calendar-period.ts';
import { layoutBlocks } from './layout-blocks.ts';
import { layoutSpans, limitSpanRows } from './layout-spans.ts';
import { shiftStart } from './shift-start.ts';

const LOS_ANGELES = 'America/Los_Angeles';

function createTimedItem(start, end, timeZone = 'UTC') {
  return toEventItem({ allDay: false, start: `${start}:00.000Z`, end: `${end}:00.000Z` }, timeZone);
}

function createAllDayItem(start, end) {
  return toEventItem({ allDay: true, start, end }, LOS_ANGELES);
}

function listMinutes(item, date) {
  return layoutBlocks([item], date).map(({ startMinute, endMinute }) => [startMinute, endMinute]);
}

describe('layoutBlocks', () => {
  test.each([
    ['consecutive events have the full width', ['09:00-10:00', '10:00-11:00'], ['0+1/1', '0+1/1']],
    ['overlapping events are side by side', ['09:00-10:00', '09:30-11:00'], ['0+1/2', '1+1/2']],
    ['a column is reused', ['09:00-10:00', '09:30-11:00', '10:00-11:00'], ['0+1/2', '1+1/2', '0+1/2']],
    ['short events overlap by their drawn height', ['09:00-09:10', '09:15-09:25'], ['0+1/2', '1+1/2']],
    [
      'a block widens over free columns',
      ['09:00-12:00', '09:00-10:00', '09:00-10:00', '10:00-11:00'],
      ['0+1/3', '1+1/3', '2+1/3', '1+2/3'],
    ],
  ])('%s', (_title, intervals, expectedColumns) => {
    const items = intervals.map((text) =>
      createTimedItem(...text.split('-').map((time) => `2027-03-08T${time}`)),
    );

    const blocks = layoutBlocks(items, '2027-03-08');

    expect(blocks.map((block) => `${block.columnIndex}+${block.columnSpan}/${block.columnCount}`)).toEqual(
      expectedColumns,
    );
  });

  test('an event that crosses midnight has a block on each day', () => {
    const item = createTimedItem('2027-03-08T23:00', '2027-03-09T01:00');

    expect(listMinutes(item, '2027-03-08')).toEqual([[1380, 1440]]);
    expect(listMinutes(item, '2027-03-09')).toEqual([[0, 60]]);
  });

  test('an event that ends at midnight has no block on the next day', () => {
    const item = createTimedItem('2027-03-08T22:00', '2027-03-09T00:00');

    expect(listMinutes(item, '2027-03-08')).toEqual([[1320, 1440]]);
    expect(listMinutes(item, '2027-03-09')).toEqual([]);
  });

  test('a zero-length event at midnight has the minimum height', () => {
    expect(listMinutes(createTimedItem('2027-03-08T00:00', '2027-03-08T00:00'), '2027-03-08')).toEqual([
      [0, 30],
    ]);
  });

  test.each([
    ['09:00 after the spring change', '2027-03-14', '16:00', '17:00', [540, 600]],
    ['01:30 to 03:30 across the skipped hour', '2027-03-14', '09:30', '10:30', [90, 210]],
    ['09:00 after the autumn change', '2027-11-07', '17:00', '18:00', [540, 600]],
    ['01:45 to the repeated 01:15', '2027-11-07', '08:45', '09:15', [105, 135]],
  ])('a DST day uses wall-clock minutes: %s', (_title, date, utcStart, utcEnd, expectedMinutes) => {
    const item = createTimedItem(`${date}T${utcStart}`, `${date}T${utcEnd}`, LOS_ANGELES);

    expect(listMinutes(item, date)).toEqual([expectedMinutes]);
  });

  test('an event of 24 hours or more has no block', () => {
    expect(listMinutes(createTimedItem('2027-03-08T09:00', '2027-03-10T17:00'), '2027-03-09')).toEqual([]);
  });
});

describe('layoutSpans', () => {
  const singleDayItem = createAllDayItem('2027-03-10', '2027-03-11');

  test('an all-day event in America/Los_Angeles spans only its date', () => {
    expect(layoutSpans([singleDayItem], '2027-03-07', 7)).toMatchObject([{ dayIndex: 3, dayCount: 1 }]);
  });

  test('a span is clipped to the week', () => {
    const item = createAllDayItem('2027-02-01', '2027-04-01');

    expect(layoutSpans([item], '2027-03-07', 7)).toMatchObject([{ dayIndex: 0, dayCount: 7 }]);
  });

  test('a longer span is above a shorter one', () => {
    const spans = layoutSpans([singleDayItem, createAllDayItem('2027-03-10', '2027-03-13')], '2027-03-07', 7);

    expect(spans).toMatchObject([
      { dayCount: 3, rowIndex: 0 },
      { dayCount: 1, rowIndex: 1 },
    ]);
  });

  test.each([
    [3, 0],
    [4, 2],
  ])('of %i spans in three rows, %i are hidden', (spanCount, expectedCount) => {
    const spans = layoutSpans(Array(spanCount).fill(singleDayItem), '2027-03-07', 7);

    expect(limitSpanRows(spans, 3).hiddenSpans).toHaveLength(expectedCount);
  });
});

test.each([
  ['2027-03-20', 0, '2027-02-28', '2027-04-04'],
  ['2027-03-20', 1, '2027-03-01', '2027-04-05'],
  ['2027-02-10', 1, '2027-02-01', '2027-03-01'],
])(
  'the month of %s with first weekday %i runs from %s to %s',
  (date, firstWeekdayIndex, startDate, endDate) => {
    expect(getPeriodRange('month', date, { timeZone: 'UTC', firstWeekdayIndex })).toMatchObject({
      startDate,
      endDate,
    });
  },
);

test('shiftStart carries minutes across midnight', () => {
  const item = createTimedItem('2027-03-08T00:00', '2027-03-08T01:00');

  expect(shiftStart(item, { dayCount: 0, minuteCount: -15 })).toEqual({ date: '2027-03-07', time: '23:45' });
});
