export const calendarMigration = [
  `create table calendarConnections (
    id text primary key,
    provider text not null,
    accountLabel text not null,
    status text not null,
    lastSyncAt text
  ) strict`,
  `create table calendars (
    id text primary key,
    connectionId text not null references calendarConnections on delete cascade,
    externalId text not null,
    name text not null,
    color text not null,
    visible integer not null,
    writable integer not null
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
    location text,
    meetingUrl text,
    description text
  ) strict`,
  `create index eventsByEnd on events ("end", start)`,
  `create table eventChanges (
    sequence integer primary key autoincrement,
    id text not null,
    eventId text not null,
    payload text not null
  ) strict`,
];
