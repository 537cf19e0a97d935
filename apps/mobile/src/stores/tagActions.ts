import type { Tag } from "@candleday/domain/tag/tag";

import { deleteTagRow, insertTags, updateTagRow } from "../repositories/tagRepository";
import type { AppContext } from "../runtime/AppContext";

export function addTag(
  { dataStore, services }: AppContext,
  fields: Omit<Tag, "id">,
): Promise<void> {
  return dataStore.update(async (sql, { tags }) => {
    const tag = { ...fields, id: services.device.createUuid() };
    await insertTags(sql, [tag]);
    return { tags: [...tags, tag] };
  });
}

export function updateTag({ dataStore }: AppContext, updatedTag: Tag): Promise<void> {
  return dataStore.update(async (sql, { tags }) => {
    await updateTagRow(sql, updatedTag);
    return { tags: tags.map((tag) => (tag.id === updatedTag.id ? updatedTag : tag)) };
  });
}

export function deleteTag({ dataStore }: AppContext, tagId: string): Promise<void> {
  return dataStore.update(async (sql, { tags, events }) => {
    await deleteTagRow(sql, tagId);
    return {
      tags: tags.filter(({ id }) => id !== tagId),
      events: events.map((event) =>
        event.tagIds.includes(tagId)
          ? { ...event, tagIds: event.tagIds.filter((id) => id !== tagId) }
          : event,
      ),
    };
  });
}
