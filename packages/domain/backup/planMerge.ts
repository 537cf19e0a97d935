import { partitionDuplicates } from "../import/partitionDuplicates";
import { createTagResolver } from "../tag/createTagResolver";
import { getTagsByIds, indexTagsById } from "../tag/tag";
import { foldCase } from "../text/text";
import type { Wish } from "../wish/wish";
import type { UserData } from "./backupFile";

export type MergePlan = { additions: UserData; skippedCount: number };

function getWishKey({ occasion, text }: Wish): string {
  return `${occasion} ${text}`;
}

/**
 * Returns the records of `backup` that `stored` lacks. They get new ids, because a stored record
 * that was edited since the export still has the id that the backup holds.
 */
export function planMerge(backup: UserData, stored: UserData, createId: () => string): MergePlan {
  const storedTagKeys = new Set(stored.tags.map((tag) => foldCase(tag.name)));
  const tags = backup.tags
    .filter((tag) => !storedTagKeys.has(foldCase(tag.name)))
    .map((tag) => ({ ...tag, id: createId() }));
  const { resolveTagIds } = createTagResolver([...stored.tags, ...tags], createId);

  const backupTagsById = indexTagsById(backup.tags);
  const drafts = backup.events.map((event) => ({
    ...event,
    tagNames: getTagsByIds(event.tagIds, backupTagsById).map((tag) => tag.name),
  }));
  const { newDrafts, duplicates } = partitionDuplicates(drafts, stored.events);
  const events = newDrafts.map(({ tagNames, ...event }) => ({
    ...event,
    id: createId(),
    tagIds: resolveTagIds(tagNames),
  }));

  const storedWishKeys = new Set(stored.wishes.map(getWishKey));
  const wishes = backup.wishes
    .filter((wish) => !storedWishKeys.has(getWishKey(wish)))
    .map((wish) => ({ ...wish, id: createId() }));

  return { additions: { events, tags, wishes }, skippedCount: duplicates.length };
}
