export const calendarMigration = [
  `create table calendarConnections (
    id text primary key,
    provider text not null,
    accountLabel text not null,
    status text not null,
    lastSyncAt text,
    isDevice integer not null default 0
  ) strict`,
  `create table calendars (
    id text primary key,
    connectionId text not null references calendarConnections on delete cascade,
    externalId text not null,
    name text not null,
    color text not null,
    visible integer not null,
    writable integer not null,
    isPrimary integer not null default 0,
    isVisibilityPending integer not null default 0
  ) strict`,
  `create table events (
    id text primary key,
    calendarId text not null references calendars on delete cascade,
    externalId text not null,
    eventKey text not null,
    seriesKey text,
    etag text,
    title text not null,
    start text not null,
    "end" text not null,
    allDay integer not null,
    hasAttendees integer not null default 0,
    hasProviderOnlyData integer not null default 0,
    alarmMinutes text,
    location text,
    meetingUrl text,
    description text,
    searchId text not null,
    maxDurationDays integer as (case
      when julianday("end") - julianday(start) <= 1 then 1
      when julianday("end") - julianday(start) <= 14 then 14
      when julianday("end") - julianday(start) <= 180 then 180
    end)
  ) strict`,
  `create index eventsByDuration on events (maxDurationDays, start)`,
  `create index eventsBySeries on events (seriesKey, start) where seriesKey is not null`,
  `create index eventsBySearchId on events (searchId, "end")`,
  `create index eventsByKey on events (eventKey)`,
  `create table eventChanges (
    sequence integer primary key autoincrement,
    id text not null,
    eventId text not null,
    prerequisiteId text,
    payload text not null,
    attemptCount integer not null default 0,
    retryAt text
  ) strict`,
  `create index eventChangesByEvent on eventChanges (eventId)`,
  `create table confirmedEvents (id text primary key, payload text not null) strict`,
  `create table rejectedEventChanges (
    id text primary key,
    eventId text not null,
    kind text not null,
    reason text not null,
    payload text not null
  ) strict`,
];
