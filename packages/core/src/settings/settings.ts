import { type } from 'arktype';
import { localTimeSchema, timeZoneSchema } from '../time/time-schemas.ts';

/** The id of an account's only settings row. */
export const SETTINGS_ID = '00000000-0000-4000-8000-000000000001';

export const settingsFieldsSchema = type({
  '+': 'reject',
  timeZone: timeZoneSchema,
  /** When false, `timeZone` follows a device whose zone changes. */
  isTimeZoneFixed: 'boolean',
  morningSummaryTime: localTimeSchema,
  isMorningSummaryEnabled: 'boolean',
  isSummaryEmailEnabled: 'boolean',
  defaultReminderMinutes: '0 <= number.integer <= 40320',
  deleted: 'boolean',
});

export type Settings = typeof settingsFieldsSchema.infer;

export const DEFAULT_SETTINGS: Settings = {
  timeZone: 'UTC',
  isTimeZoneFixed: false,
  morningSummaryTime: '07:30',
  isMorningSummaryEnabled: true,
  isSummaryEmailEnabled: false,
  defaultReminderMinutes: 10,
  deleted: false,
};
