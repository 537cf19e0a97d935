import type { Services } from "@candleday/platform";

import { prepareDatabase } from "../db/database";
import { loadDataStore } from "../stores/dataStore";
import { createDeviceStore } from "../stores/deviceStore";
import { createNoticeStore } from "../stores/noticeStore";
import { createPickedFileStore } from "../stores/pickedFileStore";
import { loadReminderStore } from "../stores/reminderStore";
import { startSync } from "../sync/startSync";
import { logError } from "../utils/logError";
import type { AppContext } from "./AppContext";

/** Shared by the UI and the background task, so that both use one connection and sync queue. */
export type Runtime = {
  services: Services;
  /** Opens the database once. After a rejection, the next call tries again. */
  loadContext: () => Promise<AppContext>;
};

async function createAppContext(services: Services): Promise<AppContext> {
  const connection = await services.openDatabase();
  try {
    const database = await prepareDatabase(connection);
    const dataStore = await loadDataStore(database);
    const reminderStore = await loadReminderStore(database);
    const syncContext = { services, database, dataStore, reminderStore };
    return {
      ...syncContext,
      deviceStore: createDeviceStore(services),
      noticeStore: createNoticeStore(dataStore),
      pickedFileStore: createPickedFileStore(),
      requestSync: startSync(syncContext),
    };
  } catch (error) {
    await connection.close().catch((cause: unknown) => logError("SqlDatabase.close", cause));
    throw error;
  }
}

export function createRuntime(services: Services): Runtime {
  let contextPromise: Promise<AppContext> | null = null;
  return {
    services,
    loadContext() {
      contextPromise ??= createAppContext(services).catch((error: unknown) => {
        contextPromise = null;
        throw error;
      });
      return contextPromise;
    },
  };
}
