import { createStore, type StoreApi } from "zustand/vanilla";

import type { DataStore } from "./dataStore";

/** The result message that the Events list shows, such as "12 added, 3 skipped". */
export type Notice = { message: string | null; hasWarning: boolean };

export type NoticeStore = StoreApi<Notice>;

export function createNoticeStore(dataStore: DataStore): NoticeStore {
  const store = createStore<Notice>(() => ({ message: null, hasWarning: false }));
  // A message describes the last change to the events, so the next change outdates it.
  dataStore.subscribe(({ events }, previousData) => {
    if (events !== previousData.events) store.setState({ message: null });
  });
  return store;
}
