import { useCallback, useMemo } from "react";

import {
  buildEventListItems,
  type EventListItem,
} from "@candleday/domain/event/buildEventListItems";
import {
  type EventOccurrence,
  listUpcomingEvents,
} from "@candleday/domain/event/listUpcomingEvents";
import { buildSearchIndex, searchEvents } from "@candleday/domain/event/searchEvents";

import { useAppData, useToday } from "../../runtime/useAppContext";
import { type EventFilter, useEventFilter } from "./useEventFilter";

export type EventListState = {
  filter: EventFilter;
  hasEvents: boolean;
  hasQuery: boolean;
  /** True with a query, and while the search field has focus. */
  isSearchActive: boolean;
  nearestEventId: string | undefined;
  /** The items that pass the tag filter, whatever the query. */
  items: EventListItem[];
  /** Returns the occurrences that match `query` and the tag filter; none for a blank `query`. */
  findResults: (query: string) => EventOccurrence[];
  /** The result of `findResults` for the current query. */
  searchResults: EventOccurrence[];
  /** The occurrences that the screen lists. */
  matches: EventOccurrence[];
};

function filterByTag(occurrences: EventOccurrence[], tagId: string | null): EventOccurrence[] {
  if (tagId === null) return occurrences;
  return occurrences.filter(({ event }) => event.tagIds.includes(tagId));
}

export function useEventList(): EventListState {
  const events = useAppData((data) => data.events);
  const tags = useAppData((data) => data.tags);
  const today = useToday();
  const filter = useEventFilter();
  const { tagId } = filter;
  const hasQuery = filter.query.trim() !== "";
  const isSearchActive = hasQuery || filter.isSearchFocused;

  const occurrences = useMemo(() => listUpcomingEvents(events, today), [events, today]);
  const nearestEventId = occurrences[0]?.event.id;
  const taggedOccurrences = useMemo(() => filterByTag(occurrences, tagId), [occurrences, tagId]);
  const items = useMemo(
    () => buildEventListItems(taggedOccurrences, nearestEventId),
    [taggedOccurrences, nearestEventId],
  );

  // Built while the keyboard opens, so that neither start-up nor the first keystroke pays for it.
  const searchIndex = useMemo(
    () => (isSearchActive ? buildSearchIndex(occurrences, tags) : []),
    [isSearchActive, occurrences, tags],
  );
  const findResults = useCallback(
    (query: string) =>
      query.trim() === "" ? [] : filterByTag(searchEvents(searchIndex, query), tagId),
    [searchIndex, tagId],
  );
  const searchResults = useMemo(() => findResults(filter.query), [findResults, filter.query]);

  return {
    filter,
    hasEvents: events.length > 0,
    hasQuery,
    isSearchActive,
    nearestEventId,
    items,
    findResults,
    searchResults,
    matches: hasQuery ? searchResults : taggedOccurrences,
  };
}
