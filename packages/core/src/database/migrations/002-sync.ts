export const syncMigration = [
  `create table syncOps (
    sequence integer primary key autoincrement,
    id text not null,
    entity text not null,
    entityId text not null,
    op text not null,
    createdAt text not null,
    attempts integer not null default 0,
    isRejected integer not null default 0,
    payload text not null
  ) strict`,
  `create index syncOpsByEntityId on syncOps (entityId)`,
  `create index rejectedSyncOps on syncOps (entityId) where isRejected`,
  `create table syncState (
    cursor integer not null,
    checkpointId text,
    checkpointSequence integer not null,
    revision integer not null,
    sentSequence integer not null
  ) strict`,
  `insert into syncState values (0, null, 0, 0, 0)`,
];
