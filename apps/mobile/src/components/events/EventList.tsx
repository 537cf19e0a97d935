import { FlashList, type ListRenderItem } from "@shopify/flash-list";
import { type ComponentType, memo, type ReactElement, useCallback } from "react";

import type { EventListItem } from "@candleday/domain/event/buildEventListItems";

import { LIST_PROPS } from "../common/listProps";
import { EventListCell } from "./EventListCell";
import type { SelectionStore } from "./selectionStore";
import type { EventListRef } from "./useListScroll";

const DRAW_DISTANCE = 250;
// Pooled rows stay mounted, also while search results cover the list.
const MAX_POOLED_ITEM_COUNT = 6;

/** Cards share the rows' type, since cards that have scrolled away would otherwise fill the pool. */
function getItemType(item: EventListItem): string {
  return item.type === "header" ? "header" : "occurrence";
}

type EventListProps = {
  items: EventListItem[];
  selectionStore: SelectionStore;
  Header: ComponentType;
  ref: EventListRef;
  /** Whether rows beyond the viewport are rendered ahead of a scroll. */
  isPrerendering: boolean;
};

// Memoized with stable props, which keeps FlashList out of deferred renders, where it throws.
export const EventList = memo(function EventList({
  items,
  selectionStore,
  Header,
  ref,
  isPrerendering,
}: EventListProps): ReactElement {
  const renderItem = useCallback<ListRenderItem<EventListItem>>(
    ({ item }) => <EventListCell item={item} selectionStore={selectionStore} />,
    [selectionStore],
  );
  return (
    <FlashList
      {...LIST_PROPS}
      ref={ref}
      drawDistance={isPrerendering ? DRAW_DISTANCE : 0}
      maxItemsInRecyclePool={MAX_POOLED_ITEM_COUNT}
      data={items}
      renderItem={renderItem}
      getItemType={getItemType}
      ListHeaderComponent={Header}
    />
  );
});
