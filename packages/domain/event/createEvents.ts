import { createTagResolver } from "../tag/createTagResolver";
import type { Tag } from "../tag/tag";
import type { CalendarEvent, EventDraft } from "./event";

type CreateEventsOptions = { tags: readonly Tag[]; createId: () => string; createdAt: string };

/** Turns drafts into events. `createdTags` holds one tag for each name that `tags` lacks. */
export function createEvents(
  drafts: readonly EventDraft[],
  { tags, createId, createdAt }: CreateEventsOptions,
): { events: CalendarEvent[]; createdTags: Tag[] } {
  const { resolveTagIds, createdTags } = createTagResolver(tags, createId);
  const events = drafts.map(({ tagNames, contactId = null, ...fields }) => ({
    ...fields,
    id: createId(),
    tagIds: resolveTagIds(tagNames),
    contactId,
    createdAt,
    updatedAt: createdAt,
  }));
  return { events, createdTags };
}
