import { ExtensionStorage } from "@bacons/apple-targets";

import type { WidgetStorage } from "@candleday/platform";

// Must equal `storageKey` in targets/widget/WidgetPayload.swift.
const STORAGE_KEY = "widgetPayload";

export function createWidgetStorage(appGroup: string): WidgetStorage {
  const storage = new ExtensionStorage(appGroup);
  return {
    writePayload(json) {
      storage.set(STORAGE_KEY, json);
      ExtensionStorage.reloadWidget();
    },
  };
}
