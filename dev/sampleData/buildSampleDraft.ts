import { addDays, type CalendarDate } from "@candleday/domain/date/calendarDate";
import type { EventDraft } from "@candleday/domain/event/event";

export type Sample = Partial<EventDraft> & { title: string; daysLeft: number };

/** Dates are relative to `today`, so the samples show the same states on any day. */
export function buildSampleDraft({ daysLeft, ...fields }: Sample, today: CalendarDate): EventDraft {
  const { day, month } = addDays(today, daysLeft);
  return {
    kind: "birthday",
    day,
    month,
    year: null,
    note: "",
    phone: null,
    reminderOffsets: [0, 1],
    reminderTime: "09:00",
    customNotificationText: null,
    tagNames: [],
    ...fields,
  };
}
