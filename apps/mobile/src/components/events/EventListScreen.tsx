import type { ReactElement } from "react";

import { HeaderlessScreen } from "../common/HeaderlessScreen";
import { EventFilterBar } from "./EventFilterBar";
import { EventListBody } from "./EventListBody";
import { NoEventsState } from "./EventListEmptyStates";
import { EventListHeader } from "./EventListHeader";
import { SelectionFooter, SelectionHeader } from "./SelectionBars";
import { useEventList } from "./useEventList";
import { useEventSelection } from "./useEventSelection";

export function EventListScreen(): ReactElement {
  const list = useEventList();
  const { filter, hasEvents, matches } = list;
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
      {hasEvents && <EventListBody list={list} selectionStore={selectionStore} />}
      {isSelecting && <SelectionFooter selectionStore={selectionStore} onDeleted={exitSelection} />}
    </HeaderlessScreen>
  );
}
