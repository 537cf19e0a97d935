import { createStore, type StoreApi } from "zustand/vanilla";

import type { DataStore } from "./dataStore";

/** The result message that the Events list shows, such as "12 added, 3 skipped". */
export type NoticeStore = StoreApi<{ message: string | null }>;

export function createNoticeStore(dataStore: DataStore): NoticeStore {
  const store = createStore<{ message: string | null }>(() => ({ message: null }));
  // A message describes the last change to the events, so the next change outdates it.
  dataStore.subscribe(({ events }, previousData) => {
    if (events !== previousData.events) store.setState({ message: null });
  });
  return store;
}
