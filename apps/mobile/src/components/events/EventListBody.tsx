import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { EventList } from "./EventList";
import { EventListBanners } from "./EventListBanners";
import { NoMatchesState } from "./EventListEmptyStates";
import { SearchResults } from "./SearchResults";
import type { SelectionStore } from "./selectionStore";
import type { EventListState } from "./useEventList";
import { useListScroll } from "./useListScroll";

type LayerProps = { isVisible: boolean; className?: string; children: ReactNode };

/** Fills its parent. Hidden, it keeps its layout: a FlashList of zero size mounts every row. */
function Layer({ isVisible, className = "", children }: LayerProps): ReactElement {
  return (
    <View
      collapsable={false}
      aria-hidden={!isVisible}
      className={`absolute inset-0 ${isVisible ? "" : "opacity-0"} ${className}`}
    >
      {children}
    </View>
  );
}

type EventListBodyProps = { list: EventListState; selectionStore: SelectionStore };

/** The list stays mounted during a search, so clearing the query renders no row. */
export function EventListBody({ list, selectionStore }: EventListBodyProps): ReactElement {
  const { filter, isSearchActive, items, findResults } = list;
  const hasQuery = useStore(filter.queryStore, (query) => query.trim() !== "");
  const hasResults = useStore(filter.queryStore, (query) => findResults(query, 1).length > 0);
  const listRef = useListScroll(filter.tagId, !hasQuery);
  const isEmpty = hasQuery ? !hasResults : items.length === 0;
  return (
    <>
      <Layer isVisible={!hasQuery && !isEmpty}>
        <EventList
          ref={listRef}
          items={items}
          selectionStore={selectionStore}
          Header={EventListBanners}
          isPrerendering={!isSearchActive}
        />
      </Layer>
      {/* Mounted while the keyboard opens, so that the first keystroke does not pay for it. */}
      {isSearchActive && (
        // It lies above the list, so it must let touches through without a query.
        <Layer isVisible={hasResults} className={hasQuery ? "" : "pointer-events-none"}>
          <SearchResults list={list} selectionStore={selectionStore} />
        </Layer>
      )}
      {isEmpty && <NoMatchesState onClear={filter.clearFilter} />}
    </>
  );
}
