import { type CalendarDate, getDaysBetween } from "../date/calendarDate";
import type { CalendarEvent } from "../event/event";
import { getAgeInYear, getOccurrenceDate } from "../event/getNextOccurrence";
import { groupByDayAndMonth } from "../event/groupByDayAndMonth";
import { compareByTitle, type EventOccurrence } from "../event/listUpcomingEvents";
import type { CalendarMonth } from "./calendarMonth";

/** Maps each day of the month to its events. An event does not occur before its own year. */
export function groupEventsByDay(
  events: readonly CalendarEvent[],
  { year, month }: CalendarMonth,
): Map<number, CalendarEvent[]> {
  const monthEvents = events.filter(
    (event) => event.month === month && (event.year === null || event.year <= year),
  );
  const eventsByDay = new Map<number, CalendarEvent[]>();
  for (const group of groupByDayAndMonth(monthEvents)) {
    const { day } = getOccurrenceDate(group[0], year);
    eventsByDay.set(day, eventsByDay.get(day)?.concat(group) ?? group);
  }
  return eventsByDay;
}

/** Returns the occurrences on `date`, by title. `daysLeft` is negative for a past date. */
export function listOccurrencesOnDate(
  events: readonly CalendarEvent[],
  date: CalendarDate,
  today: CalendarDate,
): EventOccurrence[] {
  const daysLeft = getDaysBetween(today, date);
  return (groupEventsByDay(events, date).get(date.day) ?? [])
    .sort(compareByTitle)
    .map((event) => ({ event, date, daysLeft, age: getAgeInYear(event, date.year) }));
}
