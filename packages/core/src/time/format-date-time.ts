import { countDays, type LocalDate } from './local-date.ts';
import type { LocalTime } from './local-time.ts';

const DATE_STYLES = {
  numeric: { year: 'numeric', month: 'numeric', day: 'numeric' },
  paddedNumeric: { year: 'numeric', month: '2-digit', day: '2-digit' },
  medium: { year: 'numeric', month: 'short', day: 'numeric' },
  long: { year: 'numeric', month: 'long', day: 'numeric' },
  full: { weekday: 'long', year: 'numeric', month: 'long', day: 'numeric' },
  shortWithWeekday: { weekday: 'short', month: 'short', day: 'numeric' },
  longWithWeekday: { weekday: 'long', month: 'long', day: 'numeric' },
  monthAndDay: { month: 'short', day: 'numeric' },
  month: { month: 'long' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const STYLES = {
  ...DATE_STYLES,
  time12: { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' },
  time24: { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

// Constructing an Intl.DateTimeFormat costs far more than calling it.
const formatterCache = new Map<string, Intl.DateTimeFormat>();

/** Local values have no zone, so they are parsed and formatted as UTC. */
function getFormatter(locale: string, style: keyof typeof STYLES): Intl.DateTimeFormat {
  const cacheKey = `${locale} ${style}`;
  const formatter =
    formatterCache.get(cacheKey) ?? new Intl.DateTimeFormat(locale, { ...STYLES[style], timeZone: 'UTC' });
  formatterCache.set(cacheKey, formatter);
  return formatter;
}

export function formatDate(date: LocalDate, locale: string, style: DateStyle): string {
  return getFormatter(locale, style).format(Date.parse(date));
}

export function formatTime(time: LocalTime, locale: string, uses24HourClock: boolean): string {
  return getFormatter(locale, uses24HourClock ? 'time24' : 'time12').format(
    Date.parse(`2000-01-01T${time}:00Z`),
  );
}

/** Returns "Yesterday", "Today" or "Tomorrow", or null for any other date. */
export function getRelativeDayName(date: LocalDate, today: LocalDate): string | null {
  return RELATIVE_DAY_NAMES[countDays(today, date)] ?? null;
}

/** Returns a label such as "Tomorrow" or "Fri, Jan 8", with the year when it is not that of `today`. */
export function formatRelativeDate(date: LocalDate, today: LocalDate, locale: string): string {
  const isSameYear = date.slice(0, 4) === today.slice(0, 4);
  return (
    getRelativeDayName(date, today) ?? formatDate(date, locale, isSameYear ? 'shortWithWeekday' : 'medium')
  );
}
