export const BATCH_SIZE = 500;

/**
 * Yields each page of a keyset-paged query. `loadBatch` returns up to `BATCH_SIZE` rows that follow `lastRow`.
 * Only one batch is in memory at a time, and a slow download holds no database connection.
 */
export async function* readBatches<Row>(
  loadBatch: (lastRow: Row | undefined) => Promise<Row[]>,
): AsyncGenerator<Row[]> {
  let rows: Row[] = [];
  do {
    rows = await loadBatch(rows.at(-1));
    yield rows;
  } while (rows.length === BATCH_SIZE);
}
