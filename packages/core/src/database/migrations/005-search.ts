export const searchMigration = [
  // indexRowId starts with the day, so FTS5 can list the latest matches without reading the others.
  `create table searchEntries (
    id integer primary key,
    entityId text not null unique,
    julianDay integer not null,
    indexRowId integer as ((julianDay << 28) + id)
  ) strict`,
  // One table per kind, so that one kind cannot displace another from the top results.
  // The rowid is searchEntries.indexRowId. The tables are contentless, so text is not stored twice.
  ...['noteSearchIndex', 'taskSearchIndex', 'eventSearchIndex'].map(
    (table) => `create virtual table ${table} using fts5(title, body, content = '', contentless_delete = 1)`,
  ),
];
