// Synced tables have no foreign keys, because a pull can deliver a child before its parent.
export const tasksMigration = [
  `create table taskLists (
    id text primary key,
    name text not null,
    color text not null,
    sortOrder integer not null,
    deleted integer not null,
    updatedAt text not null
  ) strict`,
  `create table tasks (
    id text primary key,
    listId text,
    title text not null,
    notes text not null,
    dueDate text,
    dueTime text,
    priority integer not null,
    repeatRule text,
    repeatFrom text not null,
    repeatStartDate text,
    scheduledDate text,
    scheduledTime text,
    status text not null,
    completedAt text,
    reminderMinutes integer,
    sourceNoteId text,
    sourceLineId text,
    importKey text,
    createdAt text not null,
    deleted integer not null,
    deletedAt text,
    updatedAt text not null
  ) strict`,
  `create index tasksByDueDate on tasks (deleted, status, dueDate, dueTime)`,
  `create index tasksByCompletedAt on tasks (completedAt) where completedAt is not null`,
  `create index tasksByListId on tasks (listId) where listId is not null`,
  `create index tasksBySourceNoteId on tasks (sourceNoteId) where sourceNoteId is not null`,
  `create table steps (
    id text primary key,
    taskId text not null,
    title text not null,
    done integer not null,
    "order" integer not null,
    deleted integer not null,
    updatedAt text not null
  ) strict`,
  `create index stepsByTaskId on steps (taskId)`,
];
