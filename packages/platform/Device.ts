import type { Unsubscribe } from "./Unsubscribe";

export type DeviceLocale = {
  /** ISO 3166-1 alpha-2. */
  regionCode: string | null;
  /** 0 for Sunday to 6 for Saturday. */
  firstWeekday: number;
  uses24HourClock: boolean;
};

export interface Device {
  getLocale(): DeviceLocale;
  createUuid(): string;
  playSelectionHaptic(): void;
  openSystemSettings(): Promise<void>;
  subscribeToForeground(listener: () => void): Unsubscribe;
}
