import { expect, test } from 'vitest';
import { createRepeatForm, previewRepeatForm } from './repeat-form.ts';

function previewTask(
  { repeatRule, repeatStartDate = '2027-03-10', dueDate = repeatStartDate },
  formFields = {},
) {
  const task = { repeatRule, repeatStartDate, scheduledDate: dueDate, repeatFrom: 'schedule' };
  return previewRepeatForm({ ...createRepeatForm(task, dueDate), ...formFields }, dueDate);
}

test('a monthly repeat on the 30th keeps its day when it is edited in February', () => {
  const { dates } = previewTask({
    repeatRule: 'FREQ=MONTHLY',
    repeatStartDate: '2027-01-30',
    dueDate: '2027-02-28',
  });

  expect(dates).toEqual(['2027-02-28', '2027-03-30', '2027-04-30', '2027-05-30']);
});

test('the form counts the remaining occurrences', () => {
  const { dates } = previewTask({ repeatRule: 'FREQ=DAILY;COUNT=5', dueDate: '2027-03-13' });

  expect(dates).toEqual(['2027-03-13', '2027-03-14']);
});

test('an interval counts from the first selected day', () => {
  const { dates } = previewTask({ repeatRule: 'FREQ=WEEKLY;BYDAY=TU' }, { intervalText: '2' });

  expect(dates).toEqual(['2027-03-16', '2027-03-30', '2027-04-13', '2027-04-27']);
});

test.each(['', '0', '1.5', '-2', '10000'])('the interval %j is refused', (intervalText) => {
  expect(previewTask({ repeatRule: 'FREQ=DAILY' }, { intervalText })).toMatchObject({
    repeatRule: null,
    errors: { interval: 'Enter a whole number from 1 to 9999.' },
  });
});
