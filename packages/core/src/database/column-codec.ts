import type { SqliteValue } from './sqlite-connection.ts';

// SQLite has no boolean or array type, so result columns are decoded by name.
const BOOLEAN_COLUMN_PATTERN = /^(allDay|archived|deleted|done|visible|writable|(is|has)[A-Z]\w*)$/;
const JSON_COLUMN_PATTERN = /^(alarmMinutes|payload|tags)$/;

export function encodeParameter(value: unknown): SqliteValue {
  if (value === null || typeof value === 'string' || typeof value === 'number') {
    return value;
  }
  return typeof value === 'boolean' ? Number(value) : JSON.stringify(value);
}

/** Converts the boolean and JSON columns of `rows` in place. */
export function decodeRows(rows: Record<string, unknown>[]): void {
  const columns = Object.keys(rows[0] ?? {});
  const booleanColumns = columns.filter((column) => BOOLEAN_COLUMN_PATTERN.test(column));
  const jsonColumns = columns.filter((column) => JSON_COLUMN_PATTERN.test(column));
  for (const row of rows) {
    for (const column of booleanColumns) {
      row[column] = Boolean(row[column]);
    }
    for (const column of jsonColumns) {
      row[column] = JSON.parse(String(row[column]));
    }
  }
}
