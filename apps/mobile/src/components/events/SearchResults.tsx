import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useDeferredValue,
  useMemo,
} from "react";
import { View } from "react-native";
import { shallow } from "zustand/shallow";

import type { EventOccurrence } from "@candleday/domain/event/listUpcomingEvents";
import { buildLeadingItems, buildTrailingItems } from "@candleday/domain/event/splitEventListItems";

import { useDebouncedValue } from "../common/useDebouncedValue";
import { EventList } from "./EventList";
import { EventListCell, getItemKey } from "./EventListCell";
import type { SelectionStore } from "./selectionStore";
import type { EventListState } from "./useEventList";
import { useListScroll } from "./useListScroll";

const IMMEDIATE_COUNT = 2;
/** About one screen of results. */
const LEADING_COUNT = 7;
/** Longer than the interval between keys, so that rows out of view do not delay the next one. */
const TRAILING_DELAY_MS = 300;

// A context updates the list's header without a render of FlashList, which a prop would cause.
const HeaderContext = createContext<ReactNode>(null);

function Header(): ReactNode {
  return useContext(HeaderContext);
}

/** Compares the leading results, and the first trailing one. */
function hasSameStart(left: EventOccurrence[], right: EventOccurrence[]): boolean {
  return shallow(left.slice(0, LEADING_COUNT + 1), right.slice(0, LEADING_COUNT + 1));
}

type SearchResultsProps = { list: EventListState; selectionStore: SelectionStore };

/**
 * The leading results are the header of a list whose rows are the trailing ones. A keystroke
 * renders `IMMEDIATE_COUNT` leading results, and the others in a deferred render, which the next
 * keystroke can interrupt. FlashList throws in a deferred render, so its rows are debounced instead.
 */
export function SearchResults({ list, selectionStore }: SearchResultsProps): ReactElement {
  const { filter, searchResults, findResults, nearestEventId } = list;
  const listRef = useListScroll(`${filter.tagId}/${filter.query}`, list.hasQuery);

  const deferredQuery = useDeferredValue(filter.query);
  const deferredResults = useMemo(() => findResults(deferredQuery), [findResults, deferredQuery]);
  const leadingCount = hasSameStart(searchResults, deferredResults)
    ? LEADING_COUNT
    : IMMEDIATE_COUNT;
  const leadingItems = buildLeadingItems(searchResults, nearestEventId, leadingCount);

  const debouncedQuery = useDebouncedValue(filter.query, TRAILING_DELAY_MS);
  const debouncedResults = useMemo(
    () => findResults(debouncedQuery),
    [findResults, debouncedQuery],
  );
  const trailingItems = useMemo(
    () => buildTrailingItems(debouncedResults, nearestEventId, LEADING_COUNT),
    [debouncedResults, nearestEventId],
  );
  const isContinuous =
    leadingCount === LEADING_COUNT && hasSameStart(searchResults, debouncedResults);

  const header = (
    <>
      {leadingItems.map((item) => (
        <EventListCell key={getItemKey(item)} item={item} selectionStore={selectionStore} />
      ))}
      {/* Moves the trailing rows out of view until they continue the leading ones. */}
      {!isContinuous && <View className="h-screen" />}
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
