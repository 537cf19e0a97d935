import type { EventFormValues } from "@candleday/domain/event/parseEventForm";
import { formatPhone } from "@candleday/domain/phone/phone";
import { getTagsByIds, indexTagsById } from "@candleday/domain/tag/tag";

import type { StackParamList } from "../../navigation/routes";
import type { AppData } from "../../stores/dataStore";

/** Returns the stored event's values, or the user's defaults for a new event. */
export function getInitialFormValues(
  { events, tags, settings }: AppData,
  { eventId, date }: StackParamList["EventEditor"],
): EventFormValues {
  const event = events.find(({ id }) => id === eventId);
  return {
    title: event?.title ?? "",
    kind: event?.kind ?? "birthday",
    day: String(event?.day ?? date?.day ?? ""),
    month: event?.month ?? date?.month ?? null,
    year: String(event?.year ?? ""),
    reminderOffsets: event?.reminderOffsets ?? settings.defaultOffsets,
    reminderTime: event?.reminderTime ?? settings.defaultTime,
    tagNames: getTagsByIds(event?.tagIds ?? [], indexTagsById(tags)).map(({ name }) => name),
    newTagName: "",
    customNotificationText: event?.customNotificationText ?? "",
    note: event?.note ?? "",
    phone: event?.phone ? formatPhone(event.phone) : "",
  };
}
