export const importMigration = [
  `create table importBatches (
    id text primary key,
    source text not null,
    createdAt text not null,
    itemsAdded integer not null,
    itemsSkipped integer not null
  ) strict`,
];
