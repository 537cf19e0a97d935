import { formatIsoDate, parseIsoDate } from "../date/calendarDate";
import { formatIsoDateTime, type LocalDateTime, parseIsoDateTime } from "../date/localDateTime";
import type { ReminderOffset } from "../event/event";
import { hashText } from "../text/hashText";
import type { Reminder } from "./planReminders";

/** Hashed into the id, so a change to any of these fields replaces the pending notification. */
export type NotificationContent = { body: string; soundName: string; timeZone: string };

const REMINDER_ID_PATTERN = /^reminder\/(.+)\/([\d-]{10})\/(\d+)\/([\dT:-]{16})\/\w+$/;

function hashContent({ body, soundName, timeZone }: NotificationContent): string {
  return hashText(JSON.stringify([body, soundName, timeZone])).toString(36);
}

export function createReminderId(reminder: Reminder, content: NotificationContent): string {
  return [
    "reminder",
    reminder.eventId,
    formatIsoDate(reminder.occurrenceDate),
    reminder.offset,
    formatIsoDateTime(reminder.fireAt),
    hashContent(content),
  ].join("/");
}

export function createPromptId(fireAt: LocalDateTime, content: NotificationContent): string {
  return ["prompt", formatIsoDateTime(fireAt), hashContent(content)].join("/");
}

/** Returns null when `notificationId` is not the id of an event reminder. */
export function parseReminderId(notificationId: string): Reminder | null {
  const [, eventId, occurrenceDate, offset, fireAt] =
    REMINDER_ID_PATTERN.exec(notificationId) ?? [];
  if (!eventId || !occurrenceDate || !offset || !fireAt) return null;
  return {
    eventId,
    occurrenceDate: parseIsoDate(occurrenceDate),
    offset: Number(offset) as ReminderOffset,
    fireAt: parseIsoDateTime(fireAt),
  };
}
