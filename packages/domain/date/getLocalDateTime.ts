import type { LocalDateTime } from "./localDateTime";

const FORMAT_OPTIONS: Intl.DateTimeFormatOptions = {
  hourCycle: "h23",
  year: "numeric",
  month: "numeric",
  day: "numeric",
  hour: "numeric",
  minute: "numeric",
};

// Creating a formatter is slow on Hermes, and one sync converts hundreds of times.
const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

function createFormatter(timeZone: string): Intl.DateTimeFormat {
  // Android can report a fixed offset such as "GMT+08:00", which Intl accepts only as the default.
  const isFixedOffset = /^GMT[+-]/.test(timeZone);
  return new Intl.DateTimeFormat("en-US", {
    ...FORMAT_OPTIONS,
    timeZone: isFixedOffset ? undefined : timeZone,
  });
}

/**
 * Converts `timestamp` (epoch milliseconds) to the wall-clock time in the device's `timeZone`.
 * Hermes caches the zone offset of `Date`, so its local getters are stale after a zone change.
 */
export function getLocalDateTime(timestamp: number, timeZone: string): LocalDateTime {
  const formatter = formattersByTimeZone.get(timeZone) ?? createFormatter(timeZone);
  formattersByTimeZone.set(timeZone, formatter);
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
