import { buildSchedule } from './build-schedule.ts';

function createEvent(startTime, endTime) {
  return { allDay: false, start: `2027-03-08T${startTime}:00.000Z`, end: `2027-03-08T${endTime}:00.000Z` };
}

const events = [createEvent('10:00', '11:00'), createEvent('11:30', '12:00')];

test.each([
  ['09:59', ['next', 'later']],
  ['10:00', ['current', 'next']],
  ['11:00', ['past', 'next']],
  ['12:00', ['past', 'past']],
])('the phases at %s are %j', (time, expected) => {
  const schedule = buildSchedule(events, new Date(`2027-03-08T${time}:00Z`));

  expect(schedule.map((item) => item.phase)).toEqual(expected);
});

test('the countdown rounds up to whole minutes', () => {
  expect(buildSchedule(events, new Date('2027-03-08T11:29:59Z'))[1].minutesUntilStart).toBe(1);
});

test('an all-day event is listed first and is never current', () => {
  const allDayEvent = { allDay: true, start: '2027-03-08', end: '2027-03-09' };

  const [firstItem] = buildSchedule([...events, allDayEvent], new Date('2027-03-08T10:30:00Z'));

  expect(firstItem).toMatchObject({ event: allDayEvent, phase: 'allDay' });
});
