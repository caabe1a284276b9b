const resetFunctions: (() => void)[] = [];

/** Stored records of one type. */
export interface Collection<Row> {
  listRows(): Row[];
  findRow(id: unknown): Row | undefined;
  /** Inserts each row, or replaces the row with its id. */
  saveRows(...rows: Row[]): void;
}

export function createCollection<Row extends { id: string }>(seedRows: Row[] = []): Collection<Row> {
  const rowById = new Map<unknown, Row>();
  const saveRows = (...rows: Row[]): void => rows.forEach((row) => rowById.set(row.id, row));
  saveRows(...seedRows);
  resetFunctions.push(() => {
    rowById.clear();
    saveRows(...seedRows);
  });
  return { listRows: () => [...rowById.values()], findRow: (id) => rowById.get(id), saveRows };
}

export function resetCollections(): void {
  resetFunctions.forEach((resetCollection) => resetCollection());
}
