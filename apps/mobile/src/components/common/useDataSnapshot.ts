import { useState } from "react";

import { useAppContext } from "../../runtime/useAppContext";
import type { AppData } from "../../stores/dataStore";

/**
 * Returns the data as it was when the component mounted. With live data, the records that a screen
 * has just stored would show as their own duplicates while it closes.
 */
export function useDataSnapshot(): AppData {
  const [data] = useState(useAppContext().dataStore.getState);
  return data;
}
