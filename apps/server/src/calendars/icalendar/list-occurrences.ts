import { getOccurrenceKey, type EventTime } from '@planner/core/calendar/calendar-event';
import type { DateRange } from '@planner/core/calendar/date-range';
import { DAY_MS } from '@planner/core/time/durations';
import { readTimes, type IcsTime } from './ics-time.ts';
import { linkOverrides } from './link-overrides.ts';
import { listSeriesStarts, toSeriesWallClockMs } from './list-series-starts.ts';
import { getParameter, getText, type IcsCalendar } from './parse-calendars.ts';
import { getOccurrenceTime, isRecurring, readEvent, readPeriods, type IcsEvent } from './read-event.ts';

// Two zones differ by at most 26 hours.
const ZONE_MARGIN_MS = 2 * DAY_MS;

export interface Occurrence extends EventTime {
  eventKey: string;
  seriesKey: string | null;
  /** The VEVENT that supplies the occurrence's fields. */
  source: IcsEvent;
  /** True when `source` describes other occurrences too. */
  isGenerated: boolean;
  /** The series' master and the wall-clock start that it gives this occurrence. Null without a master. */
  recurrence: { master: IcsEvent; originalStartMs: number } | null;
}

function isCancelled({ component }: IcsEvent): boolean {
  return getText(component, 'status')?.toUpperCase() === 'CANCELLED';
}

export function isRangeOverride({ component }: IcsEvent): boolean {
  return getParameter(component.getFirstProperty('recurrence-id'), 'range') === 'THISANDFUTURE';
}

/** Returns the occurrence of a single event, or of an override whose master is absent. */
function createStandaloneOccurrence(event: IcsEvent): Occurrence {
  const originalStart = event.recurrenceId;
  const originalTime =
    originalStart && getOccurrenceTime({ ...event, start: originalStart }, originalStart.wallClockMs);
  return {
    ...getOccurrenceTime(event, event.start.wallClockMs),
    eventKey: originalTime ? getOccurrenceKey(event.uid, originalTime.start) : event.uid,
    seriesKey: originalTime && event.uid,
    source: event,
    isGenerated: false,
    recurrence: null,
  };
}

/** An RRULE on an override is ignored: iCloud leaves a copy of the master's rule there. */
function expandSeries(
  calendar: IcsCalendar,
  master: IcsEvent,
  overrides: IcsEvent[],
  range: DateRange,
): Occurrence[] {
  const toStartMs = (time: IcsTime) => toSeriesWallClockMs(calendar, master.start, time);
  const excludedStarts = new Set(readTimes(calendar, master.component, 'exdate').map(toStartMs));
  const overridesByStart = new Map(
    overrides.map((event) => [toStartMs(event.recurrenceId ?? event.start), event]),
  );
  const durationsByStart = new Map(
    readPeriods(calendar, master).map(({ start, duration }) => [toStartMs(start), duration]),
  );
  const rangeOverrides = [...overridesByStart]
    .filter(([, event]) => isRangeOverride(event))
    .map(([startMs, event]) => ({ startMs, event, shiftMs: event.start.wallClockMs - startMs }))
    .sort((left, right) => left.startMs - right.startMs);

  const marginMs = ZONE_MARGIN_MS + Math.max(0, ...rangeOverrides.map(({ shiftMs }) => Math.abs(shiftMs)));
  const durationMs = master.duration.dayCount * DAY_MS + master.duration.exactMs;
  const generatedStarts = listSeriesStarts(calendar, master, {
    startMs: Date.parse(range.startDate) - durationMs - marginMs,
    endMs: Date.parse(range.endDate) + marginMs,
  });

  // A period or override can overlap `range` although its start is outside the generated bounds.
  return [...new Set([...generatedStarts, ...durationsByStart.keys(), ...overridesByStart.keys()])]
    .filter((originalStartMs) => !excludedStarts.has(originalStartMs))
    .map((originalStartMs) => {
      const override = overridesByStart.get(originalStartMs);
      const rangeOverride = rangeOverrides.findLast(({ startMs }) => startMs <= originalStartMs);
      const source = override ?? rangeOverride?.event ?? master;
      const startMs = override?.start.wallClockMs ?? originalStartMs + (rangeOverride?.shiftMs ?? 0);
      const duration = override?.duration ?? durationsByStart.get(originalStartMs) ?? source.duration;
      return {
        ...getOccurrenceTime({ ...source, duration }, startMs),
        eventKey: getOccurrenceKey(master.uid, getOccurrenceTime(master, originalStartMs).start),
        seriesKey: master.uid,
        source,
        isGenerated: override === undefined,
        recurrence: { master, originalStartMs },
      };
    });
}

/** Expands the VEVENTs that share a UID. Of two versions of one occurrence, the later SEQUENCE wins. */
function expandEventGroup(calendar: IcsCalendar, group: IcsEvent[], range: DateRange): Occurrence[] {
  const events = group.toSorted((left, right) => left.sequence - right.sequence);
  const overrides = events.filter((event) => event.recurrenceId !== null);
  const versions = events.filter((event) => event.recurrenceId === null);
  // Some producers reuse a UID, so masters with the same SEQUENCE are distinct events.
  const masters = versions.filter((event) => event.sequence === versions.at(-1)?.sequence);
  const isSeries = masters.length > 1 || overrides.length > 0 || masters.some(isRecurring);
  const occurrences =
    masters.length > 0 && isSeries
      ? masters.flatMap((master) =>
          isCancelled(master) ? [] : expandSeries(calendar, master, overrides, range),
        )
      : [...masters, ...overrides].map(createStandaloneOccurrence);
  return [...new Map(occurrences.map((occurrence) => [occurrence.eventKey, occurrence])).values()];
}

/** Returns every single event and override, and at least the generated occurrences that overlap `range`. */
export function listOccurrences(calendar: IcsCalendar, range: DateRange): Occurrence[] {
  const events = calendar.component
    .getAllSubcomponents('vevent')
    .flatMap((component, index) => readEvent(calendar, component, index) ?? []);
  return [...Map.groupBy(linkOverrides(calendar, events), (event) => event.uid).values()]
    .flatMap((group) => expandEventGroup(calendar, group, range))
    .filter((occurrence) => !isCancelled(occurrence.source));
}
