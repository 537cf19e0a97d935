import type { SqlDatabase } from "@candleday/platform";

/** Holds only the events that have at least one pending notification. */
export type NotificationIdsByEventId = Record<string, string[]>;

export async function selectNotificationIds(sql: SqlDatabase): Promise<NotificationIdsByEventId> {
  const rows = await sql.query<{ id: string; notification_ids: string }>(
    "SELECT id, notification_ids FROM events WHERE notification_ids != '[]'",
  );
  return Object.fromEntries(rows.map((row) => [row.id, JSON.parse(row.notification_ids)]));
}

/** Writes only the rows that differ, and leaves `updated_at` unchanged. */
export async function replaceNotificationIds(
  sql: SqlDatabase,
  notificationIds: NotificationIdsByEventId,
): Promise<void> {
  await sql.run(
    `UPDATE events SET notification_ids = '[]'
     WHERE notification_ids != '[]' AND id NOT IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(Object.keys(notificationIds))],
  );
  await sql.run(
    `UPDATE events SET notification_ids = entry.value FROM json_each(?) AS entry
     WHERE events.id = entry.key AND notification_ids != entry.value`,
    [JSON.stringify(notificationIds)],
  );
}
