import { getMinutesBetween, type LocalDateTime, MINUTES_PER_DAY } from "../date/localDateTime";
import { parseReminderId } from "./notificationId";

/**
 * Returns the pending reminders of existing events that are under 24 hours overdue.
 * Android delivers inexact alarms late, so cancelling one of these would lose the reminder.
 */
export function listOverdueReminderIds(
  pendingIds: readonly string[],
  hasEvent: (eventId: string) => boolean,
  now: LocalDateTime,
): string[] {
  return pendingIds.filter((id) => {
    const reminder = parseReminderId(id);
    if (reminder === null || !hasEvent(reminder.eventId)) return false;
    const overdueMinutes = getMinutesBetween(reminder.fireAt, now);
    return overdueMinutes >= 0 && overdueMinutes < MINUTES_PER_DAY;
  });
}
