import { shallow } from "zustand/shallow";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { CalendarDate } from "@candleday/domain/date/calendarDate";
import { getCalendarDate } from "@candleday/domain/date/localDateTime";
import type { DeviceLocale, Services } from "@candleday/platform";

import { getLocalNow } from "../utils/clock";

export type DeviceState = { today: CalendarDate; locale: DeviceLocale };

export type DeviceStore = StoreApi<DeviceState>;

function readDeviceState({ clock, device }: Services): DeviceState {
  return { today: getCalendarDate(getLocalNow(clock)), locale: device.getLocale() };
}

export function createDeviceStore(services: Services): DeviceStore {
  return createStore(() => readDeviceState(services));
}

/** Keeps the identity of unchanged values, so that lists derived from them are not rebuilt. */
export function refreshDeviceStore(store: DeviceStore, services: Services): void {
  const { today, locale } = readDeviceState(services);
  if (!shallow(today, store.getState().today)) store.setState({ today });
  if (!shallow(locale, store.getState().locale)) store.setState({ locale });
}
