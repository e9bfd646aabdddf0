import { createNote } from '@planner/core/notes/create-note';
import { selectPickerValue } from '@planner/test/native-dialogs';
import { advanceTime, renderApp } from '@planner/test/render-app';
import { pressButton } from '@planner/test/screen-actions';
import { act, screen } from '@testing-library/react-native';

test('the page shows the new date at midnight', async () => {
  await renderApp({ now: '2027-03-08T23:59:30Z' });

  await advanceTime(30_000);

  expect(await screen.findByText('Tuesday, March 9')).toBeOnTheScreen();
});

test('the page shows the new date on foreground', async () => {
  const { services } = await renderApp();

  jest.setSystemTime(new Date('2027-03-10T08:00:00Z'));
  await act(async () => services.device.emitForeground());

  expect(await screen.findByText('Wednesday, March 10')).toBeOnTheScreen();
});

test('a selected day that has become today rolls over at the next midnight', async () => {
  const { services } = await renderApp({ now: '2027-03-08T23:59:30Z' });
  await pressButton('Next day');
  await advanceTime(30_000);

  jest.setSystemTime(new Date('2027-03-10T08:00:00Z'));
  await act(async () => services.device.emitForeground());

  expect(await screen.findByText('Wednesday, March 10')).toBeOnTheScreen();
});

test('the previous day shows its own notes', async () => {
  const note = { title: 'Trip plan', editedAt: '2027-03-07T12:00:00.000Z' };
  await renderApp({ seedDatabase: (context) => createNote(context, note) });

  await pressButton('Previous day');

  expect(await screen.findByRole('button', { name: 'Trip plan' })).toBeOnTheScreen();
});

test('the date picker opens any day', async () => {
  await renderApp();
  await pressButton('Go to date');

  await selectPickerValue('date', '2026-12-24');

  expect(await screen.findByText('Thursday, December 24, 2026')).toBeOnTheScreen();
});

test('"Back to today" returns from another day', async () => {
  await renderApp();
  await pressButton('Next day');

  await pressButton('Back to today');

  expect(await screen.findByText('Monday, March 8')).toBeOnTheScreen();
});
