import type { ReactElement } from "react";

import { TabScreen } from "../common/TabScreen";
import { EventFilterBar } from "./EventFilterBar";
import { EventList } from "./EventList";
import { NoEventsState, NoMatchesState } from "./EventListEmptyStates";
import { EventListHeader } from "./EventListHeader";
import { SelectionFooter, SelectionHeader } from "./SelectionBars";
import { useEventList } from "./useEventList";
import { useEventSelection } from "./useEventSelection";
import { useListMotion } from "./useListMotion";

export function EventListScreen(): ReactElement {
  const { filter, hasEvents, matches, items } = useEventList();
  const { selectionStore, isSelecting } = useEventSelection(matches);
  const listRef = useListMotion(filter);
  const { exitSelection } = selectionStore.getState();

  return (
    <TabScreen>
      {isSelecting ? (
        <SelectionHeader selectionStore={selectionStore} matches={matches} />
      ) : (
        <EventListHeader hasEvents={hasEvents} selectionStore={selectionStore} />
      )}
      {hasEvents ? <EventFilterBar filter={filter} /> : <NoEventsState />}
      {hasEvents && items.length === 0 && <NoMatchesState filter={filter} />}
      {items.length > 0 && (
        <EventList
          items={items}
          isTyping={filter.isSearchFocused}
          selectionStore={selectionStore}
          listRef={listRef}
        />
      )}
      {isSelecting && <SelectionFooter selectionStore={selectionStore} onDeleted={exitSelection} />}
    </TabScreen>
  );
}
