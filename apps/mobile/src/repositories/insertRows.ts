import type { SqlDatabase, SqlValue } from "@candleday/platform";

// One statement costs three native round trips, and SQLite allows 32,766 parameters in it.
const ROWS_PER_STATEMENT = 250;

export type InsertProgressListener = (insertedCount: number) => void;

/** Inserts `rows` in batches. `table` and the row keys are identifiers from code, never input. */
export async function insertRows(
  sql: SqlDatabase,
  table: string,
  rows: readonly Record<string, SqlValue>[],
  onProgress?: InsertProgressListener,
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  const rowPlaceholder = `(${columns.map(() => "?").join(", ")})`;
  for (let startIndex = 0; startIndex < rows.length; startIndex += ROWS_PER_STATEMENT) {
    const batch = rows.slice(startIndex, startIndex + ROWS_PER_STATEMENT);
    const placeholders = batch.map(() => rowPlaceholder).join(", ");
    await sql.run(
      `INSERT INTO ${table} (${columns.join(", ")}) VALUES ${placeholders}`,
      batch.flatMap((row) => columns.map((column) => row[column] ?? null)),
    );
    onProgress?.(startIndex + batch.length);
  }
}
