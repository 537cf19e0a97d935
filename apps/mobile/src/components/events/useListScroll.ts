import { useScrollToTop } from "@react-navigation/native";
import type { FlashListRef } from "@shopify/flash-list";
import { type RefObject, useEffect, useRef } from "react";

import type { EventListItem } from "@candleday/domain/event/buildEventListItems";

import { useAppContext } from "../../runtime/useAppContext";

export type EventListRef = RefObject<FlashListRef<EventListItem> | null>;

const EMPTY_REF: EventListRef = { current: null };

/**
 * Returns the list's ref. The list scrolls to the top for a new `filterKey` or a notice, and while
 * `isVisible` for a press on the tab.
 */
export function useListScroll(filterKey: string | null, isVisible: boolean): EventListRef {
  const { noticeStore } = useAppContext();
  const listRef: EventListRef = useRef(null);
  useScrollToTop(isVisible ? listRef : EMPTY_REF);
  // biome-ignore lint/correctness/useExhaustiveDependencies: filterKey is the trigger.
  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [filterKey]);
  useEffect(
    () =>
      noticeStore.subscribe(({ notice }) => {
        if (notice !== null) listRef.current?.scrollToTop();
      }),
    [noticeStore],
  );
  return listRef;
}
