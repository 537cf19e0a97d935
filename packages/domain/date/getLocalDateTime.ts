import type { LocalDateTime } from "./localDateTime";

/**
 * Converts `timestamp` (epoch milliseconds) to the wall-clock time in `timeZone`.
 * Hermes caches the zone offset of `Date`, so its local getters are stale after a zone change.
 */
export function getLocalDateTime(timestamp: number, timeZone: string): LocalDateTime {
  const formatter = new Intl.DateTimeFormat("en-US", {
    timeZone,
    hourCycle: "h23",
    year: "numeric",
    month: "numeric",
    day: "numeric",
    hour: "numeric",
    minute: "numeric",
  });
  const parts = formatter.formatToParts(timestamp);
  const getPart = (type: Intl.DateTimeFormatPartTypes): number =>
    Number(parts.find((part) => part.type === type)?.value);
  return {
    year: getPart("year"),
    month: getPart("month"),
    day: getPart("day"),
    hour: getPart("hour"),
    minute: getPart("minute"),
  };
}
