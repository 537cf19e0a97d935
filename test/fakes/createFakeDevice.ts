import { createStore, type StoreApi } from "zustand/vanilla";

import type { Device, DeviceLocale } from "@candleday/platform";

type FakeDeviceState = { locale: DeviceLocale; hapticCount: number; openSettingsCount: number };

export type FakeDevice = Device & {
  store: StoreApi<FakeDeviceState>;
  enterForeground: () => void;
};

export function createFakeDevice(): FakeDevice {
  const store = createStore<FakeDeviceState>(() => ({
    locale: { regionCode: "GB", firstWeekday: 1, uses24HourClock: true },
    hapticCount: 0,
    openSettingsCount: 0,
  }));
  const foregroundListeners = new Set<() => void>();
  return {
    store,
    getLocale: () => store.getState().locale,
    createUuid: () => crypto.randomUUID(),
    playSelectionHaptic: () => store.setState((state) => ({ hapticCount: state.hapticCount + 1 })),
    openSystemSettings: async () =>
      store.setState((state) => ({ openSettingsCount: state.openSettingsCount + 1 })),
    subscribeToForeground(listener) {
      foregroundListeners.add(listener);
      return () => foregroundListeners.delete(listener);
    },
    enterForeground() {
      for (const listener of foregroundListeners) listener();
    },
  };
}
