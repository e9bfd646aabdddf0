import { applyDeviceTimeZone } from '@planner/core/settings/apply-device-time-zone';
import { updateSettings } from '@planner/core/settings/update-settings';

export const settingsOperations = {
  setDefaultReminder: (client, { lineIndex }) =>
    updateSettings(client, { defaultReminderMinutes: lineIndex }),
  changeTimeZone: (client, { lineIndex }) =>
    applyDeviceTimeZone(client, lineIndex % 2 === 0 ? 'Asia/Tokyo' : 'America/New_York'),
};
