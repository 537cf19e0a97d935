import type { SyncContext } from "../runtime/AppContext";
import { getLocalNow } from "../utils/clock";
import { logError } from "../utils/logError";
import { createWidgetPayload } from "./createWidgetPayload";

/** Writes the upcoming occurrences for the widget. Returns false if that failed. */
export function syncWidget({ services: { widget, clock }, dataStore }: SyncContext): boolean {
  if (widget === null) return true;
  try {
    const payload = createWidgetPayload(dataStore.getState().events, getLocalNow(clock));
    widget.writePayload(JSON.stringify(payload));
    return true;
  } catch (error) {
    logError("syncWidget", error);
    return false;
  }
}
