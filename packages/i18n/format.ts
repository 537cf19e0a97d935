import { type CalendarDate, getWeekday } from "@candleday/domain/date/calendarDate";
import { parseIsoTime } from "@candleday/domain/date/localDateTime";
import type { EventDate, EventKind } from "@candleday/domain/event/event";

import common from "./locales/en/common.json";
import { t } from "./translate";

/** `month` is 1 to 12. */
export function getMonthName(month: number, width: "long" | "short" = "long"): string {
  return common.months[width][month - 1] ?? "";
}

/** `weekday` is 0 for Sunday to 6 for Saturday. */
export function getWeekdayName(weekday: number, width: "long" | "short" | "narrow"): string {
  return common.weekdays[width][weekday] ?? "";
}

/** "14 March" */
export function formatDayAndMonth({ day, month }: { day: number; month: number }): string {
  return `${day} ${getMonthName(month)}`;
}

/** "14 March 1990", or "14 March" without a year. */
export function formatDate(date: EventDate): string {
  return date.year === null ? formatDayAndMonth(date) : `${formatDayAndMonth(date)} ${date.year}`;
}

/** "Sun 14 March" or "Sunday 14 March" */
export function formatWeekdayAndDate(date: CalendarDate, width: "long" | "short"): string {
  return `${getWeekdayName(getWeekday(date), width)} ${formatDayAndMonth(date)}`;
}

/** Formats "HH:mm" as "09:00" or "9:00 AM". */
export function formatTime(time: string, uses24HourClock: boolean): string {
  if (uses24HourClock) return time;
  const { hour } = parseIsoTime(time);
  return `${hour % 12 || 12}${time.slice(2)} ${t(hour < 12 ? "time.am" : "time.pm")}`;
}

/** "Today", "in 3 days" or, for a negative count, "3 days ago". */
export function formatDaysLeft(daysLeft: number): string {
  if (daysLeft === 0) return t("today");
  return t(daysLeft > 0 ? "inDays" : "daysAgo", { count: Math.abs(daysLeft) });
}

/** "turns 34", "turns 34 today", "turned 34" or "10 years". Null when `age` is null. */
export function formatAge(kind: EventKind, age: number | null, daysLeft: number): string | null {
  if (age === null) return null;
  const isToday = daysLeft === 0;
  if (kind !== "birthday") return t(isToday ? "age.yearsToday" : "age.years", { count: age });
  if (daysLeft < 0) return t("age.turned", { age });
  return t(isToday ? "age.turnsToday" : "age.turns", { age });
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(parts: readonly (string | null)[]): string {
  return parts.filter(Boolean).join(" · ");
}
