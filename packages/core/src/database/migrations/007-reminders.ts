export const remindersMigration = [
  `create table snoozes (
    taskId text primary key references tasks on delete cascade,
    fireAt text not null
  ) strict`,
  `create table handledNotifications (id text primary key, handledAt text not null) strict`,
];
