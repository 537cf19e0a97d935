import { useCallback, useMemo } from "react";
import { useStore } from "zustand";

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
  /** True while the search field has focus or a query. */
  isSearchActive: boolean;
  nearestEventId: string | undefined;
  /** The occurrences that pass the tag filter, whatever the query. */
  occurrences: EventOccurrence[];
  /** The layout of `occurrences`. */
  items: EventListItem[];
  /** Returns at most `limit` of `occurrences` that match `query`, and none for a blank one. */
  findResults: (query: string, limit?: number) => EventOccurrence[];
};

export function useEventList(): EventListState {
  const events = useAppData((data) => data.events);
  const tags = useAppData((data) => data.tags);
  const today = useToday();
  const filter = useEventFilter();
  const { queryStore, tagId, isSearchFocused } = filter;
  const isSearchActive = useStore(queryStore, (query) => isSearchFocused || query !== "");

  const allOccurrences = useMemo(() => listUpcomingEvents(events, today), [events, today]);
  const nearestEventId = allOccurrences[0]?.event.id;
  const occurrences = useMemo(
    () =>
      tagId === null
        ? allOccurrences
        : allOccurrences.filter(({ event }) => event.tagIds.includes(tagId)),
    [allOccurrences, tagId],
  );
  const items = useMemo(
    () => buildEventListItems(occurrences, nearestEventId),
    [occurrences, nearestEventId],
  );

  // Built while the keyboard opens, so that neither start-up nor the first keystroke pays for it.
  const searchIndex = useMemo(
    () => (isSearchActive ? buildSearchIndex(occurrences, tags) : []),
    [isSearchActive, occurrences, tags],
  );
  const findResults = useCallback(
    (query: string, limit?: number) =>
      query.trim() === "" ? [] : searchEvents(searchIndex, query, limit),
    [searchIndex],
  );

  const hasEvents = events.length > 0;
  return { filter, hasEvents, isSearchActive, nearestEventId, occurrences, items, findResults };
}
