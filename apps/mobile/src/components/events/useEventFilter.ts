import { useCallback, useEffect, useState } from "react";

import { useAppContext, useAppData } from "../../runtime/useAppContext";

export type EventFilter = {
  query: string;
  tagId: string | null;
  isSearchFocused: boolean;
  setQuery: (query: string) => void;
  setTagId: (tagId: string | null) => void;
  setIsSearchFocused: (isFocused: boolean) => void;
  clearFilter: () => void;
};

/** Holds the search query and the selected tag of the Events screen. */
export function useEventFilter(): EventFilter {
  const { noticeStore } = useAppContext();
  const eventCount = useAppData((data) => data.events.length);
  const tags = useAppData((data) => data.tags);
  const [query, setQuery] = useState("");
  const [isSearchFocused, setIsSearchFocused] = useState(false);
  const [chosenTagId, setTagId] = useState<string | null>(null);
  // The chosen tag can be deleted in Settings while this screen stays mounted.
  const tagId = tags.some(({ id }) => id === chosenTagId) ? chosenTagId : null;

  const clearFilter = useCallback(() => {
    setQuery("");
    setTagId(null);
  }, []);

  // A filter must not hide events that the user has just added or imported.
  const [knownEventCount, setKnownEventCount] = useState(eventCount);
  if (eventCount !== knownEventCount) {
    setKnownEventCount(eventCount);
    if (eventCount > knownEventCount) clearFilter();
  }

  // Search results and "Nothing found" have no banners, so they would hide an import's notice.
  useEffect(
    () =>
      noticeStore.subscribe(({ notice }) => {
        if (notice !== null) clearFilter();
      }),
    [noticeStore, clearFilter],
  );

  return { query, tagId, isSearchFocused, setQuery, setTagId, setIsSearchFocused, clearFilter };
}
