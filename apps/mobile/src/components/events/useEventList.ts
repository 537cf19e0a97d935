import { useMemo, useState } from "react";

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

export type EventFilter = {
  query: string;
  tagId: string | null;
  isSearchFocused: boolean;
  setQuery: (query: string) => void;
  setTagId: (tagId: string | null) => void;
  setIsSearchFocused: (isFocused: boolean) => void;
};

type EventList = {
  filter: EventFilter;
  hasEvents: boolean;
  /** The occurrences that pass the search and the tag filter. */
  matches: EventOccurrence[];
  items: EventListItem[];
};

export function useEventList(): EventList {
  const events = useAppData((data) => data.events);
  const tags = useAppData((data) => data.tags);
  const today = useToday();
  const [query, setQuery] = useState("");
  const [isSearchFocused, setIsSearchFocused] = useState(false);
  const [chosenTagId, setTagId] = useState<string | null>(null);
  // The chosen tag can be deleted in Settings while this screen stays mounted.
  const tagId = tags.some(({ id }) => id === chosenTagId) ? chosenTagId : null;
  // Not a deferred value: FlashList changes its layouts during render, which must be synchronous.
  const trimmedQuery = query.trim();

  // A filter must not hide events that the user has just added or imported.
  const [knownEventCount, setKnownEventCount] = useState(events.length);
  if (events.length !== knownEventCount) {
    setKnownEventCount(events.length);
    if (events.length > knownEventCount) {
      setQuery("");
      setTagId(null);
    }
  }

  const occurrences = useMemo(() => listUpcomingEvents(events, today), [events, today]);
  // Built while the keyboard opens, so that neither start-up nor the first keystroke pays for it.
  const needsIndex = isSearchFocused || trimmedQuery !== "";
  const searchIndex = useMemo(
    () => (needsIndex ? buildSearchIndex(occurrences, tags) : []),
    [needsIndex, occurrences, tags],
  );
  const searchResults = useMemo(
    () => (trimmedQuery === "" ? occurrences : searchEvents(searchIndex, trimmedQuery)),
    [occurrences, searchIndex, trimmedQuery],
  );
  const matches = useMemo(
    () =>
      tagId === null
        ? searchResults
        : searchResults.filter(({ event }) => event.tagIds.includes(tagId)),
    [searchResults, tagId],
  );
  const nearestEventId = occurrences[0]?.event.id;
  const items = useMemo(
    () => buildEventListItems(matches, nearestEventId),
    [matches, nearestEventId],
  );

  return {
    filter: { query, tagId, isSearchFocused, setQuery, setTagId, setIsSearchFocused },
    hasEvents: events.length > 0,
    matches,
    items,
  };
}
