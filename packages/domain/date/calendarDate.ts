import dayjs, { type Dayjs } from "dayjs";
import utc from "dayjs/plugin/utc.js";

dayjs.extend(utc);

/** A date without a time zone. `month` is 1 to 12. */
export type CalendarDate = { year: number; month: number; day: number };

export const MILLISECONDS_PER_DAY = 86_400_000;

// UTC has no DST, so every day is 24 hours long whatever the device's zone.
function toUtcMidnight({ year, month, day }: CalendarDate): Dayjs {
  return dayjs.utc(Date.UTC(year, month - 1, day));
}

/** Returns a negative count when `end` is before `start`. */
export function getDaysBetween(start: CalendarDate, end: CalendarDate): number {
  return (toUtcMidnight(end).valueOf() - toUtcMidnight(start).valueOf()) / MILLISECONDS_PER_DAY;
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  const result = toUtcMidnight({ ...date, day: date.day + dayCount });
  return { year: result.year(), month: result.month() + 1, day: result.date() };
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(date: CalendarDate): number {
  return toUtcMidnight(date).day();
}

export function getDaysInMonth(year: number, month: number): number {
  // Day 0 of the following month is the last day of `month`.
  return toUtcMidnight({ year, month: month + 1, day: 0 }).date();
}

export function compareDates(left: CalendarDate, right: CalendarDate): number {
  return left.year - right.year || left.month - right.month || left.day - right.day;
}

export function formatIsoDate(date: CalendarDate): string {
  return toUtcMidnight(date).format("YYYY-MM-DD");
}

/** `text` must be a valid "YYYY-MM-DD" string. */
export function parseIsoDate(text: string): CalendarDate {
  const [year, month, day] = text.split("-");
  return { year: Number(year), month: Number(month), day: Number(day) };
}
