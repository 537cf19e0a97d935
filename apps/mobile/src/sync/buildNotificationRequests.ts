import type { LocalDateTime } from "@candleday/domain/date/localDateTime";
import type { CalendarEvent } from "@candleday/domain/event/event";
import { createPromptId, createReminderId } from "@candleday/domain/reminder/notificationId";
import type { ReminderPlan } from "@candleday/domain/reminder/planReminders";
import { planReschedulePrompts } from "@candleday/domain/reminder/planReschedulePrompts";
import type { SoundName } from "@candleday/domain/settings/settings";
import { t } from "@candleday/i18n";

import { formatReminderText } from "./formatReminderText";

export type NotificationRequest = {
  id: string;
  fireAt: LocalDateTime;
  body: string;
  hasGreetingAction: boolean;
};

type RequestOptions = {
  eventsById: ReadonlyMap<string, CalendarEvent>;
  now: LocalDateTime;
  soundName: SoundName;
  timeZone: string;
};

/** Returns every notification that should be pending: the reminders, then the prompts. */
export function buildNotificationRequests(
  plan: ReminderPlan,
  { eventsById, now, soundName, timeZone }: RequestOptions,
): NotificationRequest[] {
  const reminderRequests = plan.reminders.flatMap((reminder) => {
    const event = eventsById.get(reminder.eventId);
    if (!event) return [];
    const text = formatReminderText(event, reminder.offset);
    const body = event.note === "" ? text : `${text}\n${event.note}`;
    const id = createReminderId(reminder, { body, soundName, timeZone });
    return { id, fireAt: reminder.fireAt, body, hasGreetingAction: reminder.offset === 0 };
  });
  const promptRequests = planReschedulePrompts(plan.firstUnscheduledAt, now).map((fireAt) => {
    const body = t("notifications:reschedulePrompt");
    const id = createPromptId(fireAt, { body, soundName, timeZone });
    return { id, fireAt, body, hasGreetingAction: false };
  });
  return [...reminderRequests, ...promptRequests];
}
