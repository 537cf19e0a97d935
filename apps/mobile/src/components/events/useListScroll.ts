import { useScrollToTop } from "@react-navigation/native";
import type { FlashListRef } from "@shopify/flash-list";
import { type RefObject, useEffect, useRef } from "react";

import type { EventListItem } from "@candleday/domain/event/buildEventListItems";

import { useAppContext } from "../../runtime/useAppContext";

export type EventListRef = RefObject<FlashListRef<EventListItem> | null>;

/** Returns the list's ref, and scrolls to the top for a new `filterKey`, a notice or a tab press. */
export function useListScroll(filterKey: string | null): EventListRef {
  const { noticeStore } = useAppContext();
  const listRef: EventListRef = useRef(null);
  useScrollToTop(listRef);
  // biome-ignore lint/correctness/useExhaustiveDependencies: filterKey is the trigger.
  useEffect(() => listRef.current?.scrollToTop(), [filterKey]);
  useEffect(
    () =>
      noticeStore.subscribe(({ message }) => {
        if (message !== null) listRef.current?.scrollToTop();
      }),
    [noticeStore],
  );
  return listRef;
}
