import type { CalendarEvent } from "../event/event";
import type { Tag } from "../tag/tag";
import type { Wish } from "../wish/wish";

export const BACKUP_VERSION = 1;

/** What the user has created. `wishes` holds no built-in wish. */
export type UserData = {
  events: readonly CalendarEvent[];
  tags: readonly Tag[];
  wishes: readonly Wish[];
};

export type BackupContents = UserData & { exportedAt: string };

/** Lists each field, so that a new field of the app never enters the file without a new version. */
export function formatBackup({ exportedAt, events, tags, wishes }: BackupContents): string {
  return JSON.stringify({
    version: BACKUP_VERSION,
    exportedAt,
    events: events.map((event) => ({
      id: event.id,
      title: event.title,
      kind: event.kind,
      day: event.day,
      month: event.month,
      year: event.year,
      note: event.note,
      phone: event.phone,
      contactId: event.contactId,
      reminderOffsets: event.reminderOffsets,
      reminderTime: event.reminderTime,
      customNotificationText: event.customNotificationText,
      createdAt: event.createdAt,
      updatedAt: event.updatedAt,
    })),
    tags: tags.map(({ id, name, color }) => ({ id, name, color })),
    eventTags: events.flatMap((event) =>
      event.tagIds.map((tagId) => ({ eventId: event.id, tagId })),
    ),
    wishes: wishes
      .filter((wish) => !wish.builtIn)
      .map(({ id, occasion, text, builtIn }) => ({ id, occasion, text, builtIn })),
  });
}
