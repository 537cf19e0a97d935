import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import type { CalendarMonth } from "@candleday/domain/calendar/calendarMonth";
import type { EventListItem } from "@candleday/domain/event/buildEventListItems";
import { getMonthName, t } from "@candleday/i18n";

import { useAppContext, useToday } from "../../runtime/useAppContext";
import { CardSlice } from "../common/Card";
import { EventRow } from "../common/EventRow";
import { SectionTitle } from "../common/Section";
import { EventCard } from "./EventCard";
import type { SelectionStore } from "./selectionStore";

export function getItemKey(item: EventListItem): string {
  if (item.type !== "header") return item.occurrence.event.id;
  return item.month === null ? "near" : `${item.month.year}-${item.month.month}`;
}

function formatSectionTitle(month: CalendarMonth | null, currentYear: number): string {
  if (month === null) return t("events:nextSevenDays");
  const name = getMonthName(month.month);
  return month.year === currentYear ? name : `${name} ${month.year}`;
}

const SectionHeaderItem = memo(function SectionHeaderItem({
  month,
}: {
  month: CalendarMonth | null;
}): ReactElement {
  const today = useToday();
  return (
    <View className="pb-2 pt-4">
      <SectionTitle title={formatSectionTitle(month, today.year)} />
    </View>
  );
});

type OccurrenceItemProps = Exclude<EventListItem, { type: "header" }> & {
  selectionStore: SelectionStore;
};

/** Connects a card or row to navigation and multi-select. Memoized for rows that stay in view. */
const OccurrenceItem = memo(function OccurrenceItem({
  selectionStore,
  ...item
}: OccurrenceItemProps): ReactElement {
  const navigation = useNavigation();
  const { device } = useAppContext().services;
  const { occurrence } = item;
  const eventId = occurrence.event.id;
  const isChecked = useStore(selectionStore, ({ isSelecting, selectedIds }) =>
    isSelecting ? selectedIds.has(eventId) : undefined,
  );

  function toggleSelection(): void {
    device.playSelectionHaptic();
    selectionStore.getState().toggleEvent(eventId);
  }

  const openDetails = (): void => navigation.navigate("EventDetails", { eventId });
  const occurrenceProps = {
    occurrence,
    isChecked,
    onPress: isChecked === undefined ? openDetails : toggleSelection,
    onLongPress: toggleSelection,
  };

  if (item.type === "row") {
    return (
      <CardSlice isFirst={item.isFirst} isLast={item.isLast}>
        <EventRow {...occurrenceProps} />
      </CardSlice>
    );
  }
  return (
    <EventCard
      {...occurrenceProps}
      isCompact={!item.isOnlyCard}
      hasConfetti={item.isNearest}
      onSendGreeting={() => navigation.navigate("GreetingComposer", { eventId })}
    />
  );
});

type EventListCellProps = { item: EventListItem; selectionStore: SelectionStore };

export function EventListCell({ item, selectionStore }: EventListCellProps): ReactElement {
  if (item.type === "header") return <SectionHeaderItem month={item.month} />;
  return <OccurrenceItem {...item} selectionStore={selectionStore} />;
}
