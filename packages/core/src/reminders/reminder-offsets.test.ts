import { describeReminderOffset } from './reminder-offsets.ts';

test.each([
  [0, 'At the due time'],
  [90, '90 minutes before'],
  [60, '1 hour before'],
  [2880, '2 days before'],
  [10_080, '1 week before'],
])('an offset of %i minutes reads "%s"', (offsetMinutes, expectedLabel) => {
  expect(describeReminderOffset(offsetMinutes)).toBe(expectedLabel);
});
