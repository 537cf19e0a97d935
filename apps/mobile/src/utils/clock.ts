import { getLocalDateTime } from "@candleday/domain/date/getLocalDateTime";
import type { LocalDateTime } from "@candleday/domain/date/localDateTime";
import type { Clock } from "@candleday/platform";

export function getLocalNow(clock: Clock): LocalDateTime {
  return getLocalDateTime(clock.getTimestamp(), clock.getTimeZone());
}

/** Returns the current instant as an ISO 8601 string in UTC. */
export function getIsoNow(clock: Clock): string {
  return new Date(clock.getTimestamp()).toISOString();
}
