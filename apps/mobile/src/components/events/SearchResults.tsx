import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useDeferredValue,
  useEffect,
  useMemo,
} from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { shallow } from "zustand/shallow";

import { countLeadingResults, LEADING_COUNT } from "@candleday/domain/event/countLeadingResults";
import { buildLeadingItems, buildTrailingItems } from "@candleday/domain/event/splitEventListItems";

import { useDebouncedValue } from "../common/useDebouncedValue";
import { EventList } from "./EventList";
import { EventListCell, getItemKey } from "./EventListCell";
import type { SelectionStore } from "./selectionStore";
import type { EventListState } from "./useEventList";
import { useListScroll } from "./useListScroll";

/** Longer than the interval between keys, so that rows out of view do not delay the next one. */
const TRAILING_DELAY_MS = 300;

// A context updates the list's header without a render of FlashList, which a prop would cause.
const HeaderContext = createContext<ReactNode>(null);

function Header(): ReactNode {
  return useContext(HeaderContext);
}

type SearchResultsProps = { list: EventListState; selectionStore: SelectionStore };

/**
 * The leading results are the header of a list whose rows are the trailing ones. A keystroke
 * renders `countLeadingResults` of them, and the others in a deferred render, which the next
 * keystroke can interrupt. FlashList throws in a deferred render, so its rows are debounced instead.
 */
export function SearchResults({ list, selectionStore }: SearchResultsProps): ReactElement {
  const { filter, findResults, nearestEventId } = list;
  const query = useStore(filter.queryStore);
  const hasQuery = query.trim() !== "";
  const deferredQuery = useDeferredValue(query);
  // A blank query hides the results, so removing them can wait for the deferred render.
  const renderedQuery = hasQuery ? query : deferredQuery;
  const debouncedQuery = useDebouncedValue(renderedQuery, TRAILING_DELAY_MS);

  // The debounce resizes the header, after which FlashList's rows are right only at the top.
  const listRef = useListScroll(`${filter.tagId}/${debouncedQuery}`, hasQuery);
  // Scrolled results must not wait for the debounce. At the top, the call would only force a layout.
  // biome-ignore lint/correctness/useExhaustiveDependencies: renderedQuery is the trigger.
  useEffect(() => {
    const flashList = listRef.current;
    if (flashList && flashList.getAbsoluteLastScrollOffset() > 0)
      flashList.scrollToTop({ animated: false });
  }, [renderedQuery]);

  // One more than is shown, because the layout of the last leading result depends on it.
  const firstResults = useMemo(
    () => findResults(renderedQuery, LEADING_COUNT + 1),
    [findResults, renderedQuery],
  );
  const mountedResults = useMemo(
    () => findResults(deferredQuery, LEADING_COUNT),
    [findResults, deferredQuery],
  );
  const debouncedResults = useMemo(
    () => findResults(debouncedQuery),
    [findResults, debouncedQuery],
  );

  const leadingCount = countLeadingResults(firstResults, mountedResults);
  const leadingItems = buildLeadingItems(firstResults, nearestEventId, leadingCount);
  const trailingItems = useMemo(
    () => buildTrailingItems(debouncedResults, nearestEventId, LEADING_COUNT),
    [debouncedResults, nearestEventId],
  );
  const isContinuous =
    leadingCount === LEADING_COUNT &&
    shallow(firstResults, debouncedResults.slice(0, LEADING_COUNT + 1));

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
