export const searchMigration = [
  `create table searchEntries (
    id integer primary key,
    kind text not null,
    entityId text not null unique
  ) strict`,
  // The rowid is searchEntries.id. The table is contentless, so text is not stored twice.
  `create virtual table searchIndex using fts5(title, body, content = '', contentless_delete = 1)`,
];
