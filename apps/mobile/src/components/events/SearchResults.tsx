import { createContext, type ReactElement, type ReactNode, useContext, useMemo } from "react";
import { View } from "react-native";
import { shallow } from "zustand/shallow";

import { buildLeadingItems, buildTrailingItems } from "@candleday/domain/event/splitEventListItems";

import { useDebouncedValue } from "../common/useDebouncedValue";
import { EventList } from "./EventList";
import { EventListCell, getItemKey } from "./EventListCell";
import type { SelectionStore } from "./selectionStore";
import type { EventListState } from "./useEventList";
import { useListScroll } from "./useListScroll";

/** About as many results as fit above the keyboard. */
const LEADING_COUNT = 3;
const TRAILING_DELAY_MS = 50;

// A context updates the list's header without a render of FlashList, which a prop would cause.
const HeaderContext = createContext<ReactNode>(null);

function Header(): ReactNode {
  return useContext(HeaderContext);
}

type SearchResultsProps = { list: EventListState; selectionStore: SelectionStore };

/**
 * Renders the leading results with each keystroke, as the header of a list whose rows are the
 * trailing results. Those follow once the query has been unchanged for `TRAILING_DELAY_MS`.
 */
export function SearchResults({ list, selectionStore }: SearchResultsProps): ReactElement {
  const { filter, searchResults, findResults, nearestEventId } = list;
  const debouncedQuery = useDebouncedValue(filter.query, TRAILING_DELAY_MS);
  const debouncedResults = useMemo(
    () => findResults(debouncedQuery),
    [findResults, debouncedQuery],
  );
  const listRef = useListScroll(`${filter.tagId}/${debouncedQuery}`);

  const leadingItems = buildLeadingItems(searchResults, nearestEventId, LEADING_COUNT);
  const trailingItems = useMemo(
    () => buildTrailingItems(debouncedResults, nearestEventId, LEADING_COUNT),
    [debouncedResults, nearestEventId],
  );
  const areTrailingItemsStale = !shallow(
    searchResults.slice(0, LEADING_COUNT + 1),
    debouncedResults.slice(0, LEADING_COUNT + 1),
  );

  const header = (
    <>
      {leadingItems.map((item) => (
        <EventListCell key={getItemKey(item)} item={item} selectionStore={selectionStore} />
      ))}
      {/* Moves stale rows out of view, since they may repeat a leading result. */}
      {areTrailingItemsStale && <View className="h-screen" />}
    </>
  );
  return (
    <HeaderContext value={header}>
      <EventList
        ref={listRef}
        items={trailingItems}
        selectionStore={selectionStore}
        Header={Header}
        // Dragging the list dismisses the keyboard, so it never scrolls with focus.
        isPrerendering={!filter.isSearchFocused}
      />
    </HeaderContext>
  );
}
