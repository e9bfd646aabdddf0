import { sql } from 'kysely';

/** The subquery hides the number of ids. Knowing it, the planner scans all of a table that an import is filling. */
export function matchIds(ids: string[], idType: 'text' | 'uuid') {
  return sql<boolean>`id = any(array(select unnest(${ids}::${sql.raw(idType)}[])))`;
}
