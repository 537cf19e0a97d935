import { formatPhone, parsePhoneToE164 } from "../phone/phone";
import { type TagNameErrorCode, validateTagName } from "../tag/tag";
import type { EventDraft, EventKind, ReminderOffset } from "./event";
import { createEventFieldsSchema, type EventErrorCode } from "./eventSchema";

/** The editor's fields as typed. */
export type EventFormValues = {
  title: string;
  kind: EventKind;
  day: string;
  month: number | null;
  year: string;
  reminderOffsets: ReminderOffset[];
  reminderTime: string;
  tagNames: string[];
  /** A tag name that is typed but not yet added. Saving includes it. */
  newTagName: string;
  customNotificationText: string;
  note: string;
  phone: string;
};

export type EventFormErrorCode = EventErrorCode | TagNameErrorCode | "dayMissing";
export type EventFormErrors = Partial<Record<keyof EventFormValues, EventFormErrorCode>>;

type EventFormResult =
  { status: "valid"; draft: EventDraft } | { status: "invalid"; errors: EventFormErrors };

type EventFormOptions = {
  currentYear: number;
  regionCode: string | null;
  /** Accepted while the field is unchanged, so that an invalid stored number blocks no edit. */
  storedPhone: string | null;
};

function isBlank(text: string): boolean {
  return text.trim() === "";
}

// Number() alone would accept "1e1" and "0x10".
function parseDigits(text: string): number {
  return /^\d+$/.test(text.trim()) ? Number(text) : Number.NaN;
}

export function parseEventForm(
  values: EventFormValues,
  { currentYear, regionCode, storedPhone }: EventFormOptions,
): EventFormResult {
  const isPhoneUnchanged = storedPhone !== null && values.phone === formatPhone(storedPhone);
  const phone = isPhoneUnchanged ? storedPhone : parsePhoneToE164(values.phone, regionCode);
  const result = createEventFieldsSchema(currentYear).safeParse({
    ...values,
    day: parseDigits(values.day),
    year: isBlank(values.year) ? null : parseDigits(values.year),
    phone,
  });

  const errors: EventFormErrors = {};
  for (const { path, message } of result.error?.issues ?? []) {
    errors[path[0] as keyof EventFormValues] ??= message as EventErrorCode;
  }
  if (isBlank(values.day)) errors.day = "dayMissing";
  if (phone === null && !isBlank(values.phone)) errors.phone = "phoneInvalid";

  const tagNames = [...values.tagNames];
  if (!isBlank(values.newTagName)) {
    const newTag = validateTagName(values.newTagName, []);
    if (newTag.status === "valid") tagNames.push(newTag.name);
    else errors.newTagName = newTag.errorCode;
  }

  if (!result.success || Object.keys(errors).length > 0) return { status: "invalid", errors };
  return { status: "valid", draft: { ...result.data, tagNames } };
}
