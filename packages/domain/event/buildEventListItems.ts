import type { CalendarMonth } from "../calendar/calendarMonth";
import type { EventOccurrence } from "./listUpcomingEvents";

/** Events this close are listed together and highlighted. */
export const NEAR_DAY_COUNT = 7;

/** A header with a null `month` heads the events of the next 7 days. */
export type EventListItem =
  | { type: "card"; occurrence: EventOccurrence; isNearest: boolean; isOnlyCard: boolean }
  | { type: "header"; month: CalendarMonth | null }
  | { type: "row"; occurrence: EventOccurrence; isFirst: boolean; isLast: boolean };

function getSectionKey({ daysLeft, date }: EventOccurrence): number {
  return daysLeft <= NEAR_DAY_COUNT ? 0 : date.year * 12 + date.month;
}

/**
 * Lays out sorted occurrences: cards for today's events and for `nearestEventId`, then sections.
 * `nearestEventId` comes from the unfiltered list, so a search does not promote another event.
 */
export function buildEventListItems(
  occurrences: readonly EventOccurrence[],
  nearestEventId: string | undefined,
): EventListItem[] {
  const firstRowIndex = occurrences.findIndex(
    ({ event, daysLeft }) => daysLeft > 0 && event.id !== nearestEventId,
  );
  const cardCount = firstRowIndex === -1 ? occurrences.length : firstRowIndex;
  const items: EventListItem[] = occurrences.slice(0, cardCount).map((occurrence) => ({
    type: "card",
    occurrence,
    isNearest: occurrence.event.id === nearestEventId,
    isOnlyCard: cardCount === 1,
  }));

  const rows = occurrences.slice(cardCount);
  const sectionKeys = rows.map(getSectionKey);
  rows.forEach((occurrence, index) => {
    const key = sectionKeys[index];
    const isFirst = key !== sectionKeys[index - 1];
    if (isFirst) items.push({ type: "header", month: key === 0 ? null : occurrence.date });
    items.push({ type: "row", occurrence, isFirst, isLast: key !== sectionKeys[index + 1] });
  });
  return items;
}
