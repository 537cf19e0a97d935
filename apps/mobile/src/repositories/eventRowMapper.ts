import type { CalendarEvent, EventKind } from "@candleday/domain/event/event";

export type EventRow = {
  id: string;
  title: string;
  kind: EventKind;
  day: number;
  month: number;
  year: number | null;
  note: string;
  phone: string | null;
  contact_id: string | null;
  /** A JSON array. */
  reminder_offsets: string;
  reminder_time: string;
  custom_notification_text: string | null;
  created_at: string;
  updated_at: string;
};

export function mapEventToRow(event: CalendarEvent): EventRow {
  return {
    id: event.id,
    title: event.title,
    kind: event.kind,
    day: event.day,
    month: event.month,
    year: event.year,
    note: event.note,
    phone: event.phone,
    contact_id: event.contactId,
    reminder_offsets: JSON.stringify(event.reminderOffsets),
    reminder_time: event.reminderTime,
    custom_notification_text: event.customNotificationText,
    created_at: event.createdAt,
    updated_at: event.updatedAt,
  };
}

export function mapRowToEvent(row: EventRow, tagIds: string[]): CalendarEvent {
  return {
    id: row.id,
    title: row.title,
    kind: row.kind,
    day: row.day,
    month: row.month,
    year: row.year,
    note: row.note,
    phone: row.phone,
    contactId: row.contact_id,
    reminderOffsets: JSON.parse(row.reminder_offsets),
    reminderTime: row.reminder_time,
    customNotificationText: row.custom_notification_text,
    createdAt: row.created_at,
    updatedAt: row.updated_at,
    tagIds,
  };
}
