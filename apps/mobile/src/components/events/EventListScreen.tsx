import type { ReactElement } from "react";

import { HeaderlessScreen } from "../common/HeaderlessScreen";
import { KeyboardSafeArea } from "../common/KeyboardSafeArea";
import { EventFilterBar } from "./EventFilterBar";
import { EventList } from "./EventList";
import { NoEventsState, NoMatchesState } from "./EventListEmptyStates";
import { EventListHeader } from "./EventListHeader";
import { SelectionFooter, SelectionHeader } from "./SelectionBars";
import { useEventList } from "./useEventList";
import { useEventSelection } from "./useEventSelection";

export function EventListScreen(): ReactElement {
  const { filter, hasEvents, matches, items } = useEventList();
  const { selectionStore, isSelecting } = useEventSelection(matches);
  const { exitSelection } = selectionStore.getState();

  return (
    <HeaderlessScreen>
      {isSelecting ? (
        <SelectionHeader selectionStore={selectionStore} matches={matches} />
      ) : (
        <EventListHeader hasEvents={hasEvents} selectionStore={selectionStore} />
      )}
      {hasEvents ? <EventFilterBar filter={filter} /> : <NoEventsState />}
      {hasEvents && (
        <KeyboardSafeArea>
          {items.length === 0 ? (
            <NoMatchesState filter={filter} />
          ) : (
            <EventList items={items} filter={filter} selectionStore={selectionStore} />
          )}
        </KeyboardSafeArea>
      )}
      {isSelecting && <SelectionFooter selectionStore={selectionStore} onDeleted={exitSelection} />}
    </HeaderlessScreen>
  );
}
