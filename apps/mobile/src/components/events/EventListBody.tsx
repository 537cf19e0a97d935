import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { useAppData } from "../../runtime/useAppContext";
import { FadeOnChange } from "../common/FadeOnChange";
import { KeyboardSafeArea } from "../common/KeyboardSafeArea";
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
  const { filter, hasQuery, isSearchActive, matches, items } = list;
  const eventCount = useAppData((data) => data.events.length);
  const listRef = useListScroll(filter.tagId, !hasQuery);
  const hasMatches = matches.length > 0;
  return (
    <KeyboardSafeArea>
      <FadeOnChange changeKey={`${eventCount}/${filter.tagId}`}>
        <Layer isVisible={hasMatches && !hasQuery}>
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
          <Layer
            isVisible={hasMatches && hasQuery}
            // It lies above the list, and must let touches through without a query.
            className={hasQuery ? "" : "pointer-events-none"}
          >
            <SearchResults list={list} selectionStore={selectionStore} />
          </Layer>
        )}
        {!hasMatches && <NoMatchesState onClear={filter.clearFilter} />}
      </FadeOnChange>
    </KeyboardSafeArea>
  );
}
