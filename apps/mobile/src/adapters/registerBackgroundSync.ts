import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

import type { Runtime } from "../runtime/createRuntime";
import { logError } from "../utils/logError";

const TASK_NAME = "candleday-sync";
const MIN_INTERVAL_MINUTES = 12 * 60;

async function runBackgroundSync(runtime: Runtime): Promise<BackgroundTaskResult> {
  try {
    // Rejects if the database cannot be read, so a sync never runs on an empty store.
    const { requestSync } = await runtime.loadContext();
    return (await requestSync()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed;
  } catch (error) {
    logError("Background sync", error);
    return BackgroundTaskResult.Failed;
  }
}

/** Must be called at module scope: a background launch may not mount any component. */
export function registerBackgroundSync(runtime: Runtime): void {
  defineTask(TASK_NAME, () => runBackgroundSync(runtime));
  registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES }).catch((error: unknown) =>
    logError("Registering the background task", error),
  );
}
