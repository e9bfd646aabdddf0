import { type } from 'arktype';
import type { CalendarProviders } from './calendar-provider.ts';
import { createCalDavProvider } from './providers/create-caldav-provider.ts';
import { createGoogleProvider } from './providers/create-google-provider.ts';
import { createGraphProvider } from './providers/create-graph-provider.ts';

export const calendarConfigSchema = type({ CALDAV_URL: "string.url = 'https://caldav.icloud.com'" });

export interface CalendarDependencies {
  calendarProviders: CalendarProviders;
}

export function createCalendarDependencies(config: typeof calendarConfigSchema.infer): CalendarDependencies {
  return {
    calendarProviders: {
      google: createGoogleProvider,
      outlook: createGraphProvider,
      icloud: (credentials, services) => createCalDavProvider(config.CALDAV_URL, credentials, services),
    },
  };
}
