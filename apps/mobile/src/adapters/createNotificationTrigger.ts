import {
  type SchedulableNotificationTriggerInput,
  SchedulableTriggerInputTypes,
} from "expo-notifications";
import { Platform } from "react-native";

import { getLocalDateTime } from "@candleday/domain/date/getLocalDateTime";
import { getTimestamp } from "@candleday/domain/date/getTimestamp";
import type { LocalDateTime } from "@candleday/domain/date/localDateTime";
import type { Clock } from "@candleday/platform";

// Both platforms silently drop a past trigger, and `fireAt` can pass while a sync is running.
const MIN_DELAY_MILLISECONDS = 3_000;
const MAX_OVERDUE_MILLISECONDS = 60_000;

/**
 * Returns null when `fireAt` is over a minute ago. That happens in the hour that DST repeats,
 * where the notification has already fired at the first instant.
 */
export function createNotificationTrigger(
  fireAt: LocalDateTime,
  channelId: string,
  clock: Clock,
): SchedulableNotificationTriggerInput | null {
  const now = clock.getTimestamp();
  const timeZone = clock.getTimeZone();
  const timestamp = getTimestamp(fireAt, timeZone);
  if (now - timestamp > MAX_OVERDUE_MILLISECONDS) return null;

  const earliestTimestamp = now + MIN_DELAY_MILLISECONDS;
  if (Platform.OS === "ios" && timestamp >= earliestTimestamp) {
    // Date components without a zone are meant to keep the wall-clock time after travel.
    // Converting back from `timestamp` replaces a time that DST skips with one that exists.
    return {
      type: SchedulableTriggerInputTypes.CALENDAR,
      ...getLocalDateTime(timestamp, timeZone),
    };
  }
  return {
    type: SchedulableTriggerInputTypes.DATE,
    date: Math.max(timestamp, earliestTimestamp),
    channelId,
  };
}
