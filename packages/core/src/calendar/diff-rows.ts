type Row = { id: string } & Record<string, unknown>;

/** Returns the rows that differ from `storedRows`. Writing the others would re-render every view. */
export function filterChangedRows<NewRow extends Row>(rows: NewRow[], storedRows: Row[]): NewRow[] {
  const storedRowsById = new Map(storedRows.map((row) => [row.id, row]));
  return rows.filter((row) =>
    Object.entries(row).some(([name, value]) => storedRowsById.get(row.id)?.[name] !== value),
  );
}

export function listRemovedIds(rows: Row[], storedRows: Row[]): string[] {
  const ids = new Set(rows.map(({ id }) => id));
  return storedRows.map(({ id }) => id).filter((id) => !ids.has(id));
}
