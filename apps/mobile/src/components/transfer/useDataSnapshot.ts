import { useState } from "react";

import { useAppContext } from "../../runtime/useAppContext";
import type { AppData } from "../../stores/dataStore";

/**
 * Returns the data as it was when the component mounted. With live data, a finished import would
 * turn every row into a duplicate while its screen is still sliding away.
 */
export function useDataSnapshot(): AppData {
  const [data] = useState(useAppContext().dataStore.getState);
  return data;
}
