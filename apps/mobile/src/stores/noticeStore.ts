import { createStore, type StoreApi } from "zustand/vanilla";

import type { DataStore } from "./dataStore";

/** The result that the Events list shows, such as "12 added, 3 skipped". */
export type Notice = { message: string; hasWarning: boolean };

export type NoticeStore = StoreApi<{ notice: Notice | null }>;

export function createNoticeStore(dataStore: DataStore): NoticeStore {
  const store = createStore<{ notice: Notice | null }>(() => ({ notice: null }));
  // A notice describes the last change to the events, so the next change outdates it.
  dataStore.subscribe(({ events }, previousData) => {
    if (events !== previousData.events) store.setState({ notice: null });
  });
  return store;
}
