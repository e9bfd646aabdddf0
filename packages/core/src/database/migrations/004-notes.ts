export const notesMigration = [
  // bodyMarkdown is last, so reading the other columns never loads its overflow pages.
  `create table notes (
    id text primary key,
    title text not null collate nocase,
    tags text not null,
    kind text not null,
    eventKey text,
    eventTitle text,
    eventStart text,
    logDate text,
    archived integer not null,
    importKey text,
    createdAt text not null,
    editedAt text not null,
    deleted integer not null,
    deletedAt text,
    updatedAt text not null,
    bodyMarkdown text not null
  ) strict`,
  `create index notesByEditedAt on notes (editedAt)`,
  `create index notesByTitle on notes (title)`,
  `create index notesByEventKey on notes (eventKey) where eventKey is not null`,
  `create index notesByEventStart on notes (eventStart) where eventStart is not null`,
  `create table noteTags (
    noteId text not null references notes on delete cascade,
    tag text not null,
    primary key (noteId, tag)
  ) strict, without rowid`,
  `create index noteTagsByTag on noteTags (tag)`,
  `create table noteLinks (
    noteId text not null references notes on delete cascade,
    targetTitle text not null,
    primary key (noteId, targetTitle)
  ) strict, without rowid`,
  `create index noteLinksByTargetTitle on noteLinks (targetTitle)`,
  `create table noteVersions (
    id integer primary key,
    noteId text not null references notes on delete cascade,
    savedAt text not null,
    title text not null,
    bodyMarkdown text not null
  ) strict`,
  `create index noteVersionsByNoteId on noteVersions (noteId, savedAt)`,
];
