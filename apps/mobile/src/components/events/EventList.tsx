import { useScrollToTop } from "@react-navigation/native";
import { FlashList, type FlashListRef, type ListRenderItem } from "@shopify/flash-list";
import { memo, type ReactElement, type RefObject, useCallback } from "react";

import type { EventListItem } from "@candleday/domain/event/buildEventListItems";

import { LIST_PROPS } from "../common/listProps";
import { EventListBanners } from "./EventListBanners";
import { OccurrenceItem, SectionHeaderItem } from "./EventListItems";
import type { SelectionStore } from "./selectionStore";

function getItemKey(item: EventListItem): string {
  if (item.type !== "header") return item.occurrence.event.id;
  return item.month === null ? "near" : `${item.month.year}-${item.month.month}`;
}

function getItemType(item: EventListItem): string {
  return item.type;
}

type EventListProps = {
  items: EventListItem[];
  selectionStore: SelectionStore;
  listRef: RefObject<FlashListRef<EventListItem> | null>;
};

// Memoized, so that focusing the search field does not re-render the list.
export const EventList = memo(function EventList({
  items,
  selectionStore,
  listRef,
}: EventListProps): ReactElement {
  useScrollToTop(listRef);
  const renderItem = useCallback<ListRenderItem<EventListItem>>(
    ({ item }) =>
      item.type === "header" ? (
        <SectionHeaderItem month={item.month} />
      ) : (
        <OccurrenceItem item={item} selectionStore={selectionStore} />
      ),
    [selectionStore],
  );
  return (
    <FlashList
      {...LIST_PROPS}
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      ListHeaderComponent={EventListBanners}
    />
  );
});
