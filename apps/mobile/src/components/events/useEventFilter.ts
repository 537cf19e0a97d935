import { useCallback, useEffect, useState } from "react";
import { createStore, type StoreApi } from "zustand/vanilla";

import { useAppContext, useAppData } from "../../runtime/useAppContext";

export type EventFilter = {
  /** A store, so that a keystroke re-renders only the components that read the query. */
  queryStore: StoreApi<string>;
  tagId: string | null;
  isSearchFocused: boolean;
  setTagId: (tagId: string | null) => void;
  setIsSearchFocused: (isFocused: boolean) => void;
  clearFilter: () => void;
};

/** Holds the search query and the selected tag of the Events screen. */
export function useEventFilter(): EventFilter {
  const { dataStore, noticeStore } = useAppContext();
  const tags = useAppData((data) => data.tags);
  const [queryStore] = useState(() => createStore(() => ""));
  const [isSearchFocused, setIsSearchFocused] = useState(false);
  const [chosenTagId, setTagId] = useState<string | null>(null);
  // The chosen tag can be deleted in Settings while this screen stays mounted.
  const tagId = tags.some(({ id }) => id === chosenTagId) ? chosenTagId : null;

  const clearFilter = useCallback(() => {
    queryStore.setState("");
    setTagId(null);
  }, [queryStore]);

  // A filter must not hide events that the user has just added or imported.
  useEffect(
    () =>
      dataStore.subscribe(({ events }, previousData) => {
        if (events.length > previousData.events.length) clearFilter();
      }),
    [dataStore, clearFilter],
  );

  // Search results and "Nothing found" have no banners, so they would hide an import's notice.
  useEffect(
    () =>
      noticeStore.subscribe(({ notice }) => {
        if (notice !== null) clearFilter();
      }),
    [noticeStore, clearFilter],
  );

  return { queryStore, tagId, isSearchFocused, setTagId, setIsSearchFocused, clearFilter };
}
