import type { Wish } from "@candleday/domain/wish/wish";
import type { SqlDatabase } from "@candleday/platform";

import { insertRows } from "./insertRows";

/** The table holds only the user's wishes; the built-in ones are a bundled asset. */
export async function selectWishes(sql: SqlDatabase): Promise<Wish[]> {
  const rows = await sql.query<Omit<Wish, "builtIn">>(
    "SELECT id, occasion, text FROM wishes ORDER BY rowid",
  );
  return rows.map((row) => ({ ...row, builtIn: false }));
}

export function insertWishes(sql: SqlDatabase, wishes: readonly Wish[]): Promise<void> {
  const rows = wishes.map(({ id, occasion, text }) => ({ id, occasion, text }));
  return insertRows(sql, "wishes", rows);
}

export function updateWishRow(sql: SqlDatabase, { id, occasion, text }: Wish): Promise<void> {
  return sql.run("UPDATE wishes SET occasion = ?, text = ? WHERE id = ?", [occasion, text, id]);
}

export function deleteWishRow(sql: SqlDatabase, wishId: string): Promise<void> {
  return sql.run("DELETE FROM wishes WHERE id = ?", [wishId]);
}
