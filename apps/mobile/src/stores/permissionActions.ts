import type { AppContext } from "../runtime/AppContext";
import { logError } from "../utils/logError";

/** Never rejects: without permission the app still works, and the Events list shows a banner. */
export async function requestNotificationPermission(context: AppContext): Promise<void> {
  try {
    await context.services.notifier.requestPermission();
  } catch (error) {
    logError("Notifier.requestPermission", error);
  }
  void context.requestSync();
}
