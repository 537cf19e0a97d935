import { createEvents } from "@candleday/domain/event/createEvents";
import { type EventDraft, MAX_EVENT_COUNT } from "@candleday/domain/event/event";
import { createTagResolver } from "@candleday/domain/tag/createTagResolver";
import type { Tag } from "@candleday/domain/tag/tag";

import {
  deleteEventRows,
  insertEvents,
  updateAllReminderColumns,
  updateEventRow,
} from "../repositories/eventRepository";
import type { InsertProgressListener } from "../repositories/insertRows";
import { insertTags } from "../repositories/tagRepository";
import type { AppContext } from "../runtime/AppContext";
import { getIsoNow } from "../utils/clock";

export class EventLimitError extends Error {
  constructor(eventCount: number) {
    super(`eventCount ${eventCount} exceeds MAX_EVENT_COUNT ${MAX_EVENT_COUNT}`);
  }
}

export function assertEventCount(eventCount: number): void {
  if (eventCount > MAX_EVENT_COUNT) throw new EventLimitError(eventCount);
}

// Returning the same array when nothing is added avoids re-rendering every row.
function appendTags(tags: Tag[], createdTags: Tag[]): Tag[] {
  return createdTags.length === 0 ? tags : [...tags, ...createdTags];
}

/** Stores validated drafts, and a tag for each unknown tag name, in one transaction. */
export function addEvents(
  { dataStore, services }: AppContext,
  drafts: readonly EventDraft[],
  onProgress?: InsertProgressListener,
): Promise<void> {
  return dataStore.update(async (sql, data) => {
    assertEventCount(data.events.length + drafts.length);
    const { events, createdTags } = createEvents(drafts, {
      tags: data.tags,
      createId: services.device.createUuid,
      createdAt: getIsoNow(services.clock),
    });
    await insertTags(sql, createdTags);
    await insertEvents(sql, events, onProgress);
    return { events: [...data.events, ...events], tags: appendTags(data.tags, createdTags) };
  });
}

export function updateEvent(
  { dataStore, services }: AppContext,
  eventId: string,
  { tagNames, ...fields }: Omit<EventDraft, "contactId">,
): Promise<void> {
  return dataStore.update(async (sql, data) => {
    const storedEvent = data.events.find(({ id }) => id === eventId);
    if (!storedEvent) throw new Error(`No event has eventId ${eventId}`);
    const { resolveTagIds, createdTags } = createTagResolver(data.tags, services.device.createUuid);
    const updatedEvent = {
      ...storedEvent,
      ...fields,
      tagIds: resolveTagIds(tagNames),
      updatedAt: getIsoNow(services.clock),
    };
    await insertTags(sql, createdTags);
    await updateEventRow(sql, updatedEvent);
    return {
      events: data.events.map((event) => (event === storedEvent ? updatedEvent : event)),
      tags: appendTags(data.tags, createdTags),
    };
  });
}

export function deleteEvents(
  { dataStore }: AppContext,
  eventIds: readonly string[],
): Promise<void> {
  return dataStore.update(async (sql, data) => {
    await deleteEventRows(sql, eventIds);
    const deletedIds = new Set(eventIds);
    return { events: data.events.filter(({ id }) => !deletedIds.has(id)) };
  });
}

export function applyDefaultReminders({ dataStore, services }: AppContext): Promise<void> {
  return dataStore.update(async (sql, { events, settings }) => {
    const change = {
      reminderOffsets: settings.defaultOffsets,
      reminderTime: settings.defaultTime,
      updatedAt: getIsoNow(services.clock),
    };
    await updateAllReminderColumns(sql, change);
    return { events: events.map((event) => ({ ...event, ...change })) };
  });
}
