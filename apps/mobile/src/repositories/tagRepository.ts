import type { Tag } from "@candleday/domain/tag/tag";
import type { SqlDatabase } from "@candleday/platform";

import { insertRows } from "./insertRows";

export function selectTags(sql: SqlDatabase): Promise<Tag[]> {
  return sql.query<Tag>("SELECT id, name, color FROM tags ORDER BY rowid");
}

export function insertTags(sql: SqlDatabase, tags: readonly Tag[]): Promise<void> {
  const rows = tags.map(({ id, name, color }) => ({ id, name, color }));
  return insertRows(sql, "tags", rows);
}

export function updateTagRow(sql: SqlDatabase, { id, name, color }: Tag): Promise<void> {
  return sql.run("UPDATE tags SET name = ?, color = ? WHERE id = ?", [name, color, id]);
}

/** The foreign key also deletes the tag's links to events. */
export function deleteTagRow(sql: SqlDatabase, tagId: string): Promise<void> {
  return sql.run("DELETE FROM tags WHERE id = ?", [tagId]);
}
