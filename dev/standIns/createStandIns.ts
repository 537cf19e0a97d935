import AsyncStorage from "@react-native-async-storage/async-storage";
import type { StoreApi } from "zustand/vanilla";

import { createSoundPlayer } from "@candleday/mobile/src/adapters/createSoundPlayer";
import { openDatabase } from "@candleday/mobile/src/adapters/openDatabase";
import type { Services } from "@candleday/platform";

import { createFakeBackup, type FakeBackup } from "../../test/fakes/createFakeBackup";
import { createFakeClock } from "../../test/fakes/createFakeClock";
import {
  createFakeContactsReader,
  type FakeContactsReader,
} from "../../test/fakes/createFakeContactsReader";
import { createFakes, type Fakes } from "../../test/fakes/createFakes";
import { SAMPLE_CONTACTS } from "../sampleData/sampleContacts";
import { BrowserTimePicker } from "./BrowserTimePicker";
import { createBrowserFileExchange } from "./createBrowserFileExchange";
import { createDirectoryContainer } from "./createDirectoryContainer";

type ControllableServices = Fakes & { contacts: FakeContactsReader; backup: FakeBackup };

export type StandIns = ControllableServices & Omit<Services, keyof ControllableServices>;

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
  const contacts = createFakeContactsReader();
  contacts.store.setState({ contacts: SAMPLE_CONTACTS });
  return {
    ...fakes,
    contacts,
    files: createBrowserFileExchange(),
    backup: createFakeBackup(createDirectoryContainer()),
    TimePicker: BrowserTimePicker,
    // These three libraries run in a browser, so the preview uses the app's own adapters.
    openDatabase,
    storage: AsyncStorage,
    soundPlayer: createSoundPlayer(),
  };
}
