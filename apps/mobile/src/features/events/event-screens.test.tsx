import { getEvent } from '@planner/core/calendar/get-event';
import { ensureEventNote, findEventNote } from '@planner/core/calendar/notes/event-notes';
import { createStubFetch } from '@planner/test/create-stub-fetch';
import { createTestServices } from '@planner/test/create-test-services';
import { insertTestEvent } from '@planner/test/insert-test-event';
import { getAlertMessage, pressAlertButton, selectPickerValue } from '@planner/test/native-dialogs';
import { advanceTime, renderApp } from '@planner/test/render-app';
import { pressButton, typeText } from '@planner/test/screen-actions';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Linking } from 'react-native';

const STAND_UP = {
  id: 'standup',
  title: 'Stand-up',
  seriesKey: 'series',
  eventKey: 'series/2027-03-09T09:00:00.000Z',
  start: '2027-03-09T09:00:00.000Z',
  end: '2027-03-09T09:30:00.000Z',
  meetingUrl: 'https://meet.example/abc',
};

/** `changesRoute` answers a pushed change. Without it the server is unreachable. */
function renderEvent({ seedDatabase = undefined, changesRoute = undefined } = {}) {
  const routes = {
    '/api/calendars/changes': (input) => (input.kind ? changesRoute(input) : Promise.reject(new TypeError())),
  };
  return renderApp({
    url: '/event/standup',
    services: createTestServices({ fetch: createStubFetch(changesRoute ? routes : {}) }),
    async seedDatabase(context) {
      await insertTestEvent(context, STAND_UP);
      await seedDatabase?.(context);
    },
  });
}

async function renameEvent(title) {
  await pressButton('Edit');
  await typeText('Title', title);
  await pressButton('Save');
}

describe('Event detail', () => {
  test('Join opens the meeting link', async () => {
    jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderEvent();

    await pressButton('Join meeting');

    expect(Linking.openURL).toHaveBeenCalledWith('https://meet.example/abc');
  });

  test('Delete removes one occurrence after confirmation', async () => {
    const { context } = await renderEvent();

    await pressButton('Delete event');
    await pressAlertButton('Delete');
    await advanceTime(0);

    expect(getAlertMessage()).toMatch(/^Only this occurrence/);
    expect(await getEvent(context, 'standup')).toBeNull();
  });

  test('a read-only event has no Edit or Delete', async () => {
    await renderEvent({
      seedDatabase: ({ database }) => database.updateTable('calendars').set({ writable: false }).execute(),
    });

    await screen.findByText('Read-only');

    expect(screen.queryByRole('button', { name: /^Edit|^Delete/ })).not.toBeOnTheScreen();
  });

  test('"Open note" creates the note of the occurrence', async () => {
    const { context } = await renderEvent();

    await pressButton('Open note');
    await advanceTime(0);

    expect(await findEventNote(context, STAND_UP)).not.toBeNull();
  });

  test("the previous occurrence's note is linked with its date", async () => {
    const start = '2027-03-02T09:00:00.000Z';
    await renderEvent({
      seedDatabase: (context) =>
        ensureEventNote(context, { ...STAND_UP, start, eventKey: `series/${start}` }),
    });

    expect(await screen.findByRole('button', { name: /Previous note.*Tue, Mar 2/ })).toBeOnTheScreen();
  });
});

describe('Event edit', () => {
  test('says that a change applies to this occurrence', async () => {
    await renderEvent();

    await pressButton('Edit');

    expect(await screen.findByText(/only to this occurrence/)).toBeOnTheScreen();
  });

  test('restores typed text after Back', async () => {
    await renderEvent();
    await pressButton('Edit');
    await typeText('Description', 'bring the slides');
    await act(async () => router.back());
    await advanceTime(100);

    await pressButton('Edit');

    expect(await screen.findByLabelText('Description')).toHaveDisplayValue('bring the slides');
  });

  test('refuses an empty title', async () => {
    await renderEvent();

    await renameEvent('  ');

    expect(await screen.findByText('Give the event a title.')).toBeOnTheScreen();
  });

  test('moves the end with the start', async () => {
    await renderEvent();
    await pressButton('Edit');

    await pressButton(/^Start time/);
    await selectPickerValue('time', '14:00');

    expect(screen.getByLabelText('End time, 14:30')).toBeOnTheScreen();
  });

  test('shows an error for an end before the start', async () => {
    await renderEvent();
    await pressButton('Edit');

    await pressButton(/^End time/);
    await selectPickerValue('time', '08:00');

    expect(screen.getByText('The event must end after it starts.')).toBeOnTheScreen();
  });

  test('restores the hours when "All day" is turned on and off', async () => {
    await renderEvent();
    await pressButton('Edit');

    await fireEvent(await screen.findByLabelText('All day'), 'valueChange', true);
    await fireEvent(screen.getByLabelText('All day'), 'valueChange', false);

    expect(screen.getByLabelText('End time, 09:30')).toBeOnTheScreen();
  });
});

describe('a saved change', () => {
  const rejectChange = () => ({
    status: 422,
    code: 'calendarRejection',
    message: 'You can’t edit this event.',
  });

  test('is pending while the device is offline', async () => {
    await renderEvent();

    await renameEvent('Planning');

    expect(await screen.findByText(/^Pending/)).toBeOnTheScreen();
  });

  test('is sent when the network returns', async () => {
    const changesRoute = jest.fn().mockRejectedValue(new TypeError('Network request failed'));
    const { services } = await renderEvent({ changesRoute });
    await renameEvent('Planning');
    await screen.findByText(/^Pending/);
    changesRoute.mockClear();

    await act(async () => services.device.emitReconnection());

    await waitFor(() => expect(changesRoute.mock.calls).toMatchObject([[{ fields: { title: 'Planning' } }]]));
  });

  test('is retried after a temporary failure', async () => {
    const changesRoute = jest.fn(() => ({ status: 503, code: 'unavailable', message: 'Try later' }));
    await renderEvent({ changesRoute });
    await renameEvent('Planning');

    await advanceTime(3000);

    expect(changesRoute).toHaveBeenCalledTimes(2);
  });

  test('is reverted with a toast when the provider rejects it', async () => {
    await renderEvent({ changesRoute: rejectChange });

    await renameEvent('Planning');

    expect(await screen.findByText('“Planning” wasn’t saved. You can’t edit this event.')).toBeOnTheScreen();
    expect(await screen.findByRole('heading', { name: 'Stand-up' })).toBeOnTheScreen();
  });

  test('reopens as a draft from the rejection toast', async () => {
    await renderEvent({ changesRoute: rejectChange });
    await renameEvent('Planning');

    await pressButton('Open draft');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Planning');
  });
});
