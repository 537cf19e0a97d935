import type { CalendarDate } from "../date/calendarDate";
import { compareText } from "../text/text";
import type { CalendarEvent } from "./event";
import { getAgeInYear, getNextOccurrence, type Occurrence } from "./getNextOccurrence";
import { groupByDayAndMonth } from "./groupByDayAndMonth";

export type EventOccurrence = Occurrence & { event: CalendarEvent };

export function compareByTitle(left: CalendarEvent, right: CalendarEvent): number {
  return compareText(left.title, right.title);
}

/** Returns the next occurrence of each event, ordered by days left and then by title. */
export function listUpcomingEvents(
  events: readonly CalendarEvent[],
  today: CalendarDate,
): EventOccurrence[] {
  // In a common year, the groups of 28 and 29 February merge into one day.
  const daysByDaysLeft = new Map<number, { date: CalendarDate; events: CalendarEvent[] }>();
  for (const group of groupByDayAndMonth(events)) {
    const { date, daysLeft } = getNextOccurrence(group[0], today);
    const mergedEvents = daysByDaysLeft.get(daysLeft)?.events.concat(group) ?? group;
    daysByDaysLeft.set(daysLeft, { date, events: mergedEvents });
  }

  const occurrences: EventOccurrence[] = [];
  for (const [daysLeft, day] of [...daysByDaysLeft].sort((left, right) => left[0] - right[0])) {
    const { date } = day;
    for (const event of day.events.sort(compareByTitle)) {
      occurrences.push({ event, date, daysLeft, age: getAgeInYear(event, date.year) });
    }
  }
  return occurrences;
}
