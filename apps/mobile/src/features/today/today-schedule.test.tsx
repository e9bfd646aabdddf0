import { createTestServices } from '@planner/test/create-test-services';
import { insertTestEvent } from '@planner/test/insert-test-event';
import { advanceTime, renderApp } from '@planner/test/render-app';
import { act, screen } from '@testing-library/react-native';

const now = '2027-03-08T10:30:00Z';

async function seedDatabase(context) {
  await insertTestEvent(context, {
    title: 'Design review',
    start: '2027-03-08T10:00:00.000Z',
    end: '2027-03-08T11:00:00.000Z',
  });
  await insertTestEvent(context, {
    title: 'Dentist',
    start: '2027-03-08T11:30:00.000Z',
    end: '2027-03-08T12:15:00.000Z',
  });
}

describe('acceptance check 2', () => {
  test('the current event is highlighted', async () => {
    await renderApp({ now, seedDatabase });

    const row = await screen.findByRole('button', { name: /Design review.*Now/ });

    expect(row).toHaveStyle({ backgroundColor: '#EBE9FB' });
  });

  test('the next event shows "in 60 min"', async () => {
    await renderApp({ now, seedDatabase });

    expect(await screen.findByRole('button', { name: /Dentist/ })).toHaveTextContent(/in 60 min/);
  });
});

test('the countdown decreases each minute', async () => {
  await renderApp({ now, seedDatabase });

  await advanceTime(60_000);

  expect(await screen.findByText('in 59 min')).toBeOnTheScreen();
});

test('a countdown over 90 minutes is shown in hours and minutes', async () => {
  await renderApp({ now: '2027-03-08T07:45:00Z', seedDatabase });

  expect(await screen.findByText('in 2 h 15 min')).toBeOnTheScreen();
});

test('times follow a time zone that changed while the app was in the background', async () => {
  const { services } = await renderApp({ now, seedDatabase });

  services.device.setRegion({ timeZone: 'America/New_York' });
  await act(async () => services.device.emitForeground());

  expect(await screen.findByRole('button', { name: /06:30.*Dentist/ })).toBeOnTheScreen();
});

test("times follow the device's 12-hour clock", async () => {
  const services = createTestServices();
  services.device.setRegion({ uses24HourClock: false });

  await renderApp({ now, seedDatabase, services });

  expect(await screen.findByText(/^11:30\sAM$/)).toBeOnTheScreen();
});
