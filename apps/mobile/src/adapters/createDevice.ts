import { randomUUID } from "expo-crypto";
import { selectionAsync } from "expo-haptics";
import { openSettings } from "expo-linking";
import { getCalendars, getLocales } from "expo-localization";
import { AppState } from "react-native";

import type { Device } from "@candleday/platform";

export function createDevice(): Device {
  return {
    getLocale() {
      const [{ firstWeekday, uses24hourClock }] = getCalendars();
      return {
        regionCode: getLocales()[0].regionCode,
        // expo-localization numbers weekdays from 1 for Sunday.
        firstWeekday: (firstWeekday ?? 1) - 1,
        uses24HourClock: uses24hourClock ?? true,
      };
    },
    createUuid: randomUUID,
    playSelectionHaptic: () => void selectionAsync(),
    openSystemSettings: openSettings,
    subscribeToForeground(listener) {
      const subscription = AppState.addEventListener("change", (state) => {
        if (state === "active") listener();
      });
      return () => subscription.remove();
    },
  };
}
