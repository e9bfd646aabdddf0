const VERSION_INTERVAL_SECONDS = 300;
const MAX_VERSIONS_PER_NOTE = 50;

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
  // The trailing columns let a count run without reading the table.
  `create index listedNotes on notes (archived, editedAt, id, deleted, kind)
    where not deleted and kind != 'template'`,
  `create index trashedNotes on notes (deletedAt) where deletedAt is not null`,
  `create index templateNotes on notes (title) where kind = 'template'`,
  `create index notesByTitle on notes (title)`,
  `create index notesByEventKey on notes (eventKey) where eventKey is not null`,
  `create index notesByEventStart on notes (eventStart, eventTitle, eventKey) where eventStart is not null`,
  `create table noteTags (
    noteId text not null references notes on delete cascade,
    tag text not null,
    archived integer not null,
    editedAt text not null,
    primary key (noteId, tag)
  ) strict, without rowid`,
  `create index noteTagsByTag on noteTags (tag, archived, editedAt)`,
  `create table tagCounts (tag text primary key, noteCount integer not null) strict, without rowid`,
  `create trigger incrementTagCount after insert on noteTags begin
    insert into tagCounts values (new.tag, 1) on conflict do update set noteCount = noteCount + 1;
  end`,
  `create trigger decrementTagCount after delete on noteTags begin
    update tagCounts set noteCount = noteCount - 1 where tag = old.tag;
    delete from tagCounts where tag = old.tag and noteCount = 0;
  end`,
  `create table noteLinks (
    noteId text not null references notes on delete cascade,
    targetTitle text not null,
    primary key (noteId, targetTitle)
  ) strict, without rowid`,
  `create index noteLinksByTargetTitle on noteLinks (targetTitle)`,
  `create table noteVersions (
    id integer primary key,
    noteId text not null references notes on delete cascade,
    editedAt text not null,
    replacedAt text not null,
    bodyMarkdown text not null
  ) strict`,
  `create index noteVersionsByNoteId on noteVersions (noteId, replacedAt)`,
  // A trigger has the replaced text of local and pulled edits alike, and adds no work to a bulk insert.
  // It keeps that text once per interval, and before any edit that removes 200 bytes or half of the body.
  `create trigger saveNoteVersion before update of bodyMarkdown on notes
  when old.bodyMarkdown not in ('', new.bodyMarkdown) and (
    octet_length(old.bodyMarkdown) - octet_length(new.bodyMarkdown)
      >= min(200, max(10, octet_length(old.bodyMarkdown) / 2))
    or abs(unixepoch(new.updatedAt) - unixepoch(
      coalesce((select max(replacedAt) from noteVersions where noteId = old.id), old.createdAt)
    )) >= ${VERSION_INTERVAL_SECONDS}
  ) begin
    insert into noteVersions (noteId, editedAt, replacedAt, bodyMarkdown)
    values (old.id, old.editedAt, new.updatedAt, old.bodyMarkdown);
  end`,
  `create trigger pruneNoteVersions after insert on noteVersions begin
    delete from noteVersions
    where noteId = new.noteId and id != new.id and editedAt = new.editedAt and bodyMarkdown = new.bodyMarkdown;
    delete from noteVersions where id in (
      select id from noteVersions where noteId = new.noteId
      order by id desc limit -1 offset ${MAX_VERSIONS_PER_NOTE}
    );
  end`,
];
