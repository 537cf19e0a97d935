import type { Tag } from "../tag/tag";
import { foldForSearch, listSearchWords } from "../text/foldForSearch";
import type { EventOccurrence } from "./listUpcomingEvents";

/** The folded title, note and tag names of each occurrence, in list order. */
export type SearchIndex = { occurrence: EventOccurrence; text: string }[];

/** Folds all text once, so that a keystroke only compares strings. */
export function buildSearchIndex(
  occurrences: readonly EventOccurrence[],
  tags: readonly Tag[],
): SearchIndex {
  const tagNamesById = new Map(tags.map(({ id, name }) => [id, name]));
  return occurrences.map((occurrence) => {
    const { title, note, tagIds } = occurrence.event;
    const tagNames = tagIds.map((tagId) => tagNamesById.get(tagId)).join(" ");
    return { occurrence, text: foldForSearch(`${title} ${note} ${tagNames}`) };
  });
}

/** Returns the occurrences that contain every word of `query`, in any order. */
export function searchEvents(index: SearchIndex, query: string): EventOccurrence[] {
  let matches = index;
  for (const word of listSearchWords(query)) {
    matches = matches.filter(({ text }) => text.includes(word));
  }
  return matches.map(({ occurrence }) => occurrence);
}
