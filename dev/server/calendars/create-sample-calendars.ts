import type { CalendarProviderName } from '@planner/core/calendar/calendar';
import { addDays } from '@planner/core/time/local-date';
import { toLocalDateTime } from '@planner/core/time/time-zone';
import { randomUUID } from 'node:crypto';
import type { FakeCalendar } from './create-fake-provider.ts';

interface SampleEvent {
  title: string;
  /** Days from the current date. */
  dayOffset: number;
  /** `HHmm`, or null for an all-day event. */
  time: string | null;
  /** An iCalendar duration. */
  duration: string;
  /** Further iCalendar properties. */
  lines?: string[];
}

interface SampleCalendar {
  name: string;
  color: string;
  events: SampleEvent[];
}

const DESIGN_REVIEW: SampleEvent = {
  title: 'Design review',
  dayOffset: 0,
  time: '1400',
  duration: 'PT1H',
  lines: [
    'LOCATION:Room 4',
    'DESCRIPTION:Walk through the new onboarding flow.',
    'ATTENDEE:mailto:design@example.com',
  ],
};

/** Each provider has a writable calendar and a read-only one. Two of them share a meeting. */
const SAMPLE_CALENDARS: Record<CalendarProviderName, { writable: SampleCalendar; readOnly: SampleCalendar }> =
  {
    google: {
      writable: {
        name: 'Work',
        color: '#3B6FD4',
        events: [
          {
            title: 'Stand-up',
            dayOffset: -60,
            time: '0930',
            duration: 'PT15M',
            lines: ['RRULE:FREQ=DAILY', 'URL:https://meet.google.com/abc-defg-hij'],
          },
          {
            title: 'Focus time',
            dayOffset: -56,
            time: '1000',
            duration: 'PT2H',
            lines: ['RRULE:FREQ=DAILY;INTERVAL=2'],
          },
          DESIGN_REVIEW,
          { title: 'Budget planning', dayOffset: 1, time: '1100', duration: 'PT90M' },
          { title: 'Conference', dayOffset: 8, time: null, duration: 'P3D' },
        ],
      },
      readOnly: {
        name: 'Holidays',
        color: '#2E8B57',
        events: [{ title: 'Office closed', dayOffset: 4, time: null, duration: 'P1D' }],
      },
    },
    outlook: {
      writable: {
        name: 'Clients',
        color: '#8A4FC7',
        events: [
          DESIGN_REVIEW,
          {
            title: 'Client check-in',
            dayOffset: -56,
            time: '1430',
            duration: 'PT1H',
            lines: ['RRULE:FREQ=WEEKLY'],
          },
          { title: 'Contract review', dayOffset: 2, time: '1600', duration: 'PT45M' },
        ],
      },
      readOnly: {
        name: 'Releases',
        color: '#64748B',
        events: [{ title: 'Maintenance window', dayOffset: 1, time: '2300', duration: 'PT2H' }],
      },
    },
    icloud: {
      writable: {
        name: 'Home',
        color: '#D9662B',
        events: [
          {
            title: 'Dentist',
            dayOffset: 0,
            time: '1630',
            duration: 'PT45M',
            lines: ['LOCATION:12 High Street'],
          },
          {
            title: 'Evening run',
            dayOffset: -57,
            time: '1830',
            duration: 'PT40M',
            lines: ['RRULE:FREQ=DAILY;INTERVAL=3'],
          },
          { title: 'Family dinner', dayOffset: 2, time: '1900', duration: 'PT2H' },
        ],
      },
      readOnly: {
        name: 'Neighborhood',
        color: '#C2477F',
        events: [
          {
            title: 'Recycling day',
            dayOffset: -56,
            time: null,
            duration: 'P1D',
            lines: ['RRULE:FREQ=WEEKLY'],
          },
        ],
      },
    },
  };

function formatSampleEvent(event: SampleEvent, currentDate: string, timeZone: string): string {
  const date = addDays(currentDate, event.dayOffset).replaceAll('-', '');
  return [
    'BEGIN:VCALENDAR',
    'BEGIN:VEVENT',
    `UID:${randomUUID()}`,
    `SUMMARY:${event.title}`,
    event.time === null ? `DTSTART;VALUE=DATE:${date}` : `DTSTART;TZID=${timeZone}:${date}T${event.time}00`,
    `DURATION:${event.duration}`,
    ...(event.lines ?? []),
    'END:VEVENT',
    'END:VCALENDAR',
  ].join('\r\n');
}

export function createSampleCalendars(
  provider: CalendarProviderName,
  now: Date,
  timeZone: string,
): FakeCalendar[] {
  const { date } = toLocalDateTime(now, timeZone);
  return Object.entries(SAMPLE_CALENDARS[provider]).map(([externalId, { name, color, events }]) => ({
    externalId,
    name,
    color,
    writable: externalId === 'writable',
    isPrimary: externalId === 'writable',
    objects: Object.fromEntries(
      events.map((event) => [randomUUID(), formatSampleEvent(event, date, timeZone)]),
    ),
  }));
}
