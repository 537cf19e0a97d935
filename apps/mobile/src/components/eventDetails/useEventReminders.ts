import type { CalendarDate } from "@candleday/domain/date/calendarDate";
import type { CalendarEvent, ReminderOffset } from "@candleday/domain/event/event";
import { parseReminderId } from "@candleday/domain/reminder/notificationId";
import { planReminders } from "@candleday/domain/reminder/planReminders";

import { useAppContext, useAppData, useReminderState } from "../../runtime/useAppContext";
import { getLocalNow } from "../../utils/clock";

type EventReminder = {
  offset: ReminderOffset;
  /** Null when the reminder for the coming occurrence has passed. */
  date: CalendarDate | null;
  isQueued: boolean;
};

/** Returns the event's reminders, earliest first, and whether reminders can be delivered. */
export function useEventReminders(event: CalendarEvent): {
  reminders: EventReminder[];
  canDeliver: boolean;
} {
  const { clock } = useAppContext().services;
  const isEnabled = useAppData((data) => data.settings.notificationsEnabled);
  const { permission, notificationIds } = useReminderState((state) => state);
  const canDeliver = isEnabled && permission !== "denied" && permission !== "undetermined";
  const plan = planReminders([event], getLocalNow(clock));
  const scheduledOffsets = (notificationIds[event.id] ?? []).map(
    (id) => parseReminderId(id)?.offset,
  );

  const reminders = [...event.reminderOffsets].reverse().map((offset) => {
    const date = plan.reminders.find((reminder) => reminder.offset === offset)?.fireAt ?? null;
    const isQueued = canDeliver && date !== null && !scheduledOffsets.includes(offset);
    return { offset, date, isQueued };
  });
  return { reminders, canDeliver };
}
