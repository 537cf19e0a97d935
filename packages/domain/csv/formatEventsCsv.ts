import Papa from "papaparse";

import type { CalendarEvent } from "../event/event";
import { getTagsByIds, indexTagsById, TAG_SEPARATOR, type Tag } from "../tag/tag";
import { escapeFormula } from "./formulaEscape";

export const EXPORT_HEADER = [
  "title",
  "kind",
  "day",
  "month",
  "year",
  "tags",
  "note",
  "phone",
  "reminder_offsets",
  "reminder_time",
  "custom_text",
];

// Without the byte order mark, Excel decodes the file in the system's legacy code page.
const BYTE_ORDER_MARK = "\uFEFF";
const LINE_END = "\r\n";

export function formatEventsCsv(events: readonly CalendarEvent[], tags: readonly Tag[]): string {
  const tagsById = indexTagsById(tags);
  const rows = events.map((event) => {
    const tagNames = getTagsByIds(event.tagIds, tagsById).map((tag) => tag.name);
    return [
      escapeFormula(event.title),
      event.kind,
      event.day,
      event.month,
      event.year,
      escapeFormula(tagNames.join(TAG_SEPARATOR)),
      escapeFormula(event.note),
      event.phone,
      event.reminderOffsets.join("|"),
      event.reminderTime,
      escapeFormula(event.customNotificationText ?? ""),
    ];
  });
  return BYTE_ORDER_MARK + Papa.unparse([EXPORT_HEADER, ...rows], { newline: LINE_END }) + LINE_END;
}
