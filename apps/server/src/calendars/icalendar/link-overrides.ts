import { listSeriesStarts, toSeriesWallClockMs } from './list-series-starts.ts';
import { getText, type IcsCalendar } from './parse-calendars.ts';
import { isRecurring, type IcsEvent } from './read-event.ts';

// Bounds the rule expansions that one override can cause.
const MAX_CANDIDATE_COUNT = 10;

function hasUid({ component }: IcsEvent): boolean {
  return Boolean(getText(component, 'uid'));
}

function getSummary({ component }: IcsEvent): string | null {
  return getText(component, 'summary');
}

/**
 * Gives an override without a UID the `uid` of its master: the only series without a UID that has an
 * occurrence at its RECURRENCE-ID. When some series have its SUMMARY, only those are candidates.
 */
export function linkOverrides(calendar: IcsCalendar, events: IcsEvent[]): IcsEvent[] {
  const masters = events.filter(
    (event) => event.recurrenceId === null && isRecurring(event) && !hasUid(event),
  );
  const mastersBySummary = Map.groupBy(masters, getSummary);
  return events.map((event) => {
    const { recurrenceId } = event;
    if (recurrenceId === null || hasUid(event)) {
      return event;
    }
    const candidates = (mastersBySummary.get(getSummary(event)) ?? masters).slice(0, MAX_CANDIDATE_COUNT);
    const [master, ...otherMasters] = candidates.filter((candidate) => {
      const startMs = toSeriesWallClockMs(calendar, candidate.start, recurrenceId);
      return listSeriesStarts(calendar, candidate, { startMs, endMs: startMs }).length > 0;
    });
    return master && otherMasters.length === 0 ? { ...event, uid: master.uid } : event;
  });
}
