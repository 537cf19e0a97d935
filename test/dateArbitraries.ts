import fc from "fast-check";

import { addDays } from "@candleday/domain/date/calendarDate";
import { REMINDER_OFFSETS } from "@candleday/domain/event/event";

import { buildEvent } from "./buildEvent";

/** Any day from 2024 to 2032, with extra weight on leap days and on Santiago's DST start. */
export const todayArbitrary = fc.oneof(
  fc.nat(9 * 365).map((dayCount) => addDays({ year: 2024, month: 1, day: 1 }, dayCount)),
  fc.nat(6).map((dayCount) => addDays({ year: 2027, month: 9, day: 2 }, dayCount)),
  fc.nat(4).map((dayCount) => addDays({ year: 2028, month: 2, day: 26 }, dayCount)),
);

export const nowArbitrary = fc
  .tuple(todayArbitrary, fc.constantFrom(0, 8, 9, 23), fc.constantFrom(0, 59))
  .map(([date, hour, minute]) => ({ ...date, hour, minute }));

export const eventArbitrary = fc
  .record({
    id: fc.uuid(),
    date: todayArbitrary,
    year: fc.option(fc.integer({ min: 1900, max: 2024 })),
    reminderOffsets: fc.subarray([...REMINDER_OFFSETS]),
    reminderTime: fc.constantFrom("00:00", "00:30", "09:00", "23:59"),
  })
  .map(({ date, ...fields }) => buildEvent({ ...fields, day: date.day, month: date.month }));

/** An oracle that shares no code with the domain: it tries each day in turn with `Date`. */
export function listOccurrenceTimestamps(event, today, count) {
  const timestamps = [];
  for (let dayCount = 0; timestamps.length < count; dayCount += 1) {
    const date = new Date(Date.UTC(today.year, today.month - 1, today.day + dayCount));
    const isLastOfMonth = new Date(date.getTime() + 86_400_000).getUTCDate() === 1;
    const isDay =
      date.getUTCDate() === event.day || (isLastOfMonth && event.day > date.getUTCDate());
    if (isDay && date.getUTCMonth() + 1 === event.month) timestamps.push(date.getTime());
  }
  return timestamps;
}

export function getUtcTimestamp({ year, month, day, hour = 0, minute = 0 }) {
  return Date.UTC(year, month - 1, day, hour, minute);
}
