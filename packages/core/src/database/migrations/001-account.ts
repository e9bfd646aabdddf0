export const accountMigration = [
  `create table settings (
    id text primary key,
    timeZone text not null,
    isTimeZoneFixed integer not null,
    morningSummaryTime text not null,
    isMorningSummaryEnabled integer not null,
    isSummaryEmailEnabled integer not null,
    defaultReminderMinutes integer not null,
    deleted integer not null,
    updatedAt text not null
  ) strict`,
  `create table subscription (
    state text not null,
    expiresAt text,
    isAutoRenewing integer not null,
    store text,
    plan text
  ) strict`,
  `create table deviceState (key text primary key, value text not null) strict`,
];
