import { getEvent } from '@planner/core/calendar/get-event';
import { createTask } from '@planner/core/tasks/create-task';
import { createStubFetch } from '@planner/test/create-stub-fetch';
import { createTestServices } from '@planner/test/create-test-services';
import { insertTestEvent } from '@planner/test/insert-test-event';
import { selectPickerValue } from '@planner/test/native-dialogs';
import { advanceTime, launchApp, renderApp } from '@planner/test/render-app';
import { pressButton, selectOption } from '@planner/test/screen-actions';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { HOUR_HEIGHT } from './grid-metrics';

const DENTIST = {
  id: 'dentist',
  title: 'Dentist',
  start: '2027-03-08T10:00:00.000Z',
  end: '2027-03-08T11:00:00.000Z',
};

function renderCalendar(options = {}) {
  return renderApp({
    url: '/calendar',
    seedDatabase: (context) => insertTestEvent(context, DENTIST),
    ...options,
  });
}

async function performPan(testId, translation, finalStep = 'end') {
  await screen.findByLabelText(/^Dentist/);
  const event = { translationX: 0, translationY: 0, velocityX: 0, ...translation };
  const gesture = createGestureController(testId);
  await act(async () => {
    gesture.begin();
    gesture.activate();
    gesture.update(event);
    gesture[finalStep](event);
  });
  await advanceTime(0);
}

describe('an all-day event on 2027-03-10 in America/Los_Angeles', () => {
  beforeEach(async () => {
    const services = createTestServices();
    services.device.setRegion({ timeZone: 'America/Los_Angeles' });
    const event = { title: 'Holiday', allDay: true, start: '2027-03-10', end: '2027-03-11' };
    await renderCalendar({
      services,
      now: '2027-03-09T20:00:00Z',
      seedDatabase: (context) => insertTestEvent(context, event),
    });
  });

  test('is on that day only in the day view', async () => {
    await selectOption('Day');
    const eventCounts = [];

    for (const dateLabel of [
      'Tue 9, Tuesday, March 9',
      'Wed 10, Wednesday, March 10',
      'Thu 11, Thursday, March 11',
    ]) {
      await screen.findByLabelText(dateLabel);
      await advanceTime(100);
      eventCounts.push(screen.queryAllByLabelText(/^Holiday/).length);
      await fireEvent.press(screen.getAllByLabelText('Next day').at(-1));
    }

    expect(eventCounts).toEqual([0, 1, 0]);
  });

  test('is in the middle column only in the 3-day view', async () => {
    const oneThird = `${(1 / 3) * 100}%`;

    expect(await screen.findByLabelText(/^Holiday/)).toHaveStyle({ left: oneThird, width: oneThird });
  });

  test('is on that day only in the month view', async () => {
    await selectOption('Month');

    expect(await screen.findByLabelText(/Holiday/)).toHaveAccessibleName(
      'Wednesday, March 10, 1 item, Holiday',
    );
  });
});

test('an event that crosses midnight has two blocks', async () => {
  const event = { title: 'Night train', start: '2027-03-08T22:00:00.000Z', end: '2027-03-09T06:00:00.000Z' };
  await renderCalendar({ seedDatabase: (context) => insertTestEvent(context, event) });

  expect(await screen.findAllByLabelText(/^Night train/)).toHaveLength(2);
});

test('the current-time line is at the wall-clock time on a DST day', async () => {
  const services = createTestServices();
  services.device.setRegion({ timeZone: 'America/Los_Angeles' });

  await renderCalendar({ services, now: '2027-03-14T16:30:00Z' });

  expect(await screen.findByTestId('current-time-line')).toHaveStyle({ top: 9.5 * HOUR_HEIGHT });
});

test('a swipe to the left shows the next period', async () => {
  await renderCalendar();

  await performPan('calendar-pager', { translationX: -400 });

  expect(await screen.findByLabelText('Thu 11, Thursday, March 11')).toBeOnTheScreen();
});

test('a short swipe stays on the period', async () => {
  await renderCalendar();

  await performPan('calendar-pager', { translationX: -30 });

  expect(screen.getByLabelText('Mon 8, Monday, March 8')).toBeOnTheScreen();
});

test('dragging an event changes its day and time in steps of 15 minutes', async () => {
  await renderCalendar();

  await performPan('drag-dentist', { translationX: 250, translationY: 1.3 * HOUR_HEIGHT });

  expect(await screen.findByLabelText(/^Dentist.*Tuesday, March 9, 11:15 – 12:15/)).toBeOnTheScreen();
});

test('Undo restores a dragged event', async () => {
  await renderCalendar();
  await performPan('drag-dentist', { translationY: HOUR_HEIGHT });
  await screen.findByLabelText(/^Dentist.*11:00 – 12:00/);

  await pressButton('Undo');

  expect(await screen.findByLabelText(/^Dentist.*10:00 – 11:00/)).toBeOnTheScreen();
});

test('a cancelled drag changes nothing', async () => {
  const { context } = await renderCalendar();

  await performPan('drag-dentist', { translationY: HOUR_HEIGHT }, 'cancel');

  expect(await getEvent(context, 'dentist')).toMatchObject({ start: DENTIST.start, isPending: false });
});

test('a screen-reader action moves a task', async () => {
  const task = { title: 'Pay rent', dueDate: '2027-03-09', dueTime: '09:00' };
  await renderCalendar({ seedDatabase: (context) => createTask(context, task) });

  await fireEvent(await screen.findByLabelText(/^Pay rent, Task/), 'accessibilityAction', {
    nativeEvent: { actionName: 'later' },
  });

  expect(await screen.findByLabelText('Pay rent, Task, Tuesday, March 9, 09:15')).toBeOnTheScreen();
});

test('a tap on an empty slot opens a new event at that time', async () => {
  await renderCalendar();

  await fireEvent.press(await screen.findByLabelText('Add event, Tuesday, March 9, 14:00'));

  expect(await screen.findByLabelText('Start time, 14:00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Start date, Tomorrow')).toBeOnTheScreen();
});

test("a calendar's badge hides its events", async () => {
  await renderCalendar();
  await screen.findByLabelText(/^Dentist/);

  await fireEvent.press(screen.getByRole('checkbox', { name: 'Work' }));

  await waitFor(() => expect(screen.queryByLabelText(/^Dentist/)).not.toBeOnTheScreen());
});

test('the selected view is restored at the next launch', async () => {
  const { services, view } = await renderCalendar();
  await selectOption('Month');
  await advanceTime(0);
  await view.unmount();

  await launchApp(services, '/calendar');

  expect(await screen.findByRole('radio', { name: 'Month' })).toBeChecked();
});

describe('a distant month', () => {
  async function openDistantDate() {
    await screen.findByLabelText(/^Dentist/);
    await fireEvent.press(screen.getAllByLabelText('Go to date').at(-1));
    await selectPickerValue('date', '2030-05-10');
  }

  test('is requested when it is viewed', async () => {
    const loadMonth = jest.fn(() => ({ isComplete: true }));
    const fetch = createStubFetch({ '/api/calendars/months': loadMonth });
    await renderCalendar({ services: createTestServices({ fetch }) });

    await openDistantDate();

    await waitFor(() => expect(loadMonth.mock.calls).toEqual([[{ month: '2030-05' }]]));
  });

  test('shows a banner when it cannot be loaded', async () => {
    await renderCalendar();

    await openDistantDate();

    expect(await screen.findByText('Some events for these dates didn’t load.')).toBeOnTheScreen();
  });
});
