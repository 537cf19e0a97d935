import { getCalendars } from "expo-localization";

import type { Clock } from "@candleday/platform";

export function createClock(): Clock {
  return {
    getTimestamp: () => Date.now(),
    // Read from the OS on each call, because Hermes caches the zone. It is null only in browsers.
    getTimeZone: () => getCalendars()[0].timeZone ?? "UTC",
  };
}
