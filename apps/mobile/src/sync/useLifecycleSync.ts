import { useEffect } from "react";

import { addDays } from "@candleday/domain/date/calendarDate";
import { getTimestamp } from "@candleday/domain/date/getTimestamp";
import type { Clock } from "@candleday/platform";

import type { AppContext } from "../runtime/AppContext";
import { refreshDeviceStore } from "../stores/deviceStore";
import { getLocalNow } from "../utils/clock";

function getMillisecondsToMidnight(clock: Clock): number {
  const midnight = { ...addDays(getLocalNow(clock), 1), hour: 0, minute: 0 };
  return getTimestamp(midnight, clock.getTimeZone()) - clock.getTimestamp();
}

/** Updates today's date and syncs on launch, on each return to the foreground and at midnight. */
export function useLifecycleSync({ services, deviceStore, requestSync }: AppContext): void {
  useEffect(() => {
    let midnightTimer: ReturnType<typeof setTimeout> | undefined;

    function refreshApp(): void {
      refreshDeviceStore(deviceStore, services);
      void requestSync();
      clearTimeout(midnightTimer);
      midnightTimer = setTimeout(refreshApp, getMillisecondsToMidnight(services.clock));
    }

    refreshApp();
    const unsubscribe = services.device.subscribeToForeground(refreshApp);
    return () => {
      unsubscribe();
      clearTimeout(midnightTimer);
    };
  }, [services, deviceStore, requestSync]);
}
