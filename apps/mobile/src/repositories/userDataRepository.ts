import type { UserData } from "@candleday/domain/backup/backupFile";
import type { SqlDatabase } from "@candleday/platform";

import { insertEvents } from "./eventRepository";
import type { InsertProgressListener } from "./insertRows";
import { insertTags } from "./tagRepository";
import { insertWishes } from "./wishRepository";

export async function insertUserData(
  sql: SqlDatabase,
  { events, tags, wishes }: UserData,
  onProgress?: InsertProgressListener,
): Promise<void> {
  await insertTags(sql, tags);
  await insertEvents(sql, events, onProgress);
  await insertWishes(sql, wishes);
}

/** The foreign keys also delete the links between events and tags. Settings remain. */
export function deleteUserData(sql: SqlDatabase): Promise<void> {
  return sql.execute("DELETE FROM events; DELETE FROM tags; DELETE FROM wishes");
}
