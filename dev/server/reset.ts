import { parseArgs } from 'node:util';
import { deleteDevData, DEV_DATABASE_NAME, getDevDatabaseUrl } from './dev-data.ts';

const { values } = parseArgs({
  options: { 'database-name': { type: 'string', default: DEV_DATABASE_NAME } },
});

await deleteDevData({ databaseUrl: getDevDatabaseUrl(), databaseName: values['database-name'] });
