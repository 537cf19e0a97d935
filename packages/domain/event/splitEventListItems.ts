import { buildEventListItems, type EventListItem } from "./buildEventListItems";
import type { EventOccurrence } from "./listUpcomingEvents";

/** Returns the items of `buildEventListItems` up to the first `leadingCount` occurrences. */
export function buildLeadingItems(
  occurrences: readonly EventOccurrence[],
  nearestEventId: string | undefined,
  leadingCount: number,
): EventListItem[] {
  // `isLast` and `isOnlyCard` depend on the occurrence that follows, so it is laid out and dropped.
  const items = buildEventListItems(occurrences.slice(0, leadingCount + 1), nearestEventId);
  return occurrences.length > leadingCount ? items.slice(0, -1) : items;
}

/** Returns the items of `buildEventListItems` that follow those of `buildLeadingItems`. */
export function buildTrailingItems(
  occurrences: readonly EventOccurrence[],
  nearestEventId: string | undefined,
  leadingCount: number,
): EventListItem[] {
  const leadingItems = buildLeadingItems(occurrences, nearestEventId, leadingCount);
  return buildEventListItems(occurrences, nearestEventId).slice(leadingItems.length);
}
