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

function containsAll(text: string, words: readonly string[]): boolean {
  return words.length === 0 || words.every((word) => text.includes(word));
}

/** Returns the first `limit` (1 or more) occurrences that contain every word of `query`. */
export function searchEvents(
  index: SearchIndex,
  query: string,
  limit: number = Number.POSITIVE_INFINITY,
): EventOccurrence[] {
  const [firstWord = "", ...otherWords] = listSearchWords(query);
  const matches: EventOccurrence[] = [];
  // `some` stops at the limit. The first word is tested apart, which halves the time without a JIT.
  index.some(({ occurrence, text }) => {
    if (text.includes(firstWord) && containsAll(text, otherWords)) matches.push(occurrence);
    return matches.length === limit;
  });
  return matches;
}
