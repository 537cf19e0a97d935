import { MILLISECONDS_PER_DAY } from "./calendarDate";
import { getLocalDateTime } from "./getLocalDateTime";
import type { LocalDateTime } from "./localDateTime";

function getUtcTimestamp({ year, month, day, hour, minute }: LocalDateTime): number {
  return Date.UTC(year, month - 1, day, hour, minute);
}

function getZoneOffset(timestamp: number, timeZone: string): number {
  return getUtcTimestamp(getLocalDateTime(timestamp, timeZone)) - timestamp;
}

/**
 * Converts a wall-clock time in `timeZone` to epoch milliseconds. A time that DST repeats
 * resolves to its first instant; a time that DST skips moves forward by the skipped interval.
 */
export function getTimestamp(dateTime: LocalDateTime, timeZone: string): number {
  const utcTimestamp = getUtcTimestamp(dateTime);
  const earlierOffset = getZoneOffset(utcTimestamp - MILLISECONDS_PER_DAY, timeZone);
  const laterOffset = getZoneOffset(utcTimestamp + MILLISECONDS_PER_DAY, timeZone);
  const matchingOffset = [earlierOffset, laterOffset].find(
    (offset) => getZoneOffset(utcTimestamp - offset, timeZone) === offset,
  );
  return utcTimestamp - (matchingOffset ?? earlierOffset);
}
