import { type CalendarDate, getDaysBetween } from "../date/calendarDate";
import type { CalendarEvent, EventKind } from "../event/event";
import { groupByDayAndMonth } from "../event/groupByDayAndMonth";
import {
  compareByTitle,
  type EventOccurrence,
  listUpcomingEvents,
} from "../event/listUpcomingEvents";
import { createEventUrl } from "../link/eventLink";

/** Decoded by apps/mobile/targets/widget/WidgetPayload.swift. */
export type WidgetOccurrence = {
  date: CalendarDate;
  kind: EventKind;
  title: string;
  details: string;
  url: string;
};

/** `occurrences` is soonest first, and empty only when there are no events. */
export type WidgetPayload = { occurrences: WidgetOccurrence[] };

/** The number of rows in the largest widget. */
export const WIDGET_ROW_COUNT = 3;
const HORIZON_DAY_COUNT = 400;

/** Drops the events that can never be among the first rows of their day. */
function selectDisplayableEvents(events: readonly CalendarEvent[]): CalendarEvent[] {
  return groupByDayAndMonth(events).flatMap((group) =>
    group.sort(compareByTitle).slice(0, WIDGET_ROW_COUNT),
  );
}

/** `daysLeft` counts from `today`, so it is negative for a past date. */
function listOccurrencesInYear(
  events: readonly CalendarEvent[],
  year: number,
  today: CalendarDate,
): EventOccurrence[] {
  const firstDay = { year, month: 1, day: 1 };
  const daysToFirstDay = getDaysBetween(today, firstDay);
  return (
    listUpcomingEvents(events, firstDay)
      // In a common year, 28 February also holds the events of the 29th.
      .filter(({ daysLeft }, index, all) => all[index - WIDGET_ROW_COUNT]?.daysLeft !== daysLeft)
      .map((occurrence) => ({ ...occurrence, daysLeft: occurrence.daysLeft + daysToFirstDay }))
  );
}

/** `events` must not be empty. */
function listWidgetOccurrences(
  events: readonly CalendarEvent[],
  today: CalendarDate,
): EventOccurrence[] {
  const occurrences: EventOccurrence[] = [];
  let beyondHorizonCount = 0;
  for (let year = today.year; ; year++) {
    for (const occurrence of listOccurrencesInYear(events, year, today)) {
      if (occurrence.daysLeft >= 0) occurrences.push(occurrence);
      if (occurrence.daysLeft > HORIZON_DAY_COUNT) beyondHorizonCount += 1;
      if (beyondHorizonCount === WIDGET_ROW_COUNT) return occurrences;
    }
  }
}

/**
 * Lists every occurrence that the widget can show in the next 400 days. The widget cannot run
 * JavaScript, so this keeps it current while the app stays closed.
 */
export function buildWidgetPayload(
  events: readonly CalendarEvent[],
  today: CalendarDate,
  formatDetails: (occurrence: EventOccurrence) => string,
): WidgetPayload {
  if (events.length === 0) return { occurrences: [] };
  return {
    occurrences: listWidgetOccurrences(selectDisplayableEvents(events), today).map(
      (occurrence) => ({
        date: occurrence.date,
        kind: occurrence.event.kind,
        title: occurrence.event.title,
        details: formatDetails(occurrence),
        url: createEventUrl(occurrence.event.id),
      }),
    ),
  };
}
