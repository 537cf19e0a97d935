import { FlashList, type ListRenderItem } from "@shopify/flash-list";
import { type ReactElement, useCallback } from "react";

import type { EventListItem } from "@candleday/domain/event/buildEventListItems";

import { useAppData } from "../../runtime/useAppContext";
import { FadeOnChange } from "../common/FadeOnChange";
import { LIST_PROPS } from "../common/listProps";
import { EventListBanners } from "./EventListBanners";
import { OccurrenceItem, SectionHeaderItem } from "./EventListItems";
import type { SelectionStore } from "./selectionStore";
import type { EventFilter } from "./useEventList";
import { useListScroll } from "./useListScroll";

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
  filter: EventFilter;
  selectionStore: SelectionStore;
};

export function EventList({ items, filter, selectionStore }: EventListProps): ReactElement {
  const listRef = useListScroll(filter);
  const eventCount = useAppData((data) => data.events.length);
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
    <FadeOnChange changeKey={`${eventCount}/${filter.tagId}`}>
      <FlashList
        {...LIST_PROPS}
        ref={listRef}
        // While typing, only visible rows are rendered. Dragging the list dismisses the keyboard.
        drawDistance={filter.isSearchFocused ? 0 : DRAW_DISTANCE}
        data={items}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        ListHeaderComponent={EventListBanners}
      />
    </FadeOnChange>
  );
}
