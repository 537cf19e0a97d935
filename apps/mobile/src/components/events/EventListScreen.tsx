import { useNavigation } from "@react-navigation/native";
import ListChecks from "lucide-react-native/icons/list-checks";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";

import { t } from "@candleday/i18n";

import { IconButton } from "../common/IconButton";
import { ScreenHeader, TabScreen } from "../common/TabScreen";
import { EventFilterBar } from "./EventFilterBar";
import { EventList } from "./EventList";
import { NoEventsState, NoMatchesState } from "./EventListEmptyStates";
import { SelectionFooter, SelectionHeader } from "./SelectionBars";
import { useEventList } from "./useEventList";
import { useEventSelection } from "./useEventSelection";
import { useListMotion } from "./useListMotion";

export function EventListScreen(): ReactElement {
  const navigation = useNavigation();
  const { filter, hasEvents, matches, items } = useEventList();
  const { selectionStore, isSelecting } = useEventSelection(matches);
  const listRef = useListMotion(filter);
  const { selectEvents, exitSelection } = selectionStore.getState();

  return (
    <TabScreen>
      {isSelecting ? (
        <SelectionHeader selectionStore={selectionStore} matches={matches} />
      ) : (
        <ScreenHeader title={t("events:title")}>
          {hasEvents && (
            <IconButton
              label={t("events:selectEvents")}
              icon={ListChecks}
              onPress={() => selectEvents([])}
            />
          )}
          <IconButton
            label={t("events:addEvent")}
            icon={Plus}
            variant="primary"
            onPress={() => navigation.navigate("EventEditor", {})}
          />
        </ScreenHeader>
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
