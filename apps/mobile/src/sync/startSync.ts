import type { AppContext, SyncContext } from "../runtime/AppContext";
import { createSerialQueue } from "../utils/createSerialQueue";
import { syncReminders } from "./syncReminders";
import { syncWidget } from "./syncWidget";

/** Syncs after every change to the data store, one run at a time. */
export function startSync(context: SyncContext): AppContext["requestSync"] {
  const enqueue = createSerialQueue();
  let queuedSync: Promise<boolean> | null = null;
  let hasSyncedReminders = false;

  async function runSync(): Promise<boolean> {
    queuedSync = null;
    const areRemindersSynced = await syncReminders(context, !hasSyncedReminders);
    // Without permission nothing was scheduled, so the first full sync is still to come.
    hasSyncedReminders ||=
      areRemindersSynced && context.reminderStore.getState().permission === "granted";
    const isWidgetSynced = syncWidget(context);
    return areRemindersSynced && isWidgetSynced;
  }

  function requestSync(): Promise<boolean> {
    // A run that has not started yet will see this change too.
    queuedSync ??= enqueue(runSync);
    return queuedSync;
  }

  context.dataStore.subscribe(() => void requestSync());
  return requestSync;
}
