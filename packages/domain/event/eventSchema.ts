import { z } from "zod";

import { getDaysInMonth } from "../date/calendarDate";
import { createTextSchema } from "../text/createTextSchema";
import {
  EVENT_KINDS,
  type EventFields,
  MAX_NOTE_LENGTH,
  MAX_NOTIFICATION_TEXT_LENGTH,
  MAX_TITLE_LENGTH,
  MIN_YEAR,
  REMINDER_OFFSETS,
  type ReminderOffset,
} from "./event";

/** The `message` of each issue that the event schema reports for well-typed input. */
export type EventErrorCode =
  | "titleMissing"
  | "titleTooLong"
  | "kindInvalid"
  | "dayOutOfRange"
  | "monthOutOfRange"
  | "dateDoesNotExist"
  | "yearOutOfRange"
  | "noteTooLong"
  | "phoneInvalid"
  | "offsetInvalid"
  | "timeInvalid"
  | "notificationTextTooLong";

const LEAP_YEAR = 2000;
const MAX_DAY_BY_MONTH = Array.from({ length: 12 }, (_, index) =>
  getDaysInMonth(LEAP_YEAR, index + 1),
);

/** 29 February exists whatever the event's year. */
export function isExistingDate(day: number, month: number): boolean {
  return day >= 1 && day <= (MAX_DAY_BY_MONTH[month - 1] ?? 0);
}

export function sortOffsets(offsets: readonly ReminderOffset[]): ReminderOffset[] {
  return REMINDER_OFFSETS.filter((offset) => offsets.includes(offset));
}

function createIntegerSchema(min: number, max: number, code: EventErrorCode): z.ZodInt {
  return z.int(code).min(min, code).max(max, code);
}

/** The one definition of a valid event, shared by the editor and every import. */
export function createEventFieldsSchema(currentYear: number): z.ZodType<EventFields> {
  return z
    .object({
      title: createTextSchema(MAX_TITLE_LENGTH, "titleTooLong").min(1, "titleMissing"),
      kind: z.enum(EVENT_KINDS, "kindInvalid"),
      day: createIntegerSchema(1, 31, "dayOutOfRange"),
      month: createIntegerSchema(1, 12, "monthOutOfRange"),
      year: createIntegerSchema(MIN_YEAR, currentYear, "yearOutOfRange").nullable(),
      note: createTextSchema(MAX_NOTE_LENGTH, "noteTooLong"),
      phone: z
        .string()
        .regex(/^\+[1-9]\d{1,18}$/, "phoneInvalid")
        .nullable(),
      reminderOffsets: z.array(z.literal(REMINDER_OFFSETS, "offsetInvalid")).overwrite(sortOffsets),
      reminderTime: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, "timeInvalid"),
      customNotificationText: createTextSchema(
        MAX_NOTIFICATION_TEXT_LENGTH,
        "notificationTextTooLong",
      )
        .nullable()
        .overwrite((text) => text || null),
    })
    .refine(({ day, month }) => isExistingDate(day, month), {
      error: "dateDoesNotExist",
      path: ["day"],
      // Needs only an object with a valid day and month, so all errors are reported at once.
      when: ({ issues }) =>
        !issues.some(({ path }) => !path?.length || path[0] === "day" || path[0] === "month"),
    });
}
