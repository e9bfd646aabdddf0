import type { EventSummary } from '../calendar/list-events.ts';
import { MINUTE_MS } from '../time/durations.ts';

export type EventPhase = 'allDay' | 'past' | 'current' | 'next' | 'later';

export interface ScheduleItem {
  event: EventSummary;
  phase: EventPhase;
  /** Rounded up. Null unless `phase` is 'next'. */
  minutesUntilStart: number | null;
}

function getEventPhase(event: EventSummary, now: string, nextStart: string | undefined): EventPhase {
  if (event.allDay) {
    return 'allDay';
  }
  if (event.start > now) {
    return event.start === nextStart ? 'next' : 'later';
  }
  return now < event.end ? 'current' : 'past';
}

/** Returns `events`, which are ordered by start, with their phases at `now`. All-day events come first. */
export function buildSchedule(events: EventSummary[], now: Date): ScheduleItem[] {
  const nowInstant = now.toISOString();
  const allDayEvents = events.filter((event) => event.allDay);
  const timedEvents = events.filter((event) => !event.allDay);
  const nextStart = timedEvents.find((event) => event.start > nowInstant)?.start;
  return [...allDayEvents, ...timedEvents].map((event) => {
    const phase = getEventPhase(event, nowInstant, nextStart);
    const minutesUntilStart = Math.ceil((Date.parse(event.start) - now.getTime()) / MINUTE_MS);
    return { event, phase, minutesUntilStart: phase === 'next' ? minutesUntilStart : null };
  });
}
