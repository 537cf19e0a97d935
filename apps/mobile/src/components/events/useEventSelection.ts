import { useNavigation } from "@react-navigation/native";
import { useEffect, useLayoutEffect, useMemo, useState } from "react";
import { BackHandler, Platform } from "react-native";
import { useStore } from "zustand";

import type { EventOccurrence } from "@candleday/domain/event/listUpcomingEvents";

import { useTabBarStyle } from "../../navigation/useTabBarStyle";
import { createSelectionStore, type SelectionStore } from "./selectionStore";
import type { EventListState } from "./useEventList";

type EventSelection = {
  selectionStore: SelectionStore;
  isSelecting: boolean;
  /** During multi-select, the occurrences that pass the search and the tag filter. */
  matches: EventOccurrence[];
};

export function useEventSelection({
  filter,
  occurrences,
  findResults,
}: EventListState): EventSelection {
  const navigation = useNavigation();
  const tabBarStyle = useTabBarStyle();
  const [selectionStore] = useState(createSelectionStore);
  const isSelecting = useStore(selectionStore, (state) => state.isSelecting);
  // Outside multi-select, a keystroke must not re-render the screen.
  const query = useStore(filter.queryStore, (text) => (isSelecting ? text.trim() : ""));
  const matches = useMemo(
    () => (query === "" ? occurrences : findResults(query)),
    [query, occurrences, findResults],
  );

  // Delete must never remove an event that the search or filter hides.
  useEffect(() => {
    function deselectHiddenEvents(): void {
      const { selectedIds, selectEvents } = selectionStore.getState();
      if (selectedIds.size === 0) return;
      const visibleIds = matches.map(({ event }) => event.id).filter((id) => selectedIds.has(id));
      if (visibleIds.length < selectedIds.size) selectEvents(visibleIds);
    }
    deselectHiddenEvents();
    // A result of the previous query can be ticked until the debounce removes it.
    return selectionStore.subscribe(deselectHiddenEvents);
  }, [matches, selectionStore]);

  useLayoutEffect(() => {
    navigation.setOptions({ tabBarStyle: isSelecting ? { display: "none" } : tabBarStyle });
  }, [navigation, isSelecting, tabBarStyle]);

  useEffect(() => {
    if (!isSelecting || Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      selectionStore.getState().exitSelection();
      return true;
    });
    return () => subscription.remove();
  }, [isSelecting, selectionStore]);

  return { selectionStore, isSelecting, matches };
}
