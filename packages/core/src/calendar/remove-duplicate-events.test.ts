import { removeDuplicateEvents } from './remove-duplicate-events.ts';

const meeting = {
  calendarId: 'work',
  title: 'Design review',
  start: '2027-03-08T10:00:00.000Z',
  end: '2027-03-08T11:00:00.000Z',
  writable: true,
};

test('a meeting in two calendars is reduced to its writable copy', () => {
  const readOnlyCopy = { ...meeting, calendarId: 'team', title: 'Design Review ', writable: false };

  expect(removeDuplicateEvents([readOnlyCopy, meeting])).toEqual([meeting]);
});

test.each([
  ['an equal event in the same calendar', {}],
  ['another title', { calendarId: 'home', title: 'Dentist' }],
  ['another end', { calendarId: 'home', end: '2027-03-08T10:30:00.000Z' }],
])('%s is not a duplicate', (_name, fields) => {
  expect(removeDuplicateEvents([meeting, { ...meeting, ...fields }])).toHaveLength(2);
});
