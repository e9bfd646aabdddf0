import { findMeetingUrl } from '@planner/core/calendar/find-meeting-url';
import type { ProviderEvent } from '../calendar-provider.ts';
import { normalizeEventText } from '../providers/provider-values.ts';
import { readAlarmMinutes } from './alarms.ts';
import type { Occurrence } from './list-occurrences.ts';
import { getText } from './parse-calendars.ts';

export type ExpandedEvent = Omit<ProviderEvent, 'externalId' | 'etag'>;

const MEETING_URL_PROPERTIES = [
  'conference',
  'x-google-conference',
  'x-microsoft-skypeteamsmeetingurl',
  'url',
];

export function toExpandedEvent({
  eventKey,
  seriesKey,
  start,
  end,
  allDay,
  source,
}: Occurrence): ExpandedEvent {
  const { component } = source;
  const text = normalizeEventText({
    title: getText(component, 'summary'),
    location: getText(component, 'location'),
    description: getText(component, 'description'),
    meetingUrl: findMeetingUrl(MEETING_URL_PROPERTIES.map((name) => getText(component, name))),
  });
  return {
    ...text,
    start,
    end,
    allDay,
    eventKey,
    seriesKey,
    hasAttendees: component.hasProperty('attendee'),
    alarmMinutes: readAlarmMinutes(component, { start, end, allDay }),
    hasProviderOnlyData:
      component.hasProperty('attach') || (getText(component, 'class') ?? 'PUBLIC') !== 'PUBLIC',
  };
}
