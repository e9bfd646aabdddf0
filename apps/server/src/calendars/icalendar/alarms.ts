import type { EventTime } from '@planner/core/calendar/calendar-event';
import { MINUTE_MS, SECOND_MS } from '@planner/core/time/durations';
import ICAL from 'ical.js';
import { getParameter, getText } from './parse-calendars.ts';
import { parseDuration } from './ics-time.ts';

/** Returns NaN when the trigger is absent or invalid. */
function getTriggerMs(trigger: ICAL.Property | null, { start, end }: EventTime): number {
  const text = String(trigger?.jCal[3]);
  const duration = parseDuration(text);
  const anchor = getParameter(trigger, 'related') === 'END' ? end : start;
  return duration === null ? Date.parse(text) : Date.parse(anchor) + duration.toSeconds() * SECOND_MS;
}

/** Returns the minutes from each alarm to the start. Apple writes ACTION:NONE for an event without one. */
export function readAlarmMinutes(event: ICAL.Component, time: EventTime): number[] {
  return event
    .getAllSubcomponents('valarm')
    .filter((alarm) => getText(alarm, 'action') !== 'NONE')
    .map((alarm) => getTriggerMs(alarm.getFirstProperty('trigger'), time))
    .filter(Number.isFinite)
    .map((triggerMs) => Math.floor((Date.parse(time.start) - triggerMs) / MINUTE_MS));
}

export function createAlarm(minutesBeforeStart: number): ICAL.Component {
  const alarm = new ICAL.Component('valarm');
  alarm.addPropertyWithValue('action', 'DISPLAY');
  alarm.addPropertyWithValue('description', 'Reminder');
  alarm.addPropertyWithValue('trigger', ICAL.Duration.fromSeconds(-minutesBeforeStart * 60));
  return alarm;
}
