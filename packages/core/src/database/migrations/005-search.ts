export const searchMigration = [
  `create table searchEntries (
    id integer primary key,
    kind text not null,
    entityId text not null unique
  ) strict`,
  // One table per kind, so the occurrences of a recurring event cannot displace notes from the top results.
  // The rowid is searchEntries.id. The tables are contentless, so text is not stored twice.
  ...['noteSearchIndex', 'taskSearchIndex', 'eventSearchIndex'].map(
    (table) => `create virtual table ${table} using fts5(title, body, content = '', contentless_delete = 1)`,
  ),
];
