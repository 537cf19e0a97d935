import { createStore, type StoreApi } from "zustand/vanilla";

import { getTimestamp } from "@candleday/domain/date/getTimestamp";
import { parseIsoDateTime } from "@candleday/domain/date/localDateTime";
import type { Clock } from "@candleday/platform";

type FakeClockState = { offsetMs: number; timeZone: string };

export type FakeClock = Clock & {
  store: StoreApi<FakeClockState>;
  setTimestamp: (timestamp: number) => void;
  /** `dateTime` is "YYYY-MM-DDTHH:mm" in the clock's zone. */
  setLocalTime: (dateTime: string) => void;
};

/** The clock runs with `getBaseTimestamp`, so a constant function freezes it. */
export function createFakeClock(getBaseTimestamp: () => number, timeZone: string): FakeClock {
  const store = createStore<FakeClockState>(() => ({ offsetMs: 0, timeZone }));
  const getTimeZone = (): string => store.getState().timeZone;
  const setTimestamp = (timestamp: number): void =>
    store.setState({ offsetMs: timestamp - getBaseTimestamp() });
  return {
    store,
    getTimestamp: () => getBaseTimestamp() + store.getState().offsetMs,
    getTimeZone,
    setTimestamp,
    setLocalTime: (dateTime) =>
      setTimestamp(getTimestamp(parseIsoDateTime(dateTime), getTimeZone())),
  };
}
