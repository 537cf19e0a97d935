import {
  addDays,
  type CalendarDate,
  formatIsoDate,
  getDaysBetween,
  parseIsoDate,
} from "./calendarDate";

export type TimeOfDay = { hour: number; minute: number };

/** A wall-clock time without a time zone. */
export type LocalDateTime = CalendarDate & TimeOfDay;

export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

export function getCalendarDate({ year, month, day }: LocalDateTime): CalendarDate {
  return { year, month, day };
}

export function getMinuteOfDay({ hour, minute }: TimeOfDay): number {
  return hour * MINUTES_PER_HOUR + minute;
}

/** `text` must be a valid "HH:mm" string. */
export function parseIsoTime(text: string): TimeOfDay {
  return { hour: Number(text.slice(0, 2)), minute: Number(text.slice(3)) };
}

export function formatIsoTime({ hour, minute }: TimeOfDay): string {
  return `${String(hour).padStart(2, "0")}:${String(minute).padStart(2, "0")}`;
}

/** `text` must be a valid "YYYY-MM-DDTHH:mm" string. */
export function parseIsoDateTime(text: string): LocalDateTime {
  return { ...parseIsoDate(text.slice(0, 10)), ...parseIsoTime(text.slice(11)) };
}

export function formatIsoDateTime(dateTime: LocalDateTime): string {
  return `${formatIsoDate(dateTime)}T${formatIsoTime(dateTime)}`;
}

export function addMinutes(dateTime: LocalDateTime, minuteCount: number): LocalDateTime {
  const totalMinutes = getMinuteOfDay(dateTime) + minuteCount;
  const dayCount = Math.floor(totalMinutes / MINUTES_PER_DAY);
  const minuteOfDay = totalMinutes - dayCount * MINUTES_PER_DAY;
  return {
    ...addDays(dateTime, dayCount),
    hour: Math.floor(minuteOfDay / MINUTES_PER_HOUR),
    minute: minuteOfDay % MINUTES_PER_HOUR,
  };
}

/** Returns a negative count when `end` is before `start`. */
export function getMinutesBetween(start: LocalDateTime, end: LocalDateTime): number {
  return getDaysBetween(start, end) * MINUTES_PER_DAY + getMinuteOfDay(end) - getMinuteOfDay(start);
}
