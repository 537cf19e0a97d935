import type { CalendarEvent, ReminderOffset } from "@candleday/domain/event/event";
import type { SqlDatabase } from "@candleday/platform";

import { type EventRow, mapEventToRow, mapRowToEvent } from "./eventRowMapper";
import { type InsertProgressListener, insertRows } from "./insertRows";

export async function selectEvents(sql: SqlDatabase): Promise<CalendarEvent[]> {
  const rows = await sql.query<EventRow & { tag_ids: string }>(
    `SELECT *, (
       SELECT json_group_array(tag_id ORDER BY rowid) FROM event_tags WHERE event_id = events.id
     ) AS tag_ids
     FROM events ORDER BY rowid`,
  );
  return rows.map((row) => mapRowToEvent(row, JSON.parse(row.tag_ids)));
}

function insertEventTags(sql: SqlDatabase, events: readonly CalendarEvent[]): Promise<void> {
  const rows = events.flatMap(({ id, tagIds }) =>
    tagIds.map((tagId) => ({ event_id: id, tag_id: tagId })),
  );
  return insertRows(sql, "event_tags", rows);
}

/** Inserts the events and their tag links. The tags must exist. */
export async function insertEvents(
  sql: SqlDatabase,
  events: readonly CalendarEvent[],
  onProgress?: InsertProgressListener,
): Promise<void> {
  await insertRows(sql, "events", events.map(mapEventToRow), onProgress);
  await insertEventTags(sql, events);
}

export async function updateEventRow(sql: SqlDatabase, event: CalendarEvent): Promise<void> {
  const { id, ...row } = mapEventToRow(event);
  const assignments = Object.keys(row).map((column) => `${column} = ?`);
  await sql.run(`UPDATE events SET ${assignments.join(", ")} WHERE id = ?`, [
    ...Object.values(row),
    id,
  ]);
  await sql.run("DELETE FROM event_tags WHERE event_id = ?", [id]);
  await insertEventTags(sql, [event]);
}

export function updateAllReminderColumns(
  sql: SqlDatabase,
  change: { reminderOffsets: ReminderOffset[]; reminderTime: string; updatedAt: string },
): Promise<void> {
  return sql.run("UPDATE events SET reminder_offsets = ?, reminder_time = ?, updated_at = ?", [
    JSON.stringify(change.reminderOffsets),
    change.reminderTime,
    change.updatedAt,
  ]);
}

export function deleteEventRows(sql: SqlDatabase, eventIds: readonly string[]): Promise<void> {
  return sql.run("DELETE FROM events WHERE id IN (SELECT value FROM json_each(?))", [
    JSON.stringify(eventIds),
  ]);
}
