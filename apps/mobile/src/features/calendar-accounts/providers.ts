import type { CalendarProviderName } from '@planner/core/calendar/calendar';

export const PROVIDERS: CalendarProviderName[] = ['google', 'outlook', 'icloud'];

export const PROVIDER_LABELS: Record<CalendarProviderName, string> = {
  google: 'Google',
  outlook: 'Outlook',
  icloud: 'iCloud',
};
