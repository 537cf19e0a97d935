import type { CalendarEvent, EventDraft, EventFields } from "@candleday/domain/event/event";

const DEFAULT_FIELDS: EventFields = {
  title: "Mira Vale",
  kind: "birthday",
  day: 10,
  month: 6,
  year: 1995,
  note: "",
  phone: null,
  reminderOffsets: [0, 1],
  reminderTime: "09:00",
  customNotificationText: null,
};

export function buildDraft(overrides: Partial<EventDraft> = {}): EventDraft {
  return { ...DEFAULT_FIELDS, tagNames: [], ...overrides };
}

export function buildEvent(overrides: Partial<CalendarEvent> = {}): CalendarEvent {
  return {
    ...DEFAULT_FIELDS,
    id: crypto.randomUUID(),
    tagIds: [],
    contactId: null,
    createdAt: "2027-01-01T00:00:00.000Z",
    updatedAt: "2027-01-01T00:00:00.000Z",
    ...overrides,
  };
}
