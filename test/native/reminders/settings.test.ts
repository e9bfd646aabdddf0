import { getSettings } from '@planner/core/settings/get-settings';
import { createTask } from '@planner/core/tasks/create-task';
import { selectPickerValue } from '@planner/test/native-dialogs';
import { pressButton } from '@planner/test/screen-actions';
import { fireEvent, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { runAndSettle, startPhone, system, TODAY } from './start-phone.ts';

const openSettings = (options = {}) => startPhone({ url: '/settings', ...options });

test('a denied permission shows a hint that opens system settings', async () => {
  system.permissionStatus = 'denied';
  const openSystemSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await openSettings();

  await pressButton(/Notifications are off/);

  expect(openSystemSettings).toHaveBeenCalledTimes(1);
});

test('a permission granted in system settings schedules the reminders on foreground', async () => {
  system.permissionStatus = 'denied';
  const { emitForeground } = await openSettings({ tasks: [{ dueTime: '10:15' }] });
  expect(system.pending.size).toBe(0);

  system.permissionStatus = 'granted';
  await emitForeground();

  await screen.findByText('Notifications are on');
  expect(system.pending.size).toBe(1);
});

test('Allow notifications prompts and schedules the summaries', async () => {
  system.permissionStatus = 'undetermined';
  await openSettings({ settings: { isMorningSummaryEnabled: true } });

  await pressButton(/Allow notifications/);

  await screen.findByText('Notifications are on');
  expect(system.pending.size).toBe(7);
});

test('the first timed task prompts for the permission', async () => {
  system.permissionStatus = 'undetermined';
  const { context } = await startPhone();
  expect(system.promptCount).toBe(0);

  await runAndSettle(() => createTask(context, { title: 'Pay rent', dueDate: TODAY, dueTime: '10:15' }));

  expect(system.promptCount).toBe(1);
});

test('the default reminder is saved', async () => {
  const { context } = await openSettings();
  await pressButton(/Default reminder/);

  await fireEvent.press(screen.getByRole('radio', { name: '1 hour before' }));

  await screen.findByRole('button', { name: /1 hour before/ });
  expect(await getSettings(context)).toMatchObject({ defaultReminderMinutes: 60 });
});

test('the summary time is saved', async () => {
  const { context } = await openSettings({ settings: { isMorningSummaryEnabled: true } });
  await pressButton(/Summary time/);

  await selectPickerValue('time', '06:45');

  await screen.findByText('06:45');
  expect(await getSettings(context)).toMatchObject({ morningSummaryTime: '06:45' });
});

test('the email switch is saved', async () => {
  const { context } = await openSettings({ settings: { isMorningSummaryEnabled: true } });

  await fireEvent(await screen.findByLabelText('Also send by email'), 'valueChange', true);

  expect(await getSettings(context)).toMatchObject({ isSummaryEmailEnabled: true });
});

if (Platform.OS === 'android') {
  test('reminders and the summary have separate channels', async () => {
    await startPhone();

    expect([...system.channels.keys()]).toEqual(['reminder', 'summary']);
  });

  test('allowing exact alarms from the hint makes pending reminders exact', async () => {
    system.hasExactAlarms = false;
    const { emitForeground } = await openSettings({ tasks: [{ dueTime: '10:15' }] });

    await pressButton(/Reminders may be late/);
    await emitForeground();

    expect([...system.pending.values()]).toMatchObject([{ isExact: true }]);
  });
}
