export const remindersMigration = [
  `create table snoozes (taskId text primary key, fireAt text not null) strict`,
  `create table scheduledNotifications (id text primary key, fireAt text not null) strict`,
  `create table handledNotifications (id text primary key, handledAt text not null) strict`,
];
