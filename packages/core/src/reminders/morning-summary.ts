import type { CalendarEvent } from '../calendar/calendar-event.ts';
import type { Settings } from '../settings/settings.ts';
import { formatCount } from '../text/format-count.ts';
import { formatTime } from '../time/format-date-time.ts';
import { addDays, type LocalDate } from '../time/local-date.ts';
import { getStartOfDay, toInstant, toLocalDateTime } from '../time/time-zone.ts';
import type { TimeFormat } from './time-format.ts';

// A push payload is at most 4 KB.
const MAX_EVENT_TITLE_LENGTH = 120;

export type SummaryTime = Pick<Settings, 'morningSummaryTime' | 'timeZone'>;

export interface DayOverview {
  date: LocalDate;
  /** Timed events are ordered by start. */
  events: Pick<CalendarEvent, 'title' | 'start' | 'allDay'>[];
  dueTaskCount: number;
  overdueTaskCount: number;
}

/** Returns the first summary whose time is later than `after`. */
export function getNextSummary(
  { morningSummaryTime: time, timeZone }: SummaryTime,
  after: Date,
): { date: LocalDate; sendAt: Date } {
  const today = toLocalDateTime(after, timeZone).date;
  const date = toInstant({ date: today, time }, timeZone) > after ? today : addDays(today, 1);
  return { date, sendAt: toInstant({ date, time }, timeZone) };
}

function truncateTitle(title: string): string {
  const characters = [...title];
  return characters.length > MAX_EVENT_TITLE_LENGTH
    ? `${characters.slice(0, MAX_EVENT_TITLE_LENGTH).join('')}…`
    : title;
}

/** Prefers an event that starts on the day to one that lasts all day or began earlier. */
function describeFirstEvent({ date, events }: DayOverview, format: TimeFormat): string {
  const startOfDay = getStartOfDay(date, format.timeZone);
  const timedEvent = events.find(({ allDay, start }) => !allDay && start >= startOfDay);
  if (timedEvent === undefined) {
    return events[0] === undefined ? 'Nothing scheduled.' : `First up: ${truncateTitle(events[0].title)}`;
  }
  const { time } = toLocalDateTime(new Date(timedEvent.start), format.timeZone);
  const timeLabel = formatTime(time, format.locale, format.uses24HourClock);
  return `First up: ${truncateTitle(timedEvent.title)} at ${timeLabel}`;
}

export function formatMorningSummary(day: DayOverview, format: TimeFormat): { title: string; body: string } {
  const counts = [formatCount(day.events.length, 'event'), formatCount(day.dueTaskCount, 'task')];
  if (day.overdueTaskCount > 0) {
    counts.push(`${day.overdueTaskCount} overdue`);
  }
  return { title: `Today: ${counts.join(', ')}`, body: describeFirstEvent(day, format) };
}
