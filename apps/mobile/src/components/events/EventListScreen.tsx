import type { ReactElement } from "react";

import { useAppData } from "../../runtime/useAppContext";
import { FadeOnChange } from "../common/FadeOnChange";
import { HeaderlessScreen } from "../common/HeaderlessScreen";
import { KeyboardSafeArea } from "../common/KeyboardSafeArea";
import { EventFilterBar } from "./EventFilterBar";
import { EventListBody } from "./EventListBody";
import { NoEventsState } from "./EventListEmptyStates";
import { EventListHeader } from "./EventListHeader";
import { SelectionFooter, SelectionHeader } from "./SelectionBars";
import { useEventList } from "./useEventList";
import { useEventSelection } from "./useEventSelection";

export function EventListScreen(): ReactElement {
  const list = useEventList();
  const { filter, hasEvents } = list;
  const eventCount = useAppData((data) => data.events.length);
  const { selectionStore, isSelecting, matches } = useEventSelection(list);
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
          <FadeOnChange changeKey={`${eventCount}/${filter.tagId}`}>
            <EventListBody list={list} selectionStore={selectionStore} />
          </FadeOnChange>
        </KeyboardSafeArea>
      )}
      {isSelecting && <SelectionFooter selectionStore={selectionStore} onDeleted={exitSelection} />}
    </HeaderlessScreen>
  );
}
