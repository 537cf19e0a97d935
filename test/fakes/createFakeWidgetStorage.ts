import { createStore, type StoreApi } from "zustand/vanilla";

import type { WidgetStorage } from "@candleday/platform";

export type FakeWidgetStorage = WidgetStorage & { store: StoreApi<{ json: string | null }> };

export function createFakeWidgetStorage(): FakeWidgetStorage {
  const store = createStore<{ json: string | null }>(() => ({ json: null }));
  return { store, writePayload: (json) => store.setState({ json }) };
}
