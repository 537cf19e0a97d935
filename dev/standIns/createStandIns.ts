import AsyncStorage from "@react-native-async-storage/async-storage";
import type { StoreApi } from "zustand/vanilla";

import { createSoundPlayer } from "@candleday/mobile/src/adapters/createSoundPlayer";
import { openDatabase } from "@candleday/mobile/src/adapters/openDatabase";
import type { Services } from "@candleday/platform";

import { createFakeClock } from "../../test/fakes/createFakeClock";
import { createFakes, type Fakes } from "../../test/fakes/createFakes";
import { BrowserTimePicker } from "./BrowserTimePicker";
import { createTransferStandIns, type TransferStandIns } from "./createTransferStandIns";

export type StandIns = Fakes &
  TransferStandIns &
  Omit<Services, keyof Fakes | keyof TransferStandIns>;

/** Keeps the state of the simulated phone over a page reload. */
function persistStore<State>(key: string, store: StoreApi<State>): void {
  store.setState(JSON.parse(localStorage.getItem(key) ?? "{}"));
  store.subscribe((state) => localStorage.setItem(key, JSON.stringify(state)));
}

export function createStandIns(): StandIns {
  const clock = createFakeClock(Date.now, Intl.DateTimeFormat().resolvedOptions().timeZone);
  const fakes = createFakes(clock);
  persistStore("preview.clock", clock.store);
  persistStore("preview.notifier", fakes.notifier.store);
  return {
    ...fakes,
    ...createTransferStandIns(),
    TimePicker: BrowserTimePicker,
    // These three libraries run in a browser, so the preview uses the app's own adapters.
    openDatabase,
    storage: AsyncStorage,
    soundPlayer: createSoundPlayer(),
  };
}
