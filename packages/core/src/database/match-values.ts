import { sql } from 'kysely';

/** Like `in`, but with one parameter, so a list of any length reuses one prepared statement. */
export function matchValues(column: string, values: (string | number)[]) {
  return sql<boolean>`${sql.raw(column)} in (select value from json_each(${JSON.stringify(values)}))`;
}
