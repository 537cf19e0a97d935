import { z } from "zod";

import { type CalendarEvent, MAX_EVENT_COUNT } from "../event/event";
import { createEventFieldsSchema } from "../event/eventSchema";
import { tagNameSchema } from "../tag/tag";
import { foldCase } from "../text/text";
import { WISH_OCCASIONS, wishTextSchema } from "../wish/wish";
import { BACKUP_VERSION, type BackupContents } from "./backupFile";

export type BackupRejection = "damaged" | "newerVersion" | "tooManyEvents";

export type BackupParseResult =
  { status: "parsed"; backup: BackupContents } | { status: "rejected"; reason: BackupRejection };

// SQLite on iOS truncates text at NUL, which could make two ids equal.
const idSchema = z.string().regex(/^[^\0]+$/);
const timestampSchema = z.iso.datetime({ offset: true });

const versionSchema = z.object({ version: z.int().min(1) });

const fileSchema = z.object({
  exportedAt: timestampSchema,
  events: z.array(z.unknown()),
  tags: z.array(
    z.object({ id: idSchema, name: tagNameSchema, color: z.string().regex(/^#[\da-f]{6}$/i) }),
  ),
  eventTags: z.array(z.object({ eventId: idSchema, tagId: idSchema })),
  wishes: z.array(
    z.object({
      id: idSchema,
      occasion: z.enum(WISH_OCCASIONS),
      text: wishTextSchema,
      builtIn: z.literal(false),
    }),
  ),
});

const eventRecordSchema = z.object({
  id: idSchema,
  contactId: idSchema.nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

type BackupFile = z.infer<typeof fileSchema>;

function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    return null;
  }
}

function isUnique(keys: string[]): boolean {
  return new Set(keys).size === keys.length;
}

/** Returns null when an event is invalid. */
function parseEvents(file: BackupFile, currentYear: number): CalendarEvent[] | null {
  // A new phone's clock can be behind the one that wrote the file.
  const exportYear = Number(file.exportedAt.slice(0, 4));
  const fieldsSchema = createEventFieldsSchema(Math.max(currentYear, exportYear));
  const events: CalendarEvent[] = [];
  for (const value of file.events) {
    const fields = fieldsSchema.safeParse(value);
    const record = eventRecordSchema.safeParse(value);
    if (!fields.success || !record.success) return null;
    events.push({ ...fields.data, ...record.data, tagIds: [] });
  }
  return events;
}

/** Fills each event's `tagIds` in file order. Returns false when a link has no target. */
function linkTags(events: CalendarEvent[], { tags, eventTags }: BackupFile): boolean {
  const eventsById = new Map(events.map((event) => [event.id, event]));
  const tagIds = new Set(tags.map((tag) => tag.id));
  for (const { eventId, tagId } of eventTags) {
    const event = eventsById.get(eventId);
    if (!event || !tagIds.has(tagId)) return false;
    event.tagIds.push(tagId);
  }
  return true;
}

function hasUniqueKeys({ events, tags, wishes }: BackupContents): boolean {
  return (
    [events, tags, wishes].every((records) => isUnique(records.map(({ id }) => id))) &&
    isUnique(tags.map((tag) => foldCase(tag.name))) &&
    events.every((event) => isUnique(event.tagIds))
  );
}

/** Validates the whole file, references included. One invalid record rejects it. */
export function parseBackup(json: string, currentYear: number): BackupParseResult {
  const damaged = { status: "rejected", reason: "damaged" } as const;
  const value = parseJson(json);
  const version = versionSchema.safeParse(value).data?.version;
  if (version === undefined) return damaged;
  if (version > BACKUP_VERSION) return { status: "rejected", reason: "newerVersion" };

  const file = fileSchema.safeParse(value).data;
  if (!file) return damaged;
  if (file.events.length > MAX_EVENT_COUNT) return { status: "rejected", reason: "tooManyEvents" };

  const events = parseEvents(file, currentYear);
  if (!events || !linkTags(events, file)) return damaged;
  const backup = { exportedAt: file.exportedAt, events, tags: file.tags, wishes: file.wishes };
  return hasUniqueKeys(backup) ? { status: "parsed", backup } : damaged;
}
