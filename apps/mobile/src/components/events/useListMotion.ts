import type { FlashListRef } from "@shopify/flash-list";
import { type RefObject, useEffect, useRef } from "react";
import { LayoutAnimation } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import type { EventListItem } from "@candleday/domain/event/buildEventListItems";

import { useAppContext } from "../../runtime/useAppContext";
import { TRANSITION_DURATION_MS } from "../../theme/motion";
import type { EventFilter } from "./useEventList";

/** Returns the list's ref. Rows slide after a deletion; new results start from the top. */
export function useListMotion({
  query,
  tagId,
}: EventFilter): RefObject<FlashListRef<EventListItem> | null> {
  const { dataStore, noticeStore } = useAppContext();
  const listRef = useRef<FlashListRef<EventListItem>>(null);
  const isMotionReduced = useReducedMotion();

  // biome-ignore lint/correctness/useExhaustiveDependencies: query and tagId are the triggers.
  useEffect(() => listRef.current?.scrollToTop(), [query, tagId]);

  // The notice is the list's header, so it would be out of view in a scrolled list.
  useEffect(() => noticeStore.subscribe(() => listRef.current?.scrollToTop()), [noticeStore]);

  useEffect(
    () =>
      dataStore.subscribe((data, previousData) => {
        if (isMotionReduced || data.events.length >= previousData.events.length) return;
        listRef.current?.prepareForLayoutAnimationRender();
        LayoutAnimation.configureNext(
          LayoutAnimation.create(TRANSITION_DURATION_MS, "easeInEaseOut", "opacity"),
        );
      }),
    [dataStore, isMotionReduced],
  );

  return listRef;
}
