import { useScrollToTop } from "@react-navigation/native";
import type { FlashListRef } from "@shopify/flash-list";
import { type RefObject, useEffect, useRef } from "react";

import type { EventListItem } from "@candleday/domain/event/buildEventListItems";

import { useAppContext } from "../../runtime/useAppContext";
import type { EventFilter } from "./useEventList";

/** Returns the list's ref, and scrolls to the top for new results, a notice or a tap on the tab. */
export function useListScroll({
  query,
  tagId,
}: EventFilter): RefObject<FlashListRef<EventListItem> | null> {
  const { noticeStore } = useAppContext();
  const listRef = useRef<FlashListRef<EventListItem>>(null);
  useScrollToTop(listRef);
  // biome-ignore lint/correctness/useExhaustiveDependencies: query and tagId are the triggers.
  useEffect(() => listRef.current?.scrollToTop(), [query, tagId]);
  useEffect(
    () =>
      noticeStore.subscribe(({ message }) => {
        if (message !== null) listRef.current?.scrollToTop();
      }),
    [noticeStore],
  );
  return listRef;
}
