import { createTestContext } from '@planner/test/create-test-context';
import { insertTestEvent } from '@planner/test/insert-test-event';
import { addDays } from '../time/local-date.ts';
import { setCalendarVisibility } from './calendar-visibility.ts';
import { listEvents } from './list-events.ts';

const MARCH = { startDate: '2027-03-01', endDate: '2027-04-01', timeZone: 'UTC' };

/** Returns those of the five days from `firstDate` on which the only cached event is listed. */
async function listDatesWithEvent(context, firstDate, timeZone) {
  const dates = [];
  for (let date = firstDate; date < addDays(firstDate, 5); date = addDays(date, 1)) {
    const events = await listEvents(context, { startDate: date, endDate: addDays(date, 1), timeZone });
    dates.push(...events.map(() => date));
  }
  return dates;
}

test.each(['America/Los_Angeles', 'UTC', 'Pacific/Kiritimati'])(
  'an all-day event is listed on its date only in %s',
  async (timeZone) => {
    const context = await createTestContext();
    await insertTestEvent(context, { allDay: true, start: '2027-03-10', end: '2027-03-11' });

    expect(await listDatesWithEvent(context, '2027-03-08', timeZone)).toEqual(['2027-03-10']);
  },
);

test.each([
  ['crosses midnight', '2027-03-10T23:00-05:00', '2027-03-11T01:00-05:00', ['2027-03-10', '2027-03-11']],
  ['ends at midnight', '2027-03-10T23:00-05:00', '2027-03-11T00:00-05:00', ['2027-03-10']],
  ['has zero length at midnight', '2027-03-10T00:00-05:00', '2027-03-10T00:00-05:00', ['2027-03-10']],
  ['follows a 23-hour day', '2027-03-15T00:15-04:00', '2027-03-15T00:45-04:00', ['2027-03-15']],
  ['ends a 25-hour day', '2027-11-07T23:15-05:00', '2027-11-07T23:45-05:00', ['2027-11-07']],
])('an event that %s in New York is listed on its local dates', async (_name, start, end, expected) => {
  const context = await createTestContext();
  await insertTestEvent(context, { start: new Date(start).toISOString(), end: new Date(end).toISOString() });

  expect(await listDatesWithEvent(context, addDays(start.slice(0, 10), -2), 'America/New_York')).toEqual(
    expected,
  );
});

test.each([1, 2, 14, 15, 180, 181, 4000])(
  'a %i-day event is listed in the month of its last day',
  async (dayCount) => {
    const context = await createTestContext();
    await insertTestEvent(context, {
      allDay: true,
      start: addDays('2027-03-02', -dayCount),
      end: '2027-03-02',
    });

    expect(await listEvents(context, MARCH)).toHaveLength(1);
  },
);

test('the events of a hidden calendar are not listed', async () => {
  const context = await createTestContext();
  await insertTestEvent(context, { allDay: true, start: '2027-03-10', end: '2027-03-11' });

  await setCalendarVisibility(context, 'work', false);

  expect(await listEvents(context, MARCH)).toEqual([]);
});
