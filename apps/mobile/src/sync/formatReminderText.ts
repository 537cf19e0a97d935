import type { EventFields, ReminderOffset } from "@candleday/domain/event/event";
import { substituteName } from "@candleday/domain/text/namePlaceholder";
import { t } from "@candleday/i18n";

/** Returns the first line of a reminder: the custom text, or "{title}: in {N} days". */
export function formatReminderText(
  { title, customNotificationText }: Pick<EventFields, "title" | "customNotificationText">,
  offset: ReminderOffset,
): string {
  if (customNotificationText !== null) return substituteName(customNotificationText, title);
  return `${title}: ${offset === 0 ? t("notifications:today") : t("inDays", { count: offset })}`;
}
