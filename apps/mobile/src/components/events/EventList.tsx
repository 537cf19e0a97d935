import { useScrollToTop } from "@react-navigation/native";
import { FlashList, type FlashListRef, type ListRenderItem } from "@shopify/flash-list";
import { type ReactElement, type RefObject, useCallback } from "react";

import type { EventListItem } from "@candleday/domain/event/buildEventListItems";

import { LIST_PROPS } from "../common/listProps";
import { EventListBanners } from "./EventListBanners";
import { OccurrenceItem, SectionHeaderItem } from "./EventListItems";
import type { SelectionStore } from "./selectionStore";

const DRAW_DISTANCE = 250;

function getItemKey(item: EventListItem): string {
  if (item.type !== "header") return item.occurrence.event.id;
  return item.month === null ? "near" : `${item.month.year}-${item.month.month}`;
}

function getItemType(item: EventListItem): string {
  return item.type;
}

type EventListProps = {
  items: EventListItem[];
  isTyping: boolean;
  selectionStore: SelectionStore;
  listRef: RefObject<FlashListRef<EventListItem> | null>;
};

export function EventList({
  isTyping,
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
        <OccurrenceItem {...item} selectionStore={selectionStore} />
      ),
    [selectionStore],
  );
  return (
    <FlashList
      {...LIST_PROPS}
      ref={listRef}
      // While typing, only visible rows are rendered. Dragging the list dismisses the keyboard.
      drawDistance={isTyping ? 0 : DRAW_DISTANCE}
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      ListHeaderComponent={EventListBanners}
    />
  );
}
