import { type CalendarDate, getDaysInMonth, getWeekday } from "../date/calendarDate";

export type CalendarMonth = Pick<CalendarDate, "year" | "month">;

const DAYS_PER_WEEK = 7;

/** Numbers months consecutively, so that adding 1 gives the following month. */
export function getMonthIndex({ year, month }: CalendarMonth): number {
  return year * 12 + month - 1;
}

export function getMonthAtIndex(monthIndex: number): CalendarMonth {
  return { year: Math.floor(monthIndex / 12), month: (monthIndex % 12) + 1 };
}

/** Returns the seven weekdays in display order, each 0 for Sunday to 6 for Saturday. */
export function listWeekdays(firstWeekday: number): number[] {
  return Array.from(
    { length: DAYS_PER_WEEK },
    (_, index) => (firstWeekday + index) % DAYS_PER_WEEK,
  );
}

/** Returns the days of the month in rows of a week. The first and last row can be short. */
export function listWeeks({ year, month }: CalendarMonth, firstWeekday: number): number[][] {
  const firstColumn = listWeekdays(firstWeekday).indexOf(getWeekday({ year, month, day: 1 }));
  const weeks: number[][] = [];
  for (let day = 1; day <= getDaysInMonth(year, month); day += 1) {
    const weekIndex = Math.floor((firstColumn + day - 1) / DAYS_PER_WEEK);
    weeks[weekIndex] = [...(weeks[weekIndex] ?? []), day];
  }
  return weeks;
}
