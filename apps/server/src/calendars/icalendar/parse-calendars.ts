import ICAL from 'ical.js';
import { createIanaZone, resolveZone, type Zone } from './resolve-zone.ts';

export class IcsSyntaxError extends SyntaxError {
  override name = 'IcsSyntaxError';
}

export interface IcsCalendar {
  component: ICAL.Component;
  /** Returns the account's zone for a floating time and for a `tzid` that cannot be resolved. */
  getZone: (tzid: string | null) => Zone;
  /** The calendar's X-WR-TIMEZONE and the zones that it defines, except UTC. */
  declaredTzids: string[];
}

export function getText(component: ICAL.Component, name: string): string | null {
  return component.getFirstPropertyValue(name)?.toString() ?? null;
}

export function getParameter(property: ICAL.Property | null, name: string): string | null {
  return property?.getFirstParameter(name) ?? null;
}

function createCalendar(component: ICAL.Component, timeZone: string): IcsCalendar {
  const accountZone = createIanaZone(timeZone);
  const zones = new Map<string, Zone>();
  function getZone(tzid: string | null): Zone {
    if (tzid === null) {
      return accountZone;
    }
    const zone = zones.get(tzid) ?? resolveZone(tzid, component) ?? accountZone;
    zones.set(tzid, zone);
    return zone;
  }
  const definedTzids = component.getAllSubcomponents('vtimezone').map((zone) => getText(zone, 'tzid'));
  const declaredTzids = [getText(component, 'x-wr-timezone'), ...definedTzids]
    .filter((tzid) => tzid !== null)
    .filter((tzid) => tzid !== 'UTC');
  return { component, getZone, declaredTzids };
}

function parseComponents(icsText: string): ICAL.Component[] {
  try {
    // The wrapper gives one root for any number of VCALENDARs. trim() also removes a byte order mark.
    return ICAL.Component.fromString(`BEGIN:ROOT\r\n${icsText.trim()}\r\nEND:ROOT`).getAllSubcomponents(
      'vcalendar',
    );
  } catch {
    // The parser's message quotes event content, which must not reach a log.
    throw new IcsSyntaxError('icsText is truncated or is not valid iCalendar data');
  }
}

/** Returns each VCALENDAR in `icsText`. Throws IcsSyntaxError when there is none. */
export function parseCalendars(icsText: string, timeZone: string): [IcsCalendar, ...IcsCalendar[]] {
  const [first, ...others] = parseComponents(icsText).map((component) => createCalendar(component, timeZone));
  if (first === undefined) {
    throw new IcsSyntaxError('icsText has no VCALENDAR component');
  }
  return [first, ...others];
}
