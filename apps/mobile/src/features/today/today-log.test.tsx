import { launchApp, renderApp } from '@planner/test/render-app';
import { submitText, typeText } from '@planner/test/screen-actions';
import { screen } from '@testing-library/react-native';

describe('acceptance check 1, with the server unreachable', () => {
  test.each(['Nothing scheduled', 'Nothing due. Tap + to add a task.', 'Nothing logged', 'No notes'])(
    'an empty day shows "%s"',
    async (emptyText) => {
      await renderApp();

      expect(await screen.findByText(emptyText)).toBeOnTheScreen();
    },
  );

  test('a submitted entry appears with its time', async () => {
    await renderApp({ now: '2027-03-08T14:05:00Z' });

    await submitText('Log entry', 'called the landlord');

    expect(await screen.findByText('14:05 — called the landlord')).toBeOnTheScreen();
  });
});

test('a submitted entry empties the field', async () => {
  await renderApp();

  await submitText('Log entry', 'called the landlord');

  expect(screen.getByLabelText('Log entry')).toHaveDisplayValue('');
});

test('an entry is present after a restart', async () => {
  const { services, view } = await renderApp({ now: '2027-03-08T14:05:00Z' });
  await submitText('Log entry', 'called the landlord');

  await view.unmount();
  await launchApp(services);

  expect(await screen.findByText('14:05 — called the landlord')).toBeOnTheScreen();
});

test('text that was not submitted is in the field after a restart', async () => {
  const { services, view } = await renderApp();
  await typeText('Log entry', 'called the la');

  await view.unmount();
  await launchApp(services);

  expect(await screen.findByDisplayValue('called the la')).toBeOnTheScreen();
});

test('a refused entry stays in the field beside the reason', async () => {
  await renderApp();
  const oversizedText = 'x'.repeat(2 * 1024 * 1024);

  await submitText('Log entry', oversizedText);

  expect(await screen.findByRole('alert')).toHaveTextContent(/2 MB/);
  expect(screen.getByLabelText('Log entry').props.value).toHaveLength(oversizedText.length);
});
