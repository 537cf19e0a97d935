import { createStore, type StoreApi } from "zustand/vanilla";

import type { Settings } from "@candleday/domain/settings/settings";
import { writeOnboardingCompleted } from "@candleday/mobile/src/repositories/preferenceRepository";
import { deleteUserData } from "@candleday/mobile/src/repositories/userDataRepository";
import { createRuntime, type Runtime } from "@candleday/mobile/src/runtime/createRuntime";
import { addEvents } from "@candleday/mobile/src/stores/eventActions";
import { updateSettings } from "@candleday/mobile/src/stores/settingsActions";

import { SAMPLE_DATA_SETS, type SampleDataName } from "./sampleData/sampleDataSets";
import { createStandIns, type StandIns } from "./standIns/createStandIns";

/** The controls of the simulated phone, used by the dev panel and the browser tests. */
export type Preview = {
  standIns: StandIns;
  store: StoreApi<{ runtime: Runtime; launchCount: number }>;
  /** Simulates a cold start. */
  relaunchApp: () => Promise<void>;
  completeOnboarding: () => Promise<void>;
  loadSampleData: (name: SampleDataName) => Promise<void>;
  updateSettings: (change: Partial<Settings>) => Promise<void>;
  /** Moves the clock and delivers the notifications that became due. */
  moveClock: (timestamp: number) => void;
  /** Restores the state of a fresh install. */
  eraseApp: () => Promise<void>;
};

declare global {
  interface Window {
    preview: Preview;
  }
}

export function createPreview(): Preview {
  const standIns = createStandIns();
  const { clock, device, notifier, storage } = standIns;
  const store = createStore(() => ({ runtime: createRuntime(standIns), launchCount: 0 }));
  const loadContext: Runtime["loadContext"] = () => store.getState().runtime.loadContext();
  setInterval(notifier.deliverDueNotifications, 1000);

  return {
    standIns,
    store,
    async relaunchApp() {
      // The old runtime shares the page's connection, so its transactions must end first.
      await Promise.allSettled([loadContext().then((context) => context.requestSync())]);
      store.setState((state) => ({
        runtime: createRuntime(standIns),
        launchCount: state.launchCount + 1,
      }));
    },
    async completeOnboarding() {
      await writeOnboardingCompleted(storage);
      await notifier.requestPermission();
    },
    async loadSampleData(name) {
      const context = await loadContext();
      await addEvents(context, SAMPLE_DATA_SETS[name](context.deviceStore.getState().today));
      await context.requestSync();
    },
    updateSettings: async (change) => updateSettings(await loadContext(), change),
    moveClock(timestamp) {
      clock.setTimestamp(timestamp);
      notifier.deliverDueNotifications();
      device.enterForeground();
    },
    async eraseApp() {
      const { database } = await loadContext();
      await database.runTransaction(async (sql) => {
        await deleteUserData(sql);
        await sql.execute("DELETE FROM settings");
      });
      localStorage.clear();
      location.reload();
    },
  };
}
