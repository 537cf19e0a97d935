import {
  type CalendarDate,
  compareDates,
  getDaysBetween,
  getDaysInMonth,
} from "../date/calendarDate";
import type { EventDate } from "./event";

export type Occurrence = { date: CalendarDate; daysLeft: number; age: number | null };

/** Returns the event's date in `year`. 29 February falls on the 28th in a common year. */
export function getOccurrenceDate({ day, month }: EventDate, year: number): CalendarDate {
  const isLeapDay = month === 2 && day === 29;
  return { year, month, day: isLeapDay ? getDaysInMonth(year, month) : day };
}

/** Returns the age reached in `year`, or null when it is unknown or less than 1. */
export function getAgeInYear(event: EventDate, year: number): number | null {
  return event.year === null || year <= event.year ? null : year - event.year;
}

export function getNextOccurrence(event: EventDate, today: CalendarDate): Occurrence {
  const dateThisYear = getOccurrenceDate(event, today.year);
  const date =
    compareDates(dateThisYear, today) < 0 ? getOccurrenceDate(event, today.year + 1) : dateThisYear;
  return { date, daysLeft: getDaysBetween(today, date), age: getAgeInYear(event, date.year) };
}

/** Returns the age already reached on `today`, or null when it is unknown or less than 1. */
export function getCurrentAge(event: EventDate, today: CalendarDate): number | null {
  const { date, daysLeft } = getNextOccurrence(event, today);
  return getAgeInYear(event, daysLeft === 0 ? date.year : date.year - 1);
}
