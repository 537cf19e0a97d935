export const EVENT_KINDS = ["birthday", "anniversary", "other"] as const;
export type EventKind = (typeof EVENT_KINDS)[number];

/** Days before the occurrence. */
export const REMINDER_OFFSETS = [0, 1, 3, 7, 14] as const;
export type ReminderOffset = (typeof REMINDER_OFFSETS)[number];

export const MAX_TITLE_LENGTH = 80;
export const MAX_NOTE_LENGTH = 500;
export const MAX_NOTIFICATION_TEXT_LENGTH = 120;
export const MIN_YEAR = 1900;
export const MAX_EVENT_COUNT = 10_000;

export type EventDate = { day: number; month: number; year: number | null };

/** The fields that the user edits, apart from tags. */
export type EventFields = EventDate & {
  title: string;
  kind: EventKind;
  note: string;
  /** E.164. */
  phone: string | null;
  /** Unique and ascending. */
  reminderOffsets: ReminderOffset[];
  /** "HH:mm", wall-clock time. */
  reminderTime: string;
  customNotificationText: string | null;
};

/** An event that is not stored yet. Unknown tag names become tags when it is stored. */
export type EventDraft = EventFields & { tagNames: string[]; contactId?: string | null };

export type CalendarEvent = EventFields & {
  id: string;
  tagIds: string[];
  contactId: string | null;
  createdAt: string;
  updatedAt: string;
};
