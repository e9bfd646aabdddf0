import { getErrorCode } from '@planner/server/error-code';
import { Client, DatabaseError, escapeIdentifier } from 'pg';

const CONNECTION_TIMEOUT_MS = 5000;
const URL_FORMAT = 'postgres://USER:PASSWORD@HOST:5432/postgres';

/** Returns a message with the cause and the fix when the server cannot use `databaseUrl`, otherwise null. */
export async function findDatabaseProblem(databaseUrl: string): Promise<string | null> {
  const url = URL.parse(databaseUrl);
  if (url === null || !/^postgres(ql)?:$/.test(url.protocol)) {
    return `DATABASE_URL is not a PostgreSQL address. Set it to ${URL_FORMAT}.`;
  }
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    const { rows } = await client.query<{ rolname: string }>(
      'select rolname from pg_roles where rolname = current_user and not (rolcreatedb or rolsuper)',
    );
    if (rows[0] === undefined) {
      return null;
    }
    const role = escapeIdentifier(rows[0].rolname);
    return `The PostgreSQL role ${role} cannot create databases, and each account has its own. As a superuser, run: ALTER ROLE ${role} CREATEDB;`;
  } catch (error) {
    return error instanceof DatabaseError
      ? `PostgreSQL at ${url.host} refused the connection: ${error.message}. Set DATABASE_URL to ${URL_FORMAT}, with a role that can create databases.`
      : `Cannot reach PostgreSQL at ${url.host} (${getErrorCode(error) ?? String(error)}). Start it, or set DATABASE_URL to ${URL_FORMAT}.`;
  } finally {
    await client.end();
  }
}
