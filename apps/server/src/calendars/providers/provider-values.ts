import { DEFAULT_CALENDAR_COLOR } from '@planner/core/calendar/calendar';
import { UNTITLED_EVENT_TITLE } from '@planner/core/calendar/calendar-event';
import type { DateRange } from '@planner/core/calendar/date-range';
import { findMeetingUrl } from '@planner/core/calendar/find-meeting-url';
import { sanitizeText } from '@planner/core/text/sanitize-text';
import { addDays } from '@planner/core/time/local-date';
import type { ProviderEvent } from '../calendar-provider.ts';

type OptionalText = string | null | undefined;
type EventText = Pick<ProviderEvent, 'title' | 'location' | 'description' | 'meetingUrl'>;

function normalizeText(text: OptionalText): string | null {
  return (
    sanitizeText(text ?? '')
      .replace(/\r\n?/g, '\n')
      .trim() || null
  );
}

export function normalizeEventText(text: Record<keyof EventText, OptionalText>): EventText {
  return {
    title: normalizeText(text.title) ?? UNTITLED_EVENT_TITLE,
    location: normalizeText(text.location),
    description: normalizeText(text.description),
    // The sender of an invitation controls this value and the app opens it, so only HTTPS is accepted.
    meetingUrl: text.meetingUrl?.startsWith('https://')
      ? text.meetingUrl
      : findMeetingUrl([text.location, text.description]),
  };
}

export function normalizeCalendarName(name: OptionalText): string {
  return normalizeText(name) ?? 'Calendar';
}

/** Returns `#RRGGBB`. iCloud appends an alpha channel, and Graph's color can be empty. */
export function normalizeColor(color: OptionalText): string {
  return /^#[0-9a-f]{6}/i.exec(color ?? '')?.[0].toUpperCase() ?? DEFAULT_CALENDAR_COLOR;
}

/** Returns instants around `range`, with a margin because providers place all-day events in their own zone. */
export function getQueryBounds({ startDate, endDate }: DateRange): { start: string; end: string } {
  return { start: `${addDays(startDate, -1)}T00:00:00Z`, end: `${addDays(endDate, 1)}T00:00:00Z` };
}
