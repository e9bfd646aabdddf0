import { type } from 'arktype';

export const DEFAULT_CALENDAR_COLOR = '#3B6FD4';

export const connectionSchema = type({
  id: 'string',
  provider: "'google' | 'icloud' | 'outlook'",
  accountLabel: 'string',
  status: "'ok' | 'needsReauth' | 'error'",
  lastSyncAt: 'string | null',
});
export type CalendarConnection = typeof connectionSchema.infer;
export type CalendarProviderName = CalendarConnection['provider'];

export const calendarSchema = type({
  id: 'string',
  connectionId: 'string',
  externalId: 'string',
  name: 'string',
  /** `#RRGGBB`. */
  color: 'string',
  visible: 'boolean',
  writable: 'boolean',
  /** The provider's default calendar for new events. */
  isPrimary: 'boolean',
});
export type Calendar = typeof calendarSchema.infer;
