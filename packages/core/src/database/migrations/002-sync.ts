export const syncMigration = [
  `create table syncOps (
    sequence integer primary key autoincrement,
    id text not null,
    entity text not null,
    entityId text not null,
    op text not null,
    payload text not null,
    createdAt text not null,
    attempts integer not null default 0,
    isSent integer not null default 0
  ) strict`,
  `create index syncOpsByEntityId on syncOps (entityId)`,
];
